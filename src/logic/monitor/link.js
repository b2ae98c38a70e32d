import {
  FRAMES_TO_JUDGE_KEY,
  READING_INTERVAL_MS,
  STALE_AFTER_MS,
  UNAVAILABLE_AFTER_MS,
} from '../../config/monitor.js';
import { alarmNames } from './alarms.js';

// `goodCounters` and `badCounters` hold the latest unbroken run of different frames, of one kind or the other.
export const createLink = () => ({
  heardT: null,
  reading: null,
  problem: null,
  goodCounters: [],
  badCounters: [],
  latestCharges: [],
  knownSocPct: null,
});

const extendRun = (counters, counter) =>
  counters.includes(counter) ? counters : [...counters, counter].slice(-FRAMES_TO_JUDGE_KEY);

const isConclusive = (counters) => counters.length >= FRAMES_TO_JUDGE_KEY;

/** Whether enough different frames in a row have made sense for the key to be the right one. */
export const isKeyProven = (link) => isConclusive(link.goodCounters);

const withProblem = ({ badCounters }, problem) => ({ ...createLink(), badCounters, problem });

// The middle one of three different frames, so that no single frame decides it.
const STEADY_FRAMES = 3;

const steadyCharge = (latestCharges) =>
  latestCharges.length < STEADY_FRAMES ? null : [...latestCharges].sort((a, b) => a - b)[1];

function addCharge(link, t, socPct) {
  if (socPct === null) return [];
  const earlier = statusOf(link, t) === 'receiving' ? link.latestCharges : [];
  return [...earlier, socPct].slice(-STEADY_FRAMES);
}

function takeBadFrame(link, { result, counter }) {
  if (link.problem === 'key' && link.goodCounters.length === 0) return link;
  const next = { ...link, goodCounters: [], badCounters: extendRun(link.badCounters, counter) };
  // One frame out of bounds may be a glitch in the monitor.
  return result === 'keyMismatch' || isConclusive(next.badCounters) ? withProblem(next, 'key') : next;
}

function takeGoodFrame(link, t, { counter, reading }) {
  const isRepeat = link.goodCounters.includes(counter);
  if (isRepeat && link.reading && Math.abs(t - link.heardT) < READING_INTERVAL_MS)
    return { link, reading: null };
  const next = { ...link, goodCounters: extendRun(link.goodCounters, counter), badCounters: [] };
  // A key that has failed can still give one good-looking frame by chance.
  if (link.problem === 'key' && !isKeyProven(next)) return { link: next, reading: null };
  const latestCharges = isRepeat ? link.latestCharges : addCharge(link, t, reading.socPct);
  const knownSocPct = steadyCharge(latestCharges) ?? link.knownSocPct;
  return {
    link: { ...next, problem: null, heardT: t, reading, latestCharges, knownSocPct },
    reading: { ...reading, socPct: steadyCharge(latestCharges) ?? reading.socPct },
  };
}

/** Takes a `readout` event. `reading` is set when the readout is a fresh, good one, and has the steady charge. */
export function stepLink(link, { t, readout }) {
  switch (readout.result) {
    case 'reading':
      return takeGoodFrame(link, t, readout);
    case 'keyMismatch':
    case 'outOfRange':
      return { link: takeBadFrame(link, readout), reading: null };
    case 'meterMode':
      return { link: link.problem === 'meterMode' ? link : withProblem(link, 'meterMode'), reading: null };
    default:
      return { link, reading: null };
  }
}

function statusOf({ heardT, problem }, t) {
  if (problem) return 'unavailable';
  if (heardT === null) return 'linked';
  // A reading from before the clock was set back is not a fresh one.
  const ageMs = Math.abs(t - heardT);
  if (ageMs > UNAVAILABLE_AFTER_MS) return 'unavailable';
  return ageMs > STALE_AFTER_MS ? 'stale' : 'receiving';
}

/** A stale reading still shows, with its age. An unavailable one does not, but its `knownSocPct` stays. */
export function viewLink(link, t) {
  const monitor = statusOf(link, t);
  const shown = monitor === 'unavailable' ? null : link.reading;
  return {
    monitor,
    problem: link.problem,
    ageSec: link.heardT === null ? null : Math.max(0, Math.floor((t - link.heardT) / 1000)),
    watts: shown?.watts ?? null,
    volts: shown?.volts ?? null,
    socPct: shown?.socPct ?? null,
    steadySocPct: shown && steadyCharge(link.latestCharges),
    knownSocPct: link.knownSocPct,
    alarms: alarmNames(shown?.alarmBits ?? 0),
  };
}
