import { go, PHONES, rest } from '../../support/rides.js';
import { MOUNTED_DEVICE, simulateMountedRide } from '../../support/tiltRides.js';
import { recordEvents } from './recordRide.js';

export const way = (metres, gradePct = 0, mps = 1.3, turnDeg = 0) => go(metres, mps, { gradePct, turnDeg });
// It ends 100 m along, after about 80 s.
export const LEAD_IN = [rest(2), way(100)];
export const RAMP = [way(12, 8, 1), way(25)];
export const RAMPS = [...LEAD_IN, ...RAMP, way(12, -8, 1), way(25)];

export const GPS_ALONE = { phone: PHONES.iphone, barometer: false };

export const simulate = (legs, options) =>
  simulateMountedRide(legs, { phone: PHONES.android, barometer: true, ...options });

export function recordMounted(legs, options = {}) {
  const { events, stateAt } = simulate(legs, options);
  const ride = recordEvents(events, { device: MOUNTED_DEVICE, ...options });
  return { ...ride, chimesAtM: ride.sounds.map(({ t }) => stateAt(t).distanceM) };
}

export const sourcesOf = ({ views }) =>
  views.map(({ gradeSource }) => gradeSource).filter((source, i, all) => source && source !== all[i - 1]);
