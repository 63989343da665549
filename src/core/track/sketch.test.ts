import { lineOf, rambleOf, trackOf } from '../../../testing/courses';
import { sketchOf } from './sketch';

describe('a sketch', () => {
  it('has north up, and is centered without being stretched', () => {
    expect(sketchOf(lineOf(0, 0, 400, 0, 400, 200))).toBe('M0 75L100 75 100 25');
  });

  it('lifts the pen over a manual pause', () => {
    expect(sketchOf(trackOf([lineOf(0, 0, 300, 0), lineOf(700, 0, 1000, 0)]))).toBe(
      'M0 50L30 50M70 50L100 50',
    );
  });

  it('is a dot for one point, and nothing for none', () => {
    expect(sketchOf(lineOf(0, 0))).toBe('M50 50L50 50');
    expect(sketchOf([])).toBe('');
  });

  it('stays small for a long walk', () => {
    expect(sketchOf(trackOf([rambleOf(20_000)], { noiseM: 2 })).length).toBeLessThan(600);
  });
});
