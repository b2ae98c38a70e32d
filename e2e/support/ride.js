// A scripted GPS receiver and clock behind the browser's own interfaces, so that an hour's ride takes seconds.

function runInPage() {
  const saved = JSON.parse(sessionStorage.getItem('rideBench'));
  const rider = saved ?? { aheadMs: 0, eastM: 0, northM: 0, altM: 50 };
  const watchers = new Map();
  const realNow = Date.now;
  let nextId = 1;

  Date.now = () => realNow() + rider.aheadMs;
  navigator.geolocation.watchPosition = (onPosition) => watchers.set(nextId, onPosition) && nextId++;
  navigator.geolocation.clearWatch = (id) => watchers.delete(id);

  // The database is a worker, which answers each message once.
  let unanswered = 0;
  const noteAnswer = () => unanswered--;
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (...args) {
    this.addEventListener('message', noteAnswer);
    postMessage.apply(this, args);
    unanswered++;
  };

  const METRES_PER_DEGREE = 111_195.08;
  const [LAT, LON] = [53.35, -6.26];

  function report({ mps, accuracyM, altAccuracyM }) {
    const latitude = LAT + rider.northM / METRES_PER_DEGREE;
    const longitude = LON + rider.eastM / METRES_PER_DEGREE / Math.cos((LAT * Math.PI) / 180);
    const altitude = altAccuracyM === null ? null : rider.altM;
    const coords = {
      latitude,
      longitude,
      altitude,
      accuracy: accuracyM,
      altitudeAccuracy: altAccuracyM,
      speed: mps,
    };
    watchers.forEach((onPosition) => onPosition({ coords, timestamp: Date.now() }));
  }

  function skip(ms) {
    rider.aheadMs += ms;
    sessionStorage.setItem('rideBench', JSON.stringify(rider));
  }

  async function ride(legs) {
    let t = Date.now();
    report(legs[0]);
    for (const leg of legs.flatMap((each) => Array(Math.ceil(each.seconds)).fill(each))) {
      const { mps, gradePct, headingDeg, msPerFix, waitsForSaving } = leg;
      do await new Promise((resolve) => setTimeout(resolve, msPerFix));
      while (waitsForSaving && unanswered > 0);
      rider.eastM += mps * Math.sin((headingDeg * Math.PI) / 180);
      rider.northM += mps * Math.cos((headingDeg * Math.PI) / 180);
      rider.altM += (mps * gradePct) / 100;
      t = Math.max(t + 1000, Date.now());
      skip(t - Date.now());
      report(leg);
    }
  }

  window.rideBench = { ride, skip, isWatched: () => watchers.size > 0 };
}

export async function installRideBench(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(runInPage);
}

const USUAL_LEG = { mps: 2, gradePct: 0, headingDeg: 90, accuracyM: 4, altAccuracyM: 3, msPerFix: 10 };

/** For a leg whose sounds must play. Fixes that outrun their saving make each cue stale, as a late batch would. */
export const ALOUD = { msPerFix: 30, waitsForSaving: true };

const fullLeg = ({ metres, mps = USUAL_LEG.mps, ...more }) => ({
  ...USUAL_LEG,
  seconds: metres / mps,
  mps,
  ...more,
});

/**
 * Rides each leg's `metres`, or for its `seconds`, with a fix each second. `msPerFix` is the real time that each takes.
 * The real time between two calls passes for the rider too, so legs that must join exactly go in one call.
 */
export async function ride(page, ...legs) {
  await page.waitForFunction(() => window.rideBench.isWatched());
  await page.evaluate((all) => window.rideBench.ride(all), legs.map(fullLeg));
}

export const stand = (page, seconds) => ride(page, { seconds, mps: 0 });

/** Moves the clock on, with no fixes. */
export const skipAhead = (page, seconds) => page.evaluate((ms) => window.rideBench.skip(ms), seconds * 1000);
