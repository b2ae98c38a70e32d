import Card from '../../components/layout/Card';
import FigureGrid from '../../components/text/FigureGrid';
import { useLook } from '../../context/LookContext';
import { ampHoursFigure } from '../../logic/monitor/figures';
import { usePrefs } from '../../store/prefs';
import { useRecorderView } from '../../store/recorder';
import { distanceFigure, durationFigure } from '../../utils/units';
import FaultBoundary from './FaultBoundary';

function Figures({ endsAtRest }) {
  const { units } = usePrefs();
  const { isCrowded, isLow } = useLook();
  const view = useRecorderView(
    'distanceM',
    'elapsedSec',
    'tripAh',
    'isTripAhPartial',
    'restingSinceT',
    'elapsedSecAtRest',
  );
  const elapsedSec = endsAtRest && view.restingSinceT ? view.elapsedSecAtRest : view.elapsedSec;
  const figures = [
    { label: 'Distance', ...distanceFigure(view.distanceM, units) },
    { label: 'Elapsed', ...durationFigure(elapsedSec) },
    // A second row would push the sheet's choices out of sight.
    view.tripAh !== null &&
      !isCrowded &&
      !isLow && { label: 'Trip use', ...ampHoursFigure(view.tripAh, view.isTripAhPartial) },
  ].filter(Boolean);
  return (
    <Card style={{ paddingVertical: 12 }}>
      <FigureGrid figures={figures} columns={figures.length} />
    </Card>
  );
}

/** With `endsAtRest`, a long rest at the end is left out. */
export default function TripSoFar({ endsAtRest = false }) {
  return (
    <FaultBoundary part="figures">
      <Figures endsAtRest={endsAtRest} />
    </FaultBoundary>
  );
}
