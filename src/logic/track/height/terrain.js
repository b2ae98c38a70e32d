// Joins the height stages: each move's height becomes a level, the profile, the live grade and perhaps a chime.
import { CLIMB, HEIGHT_KINDS, LEVEL } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';
import { createChime, steepWindow, stepChime } from './chime.js';
import { createDatum, stepDatum } from './datum.js';
import { bestWindow, steepestPct, windowsAround, windowsBehind } from './grade.js';
import { createNoise, noteJolt, restartNoise, stepNoise, varianceOver } from './heightNoise.js';
import { createLevel, detachLevel, kindOf, stepLevel } from './level.js';
import { sumOf } from '../maths.js';
import { createHeightProfile, stepHeightProfile } from './profile.js';

export const createTerrain = () => ({
  level: createLevel(),
  datum: createDatum(),
  profile: createHeightProfile(),
  noise: createNoise(),
  chime: createChime(),
  gradePct: null,
});

/** Forgets the ground, and keeps what was learned about the phone and which slope has had its chime. */
export const restartTerrain = ({ noise, chime }) => ({
  ...createTerrain(),
  noise: restartNoise(noise),
  chime: createChime(chime.chimed),
});

export function stepTerrain(terrain, move, alongM, steepPct) {
  if (move.kind === 'stop') return { terrain, sounds: [] };
  if (!move.height) {
    // The next height cannot be joined to the last one across a rest, or across much unknown ground.
    const isCut = move.kind === 'start' || alongM - terrain.level.alongM > LEVEL.maxBlindM;
    return {
      terrain: isCut ? { ...terrain, level: detachLevel(terrain.level) } : terrain,
      sounds: [],
    };
  }
  const kind = kindOf(move.height.source);
  const { level, levelM, joltM, sec } = stepLevel(terrain.level, move, alongM);
  const datum = stepDatum(terrain.datum, move.height.altM - levelM, sec);
  const { profile, node } = stepHeightProfile(terrain.profile, { alongM, levelM, kind, sec });
  const jolted = noteJolt(terrain.noise, joltM, sec);
  if (!node) return { terrain: { ...terrain, level, datum, profile, noise: jolted }, sounds: [] };

  const noise = stepNoise(jolted, node, kind);
  const windows = windowsBehind(profile.nodes, noise);
  const best = bestWindow(windows);
  const steep = steepWindow(terrain.chime, windows, best, steepPct);
  const { chime, sounds } = stepChime(terrain.chime, { t: move.t, alongM, steep, best }, steepPct);
  const shown = steep ?? best;
  return {
    terrain: { level, datum, profile, noise, chime, gradePct: shown ? roundTo(shown.pct, 1) : null },
    sounds,
  };
}

function nearestIndex(nodes, alongM) {
  const after = nodes.findIndex((node) => node.alongM >= alongM);
  if (after <= 0) return after === 0 ? 0 : nodes.length - 1;
  return nodes[after].alongM - alongM < alongM - nodes[after - 1].alongM ? after : after - 1;
}

/** The mean over equally many nodes on each side, so that a steady slope keeps its height. */
function smoothLevelM(nodes, index, halfSec) {
  const secAt = (i) => nodes[i].gps + nodes[i].steady;
  const fits = (reach) =>
    index >= reach &&
    index + reach < nodes.length &&
    secAt(index + reach) - secAt(index - reach) <= 2 * halfSec;
  let reach = 0;
  while (fits(reach + 1)) reach += 1;
  return sumOf(nodes.slice(index - reach, index + reach + 1), (node) => node.levelM) / (2 * reach + 1);
}

/** The ground at a place already passed, judged from both sides so that it does not lag. Null if unknown. */
export function groundAt({ profile: { nodes }, noise, datum }, alongM) {
  if (nodes.length === 0) return null;
  const index = nearestIndex(nodes, alongM);
  const [before, after] = [nodes[Math.max(0, index - 1)], nodes[Math.min(nodes.length - 1, index + 1)]];
  const kind = after.gps > before.gps ? 'gps' : 'steady';
  const { memorySec, climbZ, smoothSec } = HEIGHT_KINDS[kind];
  const minSwingM = Math.max(CLIMB.minSwingM, climbZ * Math.sqrt(varianceOver(noise, kind, memorySec)));
  const windows = windowsAround(nodes, index, noise);
  const gradePct = bestWindow(windows)?.pct ?? null;
  const steepest = steepestPct(windows);
  const halfSec = smoothSec * Math.min(1, minSwingM / CLIMB.fullSmoothingSwingM);
  const levelM =
    smoothLevelM(nodes, index, halfSec) + ((gradePct ?? 0) / 100) * (alongM - nodes[index].alongM);
  return {
    heightSource: kind === 'gps' ? 'gps' : 'barometer',
    levelM: roundTo(levelM, 2),
    altM: roundTo(levelM + datum.m, 1),
    gradePct:
      steepest === null ? null : roundTo(Math.sign(gradePct) * Math.min(Math.abs(gradePct), steepest), 1),
    heightErrorM: Number.isFinite(minSwingM)
      ? roundTo(Math.sqrt(varianceOver(noise, kind, memorySec)), 2)
      : null,
  };
}
