import { metresBetween } from '@core/geo/measure';
import { lineOf, ORIGIN, trackOf } from '@testing/courses';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ProfileChart } from '@ui/ProfileChart';
import { PaperProvider } from 'react-native-paper';

import { ReplayPanel } from './ReplayPanel';

jest.mock('@ui/ProfileChart', () => ({ ProfileChart: jest.fn(() => null) }));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const FRAME_MS = 50;
const TRACK = trackOf([lineOf(0, 0, 200, 0)], { speedMps: 1 }, (m) => m / 10);
const setCursor = jest.fn();

const markerM = () => metresBetween(ORIGIN, setCursor.mock.lastCall[0]);
const chart = () => ProfileChart.mock.lastCall[0];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now()), FRAME_MS);
  global.cancelAnimationFrame = clearTimeout;
  const panel = <ReplayPanel track={TRACK} map={{ current: { setCursor } }} />;
  await render(panel, { wrapper: PaperProvider });
});
afterEach(() => jest.useRealTimers());

it('moves the marker, the cursor and the figures together, and draws the chart only once', async () => {
  await press('Play replay');
  await pass(FRAME_MS + 5000);
  expect(setCursor).toHaveBeenCalledTimes(5000 / FRAME_MS);
  expect(markerM()).toBeCloseTo(80, 1);
  expect(chart().cursorM.get()).toBeCloseTo(80, 1);
  expect(screen.getByLabelText('So far: 0.08 km')).toBeTruthy();
  expect(screen.getByLabelText('Height: 8 m')).toBeTruthy();
  expect(ProfileChart).toHaveBeenCalledTimes(1);
});

it('plays at 1x and 4x, and stands still while paused', async () => {
  await press('Replay speed 16x');
  await press('Play replay');
  await pass(FRAME_MS + 2000);
  expect(markerM()).toBeCloseTo(2, 1);
  await press('Replay speed 1x');
  await pass(2000);
  await press('Pause replay');
  await pass(2000);
  expect(markerM()).toBeCloseTo(10, 1);
});

it('stops at the end, and plays again from the start', async () => {
  await press('Play replay');
  await pass(14_000);
  expect(markerM()).toBeCloseTo(200, 1);
  await press('Play replay');
  await pass(FRAME_MS + 1000);
  expect(markerM()).toBeCloseTo(16, 1);
});

it('follows a finger on the profile, and a screen reader on the scrubber', async () => {
  await act(async () => chart().onTouch(100));
  expect(markerM()).toBeCloseTo(100, 1);
  const action = { nativeEvent: { actionName: 'increment' } };
  await fireEvent(screen.getByLabelText('Replay position'), 'accessibilityAction', action);
  expect(markerM()).toBeCloseTo((26 / 50) * TRACK.at(-1).movingS, 1);
});

it('stops when the screen is left', async () => {
  await press('Play replay');
  await screen.unmount();
  await pass(1000);
  expect(setCursor).not.toHaveBeenCalled();
});
