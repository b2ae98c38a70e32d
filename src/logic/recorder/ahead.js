// Tells the rider of remembered places that they are coming to, once for each approach.
import { AHEAD, SAME_NOTE_M, SAME_SLOPE_M } from '../../config/places.js';
import { haversineM } from '../../utils/geo.js';
import { clamp, roundTo } from '../../utils/numbers.js';
import { courseOf, notedAhead, slopesAhead } from '../places/nearby.js';
import { believedFix } from '../track/track.js';

/** The last `steps` give the course. `told` lists `{ kind, lat, lon, sameM, rearmM }`, until the rider has left each. */
export const createAhead = () => ({ steps: [], told: [] });

function withStep(steps, position) {
  if (steps.length > 0 && haversineM(steps.at(-1), position) < AHEAD.courseStepM) return steps;
  return [...steps.slice(1 - AHEAD.courseSteps), position];
}

function slopeCandidates(nearby, course, leadM) {
  const slopes = slopesAhead(nearby, course);
  const isOnSlope = (sound) => slopes.some(({ approach, aheadM }) => approach.sound === sound && aheadM < 0);
  return slopes.flatMap(({ approach: { place, route, sound, entry }, aheadM }) => {
    // Poor heights leave the start of a slope in doubt, and early is better than late.
    if (aheadM < 0 || aheadM > leadM + Math.min(AHEAD.maxDoubtM, AHEAD.doubtPerErrorM * route.errorM))
      return [];
    const gradePct = sound === 'climbAhead' ? route.gradePct : -route.gradePct;
    const cue = { sound, gradePct, lengthM: route.lengthM, placeId: place.id };
    // The next part of the slope that the rider is on is no news.
    const isSilent = place.status !== null || isOnSlope(sound);
    return { kind: sound, position: entry, sameM: SAME_SLOPE_M, aheadM, cue, isSilent };
  });
}

const notedCandidates = (nearby, course, leadM) =>
  notedAhead(nearby, course, leadM).map(({ place: { id, position, category, text, status }, aheadM }) => ({
    ...{ kind: category, position, sameM: SAME_NOTE_M, aheadM, isSilent: status !== null },
    cue: { sound: 'notedAhead', category, text, aheadM: roundTo(aheadM, 0), placeId: id },
  }));

const wasTold = (told, { kind, position }) =>
  told.some((entry) => entry.kind === kind && haversineM(entry, position) <= entry.sameM);

const withTold = (told, { kind, position: { lat, lon }, sameM, aheadM }) => [
  ...told.slice(1 - AHEAD.maxTold),
  { kind, lat, lon, sameM, rearmM: Math.round(aheadM + AHEAD.rearmM) },
];

function onFix(before, position, { speedMps }, { places, units }) {
  const steps = withStep(before.steps, position);
  let told = before.told.filter((entry) => haversineM(entry, position) <= entry.rearmM);
  const cues = [];
  if (places && steps.length === AHEAD.courseSteps) {
    const course = courseOf(steps[0], position);
    const leadM = clamp(AHEAD.leadSec * speedMps, AHEAD.minLeadM, AHEAD.maxLeadM);
    const candidates = [...slopeCandidates(places, course, leadM), ...notedCandidates(places, course, leadM)];
    for (const candidate of candidates.sort((a, b) => a.aheadM - b.aheadM)) {
      if (wasTold(told, candidate)) continue;
      told = withTold(told, candidate);
      if (!candidate.isSilent) cues.push({ ...candidate.cue, units });
    }
  }
  return { ahead: { steps, told }, cues };
}

/** Takes the recorder's state after an event, and its view. `settings.places` is from `nearbyPlaces`, or missing. */
export function stepAhead({ ahead, gps, track }, event, view, settings) {
  const quiet = (next) => ({ ahead: next, sounds: [] });
  if (view.phase === 'idle') return quiet(ahead);
  if (event.type === 'observation' && gps.position) {
    const noted = {
      kind: event.category,
      position: gps.position,
      sameM: AHEAD.inSightM,
      aheadM: AHEAD.inSightM,
    };
    return quiet({ ...ahead, told: withTold(ahead.told, noted) });
  }
  if (event.type !== 'fix') return quiet(ahead);
  // After a pause or a bus, the old steps say nothing of where the rider is heading.
  if (view.phase !== 'recording' || view.notCounting === 'vehicle') {
    return quiet(ahead.steps.length === 0 ? ahead : { ...ahead, steps: [] });
  }
  const fix = believedFix(track);
  if (fix?.t !== event.t || view.notCounting || !view.speedMps) return quiet(ahead);
  const { ahead: next, cues } = onFix(ahead, { lat: fix.lat, lon: fix.lon }, view, settings);
  return { ahead: next, sounds: cues.map((cue) => ({ t: event.t, ...cue })) };
}
