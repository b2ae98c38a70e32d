import * as fc from 'fast-check';
import { createUsage, stepUsage, totalUsage, viewUsage } from '../../../src/logic/monitor/usage.js';

const tap = (type, sec) => ({ type, t: sec * 1000 });
const count = (usedAh) => -Math.round(usedAh * 10) / 10 + 0;

function reading(sec, fields) {
  const values = { volts: 24, amps: -5, consumedAh: count(1 + sec / 720), midpointDevPct: null, ...fields };
  const watts = values.amps === null || values.volts === null ? null : -values.volts * values.amps;
  return { ...tap('reading', sec), reading: { ...values, watts } };
}

/** A reading each second. Unless `vary` says otherwise the chair draws 5 A at 24 V: 1 Ah every 12 minutes. */
const heard = (fromSec, toSec, vary = () => ({})) =>
  Array.from({ length: toSec - fromSec + 1 }, (_, i) => reading(fromSec + i, vary(fromSec + i)));

/** The same readings from a chair that GPS shows rolling at 1 m/s. */
const rolling = (readings) => readings.flatMap((event) => [moved(event.t / 1000), event]);
const moved = (sec, distanceM = sec) => ({ ...tap('moved', sec), distanceM });

// The state goes through JSON after every event, as it would if the app were killed there.
function ride(...events) {
  let usage = createUsage(0);
  const samples = [];
  for (const event of events.flat()) {
    const result = stepUsage(usage, event);
    usage = JSON.parse(JSON.stringify(result.usage));
    samples.push(...result.samples);
  }
  return { ...totalUsage(usage), usage, samples };
}

const total = (consumedAh, consumptionPartial = false) => ({
  consumedAh: expect.closeTo(consumedAh, 1),
  consumptionPartial,
});

test('a trip is the change of the counter, and its energy the integral of power', () => {
  expect(ride(heard(0, 1800), tap('stop', 1800))).toMatchObject({ consumedAh: 2.5, energyWh: 60 });
});

test('never heard is unknown, not 0, even if the monitor turns up after Stop', () => {
  const unknown = { consumedAh: null, energyWh: null, consumptionPartial: false, samples: [] };
  expect(ride(tap('stop', 600), heard(601, 610))).toMatchObject(unknown);
});

test('a gap is bridged by the counter, at the mean voltage', () => {
  const events = [reading(0, { volts: 26 }), reading(1440, { volts: 24 }), tap('stop', 1440)];
  expect(ride(events)).toMatchObject({ consumedAh: 2, energyWh: 50, consumptionPartial: false });
});

test('a clock that is set back loses neither charge nor energy', () => {
  expect(ride(reading(0), reading(1, { consumedAh: -3.5 }))).toMatchObject({ consumedAh: 2.5, energyWh: 60 });
});

test('peak power, lowest voltage and largest deviation ignore what is missing', () => {
  const events = [
    reading(0, { amps: 9, midpointDevPct: 0.5 }),
    reading(1, { amps: -20, volts: 22, midpointDevPct: -1.5 }),
    reading(2, { volts: null }),
  ];
  expect(ride(events)).toMatchObject({ peakWatts: 440, minVolts: 22, maxMidpointDevPct: 1.5 });
});

test('with most of the riding unheard there is no peak or lowest voltage, however long the rest was', () => {
  const result = ride(heard(0, 600), moved(700, 90), reading(720), tap('stop', 720));
  expect(result).toMatchObject({ ...total(1), heardShare: 0, peakWatts: null, minVolts: null });
});

test('sag and midpoint deviation come from the load, and a steady load shows no sag', () => {
  const stopAndGo = (sec) => {
    const amps = sec % 10 < 5 ? -0.2 : -15;
    return { amps, volts: 25.6 + 0.06 * amps, midpointDevPct: amps < -1 ? -1.2 : 0.1 };
  };
  expect(ride(heard(0, 300, stopAndGo))).toMatchObject({ sagMohm: 60, loadMidpointDevPct: 1.2 });
  expect(ride(heard(0, 300))).toMatchObject({ sagMohm: null, loadMidpointDevPct: null });
});

test('a trip stays with the device whose monitor it heard first', () => {
  const from = (deviceId, consumedAh) => () => ({ deviceId, ...(consumedAh && { consumedAh }) });
  const result = ride(heard(0, 720, from('chair')), heard(721, 900, from('scooter', -30)));
  expect(result).toMatchObject({ ...total(1), usage: { deviceId: 'chair' } });
});

describe('a counter that cannot be trusted', () => {
  const resetAt600 = (sec) => (sec < 600 ? {} : { consumedAh: count((sec - 600) / 720) });

  test('resets: the current is integrated, and later gaps still use the counter', () => {
    expect(ride(heard(0, 744, resetAt600), heard(1464, 1800, resetAt600))).toMatchObject(total(2.5));
  });

  test('resets in a gap: at least what was heard', () => {
    expect(ride(heard(0, 360), heard(1080, 1800, resetAt600))).toMatchObject(total(1.5, true));
  });

  test('drops out just as it steps: no step is lost', () => {
    const blinking = (sec) => (sec % 72 >= 34 && sec % 72 <= 38 ? { consumedAh: null } : {});
    expect(ride(heard(0, 1800, blinking)).consumedAh).toBe(2.5);
  });

  test('is not available: a gap cannot be bridged', () => {
    const none = () => ({ consumedAh: null });
    expect(ride(heard(0, 720, none))).toMatchObject(total(1));
    expect(ride(heard(0, 720, none), heard(1440, 2160, none))).toMatchObject(total(2, true));
  });

  test('belongs to another monitor: the two counts are not subtracted', () => {
    const other = (sec) => ({ monitorId: 'other', consumedAh: count(40 + sec / 720) });
    expect(ride(heard(0, 720), heard(780, 1500, other))).toMatchObject(total(2, true));
  });
});

describe('charge that comes in', () => {
  const charging = (sec) => ({ amps: 10, volts: 28, consumedAh: count(3 - (sec - 1440) / 360) });
  const afterCharge = (sec) => ({ consumedAh: count(2 + (sec - 1800) / 720) });
  const morning = [...heard(0, 1440), tap('pause', 1440)];
  const afternoon = [tap('resume', 1800), ...heard(1800, 2520, afterCharge)];

  test('downhill counts against what was used, but never below nothing', () => {
    expect(ride(heard(0, 1440), rolling(heard(1441, 1800, charging)))).toMatchObject(total(1));
    const onlyDownhill = ride(rolling(heard(0, 360, (sec) => charging(sec + 1440))));
    expect(onlyDownhill).toMatchObject({ consumedAh: 0, energyWh: 0, peakWatts: 0 });
  });

  test('at a standstill cancels nothing, even if GPS then drifts', () => {
    const ridden = rolling(heard(0, 1440));
    const drifting = [heard(1441, 1500, charging), rolling(heard(1501, 1800, charging))];
    expect(ride(ridden, heard(1441, 1800, charging))).toMatchObject(total(2));
    expect(ride(ridden, ...drifting)).toMatchObject(total(2));
  });

  test('unheard, after the riding was heard to its end, costs nothing', () => {
    const result = ride(rolling(heard(0, 1440)), reading(1800, charging(1800)), tap('stop', 1800));
    expect(result).toMatchObject({ ...total(2), energyWh: 48 });
  });

  test('may hide riding that shares a gap with a pause, a long rest or a charger', () => {
    const isPartial = (...between) => ride(reading(0), moved(5), ...between).consumptionPartial;
    expect(isPartial(moved(700), tap('pause', 720), reading(725))).toBe(false);
    expect(isPartial(moved(700), tap('pause', 720), reading(900))).toBe(true);
    expect(isPartial(moved(20), tap('pause', 720), reading(900))).toBe(false);
    expect(isPartial(moved(1500), reading(1505))).toBe(false);
    expect(isPartial(moved(2000), reading(2005))).toBe(true);
    expect(isPartial(moved(700), reading(720, { amps: 4 }))).toBe(true);
  });

  test('does not lend a charger’s voltage to a gap', () => {
    expect(ride(reading(0), reading(1440, { amps: 8, volts: 29 })).energyWh).toBe(48);
  });

  test('leaves the charge at the end where the riding left it', () => {
    const ridden = rolling(heard(0, 1440, (sec) => ({ socPct: 80 - sec / 360 })));
    const pluggedIn = heard(1441, 1800, (sec) => ({ ...charging(sec), socPct: sec < 1460 ? 76 : 78 }));
    const unplugged = reading(1801, { consumedAh: -2, amps: 0, socPct: 78 });
    expect(ride(ridden, pluggedIn, unplugged)).toMatchObject({ startSocPct: 80, endSocPct: 76 });
  });

  test('during a pause cancels nothing', () => {
    const result = ride(morning, heard(1441, 1799, charging), afternoon);
    expect(result).toMatchObject({ ...total(3), energyWh: expect.closeTo(72, 0) });
  });

  test('during a pause with the screen off cancels nothing, and may hide some use', () => {
    expect(ride(morning, afternoon)).toMatchObject(total(3, true));
    const stillCharging = [reading(0), tap('pause', 1440), reading(1800, charging(1800))];
    expect(ride(stillCharging)).toMatchObject(total(1, true));
  });

  test('what is drawn during a pause counts, heard or not', () => {
    expect(ride(morning, heard(1441, 2160))).toMatchObject(total(3));
    expect(ride(morning, tap('resume', 2160), reading(2160))).toMatchObject(total(3));
  });
});

describe('the ends of a trip', () => {
  const screenOff = [...heard(0, 720), tap('stop', 1440)];

  test.each([
    [60, 0, false],
    [61, 0, true],
    [0, 60, false],
    [0, 61, true],
  ])('first heard %i s late and last heard %i s early: partial is %s', (lateSec, earlySec, isPartial) => {
    expect(ride(heard(lateSec, 720), tap('stop', 720 + earlySec)).consumptionPartial).toBe(isPartial);
  });

  test('a missed last reading is taken on the save sheet, and only the first', () => {
    expect(viewUsage(ride(screenOff).usage, 1_441_000)).toMatchObject({ isAwaitingLastReading: true });
    const { usage, samples } = ride(screenOff, heard(1445, 5000));
    expect(viewUsage(usage, 5e6)).toEqual({
      tripAh: 2,
      isTripAhPartial: false,
      isAwaitingLastReading: false,
      isOnCharger: false,
    });
    expect(samples.at(-1).t).toBe(1_445_000);
  });

  test('a sheet that is closed leaves the trip paused, and the next Stop counts', () => {
    const closed = [...screenOff, reading(1445), tap('pause', 1450)];
    expect(ride(closed, heard(2100, 2160), tap('stop', 2160))).toMatchObject(total(3));
  });

  test('a reading long after Stop is no part of the trip', () => {
    expect(ride(screenOff, heard(5000, 5010))).toMatchObject(total(1, true));
  });

  test('riding on with the sheet open adds nothing, unless the rider keeps recording', () => {
    const sheetOpen = [...heard(0, 720), tap('stop', 720), ...heard(721, 1440, () => ({ volts: 20 }))];
    expect(ride(sheetOpen)).toMatchObject({ consumedAh: 1, energyWh: 24, minVolts: 24 });
    expect(ride(sheetOpen, tap('resume', 1440), heard(1441, 2160), tap('stop', 2160))).toMatchObject(
      total(3),
    );
  });
});

describe('a trip that is left open overnight', () => {
  const MORNING = 40_000;
  const evening = [...heard(0, 720), tap('pause', 720)];
  const morning = heard(MORNING, MORNING + 5, () => ({ volts: 20 }));
  const stop = tap('stop', MORNING + 5);

  test('ended at its pause, whatever was drawn or charged since', () => {
    const result = ride(evening, heard(721, 4000), morning, stop);
    expect(result).toMatchObject({ ...total(1), energyWh: 24, minVolts: 24 });
    expect(result.samples.at(-1).t).toBe((720 + 15 * 60) * 1000);
    expect(ride(evening, reading(MORNING, { consumedAh: 0 }), stop)).toMatchObject(total(1));
    expect(ride(evening, stop)).toMatchObject(total(1));
  });

  test('shows on Record what Save will store', () => {
    expect(viewUsage(ride(evening, morning).usage, stop.t)).toMatchObject({ tripAh: 1 });
  });

  test('on the save sheet gains nothing by closing the sheet and stopping again', () => {
    const sheet = [...heard(0, 720), tap('stop', 720)];
    expect(ride(sheet, tap('pause', MORNING), morning, stop)).toMatchObject(total(1));
  });

  test('is "at least" if the reading at its pause was missed, and whole if one came soon after', () => {
    const screenOff = [...heard(0, 720), tap('pause', 1440)];
    expect(ride(screenOff, morning, stop)).toMatchObject(total(1, true));
    expect(ride(screenOff, reading(1443), morning, stop)).toMatchObject(total(2));
  });

  test('and still recording is "at least" once the battery is full again', () => {
    const full = { consumedAh: 0, amps: 0 };
    expect(ride(reading(0, full), reading(MORNING, full), stop)).toMatchObject(total(0, true));
  });
});

test('whatever happens, totals are finite and not negative, and samples are a second or more apart', () => {
  const orNull = (min, max) => fc.option(fc.integer({ min, max }));
  const fields = fc.record({ volts: orNull(6, 75), amps: orNull(-600, 600), consumedAh: orNull(-2000, 0) });
  const happening = fc.oneof(fc.constantFrom('pause', 'resume', 'stop'), fields, fields);
  const stepSec = fc.constantFrom(-30, 0, 0.2, 1, 9, 400);
  fc.assert(
    fc.property(fc.array(fc.tuple(stepSec, happening), { maxLength: 60, size: 'max' }), (steps) => {
      let sec = 0;
      const events = steps.map(([bySec, what]) => {
        sec += bySec;
        return typeof what === 'string' ? tap(what, sec) : reading(sec, what);
      });
      const { consumedAh, energyWh, samples } = ride(events);
      [consumedAh, energyWh].forEach((amount) => expect(amount ?? 0).toBeGreaterThanOrEqual(0));
      samples.slice(1).forEach(({ t }, i) => expect(t - samples[i].t).toBeGreaterThanOrEqual(1000));
    }),
    { seed: 4, numRuns: 300 },
  );
});
