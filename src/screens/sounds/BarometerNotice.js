import Notice from '../../components/text/Notice';
import { askForBarometer } from '../../services/barometer';
import { useBarometerAccess } from '../../store/barometer';
import { useOpenSettings } from '../useOpenSettings';

const GPS_ALONE = 'On GPS alone, the chime comes later and misses more hills.';

/** Says whether the slope chime has the barometer, and asks for it where that takes a permission. */
export default function BarometerNotice() {
  const { data: access, refetch } = useBarometerAccess();
  const openSettings = useOpenSettings();
  const notices = {
    granted: { tone: 'ok', title: 'Barometer in use', text: 'It steadies the height from GPS.' },
    absent: { title: 'No barometer here', text: GPS_ALONE },
    unasked: {
      tone: 'accent',
      title: 'Catch more hills',
      text: 'Your barometer can steady the height from GPS. It needs the Motion & Fitness permission, which is used for air pressure only.',
      actions: [{ label: 'Use the barometer', kind: 'gold', onPress: () => askForBarometer().then(refetch) }],
    },
    denied: {
      title: 'The barometer is off',
      text: `${GPS_ALONE} To use it, allow Motion & Fitness in Settings.`,
      actions: [{ label: 'Open settings', onPress: openSettings }],
    },
  };
  return access ? <Notice icon="speedometer-outline" {...notices[access]} /> : null;
}
