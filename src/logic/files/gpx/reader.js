import { ROWS_PER_LINE } from '../../../config/files.js';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../../config/recording.js';
import { utcOffsetMinAt } from '../../../utils/dates.js';
import { countText, listText, shortened } from '../../../utils/words.js';
import { MAX_UTC_OFFSET_MIN } from '../recordSchemas.js';
import { measureInSlices } from '../routeFigures.js';
import { runWithPauses, visitInSlices } from '../../../utils/slices.js';
import { readText } from '../text.js';
import { parseGpx } from './document.js';
import { clearFalseHeights } from './falseHeights.js';
import { withoutFalsePositions } from './falsePositions.js';
import { clearFalseTimes } from './falseTimes.js';
import { shareOutWaypoints } from './waypoints.js';

// A slow phone parses this much in well under a tenth of a second.
const BYTES_PER_READ = 16 * 1024;

// Reading and parsing take longer than storing.
const PARSED_FRACTION = 0.7;

// An estimate for less of a route than this is not worth a notice.
const NOTICED_UNTIMED_SHARE = 0.02;

export const looksLikeGpx = (opening) => opening.startsWith('<') && /<(\w+:)?gpx\b/i.test(opening);

// Two primes whose product is still an exact number.
const CHECKSUM = { factor: 1_000_003, modulus: 4_294_967_291 };

const addToChecksum = (checksum, degrees) =>
  (checksum * CHECKSUM.factor + Math.round((degrees + 180) * 1e7)) % CHECKSUM.modulus;

// A GPX track has no id, so the route itself is its name: the same one imported twice is the same trip.
function* idOf(points, { startedAt }) {
  let checksum = 0;
  yield* visitInSlices(
    points,
    ({ lat, lon }) => (checksum = addToChecksum(addToChecksum(checksum, lat), lon)),
  );
  return ['gpx', startedAt ?? 'untimed', points.length, checksum].join('-');
}

function offsetOf({ utcOffsetMin, figures: { startedAt } }) {
  if (utcOffsetMin !== null && Math.abs(utcOffsetMin) <= MAX_UTC_OFFSET_MIN) return utcOffsetMin;
  // The file does not say where it was ridden, so the rider's own time zone is the best guess.
  return startedAt === null ? 0 : utcOffsetMinAt(startedAt);
}

const tripOf = (route, fallbackTitle) => ({
  id: route.id,
  deviceId: null,
  folderId: null,
  isDemo: Number(route.isDemo),
  title: shortened(route.name || fallbackTitle, MAX_TITLE_LENGTH),
  notes: shortened(route.description, MAX_NOTE_LENGTH),
  utcOffsetMin: offsetOf(route),
  ...route.figures,
});

/** The tracks without what cannot be true, which is counted in `leftOut`, and with their figures. */
function* routesOf(tracks) {
  const leftOut = { positions: 0, times: 0, heights: 0, leaps: 0, hasEstimate: false };
  const routes = [];
  for (const track of tracks) {
    leftOut.times += yield* clearFalseTimes(track.points);
    const { points, leaps } = yield* withoutFalsePositions(track.points);
    leftOut.positions += track.points.length - points.length;
    leftOut.leaps += leaps;
    if (points.length === 0) continue;
    leftOut.heights += yield* clearFalseHeights(points);
    const { figures, speedsMps, untimedM } = yield* measureInSlices(points);
    leftOut.hasEstimate ||= figures.movingSec > 0 && untimedM > NOTICED_UNTIMED_SHARE * figures.distanceM;
    routes.push({ ...track, id: yield* idOf(points, figures), points, speedsMps, figures });
  }
  return { routes, leftOut };
}

function noticesOf({ misplaced, mistimed }, { positions, times, heights, leaps, hasEstimate }) {
  const untrue = Object.entries({ position: positions, time: times, height: heights })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countText(count, noun));
  return [
    misplaced > 0 && `Left out ${countText(misplaced, 'point')} with no valid position.`,
    mistimed > 0 && `Could not read the time of ${countText(mistimed, 'point')}.`,
    untrue.length > 0 && `Left out ${listText(untrue)} that cannot be true.`,
    leaps > 0 && `Did not count ${countText(leaps, 'impossible jump')} in the route.`,
    hasEstimate && 'Part of the route has no times, so its duration is an estimate.',
  ].filter(Boolean);
}

const rowsOf = ({ points, speedsMps }, from) =>
  points
    .slice(from, from + ROWS_PER_LINE)
    .map((point, i) => ({ ...point, speedMps: speedsMps[from + i], accuracyM: null, gradePct: null }));

/** Each track or route becomes a trip. `originalId` names the trip that this app wrote it from, if any. */
export async function* readGpx(source, onRead) {
  const { name, tracks, waypoints, tally } = await parseGpx(
    readText(source, (fraction) => onRead(fraction * PARSED_FRACTION), BYTES_PER_READ),
  );
  const pause = () => onRead(PARSED_FRACTION);
  const { routes, leftOut } = await runWithPauses(routesOf(tracks), pause);
  if (routes.length === 0) {
    const hadPoints = tally.misplaced + leftOut.positions > 0;
    throw new Error(`It holds no route${hadPoints ? ': none of its points has a valid position' : ''}.`);
  }
  if (tally.mistimed > tally.timed) {
    throw new Error(`Its time “${tally.firstBadTime}” is not in the form 2026-06-30T14:05:00Z.`);
  }
  const observations = await runWithPauses(shareOutWaypoints(waypoints, routes), pause);
  for (const [index, route] of routes.entries()) {
    const trip = tripOf(route, name || source.name.replace(/\.gpx$/i, ''));
    yield { type: 'trip', record: trip, originalId: route.originalId, isFromGpx: true };
    for (const [i, observation] of observations[index].entries()) {
      yield { type: 'observation', record: { id: `${trip.id}-${i}`, ...observation } };
    }
    for (let from = 0; from < route.points.length; from += ROWS_PER_LINE) {
      const storedFraction = (index + from / route.points.length) / routes.length;
      await onRead(PARSED_FRACTION + (1 - PARSED_FRACTION) * storedFraction);
      yield { type: 'points', rows: rowsOf(route, from) };
    }
  }
  for (const text of noticesOf(tally, leftOut)) yield { type: 'notice', text };
}
