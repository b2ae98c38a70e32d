import { PHONES, START_T, drive, go, rest, simulateRide } from '../../support/rides';
import { launchApp, saveRide, startRiding } from '../../support/runningApp';
import { storedRows } from '../../support/storedTrips';

const sounded = () => {
  const sounds = [];
  require('../../../src/services/audio/sounds').onCue(({ sound }) => sounds.push(sound));
  return sounds;
};

async function deliverAll(app, fixes, size = 60) {
  for (let i = 0; i < fixes.length; i += size) await app.deliver(fixes.slice(i, i + size));
}

describe('Stop was forgotten', () => {
  const { events } = simulateRide([go(900, 1.5), rest(3600)], { phone: PHONES.iphone, seed: 3 });
  const fixes = events.filter((_, sec) => sec < 700 || sec % 5 === 0);

  test('it is said once, and the trip ends where the riding did', async () => {
    const app = await startRiding(START_T);
    const sounds = sounded();
    await deliverAll(app, fixes, 2);
    expect(sounds.filter((sound) => sound === 'stillOpen')).toHaveLength(1);
    await app.addObservation({ category: 'other', text: 'Made at home' });
    const { elapsedSecAtRest, distanceM } = await app.view();
    const trip = await saveRide(app);
    expect(Math.abs(trip.elapsedSec - 600)).toBeLessThan(20);
    expect(trip).toMatchObject({ elapsedSec: elapsedSecAtRest, endedAt: START_T + 1000 * elapsedSecAtRest });
    expect(Math.abs(trip.distanceM - distanceM)).toBeLessThan(5);
    expect((await storedRows('points')).at(-1).t).toBeLessThanOrEqual(trip.endedAt);
    expect(await app.rows('SELECT text FROM observations')).toEqual([{ text: 'Made at home' }]);
  });

  test('the rest is kept if the rider says so', async () => {
    const app = await startRiding(START_T);
    await deliverAll(app, fixes);
    expect((await saveRide(app, { keepsRest: true })).elapsedSec).toBe(4200);
  });

  test('a long rest between two rides ends nothing', async () => {
    const app = await startRiding(START_T);
    await deliverAll(app, simulateRide([go(100, 2), rest(1200), go(100, 2), rest(60)]).events);
    expect((await app.view()).restingSinceT).toBeNull();
    expect((await saveRide(app)).elapsedSec).toBe(1360);
  });

  test('a bus home leaves none of its first metres, nor its speed', async () => {
    const app = await startRiding(START_T);
    const legs = [go(300, 1.5), rest(40), drive(3000, 11), rest(900)];
    await deliverAll(app, simulateRide(legs, { phone: PHONES.iphone }).events);
    const { distanceM, elapsedSecAtRest } = await app.view();
    const trip = await saveRide(app);
    expect(trip).toMatchObject({ distanceM: expect.closeTo(distanceM, -0.5), elapsedSec: elapsedSecAtRest });
    expect(trip.maxSpeedMps).toBeLessThan(1.8);
  });

  test('fixes that come after Stop show that there was no rest', async () => {
    const app = await startRiding(START_T);
    const { events: ridden } = simulateRide([go(1100, 1)]);
    await app.deliver(ridden.slice(0, 100));
    await app.tick(ridden.at(-1).t);
    await app.stopTrip();
    await app.deliver(ridden.slice(100));
    expect(await saveRide(app)).toMatchObject({ elapsedSec: 1100, distanceM: expect.closeTo(1100, -1) });
  });

  test('riding whose fixes came long after it is all kept', async () => {
    const app = await startRiding(START_T);
    const { events: ridden } = simulateRide([go(300, 1.5), rest(20)]);
    await app.deliver(ridden.slice(0, 50));
    for (let sec = 250; sec < 2700; sec += 6) await app.tick(START_T + 1000 * sec);
    await app.deliver(ridden.slice(50));
    expect((await saveRide(app)).distanceM).toBeCloseTo(300, -1);
  });
});

describe('Resume was forgotten', () => {
  // Paused after 100 s, half an hour's wait, 100 s of riding until Resume, and 100 s more.
  const { events: fixes } = simulateRide([go(200, 2), rest(1800), go(400, 2)]);

  async function resumedLate(controls = ['pauseTrip']) {
    const app = await startRiding(START_T);
    await deliverAll(app, fixes.slice(0, 101));
    for (const control of controls) await app[control]();
    await deliverAll(app, fixes.slice(101, 2001));
    expect(await app.view()).toMatchObject({ isMovingWhilePaused: true, uncountedM: null });
    await app.resumeTrip();
    await deliverAll(app, fixes.slice(2001, 2050));
    expect((await app.view()).uncountedM).toBeCloseTo(200, -1);
    return app;
  }

  test('left alone, the stretch stays out and none of it is stored', async () => {
    const app = await resumedLate();
    await deliverAll(app, fixes.slice(2050));
    expect(await saveRide(app)).toMatchObject({
      segments: 2,
      elapsedSec: 200,
      distanceM: expect.closeTo(400, -1),
    });
    expect((await storedRows('points')).filter(({ t }) => t > fixes[100].t && t < fixes[2000].t)).toEqual([]);
  });

  test.each([[['pauseTrip']], [['stopTrip', 'pauseTrip', 'stopTrip']]])(
    'counted after %j, it is ridden like any other, without the wait, and through a kill',
    async (controls) => {
      await (await resumedLate(controls)).countPausedStretch();
      const app = launchApp();
      await app.reopenTrip();
      expect(await app.view()).toMatchObject({ uncountedM: null, distanceM: expect.closeTo(500, -1) });
      await deliverAll(app, fixes.slice(2050));
      const trip = await saveRide(app);
      expect(trip).toMatchObject({
        segments: 2,
        distanceM: expect.closeTo(600, -1),
        movingSec: expect.closeTo(300, -1),
      });
      expect(trip.elapsedSec).toBeLessThan(320);
      const times = (await storedRows('points')).map(({ t }) => t);
      expect(times).toEqual([...new Set(times)].sort());
    },
  );

  test('a warning about the way back that the counted stretch brings is heard, and once', async () => {
    const app = await startRiding(START_T);
    const sounds = sounded();
    const { record } = require('../../../src/services/recorder/recorder');
    // 10 Ah in all, a third of it left, and 1 Ah for each 700 m.
    async function ride(stretch) {
      for (const fix of stretch) {
        const sec = (fix.t - START_T) / 1000;
        const consumedAh = -6 - sec / 240;
        const reading = { volts: 25, amps: -15 - (sec % 4), watts: 400, alarmBits: 0, midpointDevPct: 0 };
        const charge = { consumedAh, socPct: 100 + 10 * consumedAh };
        const readout = { result: 'reading', counter: sec, reading: { ...reading, ...charge } };
        await app.deliver([fix]);
        await record([{ type: 'readout', t: fix.t, readout }]);
      }
    }
    const { events: ridden } = simulateRide([go(1080, 3)], { everySec: 3 });
    await ride(ridden.slice(0, 10));
    await app.pauseTrip();
    await ride(ridden.slice(10, 110));
    await app.resumeTrip();
    await ride(ridden.slice(110, 113));
    expect(sounds).not.toContain('wayBack');
    await app.countPausedStretch();
    await ride(ridden.slice(113));
    expect(sounds.filter((sound) => sound === 'wayBack')).toHaveLength(1);
  });

  test('a place that was told after Resume is not told again once the stretch is counted', async () => {
    const app = await startRiding(START_T);
    const { events: ridden } = simulateRide([go(400, 2)]);
    await deliverAll(app, ridden.slice(0, 181));
    await app.addObservation({ category: 'kerb', text: '' });
    await saveRide(app);
    const nextDay = ridden.map((fix) => ({ ...fix, t: fix.t + 86_400_000 }));
    jest.setSystemTime(nextDay[0].t);
    await app.startTrip();
    const sounds = sounded();
    const told = () => sounds.filter((sound) => sound === 'notedAhead');
    await app.pauseTrip();
    await deliverAll(app, nextDay.slice(0, 100));
    await app.resumeTrip();
    let next = 100;
    while (told().length === 0) await app.deliver([nextDay[next++]]);
    await app.countPausedStretch();
    await deliverAll(app, nextDay.slice(next), 1);
    expect(told()).toHaveLength(1);
  });
});

test('the save sheet’s draft and a corrected observation outlive a restart', async () => {
  const app = await startRiding(START_T);
  const [kept, mistake] = [
    await app.addObservation({ category: 'kerb', text: '' }),
    await app.addObservation({ category: 'ramp', text: '' }),
  ];
  await app.editObservation(kept, { category: 'surface', text: 'Cobbles' });
  await app.deleteObservation(mistake);
  await app.stopTrip();
  await app.keepSaveDraft({ title: 'Shops', deviceId: 'scooter' });
  await app.resumeTrip();
  const reopened = launchApp();
  expect((await reopened.getRecorder()).state.draft).toEqual({ title: 'Shops', deviceId: 'scooter' });
  await saveRide(reopened);
  expect(await reopened.rows('SELECT category, text FROM observations')).toEqual([
    { category: 'surface', text: 'Cobbles' },
  ]);
});
