import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { elevationChart, powerChart, speedChart } from '../../logic/charts/tripCharts';
import { correctionOf } from '../../logic/corrections/stored';
import { correctionText } from '../../logic/corrections/wording';
import { hasBatteryFigures, tripStartText } from '../../logic/records/trip';
import ChartSection from '../charts/ChartSection';
import PillButton from '../controls/PillButton';
import Card from '../layout/Card';
import Section from '../layout/Section';
import { useSize } from '../layout/useSize';
import AppText from '../text/AppText';
import Notice from '../text/Notice';
import TripBattery from './TripBattery';
import TripDevice from './TripDevice';
import TripFigures from './TripFigures';
import TripObservations from './TripObservations';
import TripPlaceSheet from './TripPlaceSheet';
import TripRoute from './TripRoute';
import TripSteepStretches from './TripSteepStretches';

const TWO_COLUMNS_FROM_PX = 660;

function Charts({ trip, units }) {
  return (
    <>
      <ChartSection
        title="Speed"
        chart={speedChart(trip, units)}
        tone="accentInk"
        missing="This trip has no speeds."
      />
      <ChartSection
        title="Elevation"
        chart={elevationChart(trip, units)}
        tone="infoInk"
        missing="This trip has no altitude that was accurate enough to show."
      />
      {hasBatteryFigures(trip) && (
        <ChartSection
          title="Power"
          chart={powerChart(trip)}
          tone="okInk"
          missing="This trip has no power readings."
        />
      )}
    </>
  );
}

/** All that is known of a saved trip, but for its title. `trip` comes from `getTrip`. The handlers are optional. */
export default function TripOverview({ trip, units, mapStyle, onCorrect, onEditObservation }) {
  const { textScale } = useLook();
  const [size, onLayout] = useSize();
  const [shownPlace, setShownPlace] = useState(null);
  // What lies below the first screenful is drawn afterwards, in slices, so that opening a long trip freezes nothing.
  const isOpen = useDeferredValue(true, false);
  const isWide = size !== null && size.width >= TWO_COLUMNS_FROM_PX * textScale;
  const column = [styles.stack, isWide && { flex: 1 }];
  const observations = useMemo(
    () => trip.observations.map((observation, i) => ({ ...observation, number: i + 1 })),
    [trip.observations],
  );
  const route = { runs: trip.runs, observations, units, mapStyle };
  const leftOutText = correctionText(correctionOf(trip));
  return (
    <View onLayout={onLayout} style={styles.stack}>
      <View style={{ gap: 12 }}>
        <View style={styles.byline}>
          <AppText variant="strong">{tripStartText(trip)}</AppText>
          <TripDevice trip={trip} />
        </View>
        <TripRoute {...route} />
        {leftOutText && <Notice icon="cut-outline" text={leftOutText} />}
      </View>
      <View style={[styles.stack, isWide && { flexDirection: 'row' }]}>
        <View style={column}>
          <Section title="Summary">
            <TripFigures trip={trip} units={units} />
            {onCorrect && <PillButton icon="cut-outline" label="Correct this trip" onPress={onCorrect} />}
          </Section>
          {hasBatteryFigures(trip) && <TripBattery trip={trip} units={units} />}
          {trip.notes ? (
            <Section title="Notes">
              <Card>
                <AppText selectable>{trip.notes}</AppText>
              </Card>
            </Section>
          ) : null}
          {isOpen && (
            <>
              <TripSteepStretches trip={trip} units={units} onShow={setShownPlace} />
              <TripObservations
                observations={observations}
                utcOffsetMin={trip.utcOffsetMin}
                onShow={setShownPlace}
                onEdit={onEditObservation}
              />
            </>
          )}
        </View>
        <View style={column}>{isOpen && <Charts trip={trip} units={units} />}</View>
      </View>
      <AppText variant="note" tone="inkSoft">
        Charts show averages, so a brief peak looks lower. Speed, elevation and grade are estimates, and say
        nothing about whether a route suits you.
      </AppText>
      {shownPlace && <TripPlaceSheet {...route} place={shownPlace} onClose={() => setShownPlace(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 20 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
});
