import type { ProfilePoint } from '../model';

/** The least range of heights that a chart spans, so that level ground looks level. */
const LEAST_SPAN_M = 25;
const MOST_POINTS = 240;

export interface ProfileOutline {
  /** SVG path data in a box 1000 wide and 100 tall: the ground's line, and the area under it. */
  line: string;
  area: string;
  lowM: number;
  highM: number;
  lengthM: number;
}

export function profileOutline(profile: readonly ProfilePoint[]): ProfileOutline {
  let [lowM, highM] = [Infinity, -Infinity];
  for (const { eleM } of profile) {
    if (eleM < lowM) lowM = eleM;
    if (eleM > highM) highM = eleM;
  }
  const lengthM = profile[profile.length - 1]?.distM ?? 0;
  const spanM = Math.max(LEAST_SPAN_M, highM - lowM);
  const stride = Math.ceil(profile.length / MOST_POINTS);
  const corners = profile
    .filter((_, i) => i % stride === 0 || i === profile.length - 1)
    .map(({ distM, eleM }) => {
      const [x, y] = [(1000 * distM) / (lengthM || 1), 84 - (78 * (eleM - lowM)) / spanM];
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
  const line = `M${corners.join('L')}`;
  return { line, area: `${line}V100H0Z`, lowM, highM, lengthM };
}
