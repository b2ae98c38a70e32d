// Decides whether the barometer can be believed. A sound one is ten times as steady as GPS, so it wins any
// disagreement unless it misbehaves: it has frozen, it ignores a hill that GPS is sure of, or it moves in steps.
import { CROSS_CHECK } from '../../../config/height.js';
import { blend } from '../maths.js';
import { errorOf } from './noise.js';

export const createCrossCheck = () => ({
  lastM: null,
  frozenSec: 0,
  // Where the barometer has been standing, for how long, and the mean of GPS in that time.
  still: null,
  isNumb: false,
  // A fading count of its sudden steps, the fading size of the largest, and how long the last may go on leaking away.
  steps: 0,
  largestStepM: 0,
  leakSec: 0,
  isSqueezed: false,
});

function checkResponse({ still, isNumb }, { altM, barometerM }, gps, sec) {
  const hasMoved = still !== null && Math.abs(barometerM - still.barometerM) > CROSS_CHECK.stillM;
  // What GPS does while it settles, during a rest or in one step is no hill.
  const isGpsUnsettled = gps.sec < CROSS_CHECK.gpsSettleSec || sec === 0 || gps.isJolted;
  if (still === null || hasMoved || isGpsUnsettled) {
    return { still: { barometerM, gpsM: altM, sec: 0 }, isNumb: isNumb && !hasMoved };
  }
  const hillM = Math.max(CROSS_CHECK.hillM, CROSS_CHECK.hillZ * errorOf(gps.noise, 'gps'));
  const stillSec = still.sec + sec;
  const gpsM = blend(still.gpsM, altM, sec / stillSec);
  return {
    still: { barometerM: still.barometerM, gpsM, sec: stillSec },
    isNumb: isNumb || Math.abs(altM - still.gpsM) > hillM,
  };
}

/** Takes a move's height while the barometer is giving readings, and both altimeters after that move. */
export function stepCrossCheck(check, height, { gps, barometer }, sec) {
  const { stepM } = barometer;
  const steps = check.steps * Math.exp(-sec / CROSS_CHECK.stepMemorySec) + (stepM > 0 ? 1 : 0);
  const { still, isNumb } = checkResponse(check, height, gps, sec);
  return {
    lastM: height.barometerM,
    frozenSec: height.barometerM === check.lastM ? check.frozenSec + sec : 0,
    still,
    isNumb,
    steps,
    largestStepM: Math.max(stepM, check.largestStepM * Math.exp(-sec / CROSS_CHECK.sizeMemorySec)),
    leakSec: Math.max(check.leakSec - sec, Math.min(CROSS_CHECK.maxLeakSec, CROSS_CHECK.leakSecPerM * stepM)),
    isSqueezed: steps > (check.isSqueezed ? CROSS_CHECK.calmSteps : CROSS_CHECK.squeezedSteps),
  };
}

const isResponsive = ({ frozenSec, isNumb }) => frozenSec < CROSS_CHECK.frozenSec && !isNumb;

export const isBarometerSound = (check) => isResponsive(check) && check.leakSec === 0 && !check.isSqueezed;

export const isOnlySqueezed = (check) => isResponsive(check) && !isBarometerSound(check);
