import { useState } from 'react';
import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import Sheet from '../../components/layout/Sheet';
import ObservationFields from '../../components/trip/ObservationFields';
import { useDialogs } from '../../context/DialogContext';
import { observationSchema } from '../../logic/records/trip';
import { deleteObservation, editObservation } from '../../services/recorder/controls';
import { useRecorder } from '../../store/recorder';

const DELETE = { title: 'Delete this observation?', action: 'Delete observation', cancel: 'Keep it' };
const LEAVE = { title: 'Leave without saving?', action: 'Discard changes', cancel: 'Keep editing' };

/** Corrects the open trip's newest observation. */
export default function EditObservationSheet({ onClose }) {
  const dialogs = useDialogs();
  // A hands-free link can add a newer one while the sheet is open.
  const [{ id, category, text }] = useState(useRecorder(({ lastObservation }) => lastObservation));
  const { control, handleSubmit, formState } = useCheckedForm(observationSchema, { category, text });
  const { isDirty } = formState;

  const save = handleSubmit((fields) => editObservation(id, fields).then(onClose));

  async function remove() {
    if (await dialogs.confirm(DELETE)) await deleteObservation(id).then(onClose);
  }

  async function close() {
    if (!isDirty || (await dialogs.confirm(LEAVE))) onClose();
  }

  const buttons = (
    <ButtonRow>
      <PillButton kind="gold" label="Save" onPress={save} />
      <PillButton kind="danger" label="Delete" onPress={remove} />
      <PillButton label="Cancel" onPress={close} />
    </ButtonRow>
  );
  return (
    <Sheet isForRiding title="Edit observation" onClose={close} footer={buttons}>
      <ObservationFields control={control} />
    </Sheet>
  );
}
