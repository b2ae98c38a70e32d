import { locator } from '../doubles/packages/expo-location';
import { freshInstall, killApp } from './phone';

export const asLocation = ({ t, lat, lon, altM, accuracyM, altAccuracyM, speedMps }) => ({
  timestamp: t,
  coords: {
    latitude: lat,
    longitude: lon,
    altitude: altM,
    accuracy: accuracyM,
    altitudeAccuracy: altAccuracyM,
    speed: speedMps,
  },
});

/** Starts the app from cold: in front, or woken by the location task with no screen. Needs Jest's fake clock. */
export function launchApp({ isInFront = true } = {}) {
  killApp();
  locator.isAppInFront = isInFront;
  require('react-native').AppState.currentState = isInFront ? 'active' : 'background';
  require('../../src/services/recorder/locationTask');
  const { runTasks } = require('expo-task-manager');
  const { read } = require('../../src/services/database/database');
  const { now } = require('../../src/services/clock');
  const { getRecorder, record } = require('../../src/services/recorder/recorder');
  const { viewRecorder } = require('../../src/logic/recorder/view');
  return {
    ...require('../../src/services/recorder/controls'),
    checkSources: require('../../src/services/recorder/sources').checkSources,
    getRecorder,
    runTasks,
    tick(t) {
      jest.setSystemTime(t);
      return record([{ type: 'tick', t: now() }]);
    },
    rows: (sql, values = []) => read((db) => db.getAllAsync(sql, values)),
    view: async () => viewRecorder((await getRecorder()).state, now()),
    /** One call of the location task. The clock moves on to the newest fix, or else to `arrivalT`. */
    deliver(fixes, arrivalT) {
      jest.setSystemTime(arrivalT ?? fixes.reduce((newest, { t }) => Math.max(newest, t), Date.now()));
      return runTasks({ data: { locations: fixes.map(asLocation) } });
    },
  };
}

/** A clock that stands still at `t`, with timers left real. */
export const freezeClock = (t) =>
  jest.useFakeTimers({
    now: t,
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
  });

/** A fresh install at `t`, with a trip just started. */
export async function startRiding(t) {
  freshInstall();
  freezeClock(t);
  const app = launchApp();
  await app.startTrip();
  return app;
}

/** Stops and saves the open trip, and gives its row. */
export async function saveRide(app, details) {
  await app.stopTrip();
  const id = await app.saveTrip({ title: 'Ride', deviceId: null, ...details });
  const [trip] = await app.rows('SELECT * FROM trips WHERE id = ?', [id]);
  return trip;
}
