import { StyleSheet, View } from 'react-native';
import AppText from '../../components/text/AppText';
import Figure from '../../components/text/Figure';
import FigureGrid from '../../components/text/FigureGrid';
import { usePrefs } from '../../store/prefs';
import { useRecorder, useRecorderView } from '../../store/recorder';
import { timeText } from '../../utils/dates';
import { distanceFigure, durationFigure, signedGradeFigure, speedFigure } from '../../utils/units';

const GPS_BEFORE_START = { good: 'GPS ready', weak: 'Weak GPS', lost: 'Waiting for GPS' };

const useElapsed = () => ({ label: 'Elapsed', ...durationFigure(useRecorderView('elapsedSec').elapsedSec) });

function useMotion() {
  const { units } = usePrefs();
  const { distanceM, speedMps, gradePct } = useRecorderView('distanceM', 'speedMps', 'gradePct');
  return [
    { label: 'Distance', ...distanceFigure(distanceM, units) },
    { label: 'Speed', ...speedFigure(speedMps, units) },
    { label: 'Grade', ...signedGradeFigure(gradePct) },
  ];
}

function Aside() {
  const trip = useRecorder((recorder) => recorder.trip);
  const { gps, notCounting } = useRecorderView('gps', 'notCounting');
  const started = trip && `Started ${timeText(trip.startedAt, trip.utcOffsetMin)}`;
  const text = notCounting === 'still' ? 'Standing still' : (started ?? GPS_BEFORE_START[gps]);
  return (
    <AppText variant="note" tone="inkSoft">
      {text}
    </AppText>
  );
}

export function ElapsedRow() {
  return (
    <View style={styles.row}>
      <Figure variant="figure" tone="accentInk" {...useElapsed()} />
      <Aside />
    </View>
  );
}

export function MotionFigures() {
  return <FigureGrid figures={useMotion()} columns={3} minCellWidth={72} />;
}

export function LargeFigures() {
  return <FigureGrid figures={[useElapsed(), ...useMotion()]} variant="figureLarge" minCellWidth={110} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
