// Indoors a phone gives no speed, and hops between a few Wi-Fi guesses. One such vague fix cannot be told from a ride
// that is seen as badly, but several can: a ride holds a course and gets somewhere, and guesses do neither.
import { COURSE, MOVING_MPS } from '../../../config/track.js';
import { haversineM } from '../../../utils/geo.js';
import { isPoor } from '../fix.js';
import { secondsBetween, speedBetween, sumOf } from '../maths.js';

const maxOf = (values) => values.reduce((most, value) => Math.max(most, value));

/** `ends` are those of the last few legs. `latest` and `previous` are the newest samples, however close. */
export const createCourse = () => ({ ends: [], latest: null, previous: null, isVague: false });

/** `isVague` then says whether this sample may be a guess: it has no speed, and the fixes are poor or sparse. */
export function stepCourse(course, sample) {
  if (sample.isMeasured) return createCourse();
  const { t, lat, lon, accuracyM } = sample;
  const endsLeg = course.ends.length === 0 || secondsBetween(course.ends.at(-1), sample) >= COURSE.legSec;
  const areSparse = Math.min(sample.sec, course.latest?.sec ?? 0) >= COURSE.legSec;
  return {
    ends: endsLeg ? [...course.ends.slice(-COURSE.legs), { t, lat, lon, accuracyM }] : course.ends,
    latest: sample,
    previous: course.latest,
    isVague: areSparse || isPoor(sample),
  };
}

export const lastLegMps = ({ ends }) => (ends.length < 2 ? null : speedBetween(ends.at(-2), ends.at(-1)));

/** The speed along the course if its legs are alike and lead one way, or else null. */
export function steadyMps({ ends }) {
  if (ends.length <= COURSE.legs) return null;
  const legsMps = ends.slice(1).map((end, i) => speedBetween(ends[i], end));
  const lengthM = sumOf(ends.slice(1), (end, i) => haversineM(ends[i], end));
  const mps = lengthM / secondsBetween(ends[0], ends.at(-1));
  const isEven = legsMps.every((legMps) => legMps >= Math.max(MOVING_MPS, COURSE.evenShare * maxOf(legsMps)));
  return isEven && haversineM(ends[0], ends.at(-1)) >= COURSE.straightShare * lengthM ? mps : null;
}

// The stated accuracy varies from fix to fix, and the guesses scatter by the worst of them.
const accuraciesFrom = (place, { ends }, sample) =>
  haversineM(place, sample) / maxOf([sample, ...ends].map(({ accuracyM }) => accuracyM));

/** Whether the newest sample is further from `place` than guesses usually stray. */
export const isClearOf = (place, course) =>
  accuraciesFrom(place, course, course.latest) >= COURSE.clearAccuracies;

/** Whether two samples in a row are further from `place` than any guess, whatever their course. */
export const isFarFrom = (place, course) =>
  [course.previous, course.latest].every(
    (sample) => sample && accuraciesFrom(place, course, sample) >= COURSE.farAccuracies,
  );
