import * as fc from 'fast-check';
import { readTypedNumber, typedNumberText } from '../../../src/logic/records/typedNumber.js';

test.each([
  ['12,6', 'V', 12.6],
  [' 12.6 ', 'V', 12.6],
  ['24v', 'V', 24],
  ['50 AH', 'Ah', 50],
  [',5', 'V', 0.5],
  ['24.', 'V', 24],
  ['0,125', 'V', 0.125],
  ['1234,567', undefined, 1234.567],
  ['£45', undefined, 45],
  ['45,50 €', undefined, 45.5],
  ['1,234.50', undefined, 1234.5],
  ['1.234,50', undefined, 1234.5],
  ['1 234', undefined, 1234],
  ['1\u202f234,5', undefined, 1234.5],
  ["1'234.5", undefined, 1234.5],
  ['1,234,567', undefined, 1234567],
  ['−3', undefined, -3],
  ['  ', 'V', null],
])('%p is read as typed', (typed, unit, value) => {
  expect(readTypedNumber(typed, unit)).toEqual({ value });
});

test.each(['1,234', '1.234', '£1,234'])('%p is queried, with a way to type each reading', (typed) => {
  expect(readTypedNumber(typed).problem).toMatch(/two ways\. Type 1234 .* or 1\.2340 /);
});

test.each(['abc', '.', '-', 'V', '1e3', '0x10', '12,6,1', '1,23.4', '1,234,5', '12 6', '24 Ah', 'Infinity'])(
  '%p is refused',
  (typed) => {
    expect(readTypedNumber(typed, 'V').problem).toMatch(/Enter a number/);
  },
);

test('a stored number that is shown in a form is read back unchanged', () => {
  const roundTrip = (thousandths) => {
    const value = thousandths / 1000;
    expect(readTypedNumber(typedNumberText(value))).toEqual({ value });
  };
  fc.assert(fc.property(fc.nat(2_000_000), roundTrip), { seed: 6, numRuns: 500 });
});
