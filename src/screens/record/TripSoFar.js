import Card from '../../components/layout/Card';
import FigureGrid from '../../components/text/FigureGrid';
import { ampHoursFigure } from '../../logic/monitor/figures';
import { usePrefs } from '../../store/prefs';
import { useRecorderView } from '../../store/recorder';
import { distanceFigure, durationFigure } from '../../utils/units';

export default function TripSoFar() {
  const { units } = usePrefs();
  const view = useRecorderView('distanceM', 'elapsedSec', 'tripAh', 'isTripAhPartial');
  const figures = [
    { label: 'Distance', ...distanceFigure(view.distanceM, units) },
    { label: 'Elapsed', ...durationFigure(view.elapsedSec) },
    view.tripAh !== null && { label: 'Trip use', ...ampHoursFigure(view.tripAh, view.isTripAhPartial) },
  ].filter(Boolean);
  return (
    <Card>
      <FigureGrid figures={figures} columns={figures.length} />
    </Card>
  );
}
