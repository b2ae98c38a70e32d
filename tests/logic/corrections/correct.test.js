import * as fc from 'fast-check';
import { correctRecording } from '../../../src/logic/corrections/correct';
import {
  addGap,
  edgesOf,
  moveEnd,
  moveGapEdge,
  moveStart,
  toggleStretch,
} from '../../../src/logic/corrections/edits';
import { previewOf } from '../../../src/logic/corrections/preview';
import { openRecording } from '../../../src/logic/corrections/recording';
import { measureInSlices } from '../../../src/logic/files/routeFigures';
import { runAtOnce } from '../../../src/utils/slices';
import { positionAt } from '../../../src/utils/geo';
import { BUS_TRIP_LEGS, FLAT, HILL, recordTrip } from '../../support/busTrip';
import { go, ORIGIN, PHONES, rest, rideScript, START_T } from '../../support/rides';

const open = ({ samples = [], ...rows }) => ({
  ...runAtOnce(openRecording({ observations: [], monitorDeviceId: null, ...rows })),
  samples,
});
const correct = (recording, leftOut) => runAtOnce(correctRecording(recording, { leftOut, deviceId: null }));
const seconds = (from, to) => ({ from: START_T + 1000 * from, to: START_T + 1000 * to });
const expectNear = (value, truth, slack) => expect(Math.abs(value - truth)).toBeLessThanOrEqual(slack);

const recording = open(recordTrip());

test.each(['perfect', 'iphone', 'android'])(
  'the bus and the forgotten rest are each one press, on %s',
  (phone) => {
    const noisy = open(recordTrip(BUS_TRIP_LEGS, { phone: PHONES[phone], seed: 5 }));
    const [, bus, , idle, ...others] = noisy.stretches;
    expect(others).toEqual([]);
    const { fields, leftOutIds } = correct(noisy, [bus, idle].reduce(toggleStretch, []));
    expectNear(fields.distanceM, 800, 40);
    expectNear(fields.movingSec, 500, 30);
    expectNear(fields.elapsedSec, 540, 45);
    expectNear(fields.consumedAh, (6 * 500) / 3600, 0.05);
    expect(fields.maxSpeedMps).toBeLessThan(2.6);
    expect(leftOutIds).toEqual(['Seen from the bus']);
  },
);

test('leaving out the only hill takes its ascent, its grade and its colour', () => {
  expectNear(recording.whole.ascentM, 16, 2);
  const { fields, sketch } = correct(recording, [seconds(0, 310)]);
  expect(fields).toMatchObject({ startedAt: START_T + 310_000, ascentM: 0 });
  expect(fields.maxGradePct).toBeLessThan(1);
  expect(sketch.runs.filter(({ band }) => band > 0)).toEqual([]);
});

test('a flat ride gets its height figures once the long part with no heights is left out', () => {
  const vary = (fix, { sec }) => (sec > 200 ? { altM: null, altAccuracyM: null } : {});
  const blind = open(recordTrip([...FLAT, go(900, 1.6)], { vary, barometer: false }));
  expect(blind.whole).toMatchObject({ ascentM: null, maxGradePct: null });
  const { fields } = correct(blind, [{ from: START_T + 200_000, to: blind.ruler.to }]);
  expect(fields).toMatchObject({ ascentM: 0, maxGradePct: 0 });
});

test('a first-release trip, whose points have only an altitude, keeps the ascent of the part that is kept', () => {
  const points = recording.ruler.points.map((point) => ({
    ...point,
    levelM: null,
    heightSource: null,
    heightErrorM: null,
  }));
  const old = open({ trip: { ...recording.whole, pauses: null }, points });
  expectNear(correct(old, [seconds(321, 591)]).fields.ascentM, recording.whole.ascentM, 0.1);
  expectNear(correct(old, [seconds(0, 187)]).fields.ascentM, 8, 1);
});

test('leaving out a rest changes the duration and nothing that was ridden', () => {
  const { fields } = correct(recording, [{ from: START_T + 900_000, to: recording.ruler.to }]);
  const { distanceM, movingSec, ascentM, maxSpeedMps, maxGradePct } = recording.whole;
  expect(fields).toMatchObject({ distanceM, movingSec, ascentM, maxSpeedMps, maxGradePct, elapsedSec: 900 });
});

test('a pause is not taken off twice, though the first release did not store when it was', () => {
  const scriptOf = (events) => {
    const controls = [
      { type: 'pause', t: START_T + 310_000 },
      { type: 'resume', t: START_T + 890_000 },
    ];
    return rideScript([...events, ...controls].sort((a, b) => a.t - b.t));
  };
  const rows = recordTrip([...HILL, rest(600), ...FLAT, rest(3000)], { scriptOf });
  const old = open({ ...rows, trip: { ...rows.trip, pauses: null } });
  expectNear(correct(old, [{ from: START_T + 1_100_000, to: old.ruler.to }]).fields.elapsedSec, 520, 2);
  expectNear(correct(old, [{ from: START_T + 900_000, to: old.ruler.to }]).fields.elapsedSec, 320, 2);
});

test('a route with no times is corrected by distance, and its waypoints go by their place', () => {
  const at = (x) => positionAt(ORIGIN, { x, y: 0 });
  const line = Array.from({ length: 101 }, (_, i) => ({
    ...at(10 * i),
    t: null,
    altM: i,
    accuracyM: null,
    speedMps: null,
    gradePct: null,
    segment: 0,
  }));
  const { figures } = runAtOnce(measureInSlices(line));
  const observations = [150, 800].map((x) => ({ id: `at ${x}`, t: null, ...at(x) }));
  const trip = { ...recording.whole, ...figures, maxGradePct: null };
  const { fields, leftOutIds } = correct(open({ trip, points: line, observations }), [{ from: 0, to: 395 }]);
  expect(fields).toMatchObject({ startedAt: null, elapsedSec: null, movingSec: null, maxGradePct: null });
  expectNear(fields.distanceM, 600, 0.01);
  expectNear(fields.ascentM, 60, 0.01);
  expect(leftOutIds).toEqual(['at 150']);
});

test('a trip with no route can still have its end moved, but no trip can be left with nothing', () => {
  const idle = open(recordTrip([rest(600)]));
  expect(correct(idle, [seconds(60, 600)]).fields).toMatchObject({ distanceM: 0, elapsedSec: 60 });
  expect(() => correct(idle, [seconds(0, 600)])).toThrow('Nothing would be left');
  expect(previewOf(recording, [seconds(0, 1000)]).isEmpty).toBe(true);
});

test('an even ride is offered as one stretch', () => {
  expect(
    open(recordTrip([go(600, 1.5), rest(40), go(600, 1.9)], { phone: PHONES.iphone })).stretches,
  ).toHaveLength(1);
});

test('a press moves an edge to the next round time, and back to where it was recorded', () => {
  const { ruler } = recording;
  const earlier = moveEnd(ruler, [], -60_000);
  expect(edgesOf(ruler, earlier).end).toBe(Math.floor(ruler.to / 60_000) * 60_000);
  expect(moveEnd(ruler, earlier, 60_000)).toEqual([]);
  expect(moveEnd(ruler, [], 60_000)).toBeNull();
  expect(edgesOf(ruler, moveStart(ruler, moveStart(ruler, [], 60_000), 10_000)).start).toBe(START_T + 70_000);
});

test('after any presses the preview is what is saved, no total grows, and all of it can be put back', () => {
  const { ruler, stretches, whole } = recording;
  const moveGap = (edge) => (leftOut, move) => {
    const [gap] = edgesOf(ruler, leftOut).gaps;
    return gap && moveGapEdge(ruler, leftOut, gap, edge, move);
  };
  const buttons = [
    (leftOut, move) => moveStart(ruler, leftOut, move),
    (leftOut, move) => moveEnd(ruler, leftOut, move),
    (leftOut, move) => addGap(ruler, leftOut, Math.abs(move)),
    moveGap('from'),
    moveGap('to'),
    ...stretches.map((stretch) => (leftOut) => toggleStretch(leftOut, stretch)),
  ];
  const moves = fc.constantFrom(-600_000, -60_000, -10_000, 10_000, 60_000, 600_000);
  const presses = fc.array(fc.tuple(fc.constantFrom(...buttons), moves), { minLength: 1, maxLength: 10 });
  const property = fc.property(presses, (pressed) => {
    const leftOut = pressed.reduce(
      (soFar, [press, move]) => (edgesOf(ruler, soFar) && press(soFar, move)) ?? soFar,
      [],
    );
    const preview = previewOf(recording, leftOut);
    fc.pre(!preview.isEmpty);
    const { fields } = correct(recording, leftOut);
    expectNear(fields.distanceM, preview.distanceM, 0.001);
    expect(fields.elapsedSec).toBe(preview.elapsedSec);
    for (const name of ['distanceM', 'elapsedSec', 'movingSec', 'ascentM', 'maxSpeedMps', 'consumedAh']) {
      expect(fields[name] ?? 0).toBeLessThanOrEqual(whole[name] + 0.01);
    }
    const reopened = open({ trip: fields, points: ruler.points });
    expect(correct(reopened, []).fields).toMatchObject({ ...whole, correction: null });
  });
  fc.assert(property, { seed: 17, numRuns: 30 });
});
