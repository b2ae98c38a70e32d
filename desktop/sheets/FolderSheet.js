import TextField from '../../src/components/forms/TextField';
import { folderSchema } from '../../src/logic/records/folder';
import FormSheet from './FormSheet';

/** Asks for a folder's name, which none of `folders` may have. */
export default function FolderSheet({ folders, name = '', ...sheet }) {
  return (
    <FormSheet schema={folderSchema(folders)} values={{ name }} {...sheet}>
      {({ control, save }) => (
        <TextField
          control={control}
          name="name"
          label="Folder name"
          blurOnSubmit={false}
          onSubmitEditing={save}
        />
      )}
    </FormSheet>
  );
}
