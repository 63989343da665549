import { useIsFocused } from 'expo-router';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Each page costs a WebGL context and tens of megabytes. Two make going back a screen instant. */
const PAGES_KEPT = 2;

/** The mounted maps, the most recently seen first. */
const useSeenMaps = create<string[]>(() => []);

function putFirst(id: string): void {
  useSeenMaps.setState((ids) => [id, ...ids.filter((other) => other !== id)], true);
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this map is on screen, and whether it is worth a page of its own. */
export function useAttention(): { watched: boolean; kept: boolean } {
  const id = useId();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const recent = useSeenMaps((ids) => ids.slice(0, PAGES_KEPT).includes(id));

  useEffect(() => {
    if (focused) putFirst(id);
  }, [focused, id]);
  useEffect(
    () => () => useSeenMaps.setState((ids) => ids.filter((other) => other !== id), true),
    [id],
  );
  return { watched: focused && inFront, kept: focused || recent };
}
