// The sheet with the phone's own pickers, which the browser tests never see.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { scheduleWalk } from '@state/schedule';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ScheduleSheet } from './ScheduleSheet';
import { WhenFields } from './WhenFields';

jest.mock('@state/schedule', () => ({ scheduleWalk: jest.fn() }));
jest.mock('@lib/reminders', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PICKED = new Date(2099, 4, 10, 9, 30, 41);

test('on iOS, the picked minute and lead are scheduled once', async () => {
  scheduleWalk.mockResolvedValue({ leadMin: 30, reminder: 'exact' });
  const props = { visible: true, onDismiss: jest.fn(), getRouteId: jest.fn() };
  await render(<ScheduleSheet {...props} />, { wrapper: PaperProvider });

  const pick = (label, nativeEvent) =>
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent });
  await pick('Time', { timestamp: PICKED.getTime() });
  await pick('When', { newValue: '2', newIndex: 2 });
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const at = new Date(2099, 4, 10, 9, 30);
  expect(scheduleWalk.mock.calls).toEqual([[{ at, leadMin: 30, getRouteId: props.getRouteId }]]);
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('on Android, the date and the time each open the system’s dialog', async () => {
  Platform.OS = 'android';
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const [value, onChange] = [new Date(), jest.fn()];
  await render(<WhenFields value={value} onChange={onChange} />, { wrapper: PaperProvider });
  await fireEvent.press(screen.getByRole('button', { name: 'Date: Today' }));
  await fireEvent.press(screen.getByRole('button', { name: /^Time/ }));
  expect(open.mock.calls).toMatchObject([[{ mode: 'date', value }], [{ mode: 'time', value }]]);
  open.mock.calls[1][0].onValueChange({}, PICKED);
  expect(onChange).toHaveBeenCalledWith(PICKED);
});
