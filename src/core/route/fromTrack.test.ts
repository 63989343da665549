import fc from 'fast-check';

import { curveOf, lineOf, rambleOf, SHAPES, trackOf } from '../../../testing/courses';
import { closestPass, prepareGuide } from '../following/guide';
import { between, metresBetween, shifted } from '../geo/measure';
import type { Course, LatLon, TrackPoint } from '../model';
import { courseFromTrack } from './fromTrack';
import { reverseCourse } from './reverse';

function furthestFrom(line: LatLon[], points: LatLon[]): number {
  const guide = prepareGuide({ geometry: line, skips: [], stops: [] });
  return Math.max(...points.map((point) => closestPass(guide, point).awayM));
}

function expectFaithful(course: Course, track: TrackPoint[]): void {
  const middles = course.geometry.slice(1).map((to, i) => between(course.geometry[i]!, to, 0.5));
  expect(
    furthestFrom(
      course.geometry,
      track.filter((point) => !point.paused),
    ),
  ).toBeLessThanOrEqual(5);
  expect(furthestFrom(track, middles)).toBeLessThanOrEqual(5);
  expect(Math.abs(course.lengthM / track.at(-1)!.distanceM - 1)).toBeLessThanOrEqual(0.03);
}

const stopAt = (order: number, label: string, at: LatLon) => ({ id: label, label, order, ...at });

describe('a route from a track', () => {
  const shapes = {
    ...SHAPES,
    'pacing up and down one path': (s: number) =>
      lineOf(0, 0, s, 0, s / 2, 0, 2 * s, 0, s, 0, 3 * s, 0),
    'tight circles': (s: number) =>
      curveOf(600, (a) => [6 * Math.sin(20 * a) + (s * a) / 20, 6 * Math.cos(20 * a)]),
  };

  it.each(Object.entries(shapes))('keeps within 5 m and 3%% of %s', (_, shape) => {
    const sizes = fc.integer({ min: 100, max: 400 });
    const holds = fc.property(sizes, fc.nat(), fc.nat(4), (size, seed, noiseM) => {
      const track = trackOf([shape(size)], { seed, noiseM, driftS: 60 });
      expectFaithful(courseFromTrack(track, 'Walk'), track);
    });
    fc.assert(holds, { seed: 5, numRuns: 15 });
  });

  it('drops the jitter, and keeps both ends', () => {
    const track = trackOf([rambleOf(4000)], { noiseM: 1, driftS: 30 });
    const course = courseFromTrack(track, 'Walk');
    expectFaithful(course, track);
    expect(course.geometry.length).toBeLessThan(track.length / 5);
    expect(metresBetween(course.geometry[0]!, track[0]!)).toBe(0);
    expect(
      metresBetween(
        course.geometry.at(-1)!,
        track.findLast((point) => !point.paused)!,
      ),
    ).toBe(0);
  });

  it('leaves out the knot where the walker stood', () => {
    const track = trackOf([lineOf(0, 0, 400, 0)], { rests: [{ atM: 200, seconds: 300 }] }).map(
      (point, i) =>
        point.paused
          ? { ...point, ...shifted(point, 15 * Math.sin(i), 15 * Math.cos(3 * i)) }
          : point,
    );
    const course = courseFromTrack(track, 'Walk');
    expect(furthestFrom(lineOf(0, 0, 400, 0), course.geometry)).toBeLessThan(0.1);
    expect(course.lengthM).toBeCloseTo(400, 0);
  });

  it('marks ground passed in a manual pause as skipped, but not a pause on the spot', () => {
    const track = trackOf([lineOf(0, 0, 200, 0), lineOf(700, 0, 900, 0), lineOf(902, 0, 902, 200)]);
    const { skips, geometry, lengthM } = courseFromTrack(track, 'Walk');
    expect(skips).toHaveLength(1);
    expect(metresBetween(geometry[skips[0]!]!, geometry[skips[0]! + 1]!)).toBeCloseTo(500, 0);
    expect(lengthM).toBeCloseTo(600, 0);
  });

  it('takes its profile, climb and duration from the track’s heights', () => {
    const track = trackOf([lineOf(0, 0, 1300, 0)], {}, (m) => (m < 50 ? null : 20 + m / 26));
    const { elevationProfile, gainM, estDurationS, lengthM } = courseFromTrack(track, 'Walk');
    expect(elevationProfile![0]!.distM).toBe(0);
    expect(elevationProfile!.at(-1)!.distM).toBeCloseTo(lengthM);
    expect(gainM).toBeCloseTo(48, 0);
    expect(estDurationS).toBeCloseTo(1000 + 6 * gainM!, 0);
  });

  it('finds no climb in heights that only wandered, yet keeps a real descent', () => {
    const wander = (m: number) => 5 * Math.sin(m / 60);
    const withNoClimb = (heightAt: (m: number) => number) =>
      courseFromTrack(
        trackOf([lineOf(0, 0, 3000, 0)], {}, heightAt).map((point) => ({ ...point, gainM: 0 })),
        'Walk',
      );
    expect(withNoClimb((m) => 40 + wander(m)).gainM).toBeLessThanOrEqual(2);
    const downhill = withNoClimb((m) => 200 - m / 30 + wander(m));
    expect(downhill.gainM).toBeLessThanOrEqual(2);
    expect(Math.abs(reverseCourse(downhill).gainM! - 100)).toBeLessThan(10);
  });

  it('has no profile or climb when the track has no heights', () => {
    const course = courseFromTrack(trackOf([lineOf(0, 0, 300, 0)]), 'Walk');
    expect(course).toMatchObject({ elevationProfile: null, gainM: null });
  });

  it('keeps the stops that the walk reached', () => {
    const [missed, reached] = lineOf(100, 300, 200, 10);
    const stops = [stopAt(0, 'Missed', missed!), stopAt(1, 'Reached', reached!)];
    const course = courseFromTrack(trackOf([lineOf(0, 0, 300, 0)]), 'Walk', stops);
    expect(course.stops).toEqual([stopAt(0, 'Reached', reached!)]);
  });

  it.each([[[]], [trackOf([lineOf(0, 0, 0, 0)])], [trackOf([lineOf(0, 0, 12, 0)])]])(
    'refuses a walk that went nowhere (%#)',
    (track) => expect(() => courseFromTrack(track, 'Walk')).toThrow('too short'),
  );
});

describe('a reversed course', () => {
  const [first, second] = lineOf(100, 0, 900, 100);
  const uphill = courseFromTrack(
    trackOf([lineOf(0, 0, 200, 0), lineOf(700, 0, 900, 0, 900, 400)], {}, (m) => m / 10),
    'Uphill',
    [stopAt(0, 'First', first!), stopAt(1, 'Second', second!)],
  );
  const downhill = reverseCourse(uphill);

  it('turns round its line, skips, stops and profile', () => {
    expect(downhill.geometry[0]).toEqual(uphill.geometry.at(-1));
    expect(downhill.geometry[downhill.skips[0]!]).toEqual(uphill.geometry[uphill.skips[0]! + 1]);
    expect(downhill.stops).toEqual([stopAt(0, 'Second', second!), stopAt(1, 'First', first!)]);
    expect(downhill.elevationProfile![0]!.distM).toBeCloseTo(0);
    expect(downhill.elevationProfile![0]!.eleM).toBeCloseTo(80, 0);
  });

  it('has its own climb and duration', () => {
    expect(uphill.gainM).toBeCloseTo(80, 0);
    expect(downhill.gainM).toBe(0);
    expect(uphill.estDurationS - downhill.estDurationS).toBeCloseTo(6 * uphill.gainM!);
  });

  it('is the original when reversed again', () => {
    const { elevationProfile: _, ...rest } = uphill;
    expect(reverseCourse(downhill)).toMatchObject(rest);
  });

  it('has no climb without a profile', () => {
    expect(reverseCourse({ ...uphill, elevationProfile: null }).gainM).toBeNull();
  });
});
