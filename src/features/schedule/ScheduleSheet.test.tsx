// The sheet with the phone's own pickers, which the browser tests never see.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { scheduleWalk } from '@state/schedule';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ScheduleSheet } from './ScheduleSheet';

jest.mock('@state/schedule', () => ({ scheduleWalk: jest.fn() }));
jest.mock('@lib/reminders', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PICKED = new Date(2099, 4, 10, 9, 30, 41);

const PICK_TIME = {
  ios: () =>
    fireEvent(screen.getByLabelText('Time'), 'change', {
      nativeEvent: { timestamp: PICKED.getTime() },
    }),
  async android() {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await fireEvent.press(screen.getByRole('button', { name: /^Time/ }));
    await act(() => open.mock.calls[0][0].onValueChange({}, PICKED));
  },
};

test.each(['ios', 'android'])(
  'on %s, the picked minute and lead are scheduled once',
  async (os) => {
    Platform.OS = os;
    scheduleWalk.mockReset().mockResolvedValue({ leadMin: 30, reminder: 'exact' });
    const props = { visible: true, onDismiss: jest.fn(), getRouteId: jest.fn() };
    await render(<ScheduleSheet {...props} />, { wrapper: PaperProvider });

    await PICK_TIME[os]();
    await fireEvent(screen.getByLabelText('When'), 'change', {
      nativeEvent: { newValue: '2', newIndex: 2 },
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    const at = new Date(2099, 4, 10, 9, 30);
    expect(scheduleWalk.mock.calls).toEqual([[{ at, leadMin: 30, getRouteId: props.getRouteId }]]);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  },
);
