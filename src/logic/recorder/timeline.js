// When the open trip ran.
import { MAX_SILENCE_MS } from '../../config/recording.js';

export const openTimeline = (t) => ({
  phase: 'recording',
  sinceT: t,
  earlierMs: 0,
  // The time of the newest event.
  heardT: t,
  pauses: [],
  // Fixes can come late, so this counts the pauses that they have passed.
  passedPauses: 0,
  // Long stretches in which the phone reported nothing: the app lay dead, or the clock was set forward.
  silences: [],
});

export const elapsedMs = ({ phase, sinceT, earlierMs }, t) =>
  Math.max(0, earlierMs + (phase === 'recording' ? Math.max(0, t - sinceT) : 0));

const lengthMs = ({ fromT, toT }) => toT - fromT;
const totalMs = (spans) => spans.reduce((sum, span) => sum + lengthMs(span), 0);

function withSilences(timeline, spans) {
  const silences = spans.filter((span) => lengthMs(span) > MAX_SILENCE_MS);
  return {
    ...timeline,
    silences,
    earlierMs: timeline.earlierMs + totalMs(timeline.silences) - totalMs(silences),
  };
}

/** Notes that an event happened at `t`. A silence is no part of the trip's time, unless late fixes fill it. */
export function noteTime(timeline, t) {
  const { phase, heardT, silences } = timeline;
  if (t > heardT) {
    const heard = { ...timeline, heardT: t };
    const wasSilent = phase === 'recording' && t - heardT > MAX_SILENCE_MS;
    return wasSilent ? withSilences(heard, [...silences, { fromT: heardT, toT: t }]) : heard;
  }
  const isInside = ({ fromT, toT }) => fromT < t && t < toT;
  if (!silences.some(isInside)) return timeline;
  const split = (span) =>
    isInside(span)
      ? [
          { ...span, toT: t },
          { ...span, fromT: t },
        ]
      : [span];
  return withSilences(timeline, silences.flatMap(split));
}

export function pauseTimeline(timeline, t) {
  if (timeline.phase === 'paused') return timeline;
  if (timeline.phase === 'stopped') return { ...timeline, phase: 'paused' };
  const fromT = Math.max(t, timeline.sinceT);
  return {
    ...timeline,
    phase: 'paused',
    sinceT: fromT,
    earlierMs: elapsedMs(timeline, fromT),
    pauses: [...timeline.pauses, { fromT, toT: null }],
  };
}

export function stopTimeline(timeline, t) {
  return timeline.phase === 'stopped' ? timeline : { ...pauseTimeline(timeline, t), phase: 'stopped' };
}

export function resumeTimeline(timeline, t) {
  if (timeline.phase === 'recording') return timeline;
  const toT = Math.max(t, timeline.sinceT);
  const pauses = timeline.pauses.map((pause) => ({ ...pause, toT: pause.toT ?? toT }));
  return { ...timeline, phase: 'recording', sinceT: toT, pauses };
}

/** Where an instant falls. A fix at the very moment of a pause or a resume belongs to the ride. */
export function locate({ pauses, passedPauses }, t) {
  const begun = pauses.slice(passedPauses).filter((pause) => pause.fromT < t);
  return { hasCrossedPause: begun.length > 0, isPaused: begun.some(({ toT }) => toT === null || t < toT) };
}

export const passPausesBefore = (timeline, t) => ({
  ...timeline,
  passedPauses: timeline.pauses.filter(({ fromT, toT }) => fromT < t && toT !== null && toT <= t).length,
});

const uncountedSpans = ({ pauses, silences }) =>
  [...pauses.filter(({ fromT, toT }) => toT > fromT), ...silences].sort((a, b) => a.fromT - b.fromT);

/** The elapsed time as it stood at an earlier `t`. */
export function elapsedMsUntil(timeline, t) {
  const spansSince = uncountedSpans(timeline)
    .filter(({ toT }) => toT > t)
    .map(({ fromT, toT }) => ({ fromT: Math.max(fromT, t), toT }));
  return Math.max(0, timeline.earlierMs - (timeline.sinceT - t) + totalMs(spansSince));
}

/** Every stretch of a stopped trip that is not in its elapsed time, in order. Null if a carried-over trip lacks some. */
export function knownPauses(timeline, startedAt) {
  const spans = uncountedSpans(timeline);
  const unexplainedMs = timeline.sinceT - startedAt - timeline.earlierMs - totalMs(spans);
  return unexplainedMs < 1000 ? spans : null;
}
