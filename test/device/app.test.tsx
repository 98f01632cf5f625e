import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { scheduleNotificationAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { speak } from 'expo-speech';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Dimensions, StyleSheet } from 'react-native';

import { createPayloadJson, encodeWithZlib } from '../unit/protocol/payloads';
import { registerNativeStyles } from './registerNativeStyles';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ status: 'granted' }) },
  CameraView: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
  getLocales: () => [{ decimalSeparator: '.' }],
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelScheduledNotificationAsync: async () => {},
  dismissNotificationAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getNotificationChannelsAsync: async () => [],
  getPermissionsAsync: async () => ({ granted: true }),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: async () => {},
  setNotificationHandler() {},
}));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'voice' }],
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: async () => {},
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: async () => true }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Metro bundles the source. Jest would take the CommonJS build, whose callbacks Babel does not turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

/** Longer than every bounce guard, deferred close and storage debounce. */
const SETTLE_TIME_MS = 600;
const STEPS = [{ text: 'Add 5 µL of enzyme.' }, { text: 'Incubate.', durationSec: 600 }];
/** Yoga prefers a longhand whatever the order, so one from a class defeats an inline shorthand, unlike in CSS. */
const LONGHANDS = {
  flex: ['flexGrow', 'flexShrink', 'flexBasis'],
  marginHorizontal: ['marginLeft', 'marginRight'],
  marginVertical: ['marginTop', 'marginBottom'],
  paddingHorizontal: ['paddingLeft', 'paddingRight'],
  paddingVertical: ['paddingTop', 'paddingBottom'],
};

let Root;

const advanceTime = (durationMs = SETTLE_TIME_MS) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns the classes that reached a native view uncompiled, and the styles with an overridden shorthand. */
function findIgnoredStyles() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(({ props }) => {
    const style = StyleSheet.flatten(props.style) ?? {};
    const isOverridden = Object.entries(LONGHANDS).some(
      ([shorthand, longhands]) => shorthand in style && longhands.every((longhand) => longhand in style),
    );
    return props.className || (isOverridden ? style : []);
  });
}

async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await advanceTime();
  expect(findIgnoredStyles()).toEqual([]);
}

const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
const pressTestId = (testId) => pressElement(screen.getByTestId(testId));

async function pressKeys(labels) {
  for (const label of labels.split(' ')) await pressTestId(`key-${label}`);
}

async function launchApp() {
  render(<Root />);
  await advanceTime();
  // The large collections load after the first screen has rendered.
  await advanceTime();
}

async function importProtocol() {
  await pressTestId('tab-protocols');
  await pressButton('Scan');
  const [data] = encodeWithZlib(createPayloadJson({ title: 'Digest', steps: STEPS }));
  await act(async () => CameraView.mock.lastCall[0].onBarcodeScanned({ data }));
  await advanceTime();
  await pressButton('Import');
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.requireActual('../../index');
  [[Root]] = registerRootComponent.mock.calls;
});

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // NativeWind reports a class that remounts its component with `console.log`.
  for (const level of ['error', 'warn', 'log']) jest.spyOn(console, level).mockImplementation();
  CameraView.mockReturnValue(null);
  registerNativeStyles();
  await AsyncStorage.clear();
  await launchApp();
}, 180_000);

afterEach(() => {
  expect([console.error, console.warn, console.log].flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('a dilution is solved on the keypad, and kept over a relaunch', async () => {
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  await pressTestId('tool-dilution');
  await pressKeys('1 0 mM 1 mM 1 mL');
  expect(screen.getByTestId('result-v1')).toHaveTextContent('100 µL');
  await pressButton('Show working');
  await pressButton('Close');
  await pressElement(screen.getAllByRole('button', { name: /unit: mM/ })[1]);
  await pressElement(screen.getByRole('radio', { name: 'nM' }));

  screen.unmount();
  await launchApp();
  await pressTestId('tool-dilution');
  expect(screen.getByTestId('result-plan-0-transferVolume')).toBeOnTheScreen();
});

test.each([
  ['serialDilution', '1 mM 2 × 1 mL 3 Done', '125 µM'],
  ['solution', '1 M 1 mL 5 8 Done', '58 mg'],
  ['seeding', '1 ×10ⁿ 4 Next 1 ×10ⁿ 6 Next 6 Done', '66 µL'],
])('%s is solved on the keypad', async (tool, keys, expectedText) => {
  await pressTestId(`tool-${tool}`);
  await pressKeys(keys);
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('a starting mix fills the pipetting table', async () => {
  await pressTestId('tool-masterMix');
  await pressKeys('8 Done');
  await pressButton('2× qPCR');
  expect(screen.getByTestId('result-totalVolume-0')).toHaveTextContent('88 µL');
});

test("a screen reader's action counts a cell", async () => {
  await pressTestId('tool-cellCount');
  fireEvent(screen.getByRole('button', { name: 'Live' }), 'accessibilityAction');
  await pressButton('New count');
  await pressButton('Cancel');
  await pressButton('Save');
  await pressButton('History');
  expect(screen.getByTestId('result-saved-0-viabilityPct')).toHaveTextContent(/^100/);
});

test('a timer schedules its notification, counts down and is announced', async () => {
  await pressTestId('tab-timers');
  await pressButton('New');
  await pressButton('Close');
  await pressButton(/^Spin/);
  expect(scheduleNotificationAsync.mock.lastCall[0].content.title).toBe('Spin is done');
  await advanceTime(30_000);
  expect(screen.getByTestId('timer-remaining')).toHaveTextContent(/0:30$/);
  await advanceTime(30_000);
  await pressButton('Dismiss Spin');
  expect(screen.getByText('No timers running')).toBeOnTheScreen();
});

test('a scanned protocol is run and exported', async () => {
  await importProtocol();
  await pressButton(/^Digest/);
  await pressButton('Start run');
  await pressButton('Read aloud');
  expect(speak.mock.lastCall[0]).toMatch(/^Add 5 microlit/);
  await pressButton('Note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'New lot');
  await pressButton('Save');
  await pressButton('All steps');
  await pressButton('Close');
  await pressButton('Next');
  await pressButton('Start timer');
  await pressButton(/Quick timer/);
  await pressButton(/^Wash/);
  await pressButton(/Wash/);
  await pressButton('Close');
  await pressButton('Finish');
  await pressButton('Send to desktop');
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('New lot');
});

test('settings change, and conflicting classes resolve as in CSS', async () => {
  await pressTestId('tab-settings');
  await pressElement(screen.getByRole('switch'));
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('switch')).toHaveStyle({ minWidth: 44, minHeight: 68 });
  await pressButton(/^Extra volume/);
  expect(screen.getByTestId('key-7')).toBeOnTheScreen();
});

test('a render error keeps protocols and timers, and Try again recovers', async () => {
  await pressTestId('tab-timers');
  await pressButton(/^Wash/);
  await importProtocol();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const error = new Error('CameraView failed to render');
  CameraView.mockImplementation(() => {
    throw error;
  });
  await pressButton('Scan');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(console.error.mock.calls).toEqual([expect.arrayContaining([error])]);
  console.error.mockClear();

  await pressButton('Try again');
  await pressTestId('tab-protocols');
  expect(screen.getByText('Digest')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Timers, 1 running' })).toBeOnTheScreen();
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual(storedEntries);
});
