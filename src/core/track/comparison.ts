import type { Units, Walk } from '../model';
import { clockText, distanceIn, heightIn, paceIn, spell } from '../units';

/** Within this share of each other, two walks are the same walk and their times can be compared. */
const SAME_DISTANCE = 0.05;
const SAME_TIME_S = 5;

type Figures = Pick<Walk, 'distanceM' | 'movingTimeS' | 'gainM'>;

interface Comparison {
  verdict: string;
  rows: { label: string; now: string; before: string }[];
}

function verdictOn(walk: Figures, original: Figures, units: Units): string {
  const furtherM = walk.distanceM - original.distanceM;
  if (Math.abs(furtherM) > SAME_DISTANCE * original.distanceM) {
    const gap = spell(distanceIn(units, Math.abs(furtherM)));
    return `${gap} ${furtherM > 0 ? 'longer' : 'shorter'} than the original`;
  }
  const laterS = Math.round(walk.movingTimeS) - Math.round(original.movingTimeS);
  if (Math.abs(laterS) < SAME_TIME_S) return 'As fast as the original';
  return `${clockText(Math.abs(laterS))} ${laterS > 0 ? 'slower' : 'faster'} than the original`;
}

export function compareWalks(walk: Figures, original: Figures, units: Units): Comparison {
  const row = (label: string, text: (figures: Figures) => string): Comparison['rows'][number] => ({
    label,
    now: text(walk),
    before: text(original),
  });
  return {
    verdict: verdictOn(walk, original, units),
    rows: [
      row('Distance', ({ distanceM }) => spell(distanceIn(units, distanceM))),
      row('Moving time', ({ movingTimeS }) => clockText(movingTimeS)),
      row('Pace', ({ movingTimeS, distanceM }) => spell(paceIn(units, movingTimeS, distanceM))),
      row('Climb', ({ gainM }) => spell(heightIn(units, gainM))),
    ],
  };
}
