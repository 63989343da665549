import { reportCrash } from '@lib/crashReports';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Try } from 'expo-router/build/views/Try';
import { Text } from 'react-native';
import { ScreenCrash } from './ScreenCrash';

jest.mock('@lib/crashReports', () => ({ reportCrash: jest.fn() }));

test('a screen that throws is reported, and there is a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let error = new Error('No path near 51.5596');
  function Fragile() {
    if (error) throw error;
    return <Text>The app</Text>;
  }
  await render(
    <Try catch={ScreenCrash}>
      <Fragile />
    </Try>,
  );
  expect(reportCrash.mock.calls).toEqual([[error]]);

  error = null;
  await fireEvent.press(screen.getByRole('button', { name: 'Back to the app' }));
  expect(screen.getByText('The app')).toBeTruthy();
});
