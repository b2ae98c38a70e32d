import 'react-native-gesture-handler/jestSetup';
import { motion } from '../doubles/packages/expo-sensors';
import { freshPhone, wait } from '../support/phoneSystem';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each test has a fresh app, and so a fresh React.
const testing = () => require('@testing-library/react-native/pure');
const settle = () => testing().act(() => wait(1));

beforeEach(freshPhone);

test.each([
  ['granted', 'Barometer in use'],
  ['denied', 'Open settings'],
])('an iPhone is asked for motion only after the reason, and %s shows "%s"', async (answer, outcome) => {
  motion.answer = answer;
  const AppRoot = require('../../src/navigation/AppRoot').default;
  const SoundsScreen = require('../../src/screens/sounds/SoundsScreen').default;
  const screen = await testing().renderAsync(
    <AppRoot>
      <SoundsScreen />
    </AppRoot>,
  );
  await settle();
  await settle();
  expect(screen.getByText(/used for air pressure only/)).toBeTruthy();
  expect(motion.prompts).toBe(0);

  await testing().fireEventAsync.press(screen.getByRole('button', { name: 'Use the barometer' }));
  await settle();
  expect(motion.prompts).toBe(1);
  expect(screen.getByText(outcome)).toBeTruthy();
  await screen.unmountAsync();
});
