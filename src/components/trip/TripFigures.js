import { averageSpeedMps } from '../../logic/records/trip';
import { distanceFigure, durationFigure, gradeFigure, heightFigure, speedFigure } from '../../utils/units';
import Card from '../layout/Card';
import FigureGrid from '../text/FigureGrid';

export default function TripFigures({ trip, units }) {
  const headline = [
    { label: 'Distance', tone: 'accentInk', ...distanceFigure(trip.distanceM, units) },
    { label: 'Duration', ...durationFigure(trip.elapsedSec) },
  ];
  const details = [
    { label: 'Moving time', ...durationFigure(trip.movingSec) },
    { label: 'Max grade', ...gradeFigure(trip.maxGradePct) },
    { label: 'Avg speed', ...speedFigure(averageSpeedMps(trip), units) },
    { label: 'Max speed', ...speedFigure(trip.segments > 0 ? trip.maxSpeedMps : null, units) },
    { label: 'Ascent', ...heightFigure(trip.ascentM, units) },
    { label: 'Descent', ...heightFigure(trip.descentM, units) },
  ];
  return (
    <Card isDivided style={{ gap: 14, paddingVertical: 16 }}>
      <FigureGrid figures={headline} variant="figure" minCellWidth={110} />
      <FigureGrid figures={details} minCellWidth={110} />
    </Card>
  );
}
