export const AGEING_CHAIR = 'Everyday chair';

const FIRST_T = Date.UTC(2026, 0, 1, 10);
const DAY_MS = 86_400_000;

/** January to June 2026, for `buildExportFile`. Each month the sag grows by 6 milliohms, from 60 to 90. */
export function ageingPack({ everyDays = 1 } = {}) {
  const trips = Array.from({ length: Math.ceil(181 / everyDays) }, (_, i) => {
    const date = new Date(FIRST_T + i * everyDays * DAY_MS);
    const month = date.getUTCMonth();
    return {
      device: AGEING_CHAIR,
      startedAt: date.toISOString(),
      distanceM: 4000,
      everySec: 600,
      consumedAh: 6 + 0.12 * month,
      heardShare: 1,
      sagMohm: 60 + 6 * month,
      loadMidpointDevPct: 0.3 + 0.084 * month ** 2,
      startSocPct: 100,
      endSocPct: 84 - 2 * month,
    };
  });
  const odd = { device: AGEING_CHAIR, startedAt: '2026-03-10T15:00:00Z', everySec: 600 };
  const device = {
    name: AGEING_CHAIR,
    make: 'Quickie',
    model: 'Q500 M',
    serial: 'SN 40417',
    batteryEvents: [{ day: '2024-08-20', kind: 'replace' }],
    serviceRecords: [{ day: '2025-05-04', category: 'tyre', nextDueDay: '2026-05-04' }],
  };
  return {
    devices: [device],
    trips: [
      ...trips,
      odd,
      { ...odd, startedAt: '2026-03-11T15:00:00Z', consumedAh: 0.4, heardShare: 0.2, consumptionPartial: 1 },
    ],
  };
}
