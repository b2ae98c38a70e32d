// What going back the way the rider came would take. Loops are cut out of that way, and so is what has been
// retraced already.
import { CAPACITY_SHOWS_BELOW_PCT, RANGE_RESERVE_PCT, WAY_BACK } from '../../config/monitor.js';
import { haversineM, offsetFrom } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';

// A mark is `{ lat, lon, backM }`: a place on the way, and how far it is back to the start from there.
// `riseM` is the height gained since the start under the chair's own power.
export const createWayBack = () => ({
  marks: [],
  markEveryM: WAY_BACK.finestMarkM,
  last: null,
  backM: 0,
  riseM: 0,
  fromStartM: 0,
  farthestM: 0,
});

/** The way back from `place` by the leg between two marks, or null if the leg does not pass close by. */
function backByLeg(place, a, b) {
  const [from, to] = [offsetFrom(place, a), offsetFrom(place, b)];
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = clamp(-(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1), 0, 1);
  const asideM = Math.hypot(from.x + share * dx, from.y + share * dy);
  return asideM <= WAY_BACK.rejoinM ? a.backM + share * (b.backM - a.backM) + asideM : null;
}

function cutLoop(marks, place, backM) {
  for (let i = 1; i < marks.length; i++) {
    const shorterM = backByLeg(place, marks[i - 1], marks[i]);
    // The legs just ridden are close by too, and save nothing.
    if (shorterM !== null && shorterM < backM - WAY_BACK.rejoinM)
      return { marks: marks.slice(0, i + 1), backM: shorterM };
  }
  return { marks, backM };
}

function addMark({ marks, markEveryM }, mark) {
  if (haversineM(marks.at(-1), mark) < markEveryM || mark.backM <= marks.at(-1).backM)
    return { marks, markEveryM };
  if (marks.length < WAY_BACK.maxMarks) return { marks: [...marks, mark], markEveryM };
  return { marks: [...marks.filter((_, i) => i % 2 === 0), mark], markEveryM: 2 * markEveryM };
}

/** Follows the route's newest point. `distanceM` is the trip's length so far. */
export function followWayBack(wayBack, { lat, lon, altM, segment }, distanceM) {
  const { last } = wayBack;
  const here = { lat, lon, altM, segment, distanceM };
  if (!last) return { ...wayBack, marks: [{ lat, lon, backM: 0 }], last: here };
  if (Math.abs(distanceM - last.distanceM) < WAY_BACK.finestMarkM) return wayBack;

  const { marks, backM } = cutLoop(
    wayBack.marks,
    here,
    Math.max(0, wayBack.backM + distanceM - last.distanceM),
  );
  const earlierAltM = segment === last.segment ? last.altM : null;
  const fromStartM = haversineM(marks[0], here);
  return {
    ...addMark({ marks, markEveryM: wayBack.markEveryM }, { lat, lon, backM }),
    last: { ...here, altM: altM ?? earlierAltM },
    backM,
    riseM: wayBack.riseM + (altM === null || earlierAltM === null ? 0 : altM - earlierAltM),
    fromStartM,
    farthestM: Math.max(wayBack.farthestM, fromStartM),
  };
}

const isNearlyHome = ({ fromStartM, farthestM, backM }) =>
  fromStartM < WAY_BACK.homeShareOfFarthest * farthestM && fromStartM < WAY_BACK.homeShareOfWayBack * backM;

const heightCostWh = (riseM) => riseM * (riseM > 0 ? WAY_BACK.climbWhPerM : WAY_BACK.descentSavesWhPerM);

function wayBackAh({ backM, riseM, last }, measured, volts) {
  const ahPerM = Math.max(0, measured.ah) / measured.distanceM;
  const levelAhPerM = Math.max(
    ahPerM - heightCostWh(riseM) / volts / last.distanceM,
    WAY_BACK.minLevelShare * ahPerM,
  );
  const levelAh = levelAhPerM * backM;
  return Math.max(levelAh + heightCostWh(-riseM) / volts, WAY_BACK.minLevelShare * levelAh);
}

const monitorCapacityAh = ({ consumedAh, socPct }) =>
  consumedAh < 0 && socPct !== null && socPct <= CAPACITY_SHOWS_BELOW_PCT
    ? (100 * consumedAh) / (socPct - 100)
    : null;

/** `wayBackPct` is a whole percent of the battery, rounded up. It is null until it can be told, and when nearly home. */
export function viewWayBack(wayBack, { measured, last: reading }, deviceCapacityAh) {
  const canTell =
    reading?.packVolts && measured.distanceM >= WAY_BACK.minMeasuredM && wayBack.last?.distanceM > 0;
  const capacityAh = canTell && (deviceCapacityAh ?? monitorCapacityAh(reading));
  if (!capacityAh) return { wayBackPct: null, isNearlyHome: false };
  if (isNearlyHome(wayBack)) return { wayBackPct: null, isNearlyHome: true };
  // Not the newest voltage, which dips with every push of the stick.
  const volts = measured.wh > 0 && measured.ah > 0 ? measured.wh / measured.ah : reading.packVolts;
  const pct = (100 * wayBackAh(wayBack, measured, volts)) / capacityAh;
  return { wayBackPct: Math.max(1, Math.ceil(pct)), isNearlyHome: false };
}

export const reachesReserve = (socPct, wayBackPct) => socPct - wayBackPct <= RANGE_RESERVE_PCT;
