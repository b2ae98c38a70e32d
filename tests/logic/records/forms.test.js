import { batteryEventFormSchema, batteryEventFormValues } from '../../../src/logic/records/batteryEvent.js';
import { deviceFormSchema, deviceFormValues, deviceSchema } from '../../../src/logic/records/device.js';
import {
  serviceRecordFormSchema,
  serviceRecordFormValues,
} from '../../../src/logic/records/serviceRecord.js';
import { tripTextSchema } from '../../../src/logic/records/trip.js';

const TODAY = '2026-07-01';

const problemsOf = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));

const device = (typed) => deviceFormSchema.safeParse({ ...deviceFormValues(), name: 'Chair', ...typed });
const event = (typed) =>
  batteryEventFormSchema(TODAY).safeParse({ ...batteryEventFormValues({ day: TODAY }), ...typed });
const service = (typed) =>
  serviceRecordFormSchema(TODAY).safeParse({ ...serviceRecordFormValues({ day: TODAY }), ...typed });

test('a device form gives values that the stored rules accept', () => {
  const { data } = device({ name: ' Town chair ', nominalVoltage: '25,6', capacityAh: '' });
  expect(data).toMatchObject({ name: 'Town chair', nominalVoltage: 25.6, capacityAh: null });
  expect(deviceSchema.parse(data)).toEqual(data);
});

test('every wrong field of a device is named at once', () => {
  expect(problemsOf(device({ name: ' ', nominalVoltage: '240', capacityAh: '1,234' }))).toEqual({
    name: 'Give this device a name.',
    nominalVoltage: 'Enter more than 0 and at most 100 V.',
    capacityAh: expect.stringContaining('two ways'),
  });
});

test('a battery needs its voltage, and a device with none ignores the hidden fields', () => {
  expect(problemsOf(device({ nominalVoltage: '' }))).toHaveProperty('nominalVoltage');
  expect(device({ batteryChemistry: 'none', nominalVoltage: 'x', capacityAh: '50' }).data).toMatchObject({
    nominalVoltage: null,
    capacityAh: null,
  });
});

test.each([
  ['', 'Choose a date.'],
  [null, 'Choose a date.'],
  ['2026-02-30', 'Choose a date.'],
  ['0026-07-01', 'Check the year of this date.'],
  ['2026-07-02', 'Choose today or an earlier date.'],
])('an event on %p is refused', (day, message) => {
  expect(problemsOf(event({ day }))).toEqual({ day: message });
});

test('a service stores its empty fields as null, and may be free', () => {
  expect(service({ provider: ' ', nextDueDay: '' }).data).toMatchObject({
    provider: null,
    cost: null,
    nextDueDay: null,
  });
  expect(service({ cost: '0' }).data.cost).toBe(0);
  expect(problemsOf(service({ cost: '-5' }))).toEqual({ cost: 'A cost cannot be below 0.' });
});

test('a service cannot be due before it was done', () => {
  expect(Object.keys(problemsOf(service({ nextDueDay: '2026-06-30' })))).toEqual(['nextDueDay']);
});

test('a trip needs a title, and its text has a stated limit', () => {
  expect(problemsOf(tripTextSchema.safeParse({ title: '', notes: 'x'.repeat(4001) }))).toEqual({
    title: 'Give this trip a title.',
    notes: 'Use 4000 characters or fewer.',
  });
});

test('a NUL in pasted text is dropped, and not what follows it', () => {
  expect(tripTextSchema.parse({ title: 'To\0 town', notes: 'a\0b' })).toEqual({
    title: 'To town',
    notes: 'ab',
  });
});
