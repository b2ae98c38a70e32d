import PillButton from '../../components/controls/PillButton';
import { useDialogs } from '../../context/DialogContext';
import { deleteDevice } from '../../services/devices';

const ALSO_GOES = 'Its battery events, service records, saved reports and monitor key go with it, for good.';

function questionAbout({ name, tripCount }) {
  const title = `Delete ${name}?`;
  if (tripCount === 0) {
    return {
      title,
      text: ALSO_GOES,
      choices: [{ label: 'Delete', kind: 'danger', value: { keepTrips: true } }],
    };
  }
  const trips = tripCount === 1 ? 'its trip' : `its ${tripCount} trips`;
  return {
    title,
    text: `${ALSO_GOES} You can keep ${trips} as Unassigned.`,
    choices: [
      { label: 'Delete and keep trips', kind: 'gold', value: { keepTrips: true } },
      { label: 'Delete with its trips', kind: 'danger', value: { keepTrips: false } },
    ],
  };
}

export default function DeleteDeviceButton({ device, onDeleted }) {
  const dialogs = useDialogs();

  async function askToDelete() {
    const answer = await dialogs.choose(questionAbout(device));
    if (!answer) return;
    await deleteDevice(device.id, answer);
    onDeleted();
  }

  return <PillButton kind="danger" icon="trash-outline" label="Delete device" onPress={askToDelete} />;
}
