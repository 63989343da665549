import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshView, useRecording, type LiveWalk } from '@state/recordingView';

/** The live walk, for the screen in front. Its clock ticks also between fixes, and without any. */
export function useLiveWalk(): LiveWalk | null {
  const live = useRecording((view) => view.live);
  const isTicking = useIsFocused() && live !== null;
  useEffect(() => {
    if (!isTicking) return;
    const ticker = setInterval(() => AppState.currentState !== 'background' && refreshView(), 1000);
    return () => clearInterval(ticker);
  }, [isTicking]);
  return live;
}
