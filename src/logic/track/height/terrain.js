// Joins the height stages: each move's readings become one level, the profile, the live grade and perhaps a chime.
import { CHIME, DATUM, PROFILE } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';
import { blend } from '../maths.js';
import {
  altitudeErrorM,
  altitudeNoises,
  createAltitude,
  learnAltitudeNoise,
  restartAltitude,
  silenceAltitude,
  stepAltitude,
} from './altitude.js';
import { createChime, steepWindow, stepChime } from './chime.js';
import { bestWindow, windowsBehind } from './grade.js';
import { breakProfile, createProfile, retractTilt, stepProfile } from './profile.js';
import { createIncline, stepIncline } from './tilt/incline.js';

export const createTerrain = () => ({
  altitude: createAltitude(),
  incline: createIncline(),
  profile: createProfile(),
  chime: createChime(),
  // The furthest place with a height, its level, and what tilt has added to the altitude's level so far.
  alongM: 0,
  levelM: 0,
  tiltShiftM: 0,
  // The level only knows changes in height. The datum is what to add to it for a height above sea level.
  datum: { m: 0, learnedSec: 0 },
  gradePct: null,
  gradeSource: null,
});

/** Forgets the ground, and keeps what was learned about the phone and which slope has had its chime. */
export const restartTerrain = ({ altitude, incline, chime }) => ({
  ...createTerrain(),
  altitude: restartAltitude(altitude),
  incline,
  chime: createChime(chime.chimed),
});

export const noisesOf = ({ altitude, incline }) => ({
  ...altitudeNoises(altitude),
  tiltWanderPct: incline.recent.wanderPct,
});

/** It is a plain mean at first, and then moves so slowly that GPS wander does not show as a slope. */
function stepDatum(datum, gapM, sec) {
  const weightSec = Math.max(sec, 1);
  const learnedSec = Math.min(DATUM.learnSec, datum.learnedSec + weightSec);
  const memorySec = datum.learnedSec < DATUM.learnSec ? learnedSec : DATUM.followSec;
  return { m: blend(datum.m, gapM, weightSec / memorySec), learnedSec };
}

function withHeight(terrain, move, alongM, steepPct) {
  const runM = Math.max(0, alongM - terrain.alongM);
  const measured = stepAltitude(terrain.altitude, move, alongM);
  const { altitude, riseM, sec } = measured;
  const way = { alongM, runM, riseM, source: altitude.source, errorM: altitudeErrorM(altitude) };
  const { incline, slope, refutedM } = stepIncline(terrain.incline, move, way, steepPct);
  const behind = refutedM > 0 ? retractTilt(terrain, alongM - refutedM, altitude.source) : terrain;
  const tiltShiftM = slope ? terrain.levelM + slope.riseM - measured.smoothM : behind.tiltShiftM;
  const levelM = tiltShiftM + (slope ? measured.smoothM : measured.levelM);
  const source = slope ? 'tilt' : altitude.source;
  const { profile, hasNewNode } = stepProfile(
    runM > PROFILE.maxBlindM ? breakProfile(behind.profile) : behind.profile,
    { alongM, levelM, tiltShiftM, source, sec, runM, tiltPct: slope?.pct },
  );
  const next = {
    ...terrain,
    altitude: hasNewNode ? learnAltitudeNoise(altitude) : altitude,
    incline,
    profile,
    alongM: terrain.alongM + runM,
    levelM: tiltShiftM + measured.smoothM,
    tiltShiftM,
    datum: stepDatum(terrain.datum, move.height.altM - levelM, sec),
  };
  return { next, source, slope, hasNewNode };
}

function slopeBehind(terrain, steepPct) {
  const windows = windowsBehind(terrain.profile.nodes, noisesOf(terrain));
  const best = bestWindow(windows);
  // The first seconds of GPS can be calm by luck, while they slide by metres.
  const isGpsKnown = terrain.altitude.gps.noise.quick.count >= CHIME.minGpsSamples;
  // Tilt has already had its say on the ground that it measured.
  const heard = windows.filter(({ source }) => source === 'barometer' || (source === 'gps' && isGpsKnown));
  return { best, steep: steepWindow(terrain.chime, heard, best, steepPct) };
}

export function stepTerrain(terrain, move, alongM, steepPct) {
  if (move.kind === 'stop') return { terrain, sounds: [] };
  if (!move.height) {
    // The next height cannot be joined to the last one across a rest, which may have been a lift.
    const isCut = move.kind === 'start';
    return {
      terrain: isCut ? { ...terrain, altitude: silenceAltitude(terrain.altitude) } : terrain,
      sounds: [],
    };
  }
  const { next, source, slope, hasNewNode } = withHeight(terrain, move, alongM, steepPct);
  const wasFromTilt = terrain.gradeSource === 'tilt';
  if (!slope && !hasNewNode && !wasFromTilt) return { terrain: next, sounds: [] };

  const { best, steep } = slope ?? slopeBehind(next, steepPct);
  const place = { t: move.t, alongM, steep, best, isHeld: slope !== null };
  const { chime, sounds } = stepChime(terrain.chime, place, steepPct);
  const shown = steep ?? best;
  const grade = { gradePct: shown ? roundTo(shown.pct, 1) : null, gradeSource: shown ? source : null };
  return { terrain: { ...next, chime, ...grade }, sounds };
}
