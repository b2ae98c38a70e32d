import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSize } from '../../components/layout/useSize';
import GradeLegend from '../../components/map/GradeLegend';
import RouteMap from '../../components/map/RouteMap';
import { placeMarksOf, slopeStrokes } from '../../components/map/strokes';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import { useLook } from '../../context/LookContext';
import { useNearbyPlaces } from '../../store/places';
import { usePrefs } from '../../store/prefs';
import { selectNewestRuns, selectRider, useRecorder } from '../../store/recorder';
import { BROWSER_LIMITS } from '../browserLimits';
import { useAskAboutPlace } from '../usePlaceActions';

const LEGENDS = { inLine: <GradeLegend />, stacked: <GradeLegend isStacked /> };
// The legend in one line, beside the zoom buttons.
const IN_LINE_FROM_WIDTH = 360;
const MIN_HEIGHT_FOR_WORDS = 150;

function NoPosition({ insets }) {
  const { colors, textScale } = useLook();
  const [size, onLayout] = useSize();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.mapBlank,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <View onLayout={onLayout} style={styles.centre}>
        {size?.height >= MIN_HEIGHT_FOR_WORDS * textScale ** 2 && (
          <>
            <Icon name="navigate-circle-outline" size={48} tone="accentInk" />
            <AppText variant="strong" style={styles.words}>
              Your route will be drawn here
            </AppText>
            {BROWSER_LIMITS && (
              <AppText variant="note" tone="inkSoft" style={styles.words}>
                {BROWSER_LIMITS}
              </AppText>
            )}
          </>
        )}
      </View>
    </View>
  );
}

/** `insets` is how much of its top and bottom is covered. */
export default function LiveMap({ insets }) {
  const { units, mapStyle } = usePrefs();
  const tripId = useRecorder(({ trip }) => trip?.id);
  const runs = useRecorder(({ sketch }) => sketch?.route.runs);
  const pins = useRecorder((recorder) => recorder.pins ?? undefined);
  const newestRuns = useRecorder(selectNewestRuns);
  const rider = useRecorder(selectRider);
  const places = useNearbyPlaces();
  const remembered = useMemo(
    () => ({ strokes: slopeStrokes(places), placeMarks: placeMarksOf(places) }),
    [places],
  );
  const askAboutPlace = useAskAboutPlace();
  const [size, onLayout] = useSize();
  const legend = size?.width < IN_LINE_FROM_WIDTH ? LEGENDS.stacked : LEGENDS.inLine;
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {rider ? (
        <RouteMap
          key={tripId}
          label="Live map"
          legend={tripId ? legend : null}
          style={styles.fill}
          onPressPlace={askAboutPlace}
          {...remembered}
          {...{ runs, newestRuns, pins, rider, units, mapStyle, insets }}
        />
      ) : (
        <NoPosition insets={insets} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingHorizontal: 28 },
  words: { maxWidth: 340, textAlign: 'center' },
});
