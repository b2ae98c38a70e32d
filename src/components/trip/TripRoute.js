import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import GradeLegend from '../map/GradeLegend';
import Notice from '../text/Notice';
import FramedMap from './FramedMap';

// The map takes every drag that starts on it, so some of the page must always show for scrolling.
const SHARE_OF_WINDOW = 0.46;
const MIN_HEIGHT = 240;

export default function TripRoute({ runs, leftOutRuns, observations, focus, units, mapStyle }) {
  const { height } = useWindowDimensions();
  const pins = useMemo(() => observations.filter(({ lat }) => lat !== null), [observations]);
  if (runs.length === 0 && !leftOutRuns?.length && pins.length === 0) {
    return (
      <Notice
        icon="map-outline"
        text="No route was recorded: there was no movement with a good GPS signal."
      />
    );
  }
  return (
    <FramedMap
      label="Route map, coloured by grade"
      {...{ runs, leftOutRuns, pins, focus, units, mapStyle }}
      legend={<GradeLegend hasUnknown={runs.some(({ band }) => band === null)} />}
      style={{ height: Math.max(MIN_HEIGHT, height * SHARE_OF_WINDOW) }}
    />
  );
}
