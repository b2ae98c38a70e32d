import {
  ampHoursFigure,
  consumptionRateFigure,
  energyFigure,
  voltsFigure,
  wattsFigure,
} from '../../logic/monitor/figures';
import { UNIT_SYSTEMS } from '../../utils/units';
import Card from '../layout/Card';
import Section from '../layout/Section';
import AppText from '../text/AppText';
import FigureGrid from '../text/FigureGrid';

export default function TripBattery({ trip, units }) {
  const figures = [
    { label: 'Trip use', ...ampHoursFigure(trip.consumedAh, trip.consumptionPartial) },
    { label: 'Energy', ...energyFigure(trip.energyWh, trip.consumptionPartial) },
    { label: `Use per ${UNIT_SYSTEMS[units].long}`, ...consumptionRateFigure(trip, units) },
    { label: 'Peak power', ...wattsFigure(trip.peakWatts) },
    { label: 'Lowest voltage', ...voltsFigure(trip.minVolts) },
  ];
  return (
    <Section title="Battery">
      <Card>
        <FigureGrid figures={figures} minCellWidth={trip.consumptionPartial ? 200 : 110} />
        {trip.consumptionPartial && (
          <AppText variant="note" tone="inkSoft">
            The monitor was not heard for part of this trip, so it may have used more.
          </AppText>
        )}
      </Card>
    </Section>
  );
}
