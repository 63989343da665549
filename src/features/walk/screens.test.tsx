import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { openLocationSettings } from '@lib/locationAccess';
import { installedVoices, say } from '@lib/voice';
import { finishWalk, startWalk, useRecording } from '@state/recording';
import { useSettings } from '@state/settings';
import { courseOf, lineOf, trackOf } from '@testing/courses';

import { guidanceWords } from './guidanceWords';
import { LiveCard } from './LiveCard';
import { LiveWarning } from './LiveWarning';
import { SplitsTable } from './SplitsTable';
import { useStartWalk } from './useStartWalk';
import { WalkOptions } from './WalkOptions';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@lib/locationAccess', () => ({ openLocationSettings: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('@lib/voice', () => ({
  ...jest.requireActual('@lib/voice'),
  installedVoices: jest.fn(),
  say: jest.fn(),
}));
jest.mock('@state/recording', () => ({
  useRecording: require('zustand').create(() => ({})),
  startWalk: jest.fn(),
  finishWalk: jest.fn(),
}));

const LIVE = {
  id: 'walk',
  status: 'walking',
  distanceM: 1609.344,
  movingTimeS: 1085,
  gainM: 10,
  eleM: 100,
  steps: null,
  cadence: null,
  gps: 'good',
  fixAgeS: 1,
  backgroundSilent: false,
};

const show = (element) => render(element, { wrapper: PaperProvider });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useSettings.setState({ units: 'km', voiceUpdates: false });
  useRecording.setState({ live: null, access: 'full', storageProblem: null });
});

describe('the figures', () => {
  test('are in miles when miles are chosen, and hold no steps that were not counted', async () => {
    useSettings.setState({ units: 'mi' });
    await show(<LiveCard live={LIVE} />);
    for (const label of [
      'Distance: 1.00 mi',
      'Pace: 18:05 /mi',
      'Elevation: 328 ft, climbed 33 ft',
    ])
      expect(screen.getByLabelText(label)).toBeTruthy();
    expect(screen.queryByText(/steps/)).toBeNull();

    await screen.rerender(<LiveCard live={{ ...LIVE, steps: 840 }} />);
    expect(screen.getByTestId('live-steps')).toHaveTextContent('840 steps');
    expect(screen.getByTestId('live-cadence')).toHaveTextContent('– steps/min');
    await press('Show more map');
    expect(screen.getAllByLabelText(/: /)).toHaveLength(2);
  });

  test.each([
    [{ status: 'autoPaused' }, 'Auto-paused', 'Walk to resume', 'Pause'],
    [{ status: 'paused' }, 'Paused', 'GPS good', 'Resume'],
    [{ status: 'noSignal', gps: 'none', fixAgeS: 75 }, 'No GPS signal', '1:15 ago', 'Pause'],
    [{ status: 'searching', gps: 'poor' }, 'Finding GPS', 'GPS weak', 'Pause'],
  ])('tell %j from the other states', async (state, title, note, button) => {
    await show(<LiveCard live={{ ...LIVE, ...state }} />);
    expect(screen.getByTestId('live-status')).toHaveTextContent(title);
    expect(screen.getByTestId('live-gps')).toHaveTextContent(note);
    expect(screen.getByRole('button', { name: button })).toBeTruthy();
  });

  test('splits are cut at miles when miles are chosen', async () => {
    useSettings.setState({ units: 'mi' });
    await show(<SplitsTable track={trackOf([lineOf(0, 0, 0, 2414)])} />);
    const rows = screen.getAllByLabelText(/: time /).map(({ props }) => props['aria-label']);
    expect(rows).toEqual([
      expect.stringMatching(/^Mile 1: time (\S+), pace \1 \/mi, climb 0 ft$/),
      expect.stringMatching(/^Last 0\.50 mi: /),
    ]);
  });
});

test('finishing takes a long press, or one action from a screen reader', async () => {
  await show(<LiveCard live={LIVE} />);
  const button = screen.getByRole('button', { name: 'Hold to finish' });
  async function hold(ms) {
    await fireEvent(button, 'pressIn');
    await act(() => jest.advanceTimersByTime(ms));
    await fireEvent(button, 'pressOut');
    await act(() => jest.advanceTimersByTime(2000));
  }
  await hold(900);
  expect(finishWalk).not.toHaveBeenCalled();
  await hold(1300);
  expect(finishWalk).toHaveBeenCalledTimes(1);
  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(finishWalk).toHaveBeenCalledTimes(2);
});

describe('starting', () => {
  test.each([
    ['servicesOff', 'Location is switched off'],
    ['denied', 'Allow location to record'],
    ['approximate', 'Precise location is needed'],
  ])('%s has its own explanation and link', async (block, title) => {
    startWalk.mockResolvedValue(block);
    const { result } = await renderHook(useStartWalk);
    await act(async () => result.current.start());
    await show(result.current.dialog);
    expect(screen.getByText(title)).toBeTruthy();
    await press('Open settings');
    expect(openLocationSettings).toHaveBeenCalledWith(block);
    expect(router.navigate).not.toHaveBeenCalled();
  });

  test('two taps start one walk and open one screen', async () => {
    startWalk.mockResolvedValue('started');
    const { result } = await renderHook(useStartWalk);
    await act(async () => [result.current.start(), result.current.start()]);
    expect(startWalk).toHaveBeenCalledTimes(1);
    expect(router.navigate.mock.calls).toEqual([['/live']]);
  });
});

test('warnings give way to graver ones, and "while using" can be put away for one walk', async () => {
  const whileUsing = 'Recording may stop when the screen is locked';
  useRecording.setState({ access: 'whileUsing' });
  await show(<LiveWarning live={LIVE} />);
  await press(whileUsing);
  expect(screen.getByText(/allowed only while you use the app/)).toBeTruthy();
  await press('Open settings');
  expect(openLocationSettings).toHaveBeenCalledWith('whileUsing');
  await press('Dismiss');
  expect(screen.queryByText(whileUsing)).toBeNull();
  await screen.rerender(<LiveWarning live={{ ...LIVE, id: 'the next walk' }} />);
  expect(screen.getByText(whileUsing)).toBeTruthy();

  await screen.rerender(<LiveWarning live={{ ...LIVE, backgroundSilent: true }} />);
  expect(screen.getByText(/Keep this screen open/)).toBeTruthy();
  await act(() => useRecording.setState({ storageProblem: 'The phone’s storage is full.' }));
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  await press('This walk is not being stored');
  expect(screen.getByText(/storage is full/)).toBeTruthy();
});

test('with no voice the switch is disabled, until one is found on return from settings', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  installedVoices.mockResolvedValue([]);
  useSettings.setState({ voiceUpdates: true, units: 'mi' });
  await show(<WalkOptions />);
  expect(screen.getByText('Install an offline voice in system settings')).toBeTruthy();
  expect(screen.getByLabelText('Spoken updates').props).toMatchObject({
    disabled: true,
    value: false,
  });

  installedVoices.mockResolvedValue([{ id: 'en-gb-x-gba-local', name: 'Voice 1' }]);
  await act(async () => listening.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByLabelText('Spoken updates').props).toMatchObject({
    disabled: false,
    value: true,
  });
  await press('Hear a sample');
  expect(say).toHaveBeenCalledWith('Mile 2, pace 18 minutes 5.', 'en-gb-x-gba-local');
});

test.each([
  [{ phase: 'approaching' }, null, 'Test course', '1.30 km to go'],
  [
    { phase: 'approaching', wayBack: { distanceM: 2400, headingDeg: 40 } },
    'Join the route',
    'It is 2.4 km northeast',
    '1.30 km to go',
  ],
  [{ nextStop: { label: 'Stop 2', distanceM: 350 } }, null, '350 m to Stop 2', '1.30 km to go'],
  [{ remainingM: 780 }, null, 'About 10 min', '0.78 km to go'],
  [{ remainingM: 1 }, null, 'Almost there', '0.01 km to go'],
  [
    { phase: 'offRoute', wayBack: { distanceM: 85, headingDeg: 270 } },
    'Off route',
    'The route is 85 m west',
    '1.30 km to go',
  ],
  [
    { phase: 'arrived', remainingM: 0 },
    'You have arrived',
    'Hold to finish when you are done',
    '0.00 km to go',
  ],
])('guidance for %j', (change, headline, detail, remaining) => {
  const progress = { phase: 'onRoute', remainingM: 1300, wayBack: null, nextStop: null, ...change };
  const course = courseOf(lineOf(0, 0, 0, 1300));
  expect(guidanceWords(course, progress, 'km')).toEqual({ headline, detail, remaining });
});
