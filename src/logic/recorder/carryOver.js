// Carries on an open trip that has no journal, from its stored rows. The first release kept a few things only in
// its own state, which is read here for as much as it will give.
import { haversineM, isPosition } from '../../utils/geo.js';
import { trackAfter } from '../track/track.js';
import { onStart } from './controls.js';
import { feedUsage } from './power.js';
import { createPausedRide } from './pausedRide.js';
import { sketchPoints } from './sensors.js';

function attempt(read) {
  try {
    return read() ?? null;
  } catch {
    return null;
  }
}

/** The points that could still have changed, and the place that the rider had reached beyond them. */
function newestPoints({ route, strides }) {
  const last = route.points.at(-1);
  const tip = strides.trail.length > 1 && last ? [{ ...last, ...strides.trail.at(-1) }] : [];
  return [...route.points, ...tip]
    .filter(isPosition)
    .map(({ t, lat, lon, altM, accuracyM, speedMps, gradePct, segment }) => ({
      t,
      lat,
      lon,
      altM,
      accuracyM,
      speedMps,
      gradePct,
      segment,
    }));
}

const gapsBetweenSegments = (points) =>
  points.flatMap((point, i) =>
    i > 0 && point.segment !== points[i - 1].segment ? [{ fromT: points[i - 1].t, toT: point.t }] : [],
  );

function timesOf({ trip, points, samples }, part) {
  const lastRowT = [points, samples].reduce((t, rows) => Math.max(t, rows.at(-1)?.t ?? t), trip.startedAt);
  const { phase, sinceT, earlierMs } = part('timeline') ?? {};
  if (Number.isFinite(sinceT + earlierMs) && ['recording', 'paused', 'stopped'].includes(phase)) {
    return { t: Math.max(lastRowT, sinceT, part('lastRanT') || 0), phase, sinceT, earlierMs };
  }
  const gapsMs = gapsBetweenSegments(points).reduce((sum, { fromT, toT }) => sum + toT - fromT, 0);
  return { t: lastRowT, phase: 'recording', sinceT: lastRowT, earlierMs: lastRowT - trip.startedAt - gapsMs };
}

/** The event that begins such a trip's journal. `firstReleaseParts` is JSON: each part's own JSON, by its name. */
export function carryOverEvent({ firstReleaseParts, ...stored }) {
  const part = (name) => attempt(() => JSON.parse(JSON.parse(firstReleaseParts)[name]));
  const rows = {
    ...stored,
    points: [...stored.points, ...(attempt(() => newestPoints(part('track'))) ?? [])],
  };
  const monitorId = attempt(() => part('usage').tally.last.monitorId);
  // The battery's use runs on through a short pause, until Stop.
  const stoppedT = attempt(() => part('usage').stop.t);
  return { type: 'carryOver', ...rows, ...timesOf(rows, part), monitorId, stoppedT };
}

// A rest has a point at each end, both with no speed.
function withMovingTime(points) {
  let movingSec = 0;
  return points.map((point, i) => {
    const from = points[i - 1];
    if (from?.segment === point.segment && from.speedMps + point.speedMps > 0)
      movingSec += (point.t - from.t) / 1000;
    return { ...point, movingSec };
  });
}

function usageEvents({ points, samples, monitorId, phase, sinceT, stoppedT }) {
  const gaps = gapsBetweenSegments(points).flatMap(({ fromT, toT }) => [
    { type: 'pause', t: fromT },
    { type: 'resume', t: toT },
  ]);
  const pause = { type: 'pause', t: sinceT };
  const end = { recording: [], paused: [pause], stopped: [pause, { type: 'stop', t: stoppedT ?? sinceT }] }[
    phase
  ];
  const readings = samples.map(({ t, ...values }) => ({
    type: 'reading',
    t,
    reading: { socPct: null, alarmBits: 0, ...values, monitorId },
  }));
  let distanceM = 0;
  const moves = points.flatMap((point, i) => {
    if (point.segment !== points[i - 1]?.segment) return [];
    distanceM += haversineM(points[i - 1], point);
    return [{ type: 'moved', t: point.t, distanceM }];
  });
  return [...moves, ...readings, ...gaps, ...end].sort((a, b) => a.t - b.t);
}

export function onCarryOver(before, event) {
  const { t, trip, points, observations, phase, sinceT, earlierMs } = event;
  const started = onStart(before, { ...trip, t: trip.startedAt, isDemo: Boolean(trip.isDemo) }).state;
  const isRiding = phase === 'recording';
  let state = {
    ...started,
    ...sketchPoints(started, points),
    gps: { ...started.gps, newestT: points.at(-1)?.t ?? null },
    timeline: {
      ...started.timeline,
      phase,
      sinceT,
      earlierMs,
      heardT: t,
      pauses: isRiding ? [] : [{ fromT: sinceT, toT: null }],
    },
    track: trackAfter(withMovingTime(points), null),
    pausedRide: isRiding ? null : createPausedRide(null, sinceT),
    observations: observations.map((old) => ({
      ...old,
      isApproximate: Boolean(old.isApproximate),
      isSettled: true,
    })),
  };
  const samples = [];
  for (const each of usageEvents(event)) {
    const fed = feedUsage(state, each);
    state = fed.state;
    samples.push(...fed.samples);
  }
  return { state, points, samples };
}
