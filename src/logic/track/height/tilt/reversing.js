// A chair that backs down a ramp has its nose up, just like one that climbs it. A sound compass tells them apart.
// Without one, the direction is in doubt after a stop, or where the track doubles back, until the riding looks forward.
import { REVERSING } from '../../../../config/height.js';
import { MOVING_MPS } from '../../../../config/track.js';
import { offsetFrom, RADIANS } from '../../../../utils/geo.js';
import { clamp } from '../../../../utils/numbers.js';
import { blend } from '../../maths.js';
import { mayShowReverse, showsForward } from './compass.js';

/** `doubtM` is the level ground still to be ridden, unless a pace of `forwardMps` ends the doubt first. */
export const createReversing = () => ({
  anchor: null,
  chord: null,
  cruiseMps: REVERSING.minForwardMps,
  doubtM: 0,
  forwardMps: 0,
  // What is left of the way that might be in reverse, however fast it is ridden.
  suspectM: 0,
});

export const mayBeReversing = ({ doubtM }, gradePct) =>
  doubtM > 0 && Math.abs(gradePct) >= REVERSING.slopePct;

export const hasJustStopped = ({ suspectM }) => suspectM > 0;

const inDoubt = (state, doubtM, forwardMps) => ({
  ...state,
  doubtM: Math.max(state.doubtM, doubtM),
  suspectM: Math.max(state.suspectM, doubtM),
  forwardMps: Math.max(state.doubtM > 0 ? state.forwardMps : 0, forwardMps),
});

const surelyForward = (state) => ({ ...state, doubtM: 0, suspectM: 0 });

function followCourse(state, { kind, lat, lon }, gradePct) {
  // The position drifts during a rest, in any direction.
  if (!state.anchor || kind === 'start') return { ...state, anchor: { lat, lon } };
  const { x, y } = offsetFrom(state.anchor, { lat, lon });
  const lengthM = Math.hypot(x, y);
  if (lengthM < REVERSING.chordM) return state;
  const [was, chord] = [state.chord, { x: x / lengthM, y: y / lengthM, gradePct }];
  const next = { ...state, anchor: { lat, lon }, chord };
  const hasTurnedBack =
    was && was.x * chord.x + was.y * chord.y < Math.cos(REVERSING.turnedBackDeg * RADIANS);
  if (!hasTurnedBack) return next;
  // If up became down as well, the chair itself has turned round.
  const hasTurnedRound = was.gradePct * gradePct <= -(REVERSING.slopePct ** 2);
  return hasTurnedRound
    ? surelyForward(next)
    : inDoubt(next, REVERSING.afterTurningBackM, REVERSING.maxReverseMps);
}

/** A stop of a few seconds shows only as a dip in the speed. */
export const isSettingOff = ({ cruiseMps }, { kind, speedMps }) =>
  kind === 'start' || speedMps < Math.min(MOVING_MPS, REVERSING.stopShare * cruiseMps);

export function stepReversing(before, move, { runM, gradePct, compass }) {
  const { cruiseShare, minForwardMps, maxReverseMps } = REVERSING;
  const cruiseMps = blend(before.cruiseMps, move.paceMps, runM / REVERSING.cruiseM);
  const suspectM = Math.max(0, before.suspectM - runM);
  const state = followCourse({ ...before, cruiseMps, suspectM }, move, gradePct);
  if (showsForward(compass)) return surelyForward(state);
  if (mayShowReverse(compass)) return inDoubt(state, REVERSING.afterStopM, maxReverseMps);
  if (isSettingOff(state, move)) {
    return inDoubt(state, REVERSING.afterStopM, clamp(cruiseShare * cruiseMps, minForwardMps, maxReverseMps));
  }
  if (state.doubtM === 0 || Math.min(move.paceMps, move.speedMps) >= state.forwardMps)
    return { ...state, doubtM: 0 };
  return mayBeReversing(state, gradePct) ? state : { ...state, doubtM: Math.max(0, state.doubtM - runM) };
}
