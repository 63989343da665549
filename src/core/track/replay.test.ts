import { lineOf, ORIGIN, trackOf } from '../../../testing/courses';
import { metresBetween } from '../geo/measure';
import { replayOf } from './replay';

const eastM = ({ at }: { at: typeof ORIGIN }) => metresBetween(ORIGIN, at);

describe('a replay', () => {
  const gait = { speedMps: 1, rests: [{ atM: 100, seconds: 600 }] };
  const replay = replayOf(
    trackOf([lineOf(0, 0, 200, 0), lineOf(1000, 0, 1200, 0)], gait, (m) => m / 10),
  );

  it('lasts as long as the walker moved', () => {
    expect(replay.durationS).toBeGreaterThanOrEqual(400);
    expect(replay.durationS).toBeLessThanOrEqual(404);
  });

  it('moves place, distance, height and pace together between points', () => {
    const moment = replay.momentAt(151);
    expect(eastM(moment)).toBeCloseTo(151, 1);
    expect(moment.distanceM).toBeCloseTo(151, 1);
    expect(moment.ele).toBeCloseTo(15, 0);
    expect(moment.lately.metres / moment.lately.seconds).toBeCloseTo(1, 2);
  });

  it('never shows the walker on skipped ground', () => {
    const places = Array.from({ length: 200 }, (_, i) => eastM(replay.momentAt(190 + i / 10)));
    expect(places.filter((m) => m > 200.1 && m < 999.9)).toEqual([]);
    expect(places.at(-1)).toBeGreaterThan(1000);
  });

  it('begins at the start and ends at the end', () => {
    expect(replay.momentAt(0)).toMatchObject({ at: ORIGIN, distanceM: 0 });
    expect(eastM(replay.momentAt(replay.durationS))).toBeCloseTo(1200, 1);
    expect(replay.momentAt(replay.durationS).distanceM).toBeCloseTo(400, 1);
  });

  it('finds the time at which a distance was passed', () => {
    expect(replay.secondsAt(50)).toBeCloseTo(50, 1);
    expect(replay.momentAt(replay.secondsAt(333)).distanceM).toBeCloseTo(333, 5);
  });
});
