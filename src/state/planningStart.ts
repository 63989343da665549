import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { BUNDLED_AREA } from '@core/area/bundled';
import type { LatLon, Place } from '@core/model';
import { isInReadyArea } from '@data/areaPackages';
import { currentPosition } from '@lib/location';

import { useStored } from './stored';

/** A saved place is a pin that has a name. */
export interface Start {
  kind: 'position' | 'pin' | 'bundled';
  at: LatLon;
}

type Position = Awaited<ReturnType<typeof currentPosition>>;

interface StartState {
  /** Null leaves the start with the walker. */
  chosen: Start | null;
  /** Null until the first answer. */
  position: Position | null;
  locating: boolean;
}

export const BUNDLED_START: Start = { kind: 'bundled', at: BUNDLED_AREA.centre };
/** After this long the walker may well be somewhere else. */
const POSITION_KEEPS_MS = 120_000;

export const useStart = create<StartState>(() => ({
  chosen: null,
  position: null,
  locating: false,
}));

let pending: Promise<Position> | null = null;
let locatedAt = 0;

export function startOf({ chosen, position }: StartState): Start {
  if (chosen) return chosen;
  return position && typeof position === 'object'
    ? { kind: 'position', at: position }
    : BUNDLED_START;
}

export function placeAt(places: readonly Place[], { at }: Start): Place | undefined {
  return places.find(({ lat, lon }) => lat === at.lat && lon === at.lon);
}

function locate(ask: boolean): Promise<Position> {
  // Trying again after a failure is done quietly, and holds up no search.
  if (ask || typeof useStart.getState().position === 'object')
    useStart.setState({ locating: true });
  pending ??= currentPosition({ ask }).then((position) => {
    pending = null;
    locatedAt = Date.now();
    useStart.setState({ position, locating: false });
    return position;
  });
  return pending;
}

/** For when Plan comes into view. Only the first time may the system ask for permission. */
export function refreshPosition(): void {
  const { position } = useStart.getState();
  if (typeof position === 'string' || Date.now() - locatedAt > POSITION_KEEPS_MS)
    void locate(position === null);
}

export function chooseStart(chosen: Start): void {
  useStart.setState({ chosen });
}

/** Without a position the start stays where it was. So does one chosen in the meantime. */
export async function startAtPosition(): Promise<Position> {
  const { chosen } = useStart.getState();
  const position = await locate(true);
  if (typeof position === 'object' && useStart.getState().chosen === chosen)
    useStart.setState({ chosen: null });
  return position;
}

/** The start, once a position that it depends on has arrived. */
export function settledStart(): Promise<Start> {
  return new Promise((resolve) => {
    const check = (state: StartState): void => {
      if (state.locating && !state.chosen) return;
      stopListening();
      resolve(startOf(state));
    };
    const stopListening = useStart.subscribe(check);
    check(useStart.getState());
  });
}

export function useIsInReadyArea({ lat, lon }: LatLon): UseQueryResult<boolean> {
  return useStored('areas', ['holds', lat, lon], () => isInReadyArea({ lat, lon }));
}
