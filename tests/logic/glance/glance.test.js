import * as fc from 'fast-check';
import { chooseMessage, isShownCue } from '../../../src/logic/glance/messages.js';
import { dealPages } from '../../../src/logic/glance/pages.js';
import { describeCue } from '../../../src/logic/sounds/catalogue.js';

const RIDING = { phase: 'recording', gps: 'good', units: 'metric', cues: [] };
const LOW = { batteryWarning: { title: 'Battery low: 19% left', tone: 'danger' } };
const BELL = describeCue({ sound: 'bell' });
const LOW_CUE = describeCue({ sound: 'lowBattery', socPct: 20 });
const CLIMB = describeCue({ sound: 'climb', gradePct: 8 });
const KERB = describeCue({
  sound: 'notedAhead',
  category: 'kerb',
  aheadM: 30,
  units: 'metric',
  placeId: 'p',
});

const titleFor = (facts) => chooseMessage({ ...RIDING, ...facts })?.title;

test.each([
  ['nothing to say', {}, undefined],
  ['the bell alone', { cues: [BELL] }, 'Bell rung'],
  ['the bell and low charge', { ...LOW, cues: [BELL] }, 'Battery low: 19% left'],
  ['a slope and low charge', { ...LOW, cues: [CLIMB] }, 'Steep climb, about 8%'],
  ['a slope, then the bell', { cues: [CLIMB, BELL] }, 'Steep climb, about 8%'],
  ['a slope, then a lesser cue', { cues: [CLIMB, KERB] }, 'Steep climb, about 8%'],
  [
    'full storage and all else',
    { ...LOW, gps: 'lost', cues: [CLIMB], isWriteFailing: true },
    'The trip is not being stored',
  ],
  ['a poor signal in a vehicle', { gps: 'weak', notCounting: 'vehicle' }, 'In a vehicle: not counting'],
  ['a long rest indoors', { gps: 'weak', restingSinceT: 1 }, 'Your trip is still open'],
  ['a place ahead as the charge gets low', { ...LOW, cues: [LOW_CUE, KERB] }, 'You noted a kerb 30 m ahead'],
  ['newly low charge and a weak signal', { ...LOW, gps: 'weak', cues: [LOW_CUE] }, 'Battery low: 19% left'],
  ['a slope and a place, once the trip is saved', { phase: 'idle', cues: [CLIMB, KERB] }, undefined],
  ['a place, in a pause', { phase: 'paused', cues: [KERB] }, undefined],
  ['standing still', { notCounting: 'still' }, undefined],
  ['a lost signal in a pause', { phase: 'paused', gps: 'lost' }, undefined],
  [
    'a new offer and low charge',
    { ...LOW, uncountedM: 100, isCountFresh: true },
    'Count the 0.10 km ridden while paused?',
  ],
  ['an ignored offer and low charge', { ...LOW, uncountedM: 100 }, 'Battery low: 19% left'],
  [
    'an ignored offer alone',
    { uncountedM: 100, units: 'imperial' },
    'Count the 0.06 mi ridden while paused?',
  ],
])('the slot, given %s', (_, facts, title) => expect(titleFor(facts)).toBe(title));

test('a cue about a place offers to silence it, and one that a lasting message repeats is not shown', () => {
  expect(chooseMessage({ ...RIDING, cues: [KERB] })).toMatchObject({ offer: 'silence', placeId: 'p' });
  expect(['gpsLost', 'movingWhilePaused', 'gpsBack'].filter((sound) => isShownCue({ sound }))).toEqual([
    'gpsBack',
  ]);
});

test('every block is on one page, in order, and no page is higher than it must be', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 200 }), { maxLength: 8 });
  const dealsWhole = fc.property(heights, fc.integer({ min: -50, max: 600 }), (all, room) => {
    const pages = dealPages(all, room, 8);
    const limit = Math.max(room, ...all);
    expect(pages.flatMap(({ indexes }) => indexes)).toEqual([...all.keys()]);
    pages.forEach(({ indexes, height }, i) => {
      expect(height).toBe(indexes.reduce((sum, index) => sum + all[index] + 8, -8));
      expect(height).toBeLessThanOrEqual(limit);
      if (pages[i + 1]) expect(height + 8 + all[pages[i + 1].indexes[0]]).toBeGreaterThan(limit);
    });
  });
  fc.assert(dealsWhole, { seed: 17 });
});
