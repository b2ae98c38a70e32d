import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import SquareButton from '../../components/controls/SquareButton';
import { ringBell } from '../../services/audio/sounds';
import {
  currentSpot,
  pauseTrip,
  resumeTrip,
  startDemoTrip,
  startTrip,
  stopTrip,
} from '../../services/recorder/controls';
import { usePrefs } from '../../store/prefs';
import { RADII, TOUCH } from '../../styles/tokens';
import LocationSheet from './LocationSheet';
import ObservationSheet from './ObservationSheet';

const OBSERVATION_ADDED = { icon: 'flag', text: 'Observation added', tone: 'success' };

/** Two rows that keep their place whatever the trip is doing. */
export default function TripControls({ phase, onCue }) {
  const { bellOn } = usePrefs();
  const [trouble, setTrouble] = useState(null);
  const [spot, setSpot] = useState(null);
  const isIdle = phase === 'idle';
  const start = async () => setTrouble(await startTrip());

  function endObservation() {
    setSpot(null);
    onCue(OBSERVATION_ADDED);
  }

  const upper = isIdle
    ? { icon: 'sparkles-outline', label: 'Try a demo ride', onPress: startDemoTrip }
    : { icon: 'flag-outline', label: 'Add observation', onPress: async () => setSpot(await currentSpot()) };
  const main = {
    idle: { icon: 'play', label: 'Start', onPress: start },
    recording: { icon: 'pause', label: 'Pause', onPress: pauseTrip },
  }[phase] ?? { icon: 'play', label: 'Resume', onPress: resumeTrip };

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <PillButton isMain {...upper} style={styles.wide} />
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
        <PillButton isMain kind="gold" {...main} style={styles.wide} />
        {!isIdle && (
          <PillButton isMain kind="danger" icon="stop" label="Stop" onPress={stopTrip} style={styles.stop} />
        )}
      </View>
      {trouble && <LocationSheet trouble={trouble} onRetry={start} onClose={() => setTrouble(null)} />}
      {spot && !isIdle && (
        <ObservationSheet spot={spot} onAdded={endObservation} onClose={() => setSpot(null)} />
      )}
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
