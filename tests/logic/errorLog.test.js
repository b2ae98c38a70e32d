import { MAX_LOG_ENTRIES } from '../../src/config/log';
import { addToLog, logText } from '../../src/logic/errorLog';

const logOf = (...errors) => errors.reduce((log, error, t) => addToLog(log, { t, where: 'test', error }), []);

test.each([
  ['Cannot draw 53.349805,-6.26031', '53.34'],
  ['Bad key 00112233445566778899aabbccddeeff', '0011'],
  ['No device AA:BB:CC:DD:EE:FF', 'AA:BB'],
  ['Unexpected token in "Kerb by my door', 'Kerb'],
  ['There is already a device called “Mum’s chair”.', 'Mum'],
  ['Cannot read file:///cache/To%20the%20clinic.gpx', 'clinic'],
  ['Cannot read file:///cache/To the clinic.gpx', 'clinic'],
  ['Unexpected end: "{"text":"Kerb by my door"}" is not valid JSON', 'Kerb'],
  ["Cannot open 'Mum's house.gpx' for reading", 'house'],
])('"%s" is logged without its private part', (message, secret) => {
  const text = logText('App', logOf(new Error(message)));
  expect(text).toContain(message.split(' ')[0]);
  expect(text).not.toContain(secret);
});

test('a library’s own words are kept from behind the plain ones', () => {
  const error = new Error('Storage could not be written.', {
    cause: new Error('Error code 10: disk I/O error'),
  });
  expect(logText('App', logOf(error))).toContain('Error code 10');
});

test('the cause that Expo gives after a quoted name is kept', () => {
  const message = `Call to function 'A.run' with "Kerb\nby my door" has been rejected.\n→ Caused by: disk I/O error`;
  expect(logOf(new Error(message))[0].message).toBe(
    'Call to function [word] with [text]→ Caused by: disk I/O error',
  );
});

test('it is bounded, and a fault that repeats takes one entry', () => {
  const many = Array.from({ length: 3 * MAX_LOG_ENTRIES }, (_, i) => `Fault ${i}`);
  expect(logOf(...many)).toHaveLength(MAX_LOG_ENTRIES);
  expect(logOf('Rare', ...many.map(() => 'Common'))).toMatchObject([
    { message: 'Rare' },
    { count: many.length },
  ]);
});
