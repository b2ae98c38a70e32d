import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import ChoiceGroup from '../../components/controls/ChoiceGroup';
import PillButton from '../../components/controls/PillButton';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import FinalButtons from '../../components/layout/FinalButtons';
import Sheet from '../../components/layout/Sheet';
import { useDialogs } from '../../context/DialogContext';
import { useLook } from '../../context/LookContext';
import { suggestedTitle } from '../../logic/recorder/title';
import { ownerChoices } from '../../logic/records/device';
import { tripTextSchema } from '../../logic/records/trip';
import {
  discardTrip,
  keepSaveDraft,
  pauseTrip,
  resumeTrip,
  saveTrip,
} from '../../services/recorder/controls';
import { useDevices } from '../../store/queries';
import { useRecorder } from '../../store/recorder';
import { TOUCH } from '../../styles/tokens';
import { causeOf } from '../../utils/failure';
import { OtherDeviceNotice, StopNotices } from './SaveNotices';
import TripSoFar from './TripSoFar';

const saveFormSchema = tripTextSchema
  .pick({ title: true })
  .extend({ deviceId: z.string().nullable(), keepsRest: z.boolean() });

const DISCARD = {
  title: 'Discard this trip?',
  text: 'Its route and observations will be deleted. This cannot be undone.',
  action: 'Discard trip',
  cancel: 'Keep it',
};

/** The form, which starts from the trip's draft and keeps that up to date. */
function useSaveForm(trip, devices) {
  const draft = useRecorder((recorder) => recorder.draft);
  const values = { title: suggestedTitle(trip), deviceId: trip.deviceId, keepsRest: false, ...draft };
  // The device may have been deleted during the trip.
  if (!devices.some(({ id }) => id === values.deviceId)) values.deviceId = null;
  const form = useCheckedForm(saveFormSchema, values);
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => keepSaveDraft({ ...state.values }) }),
    [subscribe],
  );
  return form;
}

// Save stands where Pause does, so that Keep recording is what opens under the finger that pressed Stop.
function Buttons({ onSave, onDiscard }) {
  const { isLow } = useLook();
  const discard = (
    <PillButton
      kind="danger"
      icon="trash-outline"
      label="Discard"
      onPress={onDiscard}
      style={isLow && styles.share}
    />
  );
  return (
    <>
      <View style={styles.row}>
        <FinalButtons style={styles.share}>
          <PillButton isMain kind="gold" icon="checkmark" label="Save" onPress={onSave} style={styles.tall} />
        </FinalButtons>
        <View style={isLow ? styles.wider : styles.share}>
          <PillButton label="Keep recording" onPress={resumeTrip} style={[styles.tall, styles.tight]} />
        </View>
        {isLow && discard}
      </View>
      {!isLow && discard}
    </>
  );
}

function SaveForm({ trip, devices, onSaved }) {
  const dialogs = useDialogs();
  const { isLow } = useLook();
  const { control, handleSubmit, setValue } = useSaveForm(trip, devices);
  const [deviceId, keepsRest] = useWatch({ control, name: ['deviceId', 'keepsRest'] });

  const save = handleSubmit(async (details) => {
    const tripId = await saveTrip(details).catch((error) => {
      throw new Error(`The trip is not saved yet, and is still open. ${causeOf(error)}`, { cause: error });
    });
    if (tripId) onSaved(tripId);
  });

  async function discard() {
    if (await dialogs.confirm(DISCARD)) await discardTrip();
  }

  const notices = <StopNotices keepsRest={keepsRest} onKeepsRest={(keeps) => setValue('keepsRest', keeps)} />;
  const hasDeviceChoice = !trip.isDemo && devices.length > 0;
  const title = <TextField control={control} name="title" label="Title" selectTextOnFocus />;
  const column = [styles.column, isLow && styles.share];
  return (
    <Sheet
      isForRiding
      title="Save this trip"
      onClose={pauseTrip}
      footer={<Buttons onSave={save} onDiscard={discard} />}
    >
      <View style={[styles.column, isLow && styles.row]}>
        <View style={column}>
          {!isLow && notices}
          <TripSoFar endsAtRest={!keepsRest} />
          {hasDeviceChoice && title}
        </View>
        <View style={column}>
          {isLow && notices}
          {hasDeviceChoice ? (
            <>
              <FormField
                as={ChoiceGroup}
                control={control}
                name="deviceId"
                label="Device"
                options={ownerChoices(devices)}
              />
              <OtherDeviceNotice deviceId={deviceId} />
            </>
          ) : (
            title
          )}
        </View>
      </View>
    </Sheet>
  );
}

export default function SaveSheet({ trip, onSaved }) {
  const { data: devices, isLoading } = useDevices();
  // If the list cannot be read, the trip can still be saved on its own device.
  const known = devices ?? (trip.deviceId ? [{ id: trip.deviceId, name: 'This trip’s device' }] : []);
  return isLoading ? null : <SaveForm trip={trip} devices={known} onSaved={onSaved} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TOUCH.mainGap },
  column: { gap: 12 },
  share: { flex: 1 },
  wider: { flex: 1.3 },
  tall: { flexGrow: 1 },
  tight: { paddingHorizontal: 8 },
});
