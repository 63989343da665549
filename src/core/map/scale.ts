import type { Units } from '../model';
import { METRES_PER_UNIT } from '../units';
import { metresPerDp, type View } from './view';

const LONGEST_BAR_DP = 84;
const SMALL_UNITS = { km: { name: 'm', perUnit: 1000 }, mi: { name: 'ft', perUnit: 5280 } };

function roundBelow(amount: number): number {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * ([5, 2].find((step) => step * power <= amount) ?? 1);
}

/** The longest bar of a round length that fits. */
export function scaleBar(view: View, units: Units): { widthDp: number; text: string } {
  const longest = (metresPerDp(view) * LONGEST_BAR_DP) / METRES_PER_UNIT[units];
  const { name, perUnit } = longest >= 1 ? { name: units, perUnit: 1 } : SMALL_UNITS[units];
  const amount = roundBelow(longest * perUnit);
  return { widthDp: (LONGEST_BAR_DP * amount) / (longest * perUnit), text: `${amount} ${name}` };
}
