import * as fc from 'fast-check';
import Papa from 'papaparse';
import { writeReportCsv } from '../../../src/logic/reports/csv';
import { writeReportHtml } from '../../../src/logic/reports/html';
import { periodsEndingOn } from '../../../src/logic/reports/periods';
import { buildReport } from '../../../src/logic/reports/report';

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

const reportOf = (section, { device = DEVICE, ...rows }) =>
  buildReport(
    { fromDay: '2026-06-01', toDay: '2026-06-30', sections: [section] },
    { summary: { device, months: [], serviceRecords: [] }, rows: { batteryEvents: [], ...rows } },
    { units: 'metric', today: '2026-07-01' },
  );
const textOf = (steps) => [...steps].map(({ text }) => text).join('');

/** Up to the blank line, the title and the headings of the totals, which are empty here. */
const rowsOf = (report) =>
  Papa.parse(textOf(writeReportCsv(report)), { delimiter: ',', newline: '\r\n' }).data.slice(0, -4);

describe('the battery section', () => {
  const whole = {
    ...RIDE,
    consumedAh: 2,
    energyWh: 48,
    minVolts: 23.84,
    maxMidpointDevPct: 0.4,
    sagMohm: 62,
  };
  const partial = { ...whole, consumedAh: 0.5, energyWh: 12, maxMidpointDevPct: -1.5, consumptionPartial: 1 };

  test('gives a spreadsheet plain numbers, a negative one included, and flags the partial ride', () => {
    const rows = rowsOf(reportOf('battery', { trips: [whole, partial, RIDE] }));
    expect(rows.slice(-2).map((row) => row.slice(0, 10))).toEqual([
      ['2026-06-30', '2026-06-30T22:30:00-03:30', '2', '2', '48', '1', 'no', '23.84', '0.4', '0.62'],
      ['2026-06-30', '2026-06-30T22:30:00-03:30', '2', '0.5', '12', '0.25', 'yes', '23.84', '-1.5', '0.62'],
    ]);
  });

  test('shows no zeros when the monitor was never heard', () => {
    expect(reportOf('battery', { trips: [RIDE] }).sections[0].totals).toEqual([]);
  });
});

test('every page of a table names the device and its columns, even within one long note', () => {
  const serviceRecords = [
    { ...SERVICE, note: 'A line\n'.repeat(100) },
    ...Array(60).fill({ ...SERVICE, note: '' }),
  ];
  const pages = textOf(writeReportHtml(reportOf('service', { serviceRecords })))
    .split('<p class="page">')
    .slice(1);
  expect(pages.length).toBeGreaterThanOrEqual(5);
  for (const page of pages) expect(page).toMatch(/^Chair · .*<table>.*Provider.*<\/table>/s);
  expect(pages.join('').match(/A line|Brakes/g)).toHaveLength(161);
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
    expect(html.match(/&lt;\/title&gt;&lt;script&gt;&amp;/g)).toHaveLength(5);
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
