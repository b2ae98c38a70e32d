import { DEFAULT_PREFS } from '../../../src/config/prefs.js';
import { demoRideScript } from '../../../src/logic/demo/demoRide.js';
import { demoPlaces } from '../../../src/logic/places/demoPlaces.js';
import { memoryOf } from '../../../src/logic/places/memory.js';
import { nearbyPlaces } from '../../../src/logic/places/nearby.js';
import { markOf, notedPlaces } from '../../../src/logic/places/places.js';
import { replayRide } from '../../../src/logic/recorder/replay.js';
import { positionAt } from '../../../src/utils/geo.js';
import { HILL, tripsAlong } from '../../support/places.js';
import { drive, go, ORIGIN, PHONES, rest, rideScript, simulateRide, START_T } from '../../support/rides.js';

const at = (x, y = 0) => positionAt(ORIGIN, { x, y });
const kerbAt = (x, fields) => ({ ...at(x), category: 'kerb', text: '', t: 1, ...fields });
const { hills: KNOWN_HILL } = memoryOf(tripsAlong(HILL, 2));

const placesOf = (known) => nearbyPlaces({ hills: [], observations: [], marks: [], ...known }, 6);
const isCueAhead = ({ sound }) => sound.endsWith('Ahead');

/** The cues of a ride that starts out eastward, each with the metres ridden by then. `taps` are `[type, second]`. */
function cuesOn(legs, known, { taps = [], ...options } = {}) {
  const { events, stateAt } = simulateRide(legs, { phone: PHONES.iphone, ...options });
  const tapped = taps.map(([type, sec]) => ({ type, t: START_T + 1000 * sec + 1, category: 'kerb' }));
  const script = rideScript([...events, ...tapped].sort((a, b) => a.t - b.t));
  const { sounds } = replayRide(script, { ...DEFAULT_PREFS, places: placesOf(known) });
  return sounds.filter(isCueAhead).map((cue) => ({ ...cue, riddenM: stateAt(cue.t).distanceM }));
}

const namesOf = (cues) => cues.map(({ sound }) => sound);

test.each([0.8, 1.5, 4])('a noted place is told once, 15 to 25 s ahead, at %d m/s', (mps) => {
  const cues = cuesOn([go(220, mps)], { observations: [kerbAt(200, { text: 'No drop' })] });
  expect(cues).toMatchObject([{ sound: 'notedAhead', category: 'kerb', text: 'No drop', units: 'metric' }]);
  expect(Math.abs((200 - cues[0].riddenM) / mps - 20)).toBeLessThanOrEqual(5);
});

test('a climb one way is a descent the other, each told once and before it begins', () => {
  const cues = cuesOn([go(550, 2), rest(5), go(550, 2, { turnDeg: 180 })], { hills: KNOWN_HILL });
  expect(namesOf(cues)).toEqual(['climbAhead', 'descentAhead']);
  expect(cues.map(({ gradePct }) => Math.round(gradePct))).toEqual([8, -8]);
  for (const [i, startM] of [200, 750].entries())
    expect(Math.abs(startM - cues[i].riddenM - 40)).toBeLessThan(20);
});

test('a hill round a corner is told on the route that leads to it, and not to one who only passes its foot', () => {
  const { hills } = memoryOf(
    tripsAlong(
      [
        [0, 0, 0],
        [200, 0, 0],
        [200, 150, 12],
        [200, 300, 12],
      ],
      2,
    ),
  );
  expect(namesOf(cuesOn([go(195, 2)], { hills }))).toEqual(['climbAhead']);
  expect(cuesOn([go(400, 2, { turnDeg: 180 })], { hills }, { origin: at(400) })).toEqual([]);
});

test('a wait just short of a place does not tell it again, and coming back to it does', () => {
  const observations = [kerbAt(100)];
  expect(cuesOn([go(85, 1.5), rest(90), go(40, 1.5)], { observations })).toHaveLength(1);
  expect(cuesOn([go(200, 1.5), rest(5), go(150, 1.5, { turnDeg: 180 })], { observations })).toHaveLength(2);
});

test.each([
  ['a parallel street', [go(550, 2)], { origin: at(0, 40) }],
  ['a pause', [go(550, 2)], { taps: [['pause', 20]] }],
  ['a vehicle', [drive(1500, 11)], { origin: at(-600) }],
  ['riding away', [go(150, 2)], { origin: at(400) }],
])('%s is silent', (_, legs, options) => {
  expect(cuesOn(legs, { hills: KNOWN_HILL, observations: [kerbAt(390)] }, options)).toEqual([]);
});

test('a place that has just been noted is silent', () => {
  const legs = [go(100, 0.8)];
  const [known, origin] = [{ observations: [kerbAt(20)] }, at(-4)];
  expect(cuesOn(legs, known, { origin })).toHaveLength(1);
  expect(cuesOn(legs, known, { origin, taps: [['observation', 10]] })).toEqual([]);
});

test('repeats are one place, with the newest words, and other kinds and places stay apart', () => {
  const observations = [
    kerbAt(100, { text: 'Old' }),
    kerbAt(106, { text: 'New', t: 2 }),
    kerbAt(97, { t: 3 }),
  ];
  const others = [kerbAt(100, { category: 'surface' }), kerbAt(140)];
  expect(notedPlaces([...observations, ...others], [])).toMatchObject([
    { text: 'New', count: 3 },
    { count: 1 },
    { count: 1 },
  ]);
});

test.each(['silenced', 'gone'])(
  'what is %s is not told, even after later trips have moved it a little',
  (status) => {
    const { places } = placesOf({ hills: KNOWN_HILL, observations: [kerbAt(100)] });
    const marks = places.map((place) => markOf(place, status, 10));
    const later = {
      hills: memoryOf(tripsAlong(HILL, 3, { firstDay: 9 })).hills,
      observations: [kerbAt(105), kerbAt(450)],
      marks,
    };
    expect(cuesOn([go(500, 2)], later).map(({ riddenM }) => riddenM > 350)).toEqual([true]);
    expect(placesOf(later).places).toHaveLength(status === 'gone' ? 1 : 3);
  },
);

test('a place that had gone is back once it is noted again', () => {
  const marks = [markOf(notedPlaces([kerbAt(100)], [])[0], 'gone', 10)];
  expect(notedPlaces([kerbAt(100), kerbAt(103, { t: 11 })], marks)).toMatchObject([{ status: null }]);
});

test("a script's earlier rides are remembered", () => {
  const legs = [go(150, 2), go(100, 2, { gradePct: 8 }), go(150, 2)];
  const { events } = simulateRide(legs, { barometer: true });
  const note = (sec) => ({ type: 'observation', t: START_T + 1000 * sec + 1, category: 'kerb' });
  const earlier = [rideScript([...events, note(170)].sort((a, b) => a.t - b.t))];
  const { sounds } = replayRide({ ...rideScript(events), earlier });
  expect(namesOf(sounds.filter(isCueAhead))).toEqual(['climbAhead', 'notedAhead']);
});

test('the demo ride has one cue of each kind', () => {
  const script = demoRideScript();
  const events = [{ type: 'start', t: 0 }, ...script.events];
  const { sounds } = replayRide({ ...script, events }, { ...DEFAULT_PREFS, places: demoPlaces(6) });
  expect(namesOf(sounds.filter(isCueAhead)).sort()).toEqual(['climbAhead', 'descentAhead', 'notedAhead']);
});
