import { emitMotion, motion } from '../doubles/packages/expo-sensors';
import { becomeAndroid, freshPhone, setAppState, wait } from '../support/phoneSystem';

const SHAKE = { x: 1.5, y: -2, z: 4 };
const MOUNTS = [
  { x: 0, y: 0, z: 1 },
  { x: 0, y: 1, z: 0 },
  { x: 0.36, y: 0.48, z: 0.8 },
  { x: -0.96, y: 0, z: -0.28 },
];
const [FLAT] = MOUNTS;

let events;
let norths;

async function start() {
  const stop = require('../../src/services/tilt').startTilt((event) =>
    (event.type === 'tilt' ? events : norths).push(event),
  );
  await wait(0);
  return stop;
}

async function sense(...event) {
  await wait(0.2);
  emitMotion(...event);
}

const near = ({ x, y, z }) => ({
  type: expect.any(String),
  t: expect.any(Number),
  x: expect.closeTo(x, 6),
  y: expect.closeTo(y, 6),
  z: expect.closeTo(z, 6),
});

beforeEach(async () => {
  await freshPhone();
  [events, norths] = [[], []];
});

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(() => void (system === 'android' && becomeAndroid({ version: 34 })));

  test('"up" is the same under shaking, however the phone is held, with no prompt', async () => {
    const stop = await start();
    for (const up of MOUNTS) await sense(up, { shake: SHAKE });
    for (const up of MOUNTS) await sense(up, { shake: SHAKE, laggingShake: { x: -3, y: 1, z: 0 } });
    stop();
    await sense(FLAT);
    expect(events).toEqual([...MOUNTS, ...MOUNTS].map(near));
    expect(motion.prompts).toBe(0);
  });

  test('north is told once a second, in the phone’s axes', async () => {
    const poses = [
      { up: FLAT, north: { x: 0, y: 1, z: 0 } },
      { up: FLAT, north: { x: -1, y: 0, z: 0 } },
      { up: { x: 0.36, y: 0.48, z: 0.8 }, north: { x: 0.8, y: -0.6, z: 0 } },
      { up: { x: -0.96, y: 0, z: -0.28 }, north: { x: 0.168, y: 0.8, z: -0.576 } },
    ];
    await start();
    for (const { up, north } of poses) for (let i = 0; i < 5; i++) await sense(up, { north });
    expect(norths).toEqual(poses.map(({ north }) => near(north)));
  });

  test('only an iPhone goes on while locked', async () => {
    await start();
    await sense(FLAT);
    await setAppState('background');
    for (let i = 0; i < 5; i++) await sense(FLAT);
    expect(events).toHaveLength(system === 'ios' ? 6 : 1);
  });
});

test('first events that lack a field give nothing', async () => {
  await start();
  for (const only of [[], ['acceleration'], ['accelerationIncludingGravity']]) await sense(FLAT, { only });
  expect(events).toEqual([]);
});

test('nothing listens without a gyroscope, or after stopping at once', async () => {
  require('../../src/services/tilt').startTilt(() => {})();
  motion.hasGyroscope = false;
  await start();
  expect(motion.motionListeners.size).toBe(0);
});
