import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import SquareButton from '../../components/controls/SquareButton';
import { useSize } from '../../components/layout/useSize';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import { useLook } from '../../context/LookContext';
import { changePrefs } from '../../services/prefs';
import { usePrefs } from '../../store/prefs';
import { useDevices } from '../../store/queries';
import { useRecorder } from '../../store/recorder';
import { letteringStyle } from '../../styles/lettering';
import { RADII, TOUCH } from '../../styles/tokens';

const PHASES = {
  recording: { label: 'Recording', icon: 'radio-button-on', tone: 'dangerInk' },
  paused: { label: 'Paused', icon: 'pause', tone: 'warnInk' },
  stopped: { label: 'Stopped', icon: 'stop', tone: 'inkSoft' },
};

const NO_GPS = { label: 'Ready', icon: 'ellipse-outline', tone: 'inkSoft', gps: 'No GPS yet' };
const BEFORE_START = {
  good: { label: 'Ready', icon: 'ellipse', tone: 'okInk', gps: 'GPS good' },
  weak: { label: 'Ready', icon: 'ellipse-outline', tone: 'warnInk', gps: 'GPS weak' },
  waiting: NO_GPS,
  lost: NO_GPS,
};

// In a narrower pill, the state of GPS takes the place of the device's name.
const NAME_AND_GPS_EMS = 19;

const selectStatus = ({ view }) => PHASES[view.phase] ?? BEFORE_START[view.gps];

function useDeviceName() {
  const trip = useRecorder((recorder) => recorder.trip);
  const { data: devices = [] } = useDevices();
  if (trip?.isDemo) return 'Demo ride';
  return devices.find(({ id, isActive }) => (trip ? id === trip.deviceId : isActive))?.name;
}

function StatusPill() {
  const { colors, textScale } = useLook();
  const { label, icon, tone, gps } = useRecorder(selectStatus);
  const name = useDeviceName();
  const [room, onLayout] = useSize();
  const hasName =
    Boolean(name) && (!gps || room?.width >= NAME_AND_GPS_EMS * letteringStyle('tab', textScale).fontSize);
  return (
    <View onLayout={onLayout} style={styles.room}>
      <View
        accessible
        role="status"
        aria-label={[label, name, gps].filter(Boolean).join(', ')}
        style={[styles.pill, { backgroundColor: colors.panel, borderColor: colors.hairline }]}
      >
        <Icon name={icon} size={16} tone={tone} />
        <View style={styles.words}>
          <AppText variant="status" numberOfLines={1}>
            {label}
          </AppText>
          <View style={styles.detail}>
            {hasName && (
              <AppText variant="tab" tone="inkSoft" numberOfLines={1}>
                {name}
              </AppText>
            )}
            {gps && (
              <AppText variant="tab" tone="inkSoft" style={styles.whole}>
                {hasName ? `· ${gps}` : gps}
              </AppText>
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

export default function TopRow() {
  const navigation = useNavigation();
  const { soundsOn } = usePrefs();
  return (
    <View style={styles.row}>
      <StatusPill />
      <SquareButton
        icon={soundsOn ? 'volume-high' : 'volume-mute-outline'}
        label={soundsOn ? 'Mute sounds' : 'Turn sounds on'}
        tone={soundsOn ? 'accentInk' : 'inkSoft'}
        onPress={() => changePrefs({ soundsOn: !soundsOn })}
      />
      <SquareButton icon="musical-notes" label="Music" onPress={() => navigation.navigate('Music')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, pointerEvents: 'box-none' },
  room: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    minHeight: TOUCH.min,
    paddingLeft: 14,
    paddingRight: 18,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  words: { flexShrink: 1 },
  detail: { flexDirection: 'row', gap: 4 },
  whole: { flexShrink: 0 },
});
