// The position that the route is drawn through. It copies the fixes' movement while the rider moves, so
// drift during a rest and small hops are left over as an offset, which is made up gently along the way.
import { FOLLOWER } from '../../../config/track.js';
import { offsetFrom, positionAt, roundPosition } from '../../../utils/geo.js';
import { secondsBetween } from '../maths.js';

function shortenedTo(maxM, { x, y }) {
  const lengthM = Math.hypot(x, y);
  return lengthM <= maxM ? { x, y } : { x: (x * maxM) / lengthM, y: (y * maxM) / lengthM };
}

function advance({ position, fix }, move) {
  const sec = secondsBetween(fix, move);
  if (move.isLeap || sec > FOLLOWER.leashSec) return move;
  const speedMps = Math.max(move.speedMps, move.paceMps);
  const reachM = Math.min(move.ceilingMps, FOLLOWER.leashRatio * speedMps + FOLLOWER.leashMps) * sec;
  const copied = positionAt(position, shortenedTo(reachM, offsetFrom(fix, move)));
  const offset = offsetFrom(copied, move);
  const catchUpShare = FOLLOWER.catchUpShare + Math.hypot(offset.x, offset.y) / FOLLOWER.catchUpM;
  const catchUpMps = Math.min(catchUpShare * speedMps, move.ceilingMps - speedMps);
  return positionAt(copied, shortenedTo(catchUpMps * sec, offset));
}

export function stepFollower(follower, move) {
  const fix = { t: move.t, lat: move.lat, lon: move.lon };
  if (!follower) return { position: roundPosition(move), fix };
  if (move.kind !== 'move') return { ...follower, fix };
  // A repeated position is no news, and the time that passes is owed to the next step.
  const isRepeat = !move.isLeap && move.lat === follower.fix.lat && move.lon === follower.fix.lon;
  return isRepeat ? follower : { position: roundPosition(advance(follower, move)), fix };
}
