import { Platform } from 'react-native';
import ListRow from '../../components/controls/ListRow';
import SwitchRow from '../../components/controls/SwitchRow';
import Card from '../../components/layout/Card';
import Notice from '../../components/text/Notice';
import { roughLength } from '../../logic/sounds/wording';
import { askForBarometer } from '../../services/barometer';
import { editDevice } from '../../services/devices';
import { usePrefs } from '../../store/prefs';
import { useBarometerAccess, useCanSenseTilt, useDevices } from '../../store/queries';
import { useOpenSettings } from '../useOpenSettings';

// How far up a slope each source chimes, on the simulated rides of docs/dev/track-height.md.
const CHIMES_AFTER_M = { tilt: 10, barometer: 50, gps: 200 };

function mountLimit(canSenseTilt) {
  if (canSenseTilt === false) return 'It needs a phone with a gyroscope.';
  return Platform.OS === 'android' ? 'It works only while this app is on the screen.' : null;
}

function MountSwitch() {
  const device = useDevices().data?.find(({ isActive }) => isActive);
  return device ? (
    <SwitchRow
      icon="construct-outline"
      title={`My phone is mounted on ${device.name}`}
      detail="Fixed to the chair or its tray. Used from the next Start"
      value={device.isPhoneMounted}
      onChange={(isPhoneMounted) => editDevice(device.id, { isPhoneMounted })}
    />
  ) : (
    <ListRow
      icon="construct-outline"
      title="Is your phone mounted?"
      detail="Add your device in Devices, and say so there"
    />
  );
}

/** Says whether the slope chime has the barometer, and asks for it where that takes a permission. */
function BarometerNotice() {
  const { data: access, refetch } = useBarometerAccess();
  const openSettings = useOpenSettings();
  const notices = {
    granted: { tone: 'ok', title: 'Barometer in use', text: 'It steadies the height from GPS.' },
    absent: { title: 'No barometer here' },
    unasked: {
      tone: 'accent',
      title: 'Catch more hills',
      text: 'Your barometer can steady the height from GPS. It needs the Motion & Fitness permission, which is used for air pressure only.',
      actions: [{ label: 'Use the barometer', kind: 'gold', onPress: () => askForBarometer().then(refetch) }],
    },
    denied: {
      title: 'The barometer is off',
      text: 'To use it, allow Motion & Fitness in Settings.',
      actions: [{ label: 'Open settings', onPress: openSettings }],
    },
  };
  return access ? <Notice icon="speedometer-outline" {...notices[access]} /> : null;
}

/** What each source of the grade catches and misses, and how to have the better ones. */
export default function SlopeSources() {
  const { units } = usePrefs();
  const { data: canSenseTilt } = useCanSenseTilt();
  const chimes = (source) => `Chimes about ${roughLength(CHIMES_AFTER_M[source], units)} into a slope.`;
  const sources = [
    [
      'phone-portrait-outline',
      'A mounted phone',
      chimes('tilt'),
      'Catches most ramps, but not kerbs. It needs a minute or so of riding to learn what is level, and again after the phone or seat is moved.',
      mountLimit(canSenseTilt),
    ],
    [
      'speedometer-outline',
      'The barometer',
      chimes('barometer'),
      'Catches most long hills. It misses short ramps and kerbs.',
    ],
    ['navigate-outline', 'GPS alone', chimes('gps'), 'It misses ramps, kerbs and many whole hills.'],
  ];
  return (
    <>
      <Card isDivided>
        {sources.map(([icon, title, ...sentences]) => (
          <ListRow key={title} icon={icon} title={title} detail={sentences.filter(Boolean).join(' ')} />
        ))}
        <MountSwitch />
      </Card>
      <BarometerNotice />
    </>
  );
}
