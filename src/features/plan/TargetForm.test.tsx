import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Refusal } from '@core/refusal';
import { searchLoops, usePlanning } from '@state/planning';
import { useSettings } from '@state/settings';

import { TargetForm } from './TargetForm';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@state/routes', () => ({}));
jest.mock('@state/planning', () => ({
  ...jest.requireActual('@state/planning'),
  prepareSearch: () => {},
  searchLoops: jest.fn(),
}));

const START = { lat: 51.5596, lon: -0.1598 };
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const field = () => screen.getByLabelText(/^(Time|Distance) in/);
const open = () => render(<TargetForm start={START} editing onEditing={() => {}} />);

beforeEach(() => {
  jest.clearAllMocks();
  useSettings.setState({ units: 'km', lastTarget: { mode: 'time', minutes: 30 } });
});

test.each([
  ['No loops found; try another start or target.', async () => 'none'],
  ['No path is near.', () => Promise.reject(new Refusal('No path is near.'))],
])('"%s" stays until the target changes', async (message, outcome) => {
  searchLoops.mockImplementation(outcome);
  await open();
  await press('Find loops');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(router.navigate).not.toHaveBeenCalled();
  await press('More time');
  expect(screen.queryByText(message)).toBeNull();
});

test('a half-typed number is let be until it is submitted', async () => {
  await open();
  await fireEvent.changeText(field(), '4');
  expect(screen.queryByRole('alert')).toBeNull();
  await fireEvent(field(), 'submitEditing');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a time from 10 to 240 minutes.');
  expect(searchLoops).not.toHaveBeenCalled();
});

test('each mode keeps its text, and a change of units does not reinterpret it', async () => {
  useSettings.setState({ lastTarget: { mode: 'distance', metres: 5000 } });
  await open();
  await fireEvent.changeText(field(), '2,5');
  await press('Time', 'radio');
  expect(field()).toHaveDisplayValue('30');
  await press('Distance', 'radio');
  expect(field()).toHaveDisplayValue('2,5');
  await act(async () => useSettings.setState({ units: 'mi' }));
  expect(screen.getByLabelText('Distance in miles')).toHaveDisplayValue('3.11');
});

test('a long search shows its progress and can be cancelled', async () => {
  await open();
  await act(async () => usePlanning.setState({ progress: 0.4 }));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  await press('Cancel');
  expect(screen.getByRole('button', { name: 'Find loops' })).toBeOnTheScreen();
});
