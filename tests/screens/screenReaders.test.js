// What the kit tells VoiceOver and TalkBack, which a browser cannot show.
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import Labelled from '../../src/components/forms/Labelled';
import Sheet from '../../src/components/layout/Sheet';
import AppText from '../../src/components/text/AppText';
import Notice from '../../src/components/text/Notice';
import AppShell from '../../src/components/layout/AppShell';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const wrapper = ({ children }) => <AppShell theme="dark">{children}</AppShell>;
const passSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));
const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

async function show(view) {
  render(view, { wrapper });
  await passSecond();
  await passSecond();
}

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});

test('a notice is said once and in full, and only if it asks to be', async () => {
  await show(
    <>
      <Notice title="notes.txt" text="Not imported" announces />
      <Notice text="Quiet" />
    </>,
  );
  expect(announced()).toEqual(['notes.txt. Not imported']);
});

test('an error that changes with each key is said once, with its field', async () => {
  await show(<Labelled label="Key" />);
  for (const error of ['This has 1', 'This has 2']) screen.rerender(<Labelled label="Key" error={error} />);
  await passSecond();
  expect(announced()).toEqual(['Key: This has 2']);
});

test('a sheet hides what is under it, and Back or the escape gesture closes only the top one', async () => {
  const backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const closed = [];
  const pageUnder = (...titles) => (
    <>
      <AppText>Page</AppText>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={() => closed.push(title)} />
      ))}
    </>
  );
  await show(pageUnder('Lower'));
  screen.rerender(pageUnder('Lower', 'Upper'));
  await passSecond();
  expect(screen.queryAllByText(/Page|Lower|Upper/).map(({ props }) => props.children)).toEqual(['Upper']);
  expect(screen.queryAllByRole('button')).toEqual([]);

  expect([...backListeners].map((listener) => listener())).toEqual([true]);
  fireEvent(screen.getByText('Upper'), 'accessibilityEscape');
  expect(closed).toEqual(['Upper', 'Upper']);
});
