import { createCipheriv } from 'node:crypto';
import * as fc from 'fast-check';
import { decodeFrame, encodeFrame, isFromMonitor } from '../../../src/logic/monitor/frame.js';

const KEY = '000102030405060708090a0b0c0d0e0f';
const SEEDED = { seed: 4, numRuns: 2000 };

// Made by another encoder, so that a mistake shared by ours and the decoder would show.
const FRAMES = {
  drawing: '4QIQAjjAAv//AAlsfbf+77+ezc0wwtpbjw==',
  unbalanced: '4QIQAjjAAgAAADleWz6Hj/+Gjv5+QaHoIg==',
  braking: '4QIQAjjAAgQBAKck+IFTzgzNu9dzcC7K7w==',
  unsynchronised: '4QIQAjjAAgUBAInnXCYVY1NONSpcOIsvPA==',
  twoAlarms: '4QIQAjjAAgYBAOD5AlNvzIrpZb5vwBWmeA==',
  noCurrent: '4QIQAjjAAgcBAKhvtJL12hozC19jzGZh3Q==',
};

const bytesOf = (data) => [...Buffer.from(data, 'base64')];
const dataOf = (bytes) => Buffer.from(bytes).toString('base64');
const altered = (changes) => dataOf(Object.assign(bytesOf(FRAMES.drawing), changes));
const roundTrip = (values) => decodeFrame(encodeFrame(values, KEY, 7), KEY);

test.each([
  ['drawing', { volts: 24, amps: -5, watts: 120, consumedAh: -1, socPct: 98, midpointDevPct: 0 }],
  ['unbalanced', { consumedAh: -3.5, midpointDevPct: 1 }],
  ['braking', { volts: 26.1, amps: 7.25, watts: expect.closeTo(-189.2, 1), midpointDevPct: null }],
  ['unsynchronised', { amps: -12, consumedAh: null, socPct: null }],
  ['twoAlarms', { alarmBits: 5, socPct: 10 }],
  ['noCurrent', { volts: 25, amps: null, watts: null, consumedAh: 0 }],
])('reads the %s frame', (name, reading) => {
  expect(decodeFrame(FRAMES[name], KEY)).toMatchObject({ result: 'reading', productId: 0xc038, reading });
});

test.each([
  ['another maker', altered({ 0: 0x4c, 1: 0 }), 'notVictron', false],
  ['another kind of frame', altered({ 2: 0x02 }), 'notReadout', false],
  ['a solar charger', altered({ 6: 0x01 }), 'otherRecord', false],
  ['a Smart Battery Sense', altered({ 4: 0xa4, 5: 0xa3 }), 'notAShunt', false],
  ['a frame one byte short', dataOf(bytesOf(FRAMES.drawing).slice(0, 24)), 'tooShort', false],
  ['nothing', null, 'notVictron', false],
  ['text that is not base64', '4QIQ*', 'notVictron', false],
  ['a frame that ends after the product', '4QIQAjjA', 'readoutOff', true],
  ['DC energy meter mode', altered({ 6: 0x0d }), 'meterMode', true],
  ['a longer frame', dataOf([...bytesOf(FRAMES.drawing), 0]), 'reading', true],
  ['another value in the varying byte', altered({ 3: 0x82 }), 'reading', true],
])('tells %s', (_, data, result, isMonitor) => {
  const readout = decodeFrame(data, KEY);
  expect([readout.result, isFromMonitor(readout)]).toEqual([result, isMonitor]);
});

test.each([
  [undefined, 'noKey'],
  [KEY.slice(1), 'noKey'],
  [`f${KEY.slice(1)}`, 'keyMismatch'],
  [`${KEY.slice(0, 31)}e`, 'outOfRange'],
  [KEY.toUpperCase(), 'reading'],
])('the key %s gives %s', (key, result) => {
  expect(decodeFrame(FRAMES.drawing, key).result).toBe(result);
});

test.each([655.34, 24, 0])('a midpoint of %s V on a 24 V battery gives no deviation', (midpointVolts) => {
  expect(roundTrip({ volts: 24, midpointVolts }).reading.midpointDevPct).toBeNull();
});

test('what is encoded is decoded, and what is left out is null', () => {
  const orNull = (min, max, perUnit) => fc.option(fc.integer({ min, max }).map((raw) => raw / perUnit));
  const values = fc.record({
    volts: orNull(600, 7500, 100),
    amps: orNull(-600_000, 600_000, 1000).filter((amps) => amps !== -0.001),
    consumedAh: orNull(-20_000, 0, 10),
    socPct: orNull(0, 1000, 10),
    alarmBits: fc.integer({ min: 0, max: 0xffff }),
  });
  fc.assert(
    fc.property(values, (sent) => {
      expect(roundTrip(sent).reading).toMatchObject({ ...sent });
    }),
    SEEDED,
  );
});

describe('no bytes make the decoder throw or give a reading out of range', () => {
  const within = (value, low, high) => value === null || (value >= low && value <= high);

  function isSound(data) {
    const { result, reading } = decodeFrame(data, KEY);
    if (result !== 'reading') return reading === undefined;
    expect(JSON.parse(JSON.stringify(reading))).toEqual(reading);
    return (
      within(reading.volts, 6, 75) &&
      within(reading.amps, -600, 600) &&
      within(reading.consumedAh, -2000, 0) &&
      within(reading.socPct, 0, 100) &&
      within(reading.midpointDevPct, -100, 100)
    );
  }

  test('any length, behind any part of a real header', () => {
    const header = fc.nat(10).map((length) => bytesOf(FRAMES.drawing).slice(0, length));
    const tail = fc.uint8Array({ maxLength: 300, size: 'medium' });
    fc.assert(
      fc.property(header, tail, (start, rest) => isSound(dataOf([...start, ...rest]))),
      SEEDED,
    );
  });

  test('a well-encrypted record with any three bytes changed', () => {
    const frame = bytesOf(FRAMES.drawing);
    const block = Buffer.from([frame[7], frame[8], ...Array(14).fill(0)]);
    const crypt = (bytes) => [
      ...createCipheriv('aes-128-ctr', Buffer.from(KEY, 'hex'), block).update(Buffer.from(bytes)),
    ];
    const changes = fc.array(fc.tuple(fc.nat(14), fc.nat(255)), { maxLength: 3 }).map(Object.fromEntries);
    const changed = (bytes) => crypt(Object.assign(crypt(frame.slice(10)), bytes));
    fc.assert(
      fc.property(changes, (bytes) => isSound(dataOf([...frame.slice(0, 10), ...changed(bytes)]))),
      SEEDED,
    );
  });

  test('any value at all', () => {
    fc.assert(fc.property(fc.oneof(fc.anything(), fc.string({ unit: 'binary' })), isSound), SEEDED);
  });
});
