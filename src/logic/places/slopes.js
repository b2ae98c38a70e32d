// Finds the steep stretches along a chain of nodes, each `{ riseM, stepM2, farM2 }` or with no `riseM`.
import { NODE_M, SLOPES } from '../../config/places.js';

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
  for (const node of chain.slice(from, to + 1)) {
    riseM += node.riseM ?? 0;
    stepsM2 += node.stepM2 ?? 0;
    farM2 = Math.max(farM2, node.farM2 ?? 0);
  }
  const count = to - from + 1;
  return {
    from,
    to,
    gradePct: (100 * riseM) / (count * NODE_M),
    errorM: Math.sqrt(Math.min(stepsM2, farM2)),
  };
}

// Noise on a gentle hill must not pass for a steep part of it.
function isSure({ from, to, gradePct, errorM }, steepPct) {
  const count = to - from + 1;
  const excessM = count * riseAt(Math.abs(gradePct) - SLOPES.gentleShare * steepPct);
  return count >= SLOPES.minNodes && excessM >= SLOPES.sureZ * errorM;
}

/** The slopes within `[first, last]` that are surely steep: `{ from, to, gradePct, errorM }`, in no order. */
export function findSlopes(chain, range, steepPct) {
  const leastPct = steepPct - SLOPES.slackPct;
  // Where heights are poor, a slope's ends are best found halfway down to the level.
  const baseM = ({ farM2 }) => riseAt(steepPct * (farM2 < 1 ? SLOPES.baseShare.good : SLOPES.baseShare.poor));
  return [1, -1].flatMap((sign) =>
    gainingStretches(chain, range, sign, baseM)
      .flatMap((stretch) => {
        const whole = measure(chain, stretch);
        if (Math.abs(whole.gradePct) >= leastPct) return whole;
        return gainingStretches(chain, stretch, sign, () => riseAt(leastPct)).map((part) =>
          measure(chain, part),
        );
      })
      .filter((slope) => isSure(slope, steepPct)),
  );
}
