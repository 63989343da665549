import Papa from 'papaparse';

import type { Fix } from '../recording/events';
import { Refusal } from '../refusal';

const COLUMNS = ['t', 'lat', 'lon', 'ele', 'accuracyM', 'speedMps'] as const;
const REQUIRED = ['t', 'lat', 'lon'] as const;
type Column = (typeof COLUMNS)[number];

/** Eleven days at one fix a second. */
const MOST_FIXES = 1_000_000;
/** The header may stand under a title or a few notes. */
const HEADER_WITHIN_LINES = 20;
/** Loggers that report no accuracy are taken for an ordinary phone under trees. */
const USUAL_ACCURACY_M = 10;
const SEPARATORS = [',', ';', '\t', '|'];
const NO_VALUE = /^(|-|na|n\/a|#n\/a|nan|null|none|\\n)$/i;
const NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

interface Header {
  line: number;
  delimiter: string;
  names: string[];
}

function nameOf(cell: string): string {
  return cell.replace(/[\s_"]/g, '').toLowerCase();
}

function findHeader(text: string): Header {
  const lines = text.split(/\r\n?|\n/, HEADER_WITHIN_LINES);
  for (const [line, row] of lines.entries())
    for (const delimiter of SEPARATORS) {
      const names = row.split(delimiter).map(nameOf);
      if (REQUIRED.every((column) => names.includes(column))) return { line, delimiter, names };
    }
  throw new Refusal(`There is no header naming t, lat and lon. Expected: ${COLUMNS.join(',')}`);
}

function readCell(cell: string, column: Column, line: number): number | null {
  const text = cell.trim();
  if (NO_VALUE.test(text)) return null;
  const value = NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!Number.isFinite(value))
    throw new Refusal(`Line ${line}: ${column} is “${text.slice(0, 40)}”, which is not a number.`);
  // Also catches "1,238" and the "1.58E+12" that a spreadsheet makes of a time.
  if (column === 't' && (/,|e/i.test(text) || Math.abs(value) > 1e14))
    throw new Refusal(`Line ${line}: t is “${text}”. Write it as milliseconds, in plain digits.`);
  return value;
}

function readFix(row: string[], places: number[], line: number): Fix {
  const [t, lat, lon, ele, accuracyM, speedMps] = COLUMNS.map((column, i) => {
    const value = readCell(row[places[i]!] ?? '', column, line);
    if (value === null && i < REQUIRED.length)
      throw new Refusal(`Line ${line}: ${column} has no value.`);
    return value;
  }) as [number, number, number, number | null, number | null, number | null];
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180)
    throw new Refusal(`Line ${line}: ${lat}, ${lon} is not a latitude and longitude in degrees.`);
  return {
    t,
    lat,
    lon,
    accuracyM: accuracyM ?? USUAL_ACCURACY_M,
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
    altitudeM: ele,
  };
}

/** Times in seconds would pass for a walk a thousand times as fast, and measure nothing. */
function checkClock(fixes: Fix[]): void {
  const gaps = fixes.slice(1).map((fix, i) => Math.abs(fix.t - fixes[i]!.t));
  if (gaps.length >= 5 && gaps.filter((gap) => gap < 40).length > 0.9 * gaps.length)
    throw new Refusal('The fixes are under 40 ms apart. Is t in seconds? It must be milliseconds.');
}

/** Reads CSV with the columns t, lat and lon, and optionally ele, accuracyM and speedMps. */
export function readTrace(text: string): Fix[] {
  const { line, delimiter, names } = findHeader(text);
  const places = COLUMNS.map((column) => names.indexOf(nameOf(column)));
  const twice = COLUMNS.find((column, i) => names.lastIndexOf(nameOf(column)) !== places[i]);
  if (twice) throw new Refusal(`The header names ${twice} twice.`);

  const body = text.split(/\r\n?|\n/).slice(line + 1);
  const { data, errors } = Papa.parse<string[]>(body.join('\n'), { delimiter, newline: '\n' });
  if (errors[0])
    throw new Refusal(`Line ${line + 2 + (errors[0].row ?? 0)}: ${errors[0].message}.`);

  const fixes: Fix[] = [];
  for (const [i, row] of data.entries()) {
    if (row.every((cell) => cell.trim() === '') || row[0]!.startsWith('#')) continue;
    if (row.slice(names.length).some((cell) => cell.trim() !== ''))
      throw new Refusal(`Line ${line + 2 + i} has more values than the header has columns.`);
    if (fixes.push(readFix(row, places, line + 2 + i)) > MOST_FIXES)
      throw new Refusal(`A trace can have at most ${MOST_FIXES} fixes.`);
  }
  if (fixes.length === 0) throw new Refusal('There are no fixes under the header.');
  checkClock(fixes);
  return fixes;
}
