export const LONG_NAMES = {
  device: 'Grandmother’s weatherproof outdoor chair with the tilt seat',
  trip: 'Along the towpath to the botanical gardens and home again by the supermarket, the library and the harbour',
  track: 'A remarkably long recording of an afternoon concert, second half',
  folder: 'Holidays in Northumberland and the Borders',
};

export const CHAIR = 'Everyday chair';

const PLAIN_TRIPS = [
  { title: 'Shops', device: CHAIR, startedAt: '2026-06-12T09:30:00+01:00', consumedAh: 1.2 },
  { title: 'Park', startedAt: '2026-06-11T14:00:00+01:00', gradePct: null },
];

/** A library with ordinary records, and with the longest names and figures that riders bring. */
export const LIBRARY = {
  devices: [
    {
      name: CHAIR,
      batteryEvents: [{ restingVoltage: 25.6, note: 'Charged overnight' }],
      serviceRecords: [{ provider: 'Harbour Mobility', cost: 120.5, nextDueDay: '2026-09-10' }],
    },
    { name: LONG_NAMES.device, type: 'scooter' },
  ],
  trips: [
    {
      title: LONG_NAMES.trip,
      device: CHAIR,
      notes: 'Windy by the water.',
      distanceM: 21_400,
      everySec: 30,
      gradePct: 4,
      consumedAh: 31.5,
      observations: [{ category: 'kerb', text: 'No dropped kerb at the crossing' }, { category: 'surface' }],
    },
    { title: 'Hill', device: LONG_NAMES.device, startedAt: '2026-06-13T11:00:00+01:00', gradePct: 8 },
    ...PLAIN_TRIPS,
  ],
};

export const UNREADABLE_FILE = { name: 'notes.txt', content: 'Not a trip' };
