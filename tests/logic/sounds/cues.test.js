import * as fc from 'fast-check';
import { describeCue } from '../../../src/logic/sounds/catalogue.js';
import { createCues, stepCues } from '../../../src/logic/sounds/cues.js';

const STILL = {
  phase: 'recording',
  elapsedSec: 0,
  distanceM: 0,
  speedMps: 0,
  notCounting: null,
  gps: 'good',
  isMovingWhilePaused: false,
  isScreenOn: true,
  monitor: 'receiving',
  watts: 100,
  steadySocPct: 80,
};

/** Each leg is [seconds, changes to the view, first event]. The changes last. The state goes through JSON. */
function ride(...legs) {
  let [cues, view, t] = [createCues(), STILL, 0];
  const all = [];
  for (const [seconds, changes, firstType = 'tick'] of legs) {
    view = { ...view, ...changes };
    for (let i = 0; i < seconds; i++, t += 1000) {
      const event = { type: i === 0 ? firstType : 'tick', t };
      const step = stepCues(cues, event, view, { units: view.units ?? 'metric' });
      cues = JSON.parse(JSON.stringify(step.cues));
      all.push(...step.sounds);
    }
  }
  return all;
}

const heard = (...legs) => ride(...legs).map(({ t, sound }) => `${sound} ${t / 1000}`);
const texts = (...legs) => ride(...legs).map((cue) => describeCue(cue).text);

test('each control sounds once, and a repeated tap or a restart not at all', () => {
  expect(
    heard(
      [1, {}, 'start'],
      [1, {}, 'start'],
      [1, { phase: 'paused' }, 'pause'],
      [1, { phase: 'recording' }, 'resume'],
      [2, { phase: 'paused' }, 'restart'],
      [1, { phase: 'stopped' }, 'stop'],
      [1, { phase: 'idle' }],
    ),
  ).toEqual(['start 0', 'pause 2', 'resume 3', 'stop 6']);
});

describe('GPS', () => {
  const good = [10, { gps: 'good' }];
  const weak = [30, { gps: 'weak' }];

  test('is lost and back once each', () => {
    expect(heard(good, [60, { gps: 'lost' }], good)).toEqual(['gpsLost 13', 'gpsBack 73']);
  });

  test('counts as lost when it stays too weak to record', () => {
    expect(heard(good, [10, { gps: 'weak' }], good, weak)).toEqual(['gpsLost 45']);
  });

  test.each([
    ['before the first good fix', [[30, { gps: 'waiting' }], weak, good]],
    ['when late fixes catch up', [good, [2, { gps: 'lost' }], good]],
    ['indoors during a pause', [good, [60, { phase: 'paused', gps: 'lost' }], good]],
    ['on a train', [good, [60, { notCounting: 'vehicle', gps: 'lost' }], good]],
  ])('is silent %s', (name, legs) => expect(heard(...legs)).toEqual([]));

  test('does not nag where it comes and goes', () => {
    const flapping = Array(6).fill([good, [10, { gps: 'lost' }]]);
    expect(heard(...flapping.flat())).toEqual(['gpsLost 13', 'gpsBack 23', 'gpsLost 73', 'gpsBack 83']);
  });

  test('that was lost on the last trip is not back on the next', () => {
    const nextTrip = [9, { phase: 'recording', gps: 'good' }, 'start'];
    expect(heard(good, [9, { gps: 'lost' }], [1, { phase: 'idle' }], nextTrip)).toEqual([
      'gpsLost 13',
      'start 20',
    ]);
  });
});

describe('the monitor', () => {
  const receiving = [10, { monitor: 'receiving' }];
  const gone = [50, { monitor: 'stale' }];
  const locked = [300, { isScreenOn: false, monitor: 'unavailable' }];

  test('is lost and back once each', () => {
    const legs = [receiving, gone, [30, { monitor: 'unavailable' }], receiving];
    expect(heard(...legs)).toEqual(['monitorLost 25', 'monitorBack 90']);
  });

  test.each([
    ['because the screen is off', [locked, [8, { isScreenOn: true }]]],
    ['with no trip', [[1, { phase: 'idle' }], gone]],
    ['when another is linked', [[60, { monitor: 'unavailable' }, 'relink']]],
  ])('is not lost %s', (name, legs) => expect(heard(receiving, ...legs, receiving)).toEqual([]));
});

describe('low battery', () => {
  const at = (...levels) => levels.map((socPct) => [2, { steadySocPct: socPct }]);
  const left = (...levels) => levels.map((level) => `Battery low: ${level}% left`);

  test.each([
    { levels: [35, 30, 25, 20, 5], sounded: [30, 20] },
    { levels: [15, 14], sounded: [15] },
    { levels: [31, 29.7, 30.3, 29.7, 33, 29], sounded: [29] },
    { levels: [19, 90, 30], sounded: [19, 30] },
    { levels: [19, 26, 20], sounded: [19, 20] },
    { levels: [29, null, 29], sounded: [29] },
    { levels: [0], sounded: [0] },
  ])('at $levels sounds for $sounded', ({ levels, sounded }) => {
    expect(texts([1, { phase: 'idle' }], ...at(...levels))).toEqual(left(...sounded));
  });

  test('waits while charging, and ignores an old reading', () => {
    const charging = [2, { steadySocPct: 15, watts: -200 }];
    const old = [2, { watts: 50, monitor: 'stale' }];
    expect(heard(charging, old, [2, { monitor: 'receiving' }])).toEqual(['lowBattery 4']);
  });

  test('sounds again for another monitor', () => {
    expect(texts(...at(25), [2, { steadySocPct: 28 }, 'relink'])).toEqual(left(25, 28));
  });
});

test('the way back sounds once as it reaches the reserve, and again only after a charge', () => {
  const at = (steadySocPct, wayBackPct, isOnCharger = false) => [
    1,
    { steadySocPct, wayBackPct, isOnCharger },
  ];
  const outAndBack = [at(56, 35), at(55, 35), at(54, 20), at(54, 36)];
  expect(heard(...outAndBack)).toEqual(['wayBack 1']);
  expect(heard(...outAndBack, at(90, 36, true), at(65, 45))).toEqual(['wayBack 1', 'wayBack 5']);
  expect(heard(at(40, null))).toEqual([]);
});

test('moving while paused sounds once a pause', () => {
  const away = [5, { phase: 'paused', isMovingWhilePaused: true }];
  const near = [5, { isMovingWhilePaused: false }];
  expect(heard(away, near, away, near, [1, { phase: 'recording' }], away)).toEqual([
    'movingWhilePaused 0',
    'movingWhilePaused 21',
  ]);
});

test('the moving sound repeats only while the rider moves, and not in a vehicle', () => {
  const sounds = ride(
    [9, { speedMps: 1 }],
    [70, { speedMps: 0.1 }],
    [1, { speedMps: 1 }],
    [9, { notCounting: 'vehicle' }],
  );
  expect(sounds.map(({ t }) => t / 1000)).toEqual([0, 4, 8, 79]);
  expect(sounds.map(({ isRepeat }) => isRepeat)).toEqual([false, true, true, false]);
});

test('progress is told once a kilometre or mile, and not on a change of units', () => {
  expect(
    texts(
      [1, {}],
      [2, { distanceM: 1001, elapsedSec: 610 }],
      [1, { distanceM: 990 }],
      [1, { distanceM: 1700 }],
      [1, { units: 'imperial' }],
      [1, { distanceM: 3220, elapsedSec: 3660, monitor: 'stale' }],
      [1, { distanceM: 4830, elapsedSec: 7190 }],
    ),
  ).toEqual([
    '1 kilometre in 10 minutes. Battery 80%.',
    '2 miles in 1 hour 1 minute.',
    '3 miles in 2 hours.',
  ]);
});

test('nothing is rewritten while nothing changes', () => {
  const step = (cues, t) => stepCues(cues, { type: 'tick', t }, STILL, { units: 'metric' }).cues;
  const settled = step(createCues(), 0);
  expect(step(settled, 1000)).toBe(settled);
});

test('whatever the signal does, lost and back take turns', () => {
  const view = fc.record({
    gps: fc.constantFrom('good', 'weak', 'lost'),
    monitor: fc.constantFrom('receiving', 'stale', 'unavailable'),
    isScreenOn: fc.boolean(),
    phase: fc.constantFrom('recording', 'recording', 'paused'),
  });
  const legs = fc.array(fc.tuple(fc.integer({ min: 1, max: 40 }), view), { minLength: 10, maxLength: 30 });
  const takesTurns = (sounds, signal) =>
    sounds
      .filter(({ sound }) => sound.startsWith(signal))
      .every(({ sound }, i) => sound === signal + (i % 2 ? 'Back' : 'Lost'));
  fc.assert(
    fc.property(legs, (all) => ['gps', 'monitor'].every((signal) => takesTurns(ride(...all), signal))),
    { seed: 5, numRuns: 50 },
  );
});

test('a cue gives the charge that Record shows, rounded down', () => {
  const figures = { socPct: 29.9, count: 1, units: 'metric', elapsedSec: 600 };
  expect(['lowBattery', 'progress'].map((sound) => describeCue({ sound, ...figures }).text)).toEqual([
    'Battery low: 29% left',
    '1 kilometre in 10 minutes. Battery 29%.',
  ]);
});
