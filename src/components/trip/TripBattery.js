import { WHOLLY_HEARD_SHARE } from '../../config/monitor';
import {
  SAG_LABEL,
  ampHoursFigure,
  chargeFigure,
  consumptionRateFigure,
  energyFigure,
  midpointFigure,
  sagFigure,
  shareFigure,
  voltsFigure,
  wattsFigure,
} from '../../logic/monitor/figures';
import { DASH, UNIT_SYSTEMS, figureText } from '../../utils/units';
import Card from '../layout/Card';
import Section from '../layout/Section';
import AppText from '../text/AppText';
import FigureGrid from '../text/FigureGrid';

function coverageText({ consumptionPartial, heardShare }) {
  const isPartlyHeard = heardShare !== null && heardShare < WHOLLY_HEARD_SHARE;
  return [
    isPartlyHeard && `The monitor was heard for ${figureText(shareFigure(heardShare))} of the riding.`,
    consumptionPartial && 'Part of this trip could not be measured, so it may have used more.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function TripBattery({ trip, units }) {
  const always = [
    { label: 'Trip use', ...ampHoursFigure(trip.consumedAh, trip.consumptionPartial) },
    { label: 'Energy', ...energyFigure(trip) },
    { label: `Use per ${UNIT_SYSTEMS[units].long}`, ...consumptionRateFigure(trip, units) },
    { label: 'Peak power', ...wattsFigure(trip.peakWatts) },
    { label: 'Lowest voltage', ...voltsFigure(trip.minVolts) },
  ];
  const whereShown = [
    { label: SAG_LABEL, ...sagFigure(trip.sagMohm) },
    { label: 'Charge at start', ...chargeFigure(trip.startSocPct) },
    { label: 'Charge at end', ...chargeFigure(trip.endSocPct) },
    {
      label: 'Midpoint under load',
      ...midpointFigure(trip.loadMidpointDevPct),
      note: 'Calculated deviation',
    },
  ].filter(({ value }) => value !== DASH);
  const coverage = coverageText(trip);
  return (
    <Section title="Battery">
      <Card>
        <FigureGrid figures={[...always, ...whereShown]} minCellWidth={trip.consumptionPartial ? 200 : 110} />
        {coverage ? (
          <AppText variant="note" tone="inkSoft">
            {coverage}
          </AppText>
        ) : null}
      </Card>
    </Section>
  );
}
