import { messageOf, Refusal } from '@core/refusal';
import { create } from 'zustand';

/** The one short message on show. */
export const useNotice = create<{ notice: { text: string } | null }>(() => ({ notice: null }));

export function notify(text: string): void {
  useNotice.setState({ notice: { text } });
}

export function dismissNotice(): void {
  useNotice.setState({ notice: null });
}

/** Runs what a tap asked for. A failure is shown to the user, and the result is then undefined. */
export async function attempt<T>(action: () => Promise<T>): Promise<T | undefined> {
  try {
    return await action();
  } catch (error) {
    notify(error instanceof Refusal ? error.message : `That did not work: ${messageOf(error)}`);
    return undefined;
  }
}
