import { useWatch } from 'react-hook-form';
import ButtonRow from '../../components/controls/ButtonRow';
import ChoiceGroup from '../../components/controls/ChoiceGroup';
import PillButton from '../../components/controls/PillButton';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import Sheet from '../../components/layout/Sheet';
import Notice from '../../components/text/Notice';
import { useDialogs } from '../../context/DialogContext';
import { isOtherDevice } from '../../logic/recorder/finish';
import { saveFormSchema } from '../../logic/recorder/forms';
import { suggestedTitle } from '../../logic/recorder/title';
import { ownerChoices } from '../../logic/records/device';
import { discardTrip, pauseTrip, resumeTrip, saveTrip } from '../../services/recorder/controls';
import { useDevices } from '../../store/devices';
import { useShownMonitor } from '../../store/power';
import { useRecorderView } from '../../store/recorder';
import TripSoFar from './TripSoFar';

const DISCARD = {
  title: 'Discard this trip?',
  text: 'Its route and observations will be deleted. This cannot be undone.',
  action: 'Discard trip',
  cancel: 'Keep it',
};

function LastReadingNotice() {
  const { isLinked } = useShownMonitor();
  const { isAwaitingLastReading } = useRecorderView('isAwaitingLastReading');
  const text =
    'Listening for a last battery reading. If you save before it comes, the trip’s use is marked “at least”.';
  return isLinked && isAwaitingLastReading ? <Notice icon="bluetooth" text={text} /> : null;
}

function DeviceChoice({ control, trip, devices }) {
  const deviceId = useWatch({ control, name: 'deviceId' });
  const { tripAh } = useRecorderView('tripAh');
  const text = 'The battery readings came from another device’s monitor, so they will be left out.';
  return (
    <>
      <FormField
        as={ChoiceGroup}
        control={control}
        name="deviceId"
        label="Device"
        options={ownerChoices(devices)}
      />
      {tripAh !== null && isOtherDevice(trip, deviceId) && <Notice tone="warn" text={text} announces />}
    </>
  );
}

export default function SaveSheet({ trip, onSaved }) {
  const dialogs = useDialogs();
  const { data: devices = [], isSuccess: isLoaded } = useDevices();
  const { control, handleSubmit } = useCheckedForm(saveFormSchema, {
    title: suggestedTitle(trip),
    // Its device may have been deleted during the trip.
    deviceId: isLoaded && !devices.some(({ id }) => id === trip.deviceId) ? null : trip.deviceId,
  });

  const save = handleSubmit(async (details) => {
    const tripId = await saveTrip(details).catch((error) => {
      throw new Error(`The trip is not saved yet, and is still open. ${error.message}`);
    });
    if (tripId) onSaved(tripId);
  });

  async function discard() {
    if (await dialogs.confirm(DISCARD)) await discardTrip();
  }

  const buttons = (
    <>
      <PillButton isMain kind="gold" icon="checkmark" label="Save" onPress={save} />
      <ButtonRow>
        <PillButton icon="play" label="Keep recording" onPress={resumeTrip} />
        <PillButton kind="danger" icon="trash-outline" label="Discard" onPress={discard} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title="Save this trip" onClose={pauseTrip} footer={buttons}>
      <TripSoFar />
      <LastReadingNotice />
      <TextField control={control} name="title" label="Title" selectTextOnFocus />
      {!trip.isDemo && devices.length > 0 && <DeviceChoice {...{ control, trip, devices }} />}
    </Sheet>
  );
}
