import 'react-native-gesture-handler/jestSetup';
import { shared } from '../doubles/packages/expo-sharing';
import { buildExportFile } from '../support/library';
import { freshPhone, wait } from '../support/phoneSystem';
import { importText } from '../support/transfer';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const definition = {
  deviceId: 'device Chair',
  fromDay: '2026-06-01',
  toDay: '2026-06-30',
  sections: ['service'],
  hasCoordinates: false,
};

test('acceptance 9: on a phone, Export PDF opens the share sheet with what the preview shows', async () => {
  await freshPhone();
  const serviceRecords = [{ note: 'New brakes' }, { note: 'New tyres' }];
  const trips = Array(3).fill({ title: 'Market run', device: 'Chair' });
  const file = await buildExportFile({ devices: [{ name: 'Chair', serviceRecords }], trips });
  // An import pauses on a timer between its batches.
  await Promise.all([importText(file), wait(1)]);

  // A fresh phone has a fresh React.
  const { act, fireEvent, renderAsync } = require('@testing-library/react-native/pure');
  const AppRoot = require('../../src/navigation/AppRoot').default;
  const ReportScreen = require('../../src/screens/reports/ReportScreen').default;
  const screen = await renderAsync(
    <AppRoot>
      <ReportScreen route={{ params: { definition } }} />
    </AppRoot>,
  );
  await act(() => wait(1));
  await act(() => wait(1));
  expect(screen.getByText('New tyres')).toBeTruthy();

  await act(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));
    return wait(1);
  });
  expect(shared).toMatchObject([
    { mimeType: 'application/pdf', text: expect.stringMatching(/New brakes.*New tyres/s) },
  ]);
  expect(shared[0].text).not.toContain('Market run');
  await screen.unmountAsync();
});
