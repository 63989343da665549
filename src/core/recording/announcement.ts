import type { Units } from '../model';

/** "Kilometer 3, pace 11 minutes 20." */
export function splitAnnouncement(units: Units, count: number, durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  const pace = `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}${seconds ? ` ${seconds}` : ''}`;
  return `${units === 'km' ? 'Kilometer' : 'Mile'} ${count}, pace ${pace}.`;
}
