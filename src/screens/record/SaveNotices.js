import Notice from '../../components/text/Notice';
import { countMessage } from '../../logic/glance/messages';
import { OTHER_DEVICE_NOTE } from '../../logic/monitor/messages';
import { isAnotherDevice } from '../../logic/monitor/usage';
import { countPausedStretch } from '../../services/recorder/controls';
import { useShownMonitor } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import { useRecorder, useRecorderView } from '../../store/recorder';
import { timeText } from '../../utils/dates';
import { roughDurationText } from '../../utils/units';

const MOVING = {
  tone: 'warn',
  title: 'You are moving, but the trip is stopped',
  text: 'Press Keep recording, and you can count this stretch.',
};

const LISTENING =
  'Listening for a last battery reading. If you save before it comes, the trip’s use is marked “at least”.';

function RestNotice({ keepsRest, onKeepsRest }) {
  const { restingSinceT, elapsedSec, elapsedSecAtRest } = useRecorderView(
    'restingSinceT',
    'elapsedSec',
    'elapsedSecAtRest',
  );
  const utcOffsetMin = useRecorder(({ trip }) => trip?.utcOffsetMin);
  if (!restingSinceT) return null;
  const time = timeText(restingSinceT, utcOffsetMin);
  const rest = roughDurationText(1000 * (elapsedSec - elapsedSecAtRest));
  const [text, label] = keepsRest
    ? [`The trip includes ${rest} at rest since ${time}.`, 'Leave out the rest']
    : [`The trip ends at ${time}, where the riding ended. It leaves out ${rest} at rest.`, 'Keep the rest'];
  return (
    <Notice
      icon="hourglass-outline"
      text={text}
      actions={[{ label, onPress: () => onKeepsRest(!keepsRest) }]}
      announces
    />
  );
}

/** What the rider should know, or can still put right, before the trip is saved. */
export function StopNotices(rest) {
  const { units } = usePrefs();
  const { isLinked } = useShownMonitor();
  const view = useRecorderView('isMovingWhilePaused', 'uncountedM', 'isAwaitingLastReading');
  return (
    <>
      {view.isMovingWhilePaused && <Notice {...MOVING} announces />}
      <RestNotice {...rest} />
      {view.uncountedM > 0 && (
        <Notice
          tone="accent"
          icon="git-commit"
          text={countMessage(view.uncountedM, units).title}
          actions={[{ label: 'Count', onPress: countPausedStretch }]}
        />
      )}
      {isLinked && view.isAwaitingLastReading && <Notice icon="bluetooth" text={LISTENING} />}
    </>
  );
}

export function OtherDeviceNotice({ deviceId }) {
  const { tripAh, heardDeviceId } = useRecorderView('tripAh', 'heardDeviceId');
  if (tripAh === null || !isAnotherDevice(heardDeviceId, deviceId)) return null;
  return <Notice tone="warn" text={OTHER_DEVICE_NOTE} announces />;
}
