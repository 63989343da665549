export const WALKING_MPS = 1.3;
export const SECONDS_PER_METRE_CLIMBED = 6;

export function estimateDurationS(lengthM: number, gainM: number | null): number {
  return lengthM / WALKING_MPS + SECONDS_PER_METRE_CLIMBED * (gainM ?? 0);
}
