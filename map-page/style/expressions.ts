import type { ExpressionSpecification } from 'maplibre-gl';

import type { LabelKind, LandKind, WayKind } from '../../src/core/map/tileSchema';

export type Expression = ExpressionSpecification;
type Kind = LandKind | WayKind | LabelKind | 'river' | 'shadow';

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** A value for each of some zooms, and between them a curve that suits widths on the ground. */
export function byZoom(...stops: [zoom: number, value: number | Expression][]): Expression {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()] as Expression;
}

export function isKind(...kinds: Kind[]): Expression {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

export function byKind<Value>(values: Partial<Record<Kind, Value>>, otherwise: Value): Expression {
  return ['match', ['get', 'kind'], ...Object.entries(values).flat(), otherwise] as never;
}
