import { MAX_GPX_TRACKS, MAX_GPX_WAYPOINTS, ROWS_PER_LINE } from '../../config/files.js';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../config/recording.js';
import { utcOffsetMinAt } from '../../utils/dates.js';
import { parseGpx } from './gpxDocument.js';
import { shareOutWaypoints } from './gpxWaypoints.js';
import { MAX_UTC_OFFSET_MIN } from './recordSchemas.js';
import { measureRoute } from './routeFigures.js';
import { readText } from './text.js';
import { countText, numberText, shortened } from './wording.js';

// Reading and parsing take longer than storing.
const PARSED_FRACTION = 0.7;

export const looksLikeGpx = (opening) => opening.startsWith('<') && /<(\w+:)?gpx\b/i.test(opening);

// Two primes whose product is still an exact number.
const CHECKSUM = { factor: 1_000_003, modulus: 4_294_967_291 };

const addToChecksum = (checksum, degrees) =>
  (checksum * CHECKSUM.factor + Math.round((degrees + 180) * 1e7)) % CHECKSUM.modulus;

// A GPX track has no id, so the route itself is its name: the same one imported twice is the same trip.
function idOf({ points, figures }) {
  const checksum = points.reduce((sum, { lat, lon }) => addToChecksum(addToChecksum(sum, lat), lon), 0);
  return ['gpx', figures.startedAt ?? 'untimed', points.length, checksum].join('-');
}

function offsetOf({ utcOffsetMin, figures: { startedAt } }) {
  if (utcOffsetMin !== null && Math.abs(utcOffsetMin) <= MAX_UTC_OFFSET_MIN) return utcOffsetMin;
  // The file does not say where it was ridden, so the rider's own time zone is the best guess.
  return startedAt === null ? 0 : utcOffsetMinAt(startedAt);
}

const tripOf = (route, fallbackTitle) => ({
  id: idOf(route),
  deviceId: null,
  folderId: null,
  isDemo: Number(route.isDemo),
  title: shortened(route.name || fallbackTitle, MAX_TITLE_LENGTH),
  notes: shortened(route.description, MAX_NOTE_LENGTH),
  utcOffsetMin: offsetOf(route),
  ...route.figures,
});

function check({ tracks, waypoints, tally }) {
  if (tracks.length === 0) {
    throw new Error(
      `It holds no route${tally.misplaced > 0 ? ': none of its points has a valid position' : ''}.`,
    );
  }
  if (tally.mistimed > tally.timed) {
    throw new Error(`Its time “${tally.firstBadTime}” is not in the form 2026-06-30T14:05:00Z.`);
  }
  if (tracks.length > MAX_GPX_TRACKS)
    throw new Error(`It holds more than ${numberText(MAX_GPX_TRACKS)} routes.`);
  if (waypoints.length > MAX_GPX_WAYPOINTS) {
    throw new Error(`It holds more than ${numberText(MAX_GPX_WAYPOINTS)} waypoints.`);
  }
}

function* noticesOf({ misplaced, mistimed }) {
  if (misplaced > 0)
    yield { type: 'notice', text: `Left out ${countText(misplaced, 'point')} with no valid position.` };
  if (mistimed > 0)
    yield { type: 'notice', text: `Could not read the time of ${countText(mistimed, 'point')}.` };
}

/** Each track or route becomes a trip. `originalId` names the trip that this app wrote it from, if any. */
export async function* readGpx(source, onRead) {
  const gpx = await parseGpx(readText(source, (fraction) => onRead(fraction * PARSED_FRACTION)));
  check(gpx);
  const routes = gpx.tracks.map((track) => ({ ...track, ...measureRoute(track.points) }));
  const observations = shareOutWaypoints(gpx.waypoints, routes);
  const fallbackTitle = gpx.name || source.name.replace(/\.gpx$/i, '');
  for (const [index, route] of routes.entries()) {
    const trip = tripOf(route, fallbackTitle);
    yield { type: 'trip', record: trip, originalId: route.originalId };
    for (const [i, observation] of observations[index].entries()) {
      yield { type: 'observation', record: { id: `${trip.id}-${i}`, ...observation } };
    }
    for (let from = 0; from < route.points.length; from += ROWS_PER_LINE) {
      onRead(
        PARSED_FRACTION + ((1 - PARSED_FRACTION) * (index + from / route.points.length)) / routes.length,
      );
      yield { type: 'points', rows: route.points.slice(from, from + ROWS_PER_LINE) };
    }
  }
  yield* noticesOf(gpx.tally);
}
