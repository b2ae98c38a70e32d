import { GPX_WAYPOINT_SLACK_MS } from '../../../config/files.js';
import { MAX_NOTE_LENGTH, OBSERVATION_CATEGORIES } from '../../../config/recording.js';
import { wrapLon } from '../../../utils/geo.js';
import { visitInSlices } from '../../../utils/slices.js';
import { shortened } from '../../../utils/words.js';

// Beyond each route's first point, this many in all are enough to tell which route a waypoint lies on.
const MAX_LANDMARKS = 2000;

// Each is held against every landmark.
const WAYPOINTS_PER_SLICE = 10;

function observationOf({ t, lat, lon, name, description, comment, type }) {
  const category = Object.hasOwn(OBSERVATION_CATEGORIES, type.toLowerCase()) ? type.toLowerCase() : 'other';
  const ownName = name === OBSERVATION_CATEGORIES[category] ? '' : name;
  const text = [...new Set([ownName, description, comment])].filter(Boolean).join('\n');
  return { t, lat, lon, category, text: shortened(text, MAX_NOTE_LENGTH) };
}

function landmarksOf(routes) {
  const stride = Math.ceil(routes.reduce((count, { points }) => count + points.length, 0) / MAX_LANDMARKS);
  return routes.flatMap(({ points }, index) =>
    Array.from({ length: Math.ceil(points.length / stride) }, (_, i) => {
      const { lat, lon } = points[i * stride];
      return { lat, lon, index };
    }),
  );
}

function nearestRoute(landmarks, waypoint) {
  const lonScale = Math.cos((waypoint.lat * Math.PI) / 180);
  let [nearest, nearestSquared] = [0, Infinity];
  for (const landmark of landmarks) {
    const x = wrapLon(landmark.lon - waypoint.lon) * lonScale;
    const y = landmark.lat - waypoint.lat;
    if (x * x + y * y < nearestSquared) [nearest, nearestSquared] = [landmark.index, x * x + y * y];
  }
  return nearest;
}

function nearestInTime(spans, t) {
  let [nearest, nearestMs] = [null, GPX_WAYPOINT_SLACK_MS];
  for (const { fromT, toT, index } of spans) {
    const apartMs = Math.max(0, fromT - t, t - toT);
    if (apartMs < nearestMs) [nearest, nearestMs] = [index, apartMs];
  }
  return nearest;
}

/** Each route's observations. A waypoint goes to the route ridden at about its time, else to the nearest. */
export function* shareOutWaypoints(waypoints, routes) {
  const landmarks = routes.length > 1 ? landmarksOf(routes) : [];
  const spans = routes
    .map(({ figures }, index) => ({ fromT: figures.startedAt, toT: figures.endedAt, index }))
    .filter(({ fromT }) => fromT !== null);
  const shares = routes.map(() => []);
  const share = (waypoint) => {
    const { t } = waypoint;
    const ridden = t === null ? null : nearestInTime(spans, t);
    shares[ridden ?? nearestRoute(landmarks, waypoint)].push(observationOf(waypoint));
  };
  yield* visitInSlices(waypoints, share, WAYPOINTS_PER_SLICE);
  return shares;
}
