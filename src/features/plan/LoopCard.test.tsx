import { render, screen } from '@testing-library/react-native';

import { courseOf, lineOf } from '@testing/courses';

import { LoopCard } from './LoopCard';

test('a loop without terrain says so, in the chosen units', async () => {
  const route = courseOf(lineOf(0, 0, 1609, 0), { elevationProfile: null, gainM: null });
  await render(<LoopCard route={route} index={1} trait="Quietest" units="mi" />);
  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Loop B: 1.00 mi, 21 min, No terrain data. Quietest',
  );
  expect(screen.getByText('No terrain data')).toBeOnTheScreen();
});
