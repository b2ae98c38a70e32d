import PillButton from '../../src/components/controls/PillButton';
import { useCheckedForm } from '../../src/components/forms/useCheckedForm';
import Sheet from '../../src/components/layout/Sheet';
import Notice from '../../src/components/text/Notice';
import { useDialogs } from '../../src/context/DialogContext';

/** A form in a sheet, which closes once it is saved. Its child is `({ control, save }) => fields`. */
export default function FormSheet({ title, schema, values, onSave, onClose, children }) {
  const dialogs = useDialogs();
  const { control, handleSubmit, setError, formState } = useCheckedForm(schema, values);
  const { errors, isDirty, isSubmitting } = formState;

  async function saveAndClose(fields) {
    if (isSubmitting) return;
    try {
      await onSave(fields);
      onClose();
    } catch (error) {
      setError('root', { message: error.message });
    }
  }

  async function cancel() {
    const question = { title: 'Close without saving?', action: 'Discard changes', cancel: 'Keep editing' };
    if (!isDirty || (await dialogs.confirm(question))) onClose();
  }

  const save = handleSubmit(saveAndClose);
  const buttons = (
    <>
      <PillButton kind="gold" label="Save" onPress={save} />
      <PillButton label="Cancel" onPress={cancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={cancel} footer={buttons}>
      {children({ control, save })}
      {errors.root && <Notice tone="danger" title="Not saved" text={errors.root.message} announces />}
    </Sheet>
  );
}
