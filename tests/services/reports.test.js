import Papa from 'papaparse';
import { AGEING_CHAIR, ageingPack } from '../support/ageingPack';
import { storage } from '../doubles/packages/expo-file-system';
import { shared } from '../doubles/packages/expo-sharing';
import { buildExportFile } from '../support/library';
import { freshInstall } from '../support/phone';
import { importText } from '../support/transfer';

const reports = () => require('../../src/services/reports');
const ALL = ['trips', 'battery', 'service', 'observations'];
const JUNE = {
  deviceId: 'device Chair',
  fromDay: '2026-06-01',
  toDay: '2026-06-30',
  sections: ALL,
  hasCoordinates: false,
  hasRideTables: true,
};

const LIBRARY = {
  devices: [
    {
      name: 'Chair',
      serviceRecords: [
        { day: '2026-06-30', note: 'New brakes' },
        { day: '2026-07-01', note: 'July service' },
      ],
      batteryEvents: [{ note: 'Load test' }],
    },
    { name: 'Scooter', serviceRecords: [{ note: 'Scooter service' }] },
  ],
  trips: [
    {
      title: 'Last evening',
      device: 'Chair',
      startedAt: '2026-06-30T23:59:00+01:00',
      consumedAh: 2.5,
      observations: [{ text: 'High step' }],
    },
    { title: 'After midnight', device: 'Chair', startedAt: '2026-07-01T00:30:00+01:00' },
    { title: 'Clocks go back', device: 'Chair', startedAt: '2026-10-25T01:30:00+01:00', distanceM: 5760 },
    { title: 'By scooter', device: 'Scooter' },
    { title: 'No device' },
    { title: 'Demo', isDemo: true },
  ],
};

async function exported(format, changes) {
  await reports().exportReport(format, { ...JUNE, ...changes });
  return shared.at(-1);
}

const titlesIn = async (changes) =>
  (await reports().readReportRows({ ...JUNE, ...changes })).trips.map(({ title }) => title);

beforeEach(async () => {
  freshInstall();
  await require('../../src/services/prefs').changePrefs({ units: 'metric' });
  await importText(await buildExportFile(LIBRARY));
});

test('acceptance 9: the share sheet opens with a PDF of the service records and no trips', async () => {
  const pdf = await exported('pdf', { sections: ['service'] });
  expect(pdf).toMatchObject({
    name: 'report-2026-06-01-to-2026-06-30-Chair.pdf',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(pdf.text).toMatch(/^%PDF.*New brakes/s);
  expect(pdf.text).not.toMatch(/trip|Last evening|July service|Scooter service/i);
  expect(storage.files.size).toBe(1);
});

describe.each(['pdf', 'csv'])('as %s', (format) => {
  const MARKS = {
    trips: 'Last evening',
    battery: 'Load test',
    service: 'New brakes',
    observations: 'High step',
  };

  test.each(ALL)('a report of %s alone holds nothing of the other sections', async (section) => {
    const { text } = await exported(format, { sections: [section] });
    expect(ALL.filter((key) => text.includes(MARKS[key]))).toEqual([section]);
    expect(/\bAh\b/.test(text)).toBe(section === 'battery');
  });

  test('coordinates appear only when asked for', async () => {
    expect((await exported(format)).text).not.toMatch(/53\.8|-1\.5/);
    expect((await exported(format, { hasCoordinates: true })).text).toMatch(/53\.80\d+.*-1\.55\d+/);
    expect(shared.at(-1).name).toBe(`report-with-coordinates-2026-06-01-to-2026-06-30-Chair.${format}`);
  });
});

test('ride-by-ride tables are in a PDF only if asked for, and always in a CSV', async () => {
  expect((await exported('pdf', { hasRideTables: false })).text).not.toContain('Last evening');
  expect((await exported('csv', { hasRideTables: false })).text).toContain('Last evening');
});

test('a CSV’s totals are the sums of its rows', async () => {
  const trips = [434, 434, 444].map((distanceM, i) => ({
    startedAt: `2026-06-0${i + 1}T10:00:00Z`,
    device: 'Walker',
    distanceM,
    title: 'Short',
  }));
  await importText(await buildExportFile({ devices: [{ name: 'Walker' }], trips: trips }));
  const rows = Papa.parse((await exported('csv', { deviceId: 'device Walker' })).text).data;
  expect(rows.filter((row) => row[2] === 'Short').map((row) => row[3])).toEqual(['0.434', '0.434', '0.444']);
  expect(rows.map((row) => row.slice(0, 4))).toContainEqual(['Trips', 'Distance', '1.312', 'km']);
});

test('the first page has the age of a battery fitted before the dates, its trends and what is due', async () => {
  const library = ageingPack({ everyDays: 15 });
  await importText(await buildExportFile(library));
  const halfYear = { deviceId: `device ${AGEING_CHAIR}`, fromDay: '2026-01-01', hasRideTables: false };
  const { text } = await exported('pdf', halfYear);
  expect(text).toMatch(/Fitted 20 Aug 2024.*at least 82\.\d Ah.*1\.58 Ah\/km/s);
  expect(text).toMatch(/50% more than 0\.60 V in Jan 2026.*leaves out 2 of 15 rides.*Tyres .* 4 May 2026/s);

  const { batteryEvents } = require('../../src/services/deviceHistory');
  await batteryEvents.add(halfYear.deviceId, { day: '2026-05-01', kind: 'replace' });
  expect((await exported('pdf', halfYear)).text).toContain('7% more than 0.84 V in May 2026');
});

test('a range includes its last day, and a trip belongs to the local day on which it began', async () => {
  expect(await titlesIn({})).toEqual(['Last evening']);
  expect(await titlesIn({ fromDay: '2026-07-01', toDay: '2026-07-01' })).toEqual(['After midnight']);
});

test('a trip across a clock change keeps its true duration', async () => {
  const { text } = await exported('csv', { fromDay: '2026-10-25', toDay: '2026-10-25', sections: ['trips'] });
  const [headings, trip] = Papa.parse(text).data.slice(5);
  expect(trip[headings.indexOf('Duration (s)')]).toBe('3600');
});

test('Unassigned holds the trips with no device, but no demo ride', async () => {
  expect(await titlesIn({ deviceId: null })).toEqual(['No device']);
});

test('saving the same report twice keeps one, which goes with its device', async () => {
  await reports().saveReport(JUNE);
  await reports().saveReport(JUNE);
  expect(await reports().listReports()).toMatchObject([{ ...JUNE, deviceName: 'Chair' }]);
  await require('../../src/services/devices').deleteDevice(JUNE.deviceId, { keepTrips: true });
  expect(await reports().listReports()).toEqual([]);
  await expect(exported('pdf')).rejects.toThrow('device has been deleted');
});
