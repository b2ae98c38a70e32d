import Notice from '../../components/text/Notice';
import { restoreLocationAccess } from '../../services/recorder/controls';
import { useLocationTrouble, useRecorder, useRecorderView } from '../../store/recorder';
import { useOpenSettings } from '../useOpenSettings';
import { LOCATION_TROUBLES } from './locationTroubles';

const GPS_NOTICES = {
  waiting: {
    icon: 'locate-outline',
    title: 'Waiting for GPS',
    text: 'Distance counts once it finds you.',
  },
  weak: {
    tone: 'warn',
    title: 'Weak GPS: not counting',
    text: 'The position is too uncertain to measure with.',
  },
  lost: { tone: 'warn', title: 'GPS lost', text: 'The trip goes on.' },
};

const IN_A_VEHICLE = { icon: 'bus-outline', title: 'In a vehicle: not counting' };

const JUMPING = { tone: 'warn', title: 'GPS is jumping: not counting' };

const MOVING_WHILE_PAUSED = {
  tone: 'warn',
  title: 'You are moving, but the trip is paused',
  text: 'Press Resume to count this stretch.',
};

function WriteFailure() {
  const error = useRecorder(({ writeError }) => writeError);
  const text = `Free some storage and keep the app open. It keeps the trip and tries again every second. (${error})`;
  return error ? <Notice tone="danger" title="The trip is not being stored" text={text} announces /> : null;
}

function LocationLost({ trouble }) {
  const { title, text, canAsk, settingsPage } = LOCATION_TROUBLES[trouble];
  const openSettings = useOpenSettings();
  const action = canAsk
    ? { label: 'Allow location', onPress: restoreLocationAccess }
    : { label: 'Open settings', onPress: () => openSettings(settingsPage) };
  return (
    <Notice
      tone="danger"
      title={title}
      text={`Your trip so far is kept. ${text}`}
      actions={[action]}
      announces
    />
  );
}

function countingNotice({ phase, gps, notCounting, isMovingWhilePaused }) {
  if (phase !== 'recording') return isMovingWhilePaused ? MOVING_WHILE_PAUSED : null;
  // A vehicle explains a poor signal too.
  return notCounting === 'vehicle'
    ? IN_A_VEHICLE
    : (GPS_NOTICES[gps] ?? (notCounting === 'jump' ? JUMPING : null));
}

function Counting() {
  const notice = countingNotice(useRecorderView('phase', 'gps', 'notCounting', 'isMovingWhilePaused'));
  return notice && <Notice {...notice} />;
}

/** Says when the trip is not counting or not being stored, and why. */
export default function TripNotice() {
  const trouble = useLocationTrouble();
  return (
    <>
      <WriteFailure />
      {trouble ? <LocationLost trouble={trouble} /> : <Counting />}
    </>
  );
}
