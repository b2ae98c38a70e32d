// The recent ground, as one mean level every few metres. A node's `gps` and `steady` are the seconds that
// each kind of source had been in use by then, from which the noise between any two nodes follows.
import { PROFILE } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';

const EMPTY_BIN = { count: 0, alongM: 0, levelM: 0, gps: 0, steady: 0 };

export const createHeightProfile = () => ({
  nodes: [],
  bin: EMPTY_BIN,
  clock: { gps: 0, steady: 0 },
  closed: null,
});

/** Adds one reading. `node` is the one that it completed, if any. */
export function stepHeightProfile(profile, { alongM, levelM, kind, sec }) {
  const clock = { ...profile.clock, [kind]: profile.clock[kind] + sec };
  const { bin: before, closed } = profile;
  const bin = {
    count: before.count + 1,
    alongM: before.alongM + alongM,
    levelM: before.levelM + levelM,
    gps: before.gps + clock.gps,
    steady: before.steady + clock.steady,
  };
  const totalSec = clock.gps + clock.steady;
  const isFull =
    !closed || (alongM - closed.alongM >= PROFILE.nodeM && totalSec - closed.totalSec >= PROFILE.nodeSec);
  const meanAlongM = roundTo(bin.alongM / bin.count, 1);
  if (!isFull || meanAlongM <= profile.nodes.at(-1)?.alongM)
    return { profile: { ...profile, bin, clock }, node: null };
  const node = {
    alongM: meanAlongM,
    levelM: roundTo(bin.levelM / bin.count, 2),
    gps: roundTo(bin.gps / bin.count, 1),
    steady: roundTo(bin.steady / bin.count, 1),
  };
  const nodes = [...profile.nodes.slice(1 - PROFILE.maxNodes), node];
  return { profile: { nodes, bin: EMPTY_BIN, clock, closed: { alongM, totalSec } }, node };
}
