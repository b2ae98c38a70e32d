// The recent ground, as one mean level every few metres. A node's `gps` and `barometer` are the seconds that each had
// been in use by then, and its `tilt` the metres, from which the noise between any two nodes follows.
import { PROFILE } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';

const EMPTY_BIN = {
  count: 0,
  alongM: 0,
  levelM: 0,
  tiltShiftM: 0,
  sec: 0,
  gps: 0,
  barometer: 0,
  tilt: 0,
  tiltSum: 0,
  tiltM: 0,
};

export const createProfile = () => ({
  nodes: [],
  bin: EMPTY_BIN,
  used: { gps: 0, barometer: 0, tilt: 0, sec: 0 },
  closed: null,
  // Counts the long stretches with no height. No grade is read across one.
  stretch: 0,
});

export const breakProfile = (profile) => ({
  ...profile,
  bin: EMPTY_BIN,
  closed: null,
  stretch: profile.stretch + 1,
});

/** Adds one reading, with tilt's own grade if it has one. `hasNewNode` says whether that completed a node. */
export function stepProfile(profile, { alongM, levelM, tiltShiftM, source, sec, runM, tiltPct }) {
  const { bin: before, closed, stretch } = profile;
  const isTilt = source === 'tilt';
  const used = { ...profile.used, sec: profile.used.sec + sec };
  used[source] += isTilt ? runM : sec;
  const bin = {
    count: before.count + 1,
    alongM: before.alongM + alongM,
    levelM: before.levelM + levelM,
    tiltShiftM: before.tiltShiftM + tiltShiftM,
    sec: before.sec + used.sec,
    gps: before.gps + used.gps,
    barometer: before.barometer + used.barometer,
    tilt: before.tilt + used.tilt,
    tiltSum: before.tiltSum + (isTilt ? tiltPct * runM : 0),
    tiltM: before.tiltM + (isTilt ? runM : 0),
  };
  const isFull =
    !closed || (alongM - closed.alongM >= PROFILE.nodeM && used.sec - closed.sec >= PROFILE.nodeSec);
  const mean = (field, decimals) => roundTo(bin[field] / bin.count, decimals);
  if (!isFull || mean('alongM', 1) <= profile.nodes.at(-1)?.alongM) {
    return { profile: { ...profile, bin, used }, hasNewNode: false };
  }
  const node = {
    alongM: mean('alongM', 1),
    levelM: mean('levelM', 2),
    tiltShiftM: mean('tiltShiftM', 2),
    sec: mean('sec', 1),
    gps: mean('gps', 1),
    barometer: mean('barometer', 1),
    tilt: mean('tilt', 1),
    tiltPct: bin.tiltM >= PROFILE.minTiltM ? roundTo(bin.tiltSum / bin.tiltM, 1) : null,
    stretch,
  };
  const nodes = [...profile.nodes.slice(1 - PROFILE.maxNodes), node];
  return {
    profile: { nodes, bin: EMPTY_BIN, used, closed: { alongM, sec: used.sec }, stretch },
    hasNewNode: true,
  };
}

/** Makes the ground after `fromM` what `source` alone measured there. Points that are final stay as they are. */
export function retractTilt({ profile, tiltShiftM }, fromM, source) {
  const earliestM = Math.max(fromM, (profile.nodes.at(-1)?.alongM ?? 0) - PROFILE.maxRetractedM);
  const base = profile.nodes.find((node) => node.alongM >= earliestM);
  if (!base) return { profile, tiltShiftM };
  const { gps, barometer, tilt } = base;
  const usedBy = ({ sec }) => ({
    sec,
    gps,
    barometer,
    tilt,
    [source]: roundTo(base[source] + sec - base.sec, 1),
  });
  const retracted = (node) => ({
    ...node,
    ...usedBy(node),
    levelM: roundTo(node.levelM - node.tiltShiftM + base.tiltShiftM, 2),
    tiltShiftM: base.tiltShiftM,
    tiltPct: null,
  });
  const nodes = profile.nodes.map((node) => (node.alongM > base.alongM ? retracted(node) : node));
  return {
    profile: { ...profile, nodes, bin: EMPTY_BIN, used: usedBy(profile.used) },
    tiltShiftM: base.tiltShiftM,
  };
}
