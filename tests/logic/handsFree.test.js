import { readLink, refusalOfLink } from '../../src/logic/handsFree.js';

test.each([
  ['wheelchairtrip://start', 'start', 'other', ''],
  [' WheelchairTrip:///Pause/ ', 'pause', 'other', ''],
  ['wheelchairtrip:resume#x', 'resume', 'other', ''],
  ['wheelchairtrip://note', 'note', 'other', ''],
  ['wheelchairtrip://note/kerb?text=Caf%C3%A9%20door,+50%', 'note', 'kerb', 'Café door, 50%'],
])('%s', (url, action, category, text) => {
  expect(readLink(url)).toEqual({ action, category, text });
});

test.each(['stop', 'discard', 'delete', 'constructor', 'note/toString', 'note/kerb/more'])(
  '%s does nothing, and says so',
  (path) => {
    const link = readLink(`wheelchairtrip://${path}`);
    expect(refusalOfLink(link, { phase: 'recording', handsFreeOn: true })).toMatch(
      /not one that the app knows/,
    );
  },
);

test.each([null, '', 'wheelchairtrip://', 'https://example.org/start', 'exp+wheelchairtrip://start'])(
  '%p only opens the app',
  (url) => expect(readLink(url)).toBeNull(),
);

test('a note is cut to the longest that a trip keeps', () => {
  expect(readLink(`wheelchairtrip://note?text=${'a'.repeat(5000)}`).text).toHaveLength(4000);
});

test.each([
  ['idle', ['start']],
  ['recording', ['pause', 'note']],
  ['paused', ['resume', 'note']],
  ['stopped', []],
])('while %s, only %j act, and none with links off', (phase, acting) => {
  const actingWith = (handsFreeOn) =>
    ['start', 'pause', 'resume', 'note'].filter(
      (action) => !refusalOfLink({ action }, { phase, handsFreeOn }),
    );
  expect([actingWith(true), actingWith(false)]).toEqual([acting, []]);
});
