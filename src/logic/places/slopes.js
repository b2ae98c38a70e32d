// Finds the steep stretches along a chain of nodes, each `{ riseM, stepM2, farM2 }` or with no `riseM`.
import { NODE_M, RAMPS, SLOPES } from '../../config/places.js';
import { clamp } from '../../utils/numbers.js';

const riseAt = (pct) => (pct * NODE_M) / 100;

/** The stretches that gain most on `baseM(node)` in one direction. A dip that noise cannot explain ends one. */
function gainingStretches(chain, [first, last], sign, baseM) {
  const stretches = [];
  let [from, to, gainM, peakM] = [first, null, 0, 0];
  for (let i = first; i <= last; i++) {
    const { riseM = 0, farM2 = 0 } = chain[i];
    gainM += sign * riseM - baseM(chain[i]);
    if (gainM > peakM) [to, peakM] = [i, gainM];
    const dipM = Math.max(SLOPES.minDipM, SLOPES.dipZ * Math.sqrt(farM2));
    if (gainM > 0 && peakM - gainM < dipM && i < last) continue;
    if (to !== null) stretches.push([from, to]);
    // The next stretch may have begun within the dip.
    i = to ?? i;
    [from, to, gainM, peakM] = [i + 1, null, 0, 0];
  }
  return stretches;
}

function measure(chain, [from, to]) {
  let [riseM, stepsM2, farM2] = [0, 0, 0];
  for (const node of chain.slice(Math.max(0, from), Math.max(0, to + 1))) {
    riseM += node.riseM ?? 0;
    stepsM2 += node.stepM2 ?? 0;
    farM2 = Math.max(farM2, node.farM2 ?? 0);
  }
  const lengthM = NODE_M * (to - from + 1);
  return {
    from,
    to,
    lengthM,
    gradePct: (100 * riseM) / lengthM,
    errorM: Math.sqrt(Math.min(stepsM2, farM2)),
  };
}

/** How steeply the ground beside a short slope runs the same way, on its steeper side. */
function gradeBesidePct(chain, { from, to, gradePct }) {
  const { besideNodes } = SLOPES;
  if (to - from >= besideNodes) return 0;
  const [before, after] = [
    [from - besideNodes, from - 2],
    [to + 2, to + besideNodes],
  ].map((side) => Math.sign(gradePct) * measure(chain, side).gradePct);
  return Math.max(0, before, after);
}

// Noise on a gentle hill must not pass for a steep part of it.
function isSurelySteep(chain, slope, steepPct) {
  const { from, to, lengthM, gradePct, errorM } = slope;
  const gentlePct = clamp(gradeBesidePct(chain, slope), SLOPES.gentleShare * steepPct, steepPct);
  const excessM = (lengthM * (Math.abs(gradePct) - gentlePct)) / 100;
  return to > from && Math.abs(gradePct) >= steepPct - SLOPES.slackPct && excessM >= SLOPES.sureZ * errorM;
}

// Stored heights are smoothed, which rounds off a slope's ends and would understate it.
function withMiddleGrade(chain, slope) {
  const end = Math.floor((slope.to - slope.from + 1) * SLOPES.roundedShare);
  const { gradePct } = measure(chain, [slope.from + end, slope.to - end]);
  return gradePct / slope.gradePct > 1 ? { ...slope, gradePct } : slope;
}

function hillsides(chain, range, sign, steepPct) {
  const leastPct = steepPct - SLOPES.slackPct;
  // Where heights are poor, a slope's ends are best found halfway down to the level.
  const baseM = ({ farM2 }) => riseAt(steepPct * (farM2 < 1 ? SLOPES.baseShare.good : SLOPES.baseShare.poor));
  return gainingStretches(chain, range, sign, baseM).flatMap((stretch) => {
    const whole = measure(chain, stretch);
    if (Math.abs(whole.gradePct) >= leastPct) return whole;
    return gainingStretches(chain, stretch, sign, () => riseAt(leastPct)).map((part) => measure(chain, part));
  });
}

// GPS puts a ramp a few metres further on or back on each pass, which spreads its rise over a longer stretch.
function sharpened(chain, ramp) {
  const lengthM = Math.max(SLOPES.minNodes * NODE_M, ramp.lengthM - RAMPS.blurNodes * NODE_M);
  const besidePct = Math.sign(ramp.gradePct) * gradeBesidePct(chain, ramp);
  return { ...ramp, lengthM, gradePct: besidePct + ((ramp.gradePct - besidePct) * ramp.lengthM) / lengthM };
}

const ramps = (chain, range, sign, steepPct) =>
  gainingStretches(chain, range, sign, () => riseAt(steepPct * RAMPS.baseShare))
    .filter(([from, to]) => to - from < RAMPS.maxNodes && chain[from].stepM2 <= RAMPS.maxStepM2)
    .map((stretch) => sharpened(chain, measure(chain, stretch)));

/** The slopes within `[first, last]` that are surely steep: `{ from, to, gradePct, errorM }`, in no order. */
export function findSlopes(chain, range, steepPct) {
  return [1, -1].flatMap((sign) => {
    const [long, short] = [hillsides, ramps].map((find) =>
      find(chain, range, sign, steepPct).filter((slope) => isSurelySteep(chain, slope, steepPct)),
    );
    const isNew = (ramp) => long.every(({ from, to }) => to < ramp.from || from > ramp.to);
    return [...long.map((slope) => withMiddleGrade(chain, slope)), ...short.filter(isNew)];
  });
}
