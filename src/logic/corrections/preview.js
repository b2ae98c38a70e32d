// What a correction would do. It is worked out at every press, so it never walks a whole trip.
import { MAX_PREVIEW_POINTS } from '../../config/corrections.js';
import { MAX_ROUTE_RUNS } from '../../config/sketch.js';
import { isAnotherDevice } from '../monitor/usage.js';
import { hasBatteryFigures } from '../records/trip.js';
import { elapsedSecOf } from './figures.js';
import { holds } from './ranges.js';
import { countedOf, distanceIn, pointRunsIn } from './ruler.js';

export const losesReadings = ({ whole, monitorDeviceId }, deviceId) =>
  hasBatteryFigures(whole) && isAnotherDevice(monitorDeviceId, deviceId);

const isLeftOut = (counted, { at }) => at !== null && !holds(counted, at);

function runsIn(ruler, ranges) {
  const { points, alongM } = ruler;
  const stride = Math.ceil(points.length / MAX_PREVIEW_POINTS);
  const lengthOf = ([first, last]) => alongM[last] - alongM[first];
  const longest = pointRunsIn(ruler, ranges)
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .slice(0, MAX_ROUTE_RUNS)
    .sort(([a], [b]) => a - b);
  return longest.map(([first, last], segment) => {
    const positions = [points[first]];
    for (let i = (Math.floor(first / stride) + 1) * stride; i < last; i += stride) positions.push(points[i]);
    return { segment, band: 0, positions: [...positions, points[last]] };
  });
}

/** `isEmpty` says that no trip would be left. `elapsedSec` is null on a route with no times. */
export function previewOf(recording, leftOut) {
  const { whole, ruler, observations } = recording;
  const counted = countedOf(ruler, leftOut);
  const runs = runsIn(ruler, counted);
  const allM = ruler.alongM.at(-1);
  return {
    runs,
    leftOutRuns: runsIn(ruler, leftOut),
    isEmpty: leftOut.length > 0 && (counted.length === 0 || (allM > 0 && runs.length === 0)),
    distanceM: allM > 0 ? whole.distanceM * (distanceIn(ruler, counted) / allM) : whole.distanceM,
    elapsedSec: ruler.kind === 'time' ? elapsedSecOf(recording, leftOut) : null,
    leftOutObservations: leftOut.length > 0 ? observations.filter((one) => isLeftOut(counted, one)) : [],
  };
}
