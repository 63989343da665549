import { getSystemErrorMap } from 'node:util';

import { messageOf, Refusal } from '../../src/core/refusal';

/** Awaits `work`, and turns its failure into one sentence: "Cannot read x: it is cut short." */
export async function explained<T>(action: string, work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (error) {
    const { errno = 0 } = error as NodeJS.ErrnoException;
    const cause = getSystemErrorMap().get(errno)?.[1] ?? messageOf(error).replace(/\.$/, '');
    throw new Refusal(`Cannot ${action}: ${cause}.`, { cause: error });
  }
}
