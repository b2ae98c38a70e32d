import { StyleSheet, View } from 'react-native';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import { useLook } from '../../context/LookContext';
import { useDevices } from '../../store/devices';
import { useRecorder, useRecorderView } from '../../store/recorder';
import { RADII, TOUCH } from '../../styles/tokens';

const PHASES = {
  idle: { label: 'Ready', icon: 'ellipse', tone: 'okInk' },
  recording: { label: 'Recording', icon: 'radio-button-on', tone: 'dangerInk' },
  paused: { label: 'Paused', icon: 'pause', tone: 'warnInk' },
  stopped: { label: 'Stopped', icon: 'stop', tone: 'inkSoft' },
};

function useRidden() {
  const trip = useRecorder((recorder) => recorder.trip);
  const { data: devices = [] } = useDevices();
  if (trip?.isDemo) return 'Demo ride';
  return devices.find(({ id, isActive }) => (trip ? id === trip.deviceId : isActive))?.name;
}

export default function StatusPill() {
  const { colors } = useLook();
  const { label, icon, tone } = PHASES[useRecorderView('phase').phase];
  const ridden = useRidden();
  return (
    <View
      accessible
      role="status"
      aria-label={[label, ridden].filter(Boolean).join(', ')}
      style={[styles.pill, { backgroundColor: colors.panel, borderColor: colors.hairline }]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <View style={styles.words}>
        <AppText variant="status" numberOfLines={1}>
          {label}
        </AppText>
        {ridden ? (
          <AppText variant="tab" tone="inkSoft" numberOfLines={1}>
            {ridden}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    minHeight: TOUCH.min,
    marginRight: 'auto',
    paddingLeft: 14,
    paddingRight: 18,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  words: { flexShrink: 1 },
});
