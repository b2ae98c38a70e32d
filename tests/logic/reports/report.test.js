import * as fc from 'fast-check';
import Papa from 'papaparse';
import { writeReportCsv } from '../../../src/logic/reports/csv';
import { writeReportHtml } from '../../../src/logic/reports/html';
import { periodsEndingOn } from '../../../src/logic/reports/periods';
import { buildReport } from '../../../src/logic/reports/report';
import { figureText } from '../../../src/utils/units';

const DEVICE = {
  name: 'Chair',
  type: 'power_chair',
  batteryChemistry: 'gel',
  nominalVoltage: 24,
  capacityAh: null,
};
const UNMEASURED = {
  consumedAh: null,
  energyWh: null,
  consumptionPartial: 0,
  minVolts: null,
  maxMidpointDevPct: null,
};
const RIDE = {
  ...UNMEASURED,
  day: '2026-06-30',
  startedAt: Date.UTC(2026, 6, 1, 2),
  utcOffsetMin: -210,
  distanceM: 2000,
};
const SERVICE = { day: '2026-06-02', category: 'brakes', provider: null, cost: null, nextDueDay: null };

const reportOf = (section, records) =>
  buildReport(
    { fromDay: '2026-06-01', toDay: '2026-06-30', sections: [section] },
    { device: DEVICE, batteryEvents: [], ...records },
    { units: 'metric', today: '2026-07-01' },
  );
const textOf = (steps) => [...steps].map(({ text }) => text).join('');
const rowsOf = (report) =>
  Papa.parse(textOf(writeReportCsv(report)), { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);

describe('the battery section', () => {
  const trips = [
    { ...RIDE, consumedAh: 2, energyWh: 48, minVolts: 23.84, maxMidpointDevPct: 0.4 },
    {
      ...RIDE,
      consumedAh: 0.5,
      energyWh: 12,
      minVolts: 24.2,
      maxMidpointDevPct: -1.5,
      consumptionPartial: 1,
    },
    RIDE,
  ];
  const report = reportOf('battery', { trips });

  test('marks a partial total, and takes the rate from wholly measured rides only', () => {
    const [{ totals, tables }] = report.sections;
    expect(totals.map(figureText)).toEqual([
      'at least 2.5 Ah',
      'at least 60 Wh',
      '1.00 Ah/km',
      '23.8 V',
      '−1.5%',
    ]);
    expect(tables[1].note).toContain('heard on 2 of 3 rides');
  });

  test('gives a spreadsheet plain numbers, a negative one included, and flags the partial ride', () => {
    expect(rowsOf(report).slice(-2)).toEqual([
      ['2026-06-30', '2026-06-30T22:30:00-03:30', '2', '2', '48', '1', 'no', '23.84', '0.4'],
      ['2026-06-30', '2026-06-30T22:30:00-03:30', '2', '0.5', '12', '0.25', 'yes', '24.2', '-1.5'],
    ]);
  });

  test('shows no zeros when the monitor was never heard', () => {
    expect(reportOf('battery', { trips: [RIDE] }).sections[0].totals).toEqual([]);
  });
});

describe('a rider’s text', () => {
  const withNote = (note) =>
    reportOf('service', {
      device: { ...DEVICE, name: note },
      serviceRecords: [{ ...SERVICE, provider: note, note }],
    });

  test('is never markup in the PDF', () => {
    const html = textOf(writeReportHtml(withNote('</title><script>&')));
    expect(html).not.toContain('<script');
    expect(html.match(/&lt;\/title&gt;&lt;script&gt;&amp;/g)).toHaveLength(4);
  });

  test('stays in its cell and is never a formula in the CSV', () => {
    const note = fc.string({ unit: fc.constantFrom(...'=+-@",;\n\r\t aé🙂'), minLength: 1 });
    const property = fc.property(note, (text) => {
      const rows = rowsOf(withNote(text));
      const cell = rows.at(-1).at(-1);
      expect([text, `'${text}`]).toContain(cell);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(new Set(rows.map((row) => row.length)).size).toBe(1);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  test('keeps its accents in a spreadsheet', () => {
    expect(textOf(writeReportCsv(withNote('Crème')))).toMatch(/^\uFEFFDevice,Crème/);
  });
});

test('the ready-made periods follow the calendar', () => {
  expect(periodsEndingOn('2028-03-31').map(({ fromDay, toDay }) => [fromDay, toDay])).toEqual([
    ['2028-03-02', '2028-03-31'],
    ['2028-02-01', '2028-02-29'],
    ['2028-01-01', '2028-03-31'],
    ['2027-03-31', '2028-03-31'],
  ]);
});
