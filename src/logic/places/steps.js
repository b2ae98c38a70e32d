// A trip as even steps along the ground, each with its grade and how far that can be trusted.
import { HEIGHT_ERRORS, NODE_M, UNKNOWN_HEIGHT_ERROR_M, WAYS } from '../../config/places.js';
import { MOVING_MPS } from '../../config/track.js';
import { offsetFrom, positionAt } from '../../utils/geo.js';

const USUAL_MPS = 1.4;

/** A height's source, and the variances, in m², that it gathers in one step and over a long stretch. Null where it has no worth. */
function qualityOf({ heightSource, heightErrorM, speedMps }) {
  if (heightSource && heightErrorM == null) return null;
  const { minM, buildSec, stepM } = HEIGHT_ERRORS[heightSource] ?? HEIGHT_ERRORS.gps;
  const farM2 = Math.max(minM, heightErrorM ?? UNKNOWN_HEIGHT_ERROR_M) ** 2;
  if (stepM) return { source: heightSource, stepM2: stepM ** 2, farM2 };
  const stepSec = NODE_M / Math.max(MOVING_MPS, speedMps || USUAL_MPS);
  return { source: heightSource, stepM2: farM2 * Math.min(1, stepSec / buildSec), farM2 };
}

// Only changes in height are used, so the offset that each day's altitude has does not matter.
function riseBetween(from, to) {
  const field = from.levelM != null && to.levelM != null ? 'levelM' : 'altM';
  return from[field] == null || to[field] == null ? null : to[field] - from[field];
}

/** Places a post every NODE_M along the points. `heightM` counts from the first, and `blindM` has no heights. */
function postsAlong(points, origin) {
  const posts = [];
  let [from, dueM, heightM, blindM] = [offsetFrom(origin, points[0]), 0, 0, 0];
  for (let i = 1; i < points.length; i++) {
    const to = offsetFrom(origin, points[i]);
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y);
    const quality = qualityOf(points[i]);
    const riseM = quality && lengthM <= WAYS.maxHeightStepM ? riseBetween(points[i - 1], points[i]) : null;
    for (; dueM < lengthM; dueM += NODE_M) {
      const share = dueM / lengthM;
      posts.push({
        x: from.x + share * (to.x - from.x),
        y: from.y + share * (to.y - from.y),
        heightM: heightM + share * (riseM ?? 0),
        blindM: blindM + (riseM === null ? dueM : 0),
        quality,
      });
    }
    dueM -= lengthM;
    heightM += riseM ?? 0;
    if (riseM === null) blindM += lengthM;
    from = to;
  }
  return posts;
}

function stepsBetween(posts) {
  return posts.slice(1).map((to, i) => {
    const from = posts[i];
    const [behind, beyond] = [posts[i - 1] ?? from, posts[i + 2] ?? to];
    const reachM = Math.hypot(beyond.x - behind.x, beyond.y - behind.y) || 1;
    const hasRise = to.quality && to.blindM - from.blindM < NODE_M / 2;
    return {
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      eastward: (beyond.x - behind.x) / reachM,
      northward: (beyond.y - behind.y) / reachM,
      riseM: hasRise ? to.heightM - from.heightM : null,
      quality: to.quality,
    };
  });
}

/** The points of each stretch that was ridden without a break. */
export function unbrokenStretches(points) {
  const stretches = [];
  points.forEach((point, i) => {
    const before = points[i - 1];
    const { x, y } = offsetFrom(before ?? point, point);
    if (before?.segment !== point.segment || Math.hypot(x, y) > WAYS.maxStepM) stretches.push([]);
    stretches.at(-1).push(point);
  });
  return stretches;
}

/** Steps have `x` and `y` in metres from `origin`, and the unit vector of their heading. */
export const stepsOf = (stretch, origin) => stepsBetween(postsAlong(stretch, origin));

export const LANDMARK_M = 60;

/** A few positions, such that all of a trip's route is within LANDMARK_M of one. */
export function landmarksOf(points) {
  return unbrokenStretches(points).flatMap((stretch) => {
    const [origin] = stretch;
    const posts = postsAlong(stretch, origin).filter((_, i) => i % (LANDMARK_M / NODE_M) === 0);
    return posts.map((post) => positionAt(origin, post));
  });
}
