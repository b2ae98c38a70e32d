import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import SquareButton from '../../components/controls/SquareButton';
import { useSize } from '../../components/layout/useSize';
import { useLook } from '../../context/LookContext';
import { ringBell } from '../../services/audio/sounds';
import { pauseTrip, resumeTrip, startDemoTrip, stopTrip } from '../../services/recorder/controls';
import { usePrefs } from '../../store/prefs';
import { RADII, TOUCH } from '../../styles/tokens';

// In narrower rows, such as those under the map of a phone lying flat, the words need the icons' room.
const ICONS_FROM_WIDTH = 310;

/** Two rows that keep their place whatever the trip is doing. */
export default function TripControls({ phase, onStart, onObserve }) {
  const { bellOn } = usePrefs();
  const { textScale } = useLook();
  const [size, onLayout] = useSize();
  const fit = size?.width < ICONS_FROM_WIDTH * Math.sqrt(textScale) && { icon: null };
  const isIdle = phase === 'idle';
  const upper = isIdle
    ? { icon: 'sparkles-outline', label: 'Try a demo ride', onPress: startDemoTrip }
    : { icon: 'flag-outline', label: 'Add observation', onPress: onObserve };
  const main = {
    idle: { icon: 'play', label: 'Start', onPress: onStart },
    recording: { icon: 'pause', label: 'Pause', onPress: pauseTrip },
  }[phase] ?? { icon: 'play', label: 'Resume', onPress: resumeTrip };

  return (
    <View onLayout={onLayout} style={styles.rows}>
      <View style={styles.row}>
        <PillButton isMain {...upper} {...fit} style={styles.wide} />
        {bellOn && (
          <SquareButton
            icon="notifications"
            label="Ring bell"
            size={TOUCH.main}
            onPress={ringBell}
            style={styles.bell}
            repeats
          />
        )}
      </View>
      <View style={styles.row}>
        <PillButton isMain kind="gold" {...main} {...fit} style={styles.wide} />
        {!isIdle && (
          <PillButton
            isMain
            kind="danger"
            icon="stop"
            label="Stop"
            {...fit}
            onPress={stopTrip}
            style={styles.stop}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: TOUCH.mainGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: TOUCH.mainGap },
  wide: { flex: 3 },
  stop: { flex: 2 },
  bell: { borderRadius: RADII.pill },
});
