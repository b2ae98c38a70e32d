import PillButton from '../../components/controls/PillButton';
import { useDialogs } from '../../context/DialogContext';
import { deleteDevice, listDevices } from '../../services/devices';

const ALSO_GOES = 'Its battery events, service records, saved reports and monitor key go with it, for good.';

/** The newest of the others takes over, which is the last in the list. */
function successionText({ id, isActive }, devices) {
  if (!isActive) return '';
  const successor = devices.findLast((other) => other.id !== id);
  return successor
    ? `\n\n${successor.name} becomes the active device.`
    : '\n\nNew trips will be Unassigned until you add a device.';
}

function questionAbout(device, devices) {
  const { name, tripCount } = device;
  const succession = successionText(device, devices);
  const title = `Delete ${name}?`;
  if (tripCount === 0) {
    return {
      title,
      text: ALSO_GOES + succession,
      choices: [{ label: 'Delete', kind: 'danger', value: { keepTrips: true } }],
    };
  }
  const trips = tripCount === 1 ? 'its trip' : `its ${tripCount} trips`;
  return {
    title,
    text: `${ALSO_GOES} You can keep ${trips} as Unassigned.${succession}`,
    choices: [
      { label: 'Delete and keep trips', kind: 'gold', value: { keepTrips: true } },
      { label: 'Delete with its trips', kind: 'danger', value: { keepTrips: false } },
    ],
  };
}

export default function DeleteDeviceButton({ device, onDeleted }) {
  const dialogs = useDialogs();

  async function askToDelete() {
    const answer = await dialogs.choose(questionAbout(device, await listDevices()));
    if (!answer) return;
    await deleteDevice(device.id, answer);
    onDeleted();
  }

  return <PillButton kind="danger" icon="trash-outline" label="Delete device" onPress={askToDelete} />;
}
