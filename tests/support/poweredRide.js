import { replayRide } from '../../src/logic/recorder/replay.js';
import { positionAt } from '../../src/utils/geo.js';

const HOME = { lat: 52.2, lon: 0.12 };
const [CAPACITY_AH, MPS, LEVEL_AMPS, VOLTS] = [50, 2, 10, 25];

// The track costs far more than the battery does, and is not what is tested.
const FIX_EVERY_MS = 3000;

// 0.8 Wh a metre uphill, and 0.3 saved downhill.
const ampsOn = (gradePct) => LEVEL_AMPS + ((gradePct > 0 ? 0.8 : 0.3) * MPS * gradePct * 36) / VOLTS;

/**
 * Replays a noise-free ride on a 50 Ah battery that gives 10 A on the level, and looks at Record after each leg.
 * A leg is `{ metres, headingDeg, gradePct }`, or `{ sec, amps }` at a standstill. Either may be `isUnheard`.
 */
export function poweredRide(legs, { socPct = 80 } = {}) {
  const events = [{ type: 'start', t: 0 }];
  const chair = { t: 0, x: 0, y: 0, altM: 100, consumedAh: (CAPACITY_AH * (socPct - 100)) / 100 };
  for (const { metres = 0, headingDeg = 90, gradePct = 0, isUnheard, ...leg } of legs) {
    const speedMps = metres > 0 ? MPS : 0;
    for (let sec = 0; sec < (leg.sec ?? metres / MPS); sec++) {
      const amps = leg.amps ?? -ampsOn(gradePct) + (sec % 2 ? 2 : -2);
      chair.t += 1000;
      chair.x += speedMps * Math.sin((headingDeg * Math.PI) / 180);
      chair.y += speedMps * Math.cos((headingDeg * Math.PI) / 180);
      chair.altM += (speedMps * gradePct) / 100;
      chair.consumedAh += amps / 3600;
      const { t, altM } = chair;
      if (t % FIX_EVERY_MS === 0)
        events.push({
          type: 'fix',
          t,
          ...positionAt(HOME, chair),
          altM,
          speedMps,
          accuracyM: 4,
          altAccuracyM: 3,
        });
      const volts = VOLTS + 0.05 * amps;
      const reading = {
        ...{ volts, amps, watts: -volts * amps, alarmBits: 0, midpointDevPct: 0.5 },
        consumedAh: Math.round(10 * chair.consumedAh) / 10,
        socPct: Math.round(1000 + (1000 * chair.consumedAh) / CAPACITY_AH) / 10,
      };
      if (!isUnheard)
        events.push({ type: 'readout', t, readout: { result: 'reading', counter: t, reading } });
    }
    events.push({ type: 'look', t: chair.t });
  }
  return {
    ...replayRide({ events, device: { type: 'power_chair', capacityAh: CAPACITY_AH } }),
    endT: chair.t,
  };
}
