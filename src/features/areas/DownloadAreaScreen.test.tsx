import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DownloadAreaScreen } from './DownloadAreaScreen';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-router', () => ({}));
jest.mock('./AreaPicker', () => ({}));
jest.mock('@state/areaOffers', () => ({ useOfferedRegions: jest.fn() }));
jest.mock('@lib/buildSettings', () => ({ buildSettings: { areaHost: null } }));

test('a build with no host says so, and asks nothing of the network', async () => {
  await render(<DownloadAreaScreen />, { wrapper: SafeAreaProvider });
  expect(screen.getByText(/has no download host/)).toBeTruthy();
  expect(require('@state/areaOffers').useOfferedRegions).not.toHaveBeenCalled();
});
