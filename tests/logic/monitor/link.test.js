import { readFileSync } from 'node:fs';
import { decodeFrame, encodeFrame } from '../../../src/logic/monitor/frame.js';
import { keySchema } from '../../../src/logic/monitor/key.js';
import { createLink, stepLink, viewLink } from '../../../src/logic/monitor/link.js';
import { createTrial, stepTrial, viewTrial } from '../../../src/logic/monitor/trial.js';

const KEY = '000102030405060708090a0b0c0d0e0f';
const CAPTURES = process.env.MONITOR_FRAMES;
const DRAWING = { volts: 24, amps: -5, consumedAh: -1, socPct: 80 };

const good = (counter, fields) => decodeFrame(encodeFrame({ ...DRAWING, ...fields }, KEY, counter), KEY);
const noise = (counter) => ({ result: 'outOfRange', counter });
const hear = (readouts, link = createLink()) =>
  readouts.reduce((last, readout, sec) => stepLink(last, { t: sec * 1000, readout }).link, link);

describe('a link', () => {
  test.each([
    [10_000, { monitor: 'receiving', watts: 120 }],
    [10_001, { monitor: 'stale', watts: 120, ageSec: 10 }],
    [60_000, { monitor: 'stale', volts: 24 }],
    [60_001, { monitor: 'unavailable', watts: null, volts: null, socPct: null, alarms: [] }],
  ])('%i ms after a reading', (t, view) => {
    expect(viewLink(hear([good(1, { alarmBits: 4 })]), t)).toMatchObject(view);
  });

  test('waits, with no figures, until it hears something', () => {
    expect(viewLink(createLink(), 1e6)).toMatchObject({ monitor: 'linked', watts: null, ageSec: null });
  });

  test('drops a repeat within the second, but a monitor that repeats itself is not stale', () => {
    const link = hear([good(1)]);
    expect(stepLink(link, { t: 200, readout: good(1) })).toEqual({ link, reading: null });
    expect(viewLink(hear(Array(30).fill(good(1))), 30_000).monitor).toBe('receiving');
  });

  test('names alarms, in a list that keeps its identity', () => {
    const alarmsOf = (alarmBits, counter) => viewLink(hear([good(counter, { alarmBits })]), 0).alarms;
    expect(alarmsOf(1 + 4 + 128, 1)).toEqual(['Low voltage', 'Low charge', 'Midpoint voltage']);
    expect(alarmsOf(2 + 32 + 64, 1)).toEqual(['High voltage', 'Other alarm']);
    expect(alarmsOf(5, 1)).toBe(alarmsOf(5, 2));
  });

  test('drops one bad frame, even repeated, and blames the key for three', () => {
    const glitch = hear([good(1), noise(2), noise(2), noise(2)]);
    expect(viewLink(glitch, 3000)).toMatchObject({ problem: null, watts: 120 });
    const changed = hear([good(1), noise(2), noise(3), noise(4)]);
    expect(viewLink(changed, 3000)).toMatchObject({ problem: 'key', watts: null });
  });

  test('once the key has failed, a lucky frame is not believed, and three are', () => {
    const failed = hear([{ result: 'keyMismatch', counter: 1 }]);
    expect(stepLink(failed, { t: 0, readout: good(2) }).reading).toBeNull();
    expect(viewLink(hear([good(2), good(3), noise(4), good(5)], failed), 3000).problem).toBe('key');
    expect(viewLink(hear([good(2), good(3), good(4)], failed), 2000)).toMatchObject({
      problem: null,
      watts: 120,
    });
  });

  test('meter mode hides the figures until the monitor is set back', () => {
    const link = hear([good(1), { result: 'meterMode' }]);
    expect(viewLink(link, 1000)).toMatchObject({ problem: 'meterMode', watts: null });
    expect(viewLink(hear([good(2)], link), 0)).toMatchObject({ problem: null, watts: 120 });
  });
});

describe('a trial of a key', () => {
  const frame = (counter) => encodeFrame(DRAWING, KEY, counter);
  const viewsOf = (counters, keyHex) => {
    let trial = createTrial();
    return counters.map((counter, sec) => {
      trial = stepTrial(trial, frame(counter), keyHex, sec * 1000);
      return viewTrial(trial, sec * 1000);
    });
  };

  test('needs three different frames, across the wrap of the counter too', () => {
    const views = viewsOf([0xfffe, 0xfffe, 0xffff, 0xfffe, 0], KEY);
    expect(views.map(({ canLink }) => canLink)).toEqual([false, false, false, false, true]);
    expect(views.map(({ reading }) => reading?.watts)).toEqual([...Array(4), 120]);
  });

  test('a wrong key whose first frame is in range by chance never enables Link', () => {
    const wrongKey = (n) => `00${n.toString(16).padStart(30, '0')}`;
    let n = 0;
    while (decodeFrame(frame(1), wrongKey(n)).result !== 'reading') n++;
    const views = viewsOf([1, 1, 1, 2, 3, 4], wrongKey(n));
    expect(views.filter(({ canLink, reading }) => canLink || reading)).toEqual([]);
    expect(views.at(-1).problem).toBe('key');
  });

  // Captures from real shunts are other people's data, and are kept outside the project.
  (CAPTURES ? test : test.skip)('captured frames enable Link with the right key, and not a lucky one', () => {
    const { frames } = JSON.parse(readFileSync(CAPTURES, 'utf8'));
    function verdictsOf(prefix) {
      let trial = createTrial();
      return frames
        .filter(({ id }) => id.startsWith(prefix))
        .map(({ data, key }) => viewTrial((trial = stepTrial(trial, data, key, 0)), 0).canLink);
    }
    expect(verdictsOf('shunt500-sequence')).toEqual([false, false, true]);
    expect(verdictsOf('wrong-key-lucky')).toEqual([false, false, false]);
  });
});

describe('a typed key', () => {
  test.each([KEY.toUpperCase(), ` ${KEY}\n`, KEY.replace(/..../g, '$& '), `\u200e${KEY}\u00a0`])(
    'accepts %j',
    (text) => {
      expect(keySchema.parse(text)).toBe(KEY);
    },
  );

  test.each([
    ['', 'Enter the Encryption Key'],
    [KEY.slice(1), 'this has 31. VictronConnect can hide the last one'],
    [`${KEY}0`, 'this has 33.'],
    [`O${KEY.slice(1)}`, 'only the digits 0 to 9'],
  ])('refuses %j', (text, message) => {
    expect(keySchema.safeParse(text).error.issues[0].message).toContain(message);
  });
});
