import { at } from '@testing/paths';
import type { Loop } from './loop';
import { distinguish } from './traits';

const loop = (figures: Partial<Loop>, far = at(0, 500)): Loop => ({
  geometry: [at(0, 0), far, at(0, 0)],
  skips: [],
  lengthM: 2000,
  estDurationS: 1700,
  elevationProfile: null,
  gainM: null,
  greenShare: 0,
  watersideShare: 0,
  mainRoadShare: 0,
  repeatedShare: 0,
  stepsM: 0,
  ...figures,
});

test('each loop is named for what it leads in', () => {
  const loops = [
    loop({ greenShare: 0.8, stepsM: 9 }),
    loop({ watersideShare: 0.3, stepsM: 9 }),
    loop({}),
  ];
  expect(distinguish(loops)).toEqual([
    'Greenest: 80% in parks and woods',
    'Most waterside: 30% beside water',
    'The only one with no steps',
  ]);
});

test('roads and hills tell town loops apart', () => {
  const loops = [
    loop({ gainM: 20 }),
    loop({ gainM: 5, mainRoadShare: 0.1 }),
    loop({ gainM: 40, mainRoadShare: 0.2 }),
  ];
  expect(distinguish(loops)).toEqual([
    'Quietest: no main roads',
    'Flattest, 10% along main roads',
    'Hilliest, 20% along main roads',
  ]);
});

test('loops that are much alike differ by direction', () => {
  expect(
    distinguish([loop({ greenShare: 1 }), loop({ greenShare: 0.99 }, at(-400, -400))]),
  ).toEqual(['To the north, 100% in parks and woods', 'To the southwest, 99% in parks and woods']);
});

test('retracing is told before anything else', () => {
  expect(
    distinguish([loop({ repeatedShare: 0.5, greenShare: 1 }), loop({ repeatedShare: 0.3 })]),
  ).toEqual(['Out to the north and back the same way', '60% of the way is there and back']);
});
