import { useMemo, useState } from 'react';
import ChoiceGroup from '../../components/controls/ChoiceGroup';
import PillButton from '../../components/controls/PillButton';
import CorrectionLayout from '../../components/correction/CorrectionLayout';
import EdgeButtons from '../../components/correction/EdgeButtons';
import StretchList from '../../components/correction/StretchList';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import AppText from '../../components/text/AppText';
import Notice from '../../components/text/Notice';
import FramedMap from '../../components/trip/FramedMap';
import { useDialogs } from '../../context/DialogContext';
import { losesReadings, previewOf } from '../../logic/corrections/preview';
import { changeTexts } from '../../logic/corrections/wording';
import { OTHER_DEVICE_NOTE } from '../../logic/monitor/messages';
import { ownerChoices } from '../../logic/records/device';
import { correctTrip } from '../../services/corrections';
import { usePrefs } from '../../store/prefs';
import { useDevices } from '../../store/queries';
import { countText } from '../../utils/words';

const ERASE = {
  title: 'Erase what is left out?',
  text: 'This saves your changes, and deletes the route, observations and battery readings that are left out. They cannot be put back.',
  action: 'Erase',
};

function DeviceChoice({ recording, deviceId, onChange }) {
  const { data: devices = [] } = useDevices();
  if (recording.trip.isDemo || devices.length === 0) return null;
  return (
    <>
      <ChoiceGroup label="Device" options={ownerChoices(devices)} value={deviceId} onChange={onChange} />
      {losesReadings(recording, deviceId) && <Notice tone="warn" text={OTHER_DEVICE_NOTE} announces />}
    </>
  );
}

function Outcome({ recording, preview, units }) {
  const saved = useMemo(() => previewOf(recording, recording.saved.leftOut), [recording]);
  return (
    <AppText
      variant="status"
      tone={preview.isEmpty ? 'dangerInk' : 'ink'}
      aria-live="polite"
      style={{ textAlign: 'center' }}
    >
      {preview.isEmpty
        ? 'Nothing would be left. Count a stretch.'
        : changeTexts(saved, preview, units).join('\n')}
    </AppText>
  );
}

export default function TripCorrectionForm({ recording, page }) {
  const dialogs = useDialogs();
  const { units, mapStyle } = usePrefs();
  const [leftOut, setLeftOut] = useState(recording.saved.leftOut);
  const [deviceId, setDeviceId] = useState(recording.saved.deviceId);
  const [isSaving, setIsSaving] = useState(false);
  const preview = useMemo(() => previewOf(recording, leftOut), [recording, leftOut]);
  const hasChanges = JSON.stringify({ leftOut, deviceId }) !== JSON.stringify(recording.saved);
  const release = useLeaveGuard(hasChanges);
  const { runs, leftOutRuns, leftOutObservations, isEmpty } = preview;
  const canErase = !isEmpty && (leftOut.length > 0 || losesReadings(recording, deviceId));

  async function save(options) {
    setIsSaving(true);
    await correctTrip(recording, { leftOut, deviceId }, options).finally(() => setIsSaving(false));
    release();
    page.onBack();
  }

  async function erase() {
    if (await dialogs.confirm(ERASE)) await save({ erases: true });
  }

  const map = runs.length + leftOutRuns.length > 0 && (
    <FramedMap
      label="Route map, dotted where it is left out"
      {...{ runs, leftOutRuns, units, mapStyle }}
      style={{ flex: 1 }}
    />
  );
  const footer = (
    <>
      <Outcome {...{ recording, preview, units }} />
      <PillButton
        kind="gold"
        icon="checkmark"
        label={isSaving ? 'Saving…' : 'Save changes'}
        disabled={!hasChanges || isEmpty || isSaving}
        onPress={() => save()}
      />
    </>
  );
  const editing = { recording, leftOut, units, onChange: setLeftOut };
  return (
    <CorrectionLayout {...page} map={map} footer={footer}>
      {recording.stretches.length > 1 && <StretchList {...editing} />}
      <EdgeButtons {...editing} />
      {leftOutObservations.length > 0 && (
        <Notice
          icon="flag-outline"
          text={`What is left out holds ${countText(leftOutObservations.length, 'observation')}.`}
        />
      )}
      <DeviceChoice recording={recording} deviceId={deviceId} onChange={setDeviceId} />
      {leftOut.length > 0 && (
        <PillButton icon="arrow-undo-outline" label="Put everything back" onPress={() => setLeftOut([])} />
      )}
      {canErase && (
        <PillButton
          kind="danger"
          icon="trash-outline"
          label="Erase what is left out"
          disabled={isSaving}
          onPress={erase}
        />
      )}
    </CorrectionLayout>
  );
}
