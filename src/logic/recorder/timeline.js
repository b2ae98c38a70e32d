// When the open trip ran. `pauses` holds only those that the fixes, which can come late, have not passed yet.

export const openTimeline = (t) => ({ phase: 'recording', sinceT: t, earlierMs: 0, pauses: [] });

export const elapsedMs = ({ phase, sinceT, earlierMs }, t) =>
  earlierMs + (phase === 'recording' ? Math.max(0, t - sinceT) : 0);

export function pauseTimeline(timeline, t) {
  if (timeline.phase === 'paused') return timeline;
  if (timeline.phase === 'stopped') return { ...timeline, phase: 'paused' };
  const fromT = Math.max(t, timeline.sinceT);
  return {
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
export function locate(timeline, t) {
  const begun = timeline.pauses.filter((pause) => pause.fromT < t);
  return { hasCrossedPause: begun.length > 0, isPaused: begun.some(({ toT }) => toT === null || t < toT) };
}

export const forgetPausesBefore = (timeline, t) => ({
  ...timeline,
  pauses: timeline.pauses.filter(({ fromT, toT }) => fromT >= t || toT === null || toT > t),
});
