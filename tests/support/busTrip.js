// A recorded trip with every slip in it, as an export file: a hill, a bus that the recorder took for riding,
// a flat stretch, and then twenty minutes before Stop was pressed.
import { writeExportFile } from '../../src/logic/files/exportFile.js';
import { batteryFiguresOf } from '../../src/logic/monitor/storedTrip.js';
import { replayRide } from '../../src/logic/recorder/replay.js';
import { batches, deviceEntries, deviceIdOf, joinText } from './library.js';
import { go, rest, rideScript, simulateRide, START_T } from './rides.js';

export const HILL = [go(200, 1.6), go(200, 1.6, { gradePct: 8, turnDeg: 60 }), go(80, 1.6)];
export const BUS = [go(700, 5, { turnDeg: -80 }), rest(30), go(500, 5, { curveDeg: 70 })];
export const FLAT = [go(320, 1.6, { turnDeg: 50 })];
export const BUS_TRIP_LEGS = [...HILL, rest(20), ...BUS, rest(20), ...FLAT, rest(1200)];

const NOTES = { 100: 'By the bakery', 450: 'Seen from the bus', 700: 'Nearly home' };

// It draws 6 A while it is driven, 2 A on the bus, and nothing at rest.
function samplesOf(fixes, stateAt) {
  let consumedAh = 0;
  return fixes.map(({ t }) => {
    const { speedMps } = stateAt(t);
    const amps = speedMps > 0 && speedMps < 2 ? -6 : -2 * Number(speedMps > 0);
    consumedAh += amps / 3600;
    return {
      t,
      volts: 24,
      amps,
      watts: -24 * amps,
      consumedAh,
      midpointDevPct: 0.3,
      socPct: 90 + consumedAh,
    };
  });
}

/** `{ trip, points, samples, observations }` as the recorder would store them. */
export function recordTrip(legs = BUS_TRIP_LEGS, options = {}) {
  const { events, stateAt } = simulateRide(legs, { barometer: true, ...options });
  const fixes = events.filter(({ type }) => type === 'fix');
  const { figures, points } = replayRide(options.scriptOf?.(events) ?? rideScript(events));
  const samples = samplesOf(fixes, stateAt);
  const ranges = [{ fromT: START_T, toT: figures.endedAt }];
  const deviceId = deviceIdOf('Chair');
  const trip = {
    ...{ id: 'bus', title: 'To town', notes: '', folderId: null, utcOffsetMin: 0, startedAt: START_T },
    ...figures,
    ...batteryFiguresOf({ samples, points, ranges }),
    ...{ deviceId, monitorDeviceId: deviceId },
  };
  const observations = Object.entries(NOTES)
    .filter(([second]) => fixes[second])
    .map(([second, text]) => {
      const { t, lat, lon } = fixes[second];
      return { id: text, t, lat, lon, category: 'kerb', text };
    });
  return { trip, points, samples, observations };
}

export function exportFileOf({ trip, points, samples, observations }) {
  const entries = [
    ...['Chair', 'Scooter'].flatMap((name, i) => [...deviceEntries({ name }, i)]),
    { type: 'trip', record: trip },
    ...observations.map((record) => ({ type: 'observation', record })),
    ...batches('points', points),
    ...batches('samples', samples),
  ];
  return joinText(writeExportFile(entries, START_T));
}
