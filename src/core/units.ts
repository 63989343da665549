import type { Units } from './model';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
const METRES_PER_FOOT = 0.3048;

/** A number and its unit, apart so that a screen can set them in different type. */
export interface Quantity {
  value: string;
  unit: string;
}

export function spell({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

/** "2.34 km" */
export function distanceIn(units: Units, metres: number, decimals = 2): Quantity {
  return { value: (metres / METRES_PER_UNIT[units]).toFixed(decimals), unit: units };
}

/** "42 m" or "138 ft" */
export function heightIn(units: Units, metres: number): Quantity {
  const [amount, unit] = units === 'km' ? [metres, 'm'] : [metres / METRES_PER_FOOT, 'ft'];
  return { value: String(Math.round(amount)), unit };
}

/** A way still to go: metres or feet when near, else kilometers or miles. */
export function nearDistanceIn(units: Units, metres: number): Quantity {
  const isNear = metres < (units === 'km' ? 999.5 : 300);
  return isNear ? heightIn(units, metres) : distanceIn(units, metres, 1);
}

/** "4:05" or "1:04:05" */
export function clockText(seconds: number): string {
  const whole = Math.round(seconds);
  const two = (n: number): string => String(n).padStart(2, '0');
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours > 0 ? `${hours}:${two(minutes)}` : minutes}:${two(whole % 60)}`;
}

/** "31 min" or "1 h 5 min" */
export function durationText(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "11:20 /km", or a dash over too short a distance for a pace to mean anything. */
export function paceIn(units: Units, seconds: number, metres: number): Quantity {
  const value = metres >= 10 ? clockText((seconds / metres) * METRES_PER_UNIT[units]) : '–';
  return { value, unit: `/${units}` };
}

/** "3.4 MB" */
export function sizeText(bytes: number): string {
  if (bytes < 999_500) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(2)} GB`;
}
