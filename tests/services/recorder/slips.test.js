import { PHONES, START_T, go, rest, simulateRide } from '../../support/rides';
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
