import 'react-native-gesture-handler/jestSetup';
import { freshPhone, wait } from '../support/phoneSystem';
import { CHAIR } from '../support/storedTrips';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('on a phone a backup counts only once the rider says that it is saved', async () => {
  await freshPhone();
  await require('../../src/services/devices').addDevice(CHAIR);

  // A fresh phone has a fresh React.
  const { act, fireEvent, renderAsync } = require('@testing-library/react-native/pure');
  const AppRoot = require('../../src/navigation/AppRoot').default;
  const TransferScreen = require('../../src/screens/transfer/TransferScreen').default;
  const screen = await renderAsync(
    <AppRoot>
      <TransferScreen route={{}} />
    </AppRoot>,
  );
  await act(() => wait(1));
  const press = (name) =>
    act(() => {
      fireEvent.press(screen.getByRole('button', { name }));
      return wait(3);
    });

  await press('Export everything');
  await press('Not yet');
  expect(screen.getByText('No backup yet')).toBeTruthy();
  await press('Export everything');
  await press('Yes, it is saved');
  expect(screen.getByText(/^Last backup: /)).toBeTruthy();
  await screen.unmountAsync();
});
