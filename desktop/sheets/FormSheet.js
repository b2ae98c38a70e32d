import { useEffect, useImperativeHandle } from 'react';
import ButtonRow from '../../src/components/controls/ButtonRow';
import PillButton from '../../src/components/controls/PillButton';
import { useCheckedForm } from '../../src/components/forms/useCheckedForm';
import Sheet from '../../src/components/layout/Sheet';
import Notice from '../../src/components/text/Notice';
import { useDialogs } from '../../src/context/DialogContext';

/** Holds `{ cancel }` while a form is open, so that nothing takes the screen away from under typed text. */
export const openForm = { current: null };

// A sheet gives the focus to its title as it opens, so the first field takes it a frame later.
function FocusAfterOpening({ setFocus, name }) {
  useEffect(() => {
    const frame = requestAnimationFrame(() => setFocus(name, { shouldSelect: true }));
    return () => cancelAnimationFrame(frame);
  }, [setFocus, name]);
  return null;
}

/** A form in a sheet, which closes once it is saved. Its child is `({ control, save }) => fields`. */
export default function FormSheet({ title, schema, values, onSave, onClose, children }) {
  const dialogs = useDialogs();
  const { control, handleSubmit, setError, setFocus, formState } = useCheckedForm(schema, values);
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
    const question = { title: 'Leave without saving?', action: 'Discard changes', cancel: 'Keep editing' };
    if (!isDirty || (await dialogs.confirm(question))) onClose();
  }

  useImperativeHandle(openForm, () => ({ cancel }));

  const save = handleSubmit(saveAndClose);
  const buttons = (
    <ButtonRow>
      <PillButton kind="gold" label="Save" onPress={save} />
      <PillButton label="Cancel" onPress={cancel} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={cancel} footer={buttons}>
      {children({ control, save })}
      <FocusAfterOpening setFocus={setFocus} name={Object.keys(values)[0]} />
      {errors.root && <Notice tone="danger" title="Not saved" text={errors.root.message} announces />}
    </Sheet>
  );
}
