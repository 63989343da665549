import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { BUNDLED_AREA } from '@core/area/bundled';
import type { LatLon, Place } from '@core/model';
import { usePlaces } from '@state/places';
import { cancelSearch } from '@state/planning';
import { placeAt, refreshPosition, startOf, useStart, type Start } from '@state/planningStart';

const NO_PLACES: Place[] = [];
const HINT = 'Long-press the map to move it';
const TROUBLES = { denied: 'Location is off', unavailable: 'No location found' };

interface PlanStart {
  start: Start;
  /** The start is the walker's position, which is still being found. */
  awaited: boolean;
  /** The start in words, and a line under them. */
  name: string;
  note: string;
  /** The saved place that the start is at. */
  place: Place | undefined;
  places: Place[];
  position: LatLon | null;
}

/** Where Plan starts from. It keeps the walker's position fresh while Plan is in view. */
export function usePlanStart(): PlanStart {
  const state = useStart();
  const places = usePlaces().data ?? NO_PLACES;
  useFocusEffect(
    useCallback(() => {
      refreshPosition();
      const returns = AppState.addEventListener('change', (to) => {
        if (to === 'active') refreshPosition();
      });
      return () => {
        returns.remove();
        cancelSearch();
      };
    }, []),
  );

  const { chosen, position, locating } = state;
  const start = startOf(state);
  const place = placeAt(places, start);
  const awaited = !chosen && (locating || position === null);
  const names = { position: 'my location', pin: 'the pin', bundled: BUNDLED_AREA.name };
  const trouble = !chosen && typeof position === 'string' ? `${TROUBLES[position]}. ` : '';
  return {
    start,
    awaited,
    name: awaited ? names.position : (place?.name ?? names[start.kind]),
    note: awaited || locating ? 'Finding your location…' : trouble + HINT,
    place,
    places,
    position: typeof position === 'object' ? position : null,
  };
}
