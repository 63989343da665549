/** Reading what people type. A reading is the clean value, or a sentence naming what is wrong. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

export const MAX_NAME_LENGTH = 80;

/** Takes a point or a comma as the decimal mark, and refuses "1,000", which could be either. */
export function readNumber(text: string): Reading<number> {
  const plain = text.normalize('NFKC').trim();
  if (plain === '') return { problem: 'Enter a number.' };
  if (/^[1-9]\d{0,2},\d{3}$/.test(plain))
    return { problem: `“${plain}” could mean two numbers. Use a point for decimals, or no comma.` };
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(plain))
    return { problem: 'Use digits only, such as 30 or 2.5.' };
  return { value: Number(plain.replace(',', '.')) };
}

export function readName(text: string): Reading<string> {
  const value = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (value === '') return { problem: 'Enter a name.' };
  if ([...value].length > MAX_NAME_LENGTH)
    return { problem: `A name can have at most ${MAX_NAME_LENGTH} characters.` };
  return { value };
}
