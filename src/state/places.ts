import type { UseQueryResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';

import type { LatLon, Place } from '@core/model';
import { withDatabase } from '@data/database';
import { listPlaces, removePlace, writePlace } from '@data/places';

import { changed, useStored } from './stored';

export function usePlaces(): UseQueryResult<Place[]> {
  return useStored('places', [], () => withDatabase(listPlaces));
}

async function store(place: Place): Promise<void> {
  await withDatabase((db) => writePlace(db, place));
  changed('places');
}

export function savePlace(name: string, { lat, lon }: LatLon): Promise<void> {
  return store({ id: nanoid(), name, lat, lon });
}

export function renamePlace(place: Place, name: string): Promise<void> {
  return store({ ...place, name });
}

export async function deletePlace(id: string): Promise<void> {
  await withDatabase((db) => removePlace(db, id));
  changed('places');
}
