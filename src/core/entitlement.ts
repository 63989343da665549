import type { Entitlement } from './model';

export const FREE_WALKS = 5;

export interface SaveAllowance {
  unlimited: boolean;
  saved: number;
  /** How many more walks can be saved: Infinity with a subscription. */
  left: number;
}

/** Only the App Store gives an expiry. Without one, a subscription lasts until its store denies it. */
export function isUnlimited(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.unlimited) return false;
  return entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now;
}

export function saveAllowance(
  entitlement: Entitlement | null,
  saved: number,
  now: Date,
): SaveAllowance {
  const unlimited = isUnlimited(entitlement, now);
  return { unlimited, saved, left: unlimited ? Infinity : Math.max(0, FREE_WALKS - saved) };
}

export function allowanceText({ unlimited, saved }: SaveAllowance): string {
  if (unlimited) return 'Unlimited saved walks';
  if (saved > FREE_WALKS) return `${saved} walks saved; the free plan holds ${FREE_WALKS}`;
  return `${saved} of ${FREE_WALKS} free walks saved`;
}
