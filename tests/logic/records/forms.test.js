import { batteryEventFormSchema, batteryEventFormValues } from '../../../src/logic/records/batteryEvent.js';
import {
  deviceFormSchema,
  deviceFormSchemaAmong,
  deviceFormValues,
  deviceSchema,
  distinctDeviceName,
  topSpeedChoices,
} from '../../../src/logic/records/device.js';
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

test('a device from the first release reads with the newer fields unset', () => {
  const old = {
    name: 'Chair',
    type: 'scooter',
    batteryChemistry: 'gel',
    nominalVoltage: 24,
    capacityAh: null,
  };
  const unset = { topSpeedMps: null, isPhoneMounted: false, make: null, model: null, serial: null };
  expect(deviceSchema.parse(old)).toEqual({ ...old, ...unset });
  expect(device({ make: ' ', serial: ' 0042 ' }).data).toMatchObject({ ...unset, serial: '0042' });
});

test('every offered top speed can be stored, and one chosen in other units stays on offer', () => {
  const offered = [...topSpeedChoices('metric', null), ...topSpeedChoices('imperial', null)];
  for (const { value } of offered) expect(device({ topSpeedMps: value }).data.topSpeedMps).toBe(value);
  expect(topSpeedChoices('imperial', 6 / 3.6)[0]).toEqual({ value: 6 / 3.6, label: '3.7\u00a0mph' });
  expect(topSpeedChoices('metric', 6 / 3.6)).toHaveLength(topSpeedChoices('metric', null).length);
});

test.each([
  [' town  CHAIR ', 'already a device'],
  ['unassigned', 'trips with no device'],
])('a device cannot be called %p, even beside another mistake', (name, message) => {
  const typed = { ...deviceFormValues(), name, nominalVoltage: 'x' };
  const result = deviceFormSchemaAmong([{ name: 'Town chair' }]).safeParse(typed);
  expect(problemsOf(result).name).toContain(message);
});

test('a device from a file is numbered where its name is taken', () => {
  const long = 'x'.repeat(80);
  const devices = [{ name: 'chair' }, { name: 'Chair (2)' }, { name: long }];
  expect(['Scooter', 'Chair', 'Unassigned', long].map((name) => distinctDeviceName(name, devices))).toEqual([
    'Scooter',
    'Chair (3)',
    'Unassigned (2)',
    `${'x'.repeat(76)} (2)`,
  ]);
});
