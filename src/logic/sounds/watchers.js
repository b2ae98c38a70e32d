import { RANGE_RESERVE_PCT } from '../../config/monitor.js';
import {
  GPS_HOLD_MS,
  LOW_BATTERY_LEVELS_PCT,
  MONITOR_HOLD_MS,
  MOVING_SOUND_EVERY_MS,
  MOVING_SPELL_GAP_MS,
  RECHARGED_BY_PCT,
} from '../../config/sounds.js';
import { MOVING_MPS } from '../../config/track.js';
import { UNIT_SYSTEMS } from '../../utils/units.js';
import { reachesReserve } from '../monitor/wayBack.js';
import { holdSignal, watchSignal } from './signal.js';

// Each watcher takes its own part of the cues, and gives `{ part, cue? }`.

const CONTROLS = ['start', 'pause', 'resume', 'stop'];

const isRiding = ({ phase, notCounting }) => phase === 'recording' && notCounting !== 'vehicle';
const currentCharge = ({ monitor, steadySocPct }) => (monitor === 'receiving' ? steadySocPct : null);

export function watchPhase(phase, { type }, view) {
  const isByRider = view.phase !== phase && CONTROLS.includes(type);
  return { part: view.phase, cue: isByRider && { sound: type } };
}

export function watchGps(signal, { t }, view) {
  if (!isRiding(view) || view.gps === 'waiting') return holdSignal(signal);
  const seen = { t, isUp: view.gps === 'good', holdMs: GPS_HOLD_MS[view.gps] };
  return watchSignal(signal, seen, { lost: 'gpsLost', back: 'gpsBack' });
}

export function watchMonitor(signal, { t }, { phase, isScreenOn, hearsMonitorWhileLocked, monitor }) {
  // An iPhone hears no frames with the screen off, so silence then says nothing about the monitor.
  const canHear = isScreenOn || hearsMonitorWhileLocked;
  if (phase !== 'recording' || !canHear || !(monitor in MONITOR_HOLD_MS)) return holdSignal(signal);
  const seen = { t, isUp: monitor === 'receiving', holdMs: MONITOR_HOLD_MS[monitor] };
  return watchSignal(signal, seen, { lost: 'monitorLost', back: 'monitorBack' });
}

const levelsReached = (socPct) => LOW_BATTERY_LEVELS_PCT.filter((levelPct) => socPct <= levelPct).length;

/** A monitor's first readout brings the `lowLevelsSounded` before the app last closed. */
export function watchBattery(soundedSoFar, { lowLevelsSounded = 0 }, view) {
  const levelsSounded = Math.max(soundedSoFar, lowLevelsSounded);
  const socPct = currentCharge(view);
  if (socPct === null) return { part: levelsSounded };
  const isCharging = view.watts < 0;
  if (levelsReached(socPct) > levelsSounded && !isCharging) {
    return { part: levelsReached(socPct), cue: { sound: 'lowBattery', socPct } };
  }
  return { part: Math.min(levelsSounded, levelsReached(socPct - RECHARGED_BY_PCT)) };
}

/** Sounds once, and again only after a charge. At or below the reserve, the low-battery sound says it all. */
export function watchWayBack(hasSounded, event, view) {
  const { wayBackPct, isOnCharger } = view;
  const socPct = currentCharge(view);
  if (socPct === null || !Number.isFinite(wayBackPct)) return { part: hasSounded };
  if (hasSounded) return { part: !(isOnCharger && !reachesReserve(socPct - RECHARGED_BY_PCT, wayBackPct)) };
  const isDue = isRiding(view) && socPct > RANGE_RESERVE_PCT && reachesReserve(socPct, wayBackPct);
  return { part: isDue, cue: isDue && { sound: 'wayBack', wayBackPct } };
}

export function watchPause(hasSounded, event, { phase, isMovingWhilePaused }) {
  if (phase !== 'paused' && phase !== 'stopped') return { part: false };
  if (hasSounded || !isMovingWhilePaused) return { part: hasSounded };
  return { part: true, cue: { sound: 'movingWhilePaused' } };
}

export function watchMoving(soundedT, { t }, view) {
  const sinceMs = soundedT === null ? Infinity : t - soundedT;
  const isDue = isRiding(view) && view.speedMps >= MOVING_MPS && sinceMs >= MOVING_SOUND_EVERY_MS;
  if (!isDue) return { part: soundedT };
  return { part: t, cue: { sound: 'moving', isRepeat: sinceMs < MOVING_SPELL_GAP_MS } };
}

export function watchProgress(passed, event, view, { units }) {
  const count = Math.floor(view.distanceM / UNIT_SYSTEMS[units].longM);
  if (passed?.units !== units) return { part: { units, count } };
  if (count <= passed.count) return { part: passed };
  const cue = { sound: 'progress', count, units, elapsedSec: view.elapsedSec, socPct: currentCharge(view) };
  return { part: { units, count }, cue: view.phase === 'recording' && cue };
}
