import { messageOf } from '@core/refusal';
import type { StoreAnswer } from '@state/subscription';
import { useRef, useState } from 'react';

type Progress = { step: 'idle' | 'waiting' | StoreAnswer } | { step: 'failed'; reason: string };

export interface StoreRequest {
  progress: Progress;
  send: (request: () => Promise<StoreAnswer>) => void;
  /** Stops waiting. The store cannot be recalled, and a purchase that it completes still counts. */
  cancel: () => void;
}

/** One request to the app store at a time, as a screen sees it. */
export function useStoreRequest(): StoreRequest {
  const [progress, setProgress] = useState<Progress>({ step: 'idle' });
  const awaited = useRef<Promise<StoreAnswer> | null>(null);

  function end(next: Progress): void {
    awaited.current = null;
    setProgress(next);
  }

  function send(request: () => Promise<StoreAnswer>): void {
    if (awaited.current) return;
    const answer = request();
    awaited.current = answer;
    setProgress({ step: 'waiting' });
    void answer
      .then(
        (step): Progress => ({ step }),
        (error): Progress => ({ step: 'failed', reason: messageOf(error) }),
      )
      .then((next) => awaited.current === answer && end(next));
  }

  return { progress, send, cancel: () => end({ step: 'idle' }) };
}
