import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import PillButton from '../controls/PillButton';
import Page from '../layout/Page';
import AppText from '../text/AppText';
import { useCheckedForm } from './useCheckedForm';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * A screen that edits one record and goes back once it is saved. Its child is given the form's `control`.
 * `deletion` is `{ label, title, onDelete }`, for a record that exists already.
 */
export default function FormPage({ title, schema, values, onSave, deletion, children }) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { control, handleSubmit, formState } = useCheckedForm(schema, values);
  const release = useLeaveGuard(formState.isDirty);

  async function leaveAfter(change) {
    await change;
    release();
    navigation.goBack();
  }

  async function askToDelete() {
    const question = { title: deletion.title, text: 'This cannot be undone.', action: 'Delete' };
    if (await dialogs.confirm(question)) await leaveAfter(deletion.onDelete());
  }

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <AppText variant="note" tone="dangerInk" style={{ textAlign: 'center' }}>
          Not saved. Check the marked fields.
        </AppText>
      )}
      <PillButton kind="gold" label="Save" onPress={handleSubmit((fields) => leaveAfter(onSave(fields)))} />
    </>
  );
  return (
    <Page title={title} onBack={() => navigation.goBack()} footer={footer}>
      {children(control)}
      {deletion && (
        <PillButton kind="danger" icon="trash-outline" label={deletion.label} onPress={askToDelete} />
      )}
    </Page>
  );
}
