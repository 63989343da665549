import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { openLocationSettings, type LocationBlock } from '@lib/locationAccess';
import { attempt } from '@state/notices';
import { startWalk, useRecording, type WalkRequest } from '@state/recording';
import { ConfirmDialog } from '@ui/ConfirmDialog';

import { ACCESS_ADVICE } from './accessAdvice';
import { SourceDialog } from './previewTools';

type Question =
  | { about: 'source'; request: WalkRequest }
  | { about: 'liveWalk' }
  | { about: 'access'; block: LocationBlock };

interface WalkStarter {
  start: (request?: WalkRequest) => void;
  starting: boolean;
  /** Render this: it holds whatever must be explained before the walk can start. */
  dialog: ReactElement | null;
}

const openLiveWalk = (): void => router.navigate('/live');

/** Starts a walk and opens Live Walk, or explains what stands in the way. */
export function useStartWalk(): WalkStarter {
  const [question, ask] = useState<Question | null>(null);
  const [starting, setStarting] = useState(false);
  const busy = useRef(false);

  async function begin(request: WalkRequest): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    ask(null);
    setStarting(true);
    const outcome = await attempt(() => startWalk(request));
    busy.current = false;
    setStarting(false);
    if (outcome === 'started') openLiveWalk();
    else if (outcome === 'alreadyLive') ask({ about: 'liveWalk' });
    else if (outcome) ask({ about: 'access', block: outcome });
  }

  function start(request: WalkRequest = {}): void {
    if (busy.current) return;
    if (useRecording.getState().live) ask({ about: 'liveWalk' });
    else if (SourceDialog) ask({ about: 'source', request });
    else void begin(request);
  }

  const frame = { visible: true, onDismiss: () => ask(null) };
  let dialog: ReactElement | null = null;
  if (question?.about === 'source' && SourceDialog)
    dialog = (
      <SourceDialog
        course={question.request.course}
        onChosen={() => void begin(question.request)}
        onDismiss={frame.onDismiss}
      />
    );
  if (question?.about === 'liveWalk')
    dialog = (
      <ConfirmDialog
        {...frame}
        title="A walk is under way"
        text="Finish that walk before you start another."
        confirmLabel="Go to walk"
        onConfirm={openLiveWalk}
      />
    );
  if (question?.about === 'access')
    dialog = (
      <ConfirmDialog
        {...frame}
        {...ACCESS_ADVICE[question.block]}
        confirmLabel="Open settings"
        onConfirm={() => void attempt(() => openLocationSettings(question.block))}
      />
    );
  return { start, starting, dialog };
}
