import Papa from 'papaparse';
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
  (await reports().readReportRecords({ ...JUNE, ...changes })).trips.map(({ title }) => title);

beforeEach(async () => {
  freshInstall();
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
  });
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
