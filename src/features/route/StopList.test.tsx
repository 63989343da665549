import { fireEvent, render, screen } from '@testing-library/react-native';

import { moveStop } from '@state/stops';
import { lineOf } from '@testing/courses';

import { StopList } from './StopList';

jest.mock('@state/stops', () => ({ moveStop: jest.fn(async () => ({})) }));

const [start, ...points] = lineOf(0, 0, 100, 0, 200, 0, 300, 0);
const stops = points.map((at, order) => ({
  ...at,
  id: `s${order}`,
  order,
  label: `Stop ${order + 1}`,
}));
const handle = (label) => screen.getByRole('button', { name: `Reorder ${label}` });
const offered = (label) => handle(label).props.accessibilityActions.map((action) => action.label);

test('a screen reader can move a stop wherever there is room', async () => {
  await render(<StopList route={{ id: 'route', start, stops }} units="km" />);
  expect(stops.map(({ label }) => offered(label))).toEqual([
    ['Move later'],
    ['Move earlier', 'Move later'],
    ['Move earlier'],
  ]);
  await fireEvent(handle('Stop 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'later' },
  });
  expect(moveStop.mock.calls).toEqual([['route', 's1', 2]]);
});
