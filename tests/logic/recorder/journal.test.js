import * as fc from 'fast-check';
import { asJournaled, packRow, unpackRow } from '../../../src/logic/recorder/journal';

const t = fc.integer({ min: 0, max: 2e12 });
const raw = fc.oneof(fc.double({ min: -180, max: 180 }), fc.constantFrom(null, NaN, undefined));
const figure = fc.option(fc.integer({ min: -9999, max: 9999 }).map((whole) => whole / 100));
const of = (type, fields) => fc.record({ type: fc.constant(type), t, ...fields });

const reading = fc.record({
  ...Object.fromEntries(
    ['volts', 'amps', 'watts', 'consumedAh', 'socPct', 'midpointDevPct'].map((name) => [name, figure]),
  ),
  alarmBits: fc.constantFrom(0, 4),
  monitorId: fc.constantFrom('a', 'b'),
});

const event = fc.oneof(
  of('tick'),
  of('fix', { lat: raw, lon: raw, altM: raw, accuracyM: raw, altAccuracyM: raw, speedMps: raw }),
  of('pressure', { hPa: raw }),
  of('tilt', { x: raw, y: raw, z: raw }),
  of('north', { x: raw, y: raw, z: raw }),
  of('readout', { readout: fc.record({ result: fc.constant('reading'), counter: fc.nat(), reading }) }),
  of('readout', { readout: fc.constant({ result: 'keyMismatch' }) }),
  of('observation', { text: fc.string({ unit: 'grapheme' }) }),
);

test('a row gives back exactly the events that the recorder took', () => {
  const property = fc.property(fc.array(event, { minLength: 1, maxLength: 20 }), (events) => {
    const taken = events.map(asJournaled);
    expect(unpackRow(packRow(taken))).toEqual(taken);
  });
  fc.assert(property, { seed: 12, numRuns: 100 });
});

test('a row as this release writes it stays readable', () => {
  const events =
    '[[1,0,4812345678,-1100000000,5025,400,null,1250],[2,5,10050000],[3,9,0,6000,8000],[5,9,0,80,-60],[0,20]]';
  expect(unpackRow({ t: 1000, events })).toEqual([
    {
      type: 'fix',
      t: 1000,
      lat: 48.12345678,
      lon: -11,
      altM: 50.25,
      accuracyM: 4,
      altAccuracyM: null,
      speedMps: 1.25,
    },
    { type: 'pressure', t: 1005, hPa: 1005 },
    { type: 'tilt', t: 1009, x: 0, y: 0.6, z: 0.8 },
    { type: 'north', t: 1009, x: 0, y: 0.8, z: -0.6 },
    { type: 'tick', t: 1020 },
  ]);
});

test('so does a monitor’s readout, and the next one that leaves out what it repeats', () => {
  const rest = '[{"type":"readout"},{"result":"reading"},{"alarmBits":0}]';
  const events = `[[4,0,7,24,-5,120,-1.5,80,null,${rest}],[4,1000,8,24,-5,120,-1.5,79,null]]`;
  const figures = { volts: 24, amps: -5, watts: 120, consumedAh: -1.5, midpointDevPct: null, alarmBits: 0 };
  const readout = (counter, socPct) => ({ result: 'reading', counter, reading: { ...figures, socPct } });
  expect(unpackRow({ t: 1000, events })).toEqual([
    { type: 'readout', t: 1000, readout: readout(7, 80) },
    { type: 'readout', t: 2000, readout: readout(8, 79) },
  ]);
});
