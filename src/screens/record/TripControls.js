import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import SquareButton from '../../components/controls/SquareButton';
import { useSize } from '../../components/layout/useSize';
import { TextScale, useLook } from '../../context/LookContext';
import { ringBell } from '../../services/audio/sounds';
import { pauseTrip, resumeTrip, stopTrip } from '../../services/recorder/controls';
import { usePrefs } from '../../store/prefs';
import { RADII, TOUCH } from '../../styles/tokens';

// In narrower rows, such as those under the map of a phone lying flat, the words need the icons' room.
const ICONS_FROM_WIDTH = 310;
// The upper row's words stay on one line, as a second would come out of the figures' room.
const UPPER_ROW_WIDTH_AT_USUAL_SIZE = 265;

const BELL = (
  <SquareButton
    icon="notifications"
    label="Ring bell"
    size={TOUCH.main}
    onPress={ringBell}
    style={{ borderRadius: RADII.pill }}
    repeats
  />
);

/** Start becomes Pause and then Resume where it stands, and nothing moves while a trip is open. */
export default function TripControls({ phase, onStart, onObserve }) {
  const isIdle = phase === 'idle';
  const { bellOn } = usePrefs();
  const { textScale } = useLook();
  const [size, onLayout] = useSize();
  const fit = size?.width < ICONS_FROM_WIDTH * Math.sqrt(textScale) && { icon: null };
  const main = {
    idle: { icon: 'play', label: 'Start', onPress: onStart },
    recording: { icon: 'pause', label: 'Pause', onPress: pauseTrip },
  }[phase] ?? { icon: 'play', label: 'Resume', onPress: resumeTrip };

  return (
    <View onLayout={onLayout} style={styles.rows}>
      {!isIdle && (
        <View style={styles.row}>
          <TextScale max={size ? size.width / UPPER_ROW_WIDTH_AT_USUAL_SIZE : 1}>
            <PillButton
              isMain
              icon="flag-outline"
              label="Add observation"
              onPress={onObserve}
              {...fit}
              style={styles.wide}
            />
          </TextScale>
          {bellOn && BELL}
        </View>
      )}
      <View style={styles.row}>
        <PillButton isMain kind="gold" {...main} {...fit} style={styles.wide} />
        {isIdle ? (
          bellOn && BELL
        ) : (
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
});
