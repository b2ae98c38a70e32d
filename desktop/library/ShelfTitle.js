import { useState } from 'react';
import TitleBar from '../../src/components/layout/TitleBar';
import { useDialogs } from '../../src/context/DialogContext';
import { deleteFolder, renameFolder } from '../../src/services/folders';
import FolderSheet from '../sheets/FolderSheet';

/** A shelf's name, with Rename and Delete where it is a folder. */
export default function ShelfTitle({ shelf: { folderId, name }, folders }) {
  const dialogs = useDialogs();
  const [isRenaming, setIsRenaming] = useState(false);

  async function askAndDelete() {
    const question = {
      title: `Delete the folder “${name}”?`,
      text: 'Its trips are kept, in no folder.',
      action: 'Delete folder',
    };
    if (await dialogs.confirm(question)) await deleteFolder(folderId);
  }

  const folderActions = [
    { icon: 'create-outline', label: 'Rename folder', onPress: () => setIsRenaming(true) },
    { icon: 'trash-outline', label: 'Delete folder', tone: 'dangerInk', onPress: askAndDelete },
  ];
  return (
    <>
      <TitleBar title={name} actions={folderId ? folderActions : []} />
      {isRenaming && (
        <FolderSheet
          title="Rename folder"
          name={name}
          folders={folders.filter(({ id }) => id !== folderId)}
          onSave={(fields) => renameFolder(folderId, fields)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
