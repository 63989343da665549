import { bboxOf } from '../../../src/core/geo/bounds';
import type { LatLon } from '../../../src/core/model';
import type { Extract, Position } from '../osm';
import { indexByBbox, indexSpans, type Span } from './lineIndex';
import { areParallel, middleOf, type Segment } from './segments';
import { type Ground, groundsOf, isLoud, isShore } from './tagRules';

/** What a walker has around them on a segment. */
export interface Setting {
  green: boolean;
  waterside: boolean;
  carPark: boolean;
  enclosed: boolean;
  /** Runs along a main road, as its pavement does. */
  roadside: boolean;
}

const WATERSIDE_M = 30;
const ROADSIDE_M = 16;

const pointAt = ([lon, lat]: Position): LatLon => ({ lat, lon });
const spansOf = (line: Position[]): Span[] =>
  line.slice(1).map((to, i) => ({ from: pointAt(line[i]!), to: pointAt(to) }));

/** By the even-odd rule, which takes care of holes. */
function isInside({ lat, lon }: LatLon, rings: Position[][]): boolean {
  let inside = false;
  for (const ring of rings)
    for (let i = 1; i < ring.length; i++) {
      const [a, b] = [ring[i - 1]!, ring[i]!];
      if (a[1] > lat !== b[1] > lat && lon < a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1]))
        inside = !inside;
    }
  return inside;
}

export function surroundingsOf({ polygons, ways }: Extract): (segment: Segment) => Setting {
  const plots = polygons.flatMap(({ tags, parts }) => {
    const grounds = groundsOf(tags);
    return grounds.length > 0 ? parts.map((rings) => ({ grounds, rings })) : [];
  });
  const plotsNear = indexByBbox(plots, ({ rings }) => bboxOf(rings[0]!.map(pointAt)));
  const shores = [
    ...plots.filter(({ grounds }) => grounds.includes('water')).flatMap(({ rings }) => rings),
    ...ways.filter(({ tags }) => isShore(tags)).map(({ coords }) => coords),
  ];
  const shoresNear = indexSpans(shores.flatMap(spansOf));
  const roads = ways.filter(({ tags }) => isLoud(tags));
  const roadsNear = indexSpans(roads.flatMap(({ coords }) => spansOf(coords)));

  return (segment) => {
    const middle = middleOf(segment);
    const around = plotsNear(bboxOf([middle])).filter(({ rings }) => isInside(middle, rings));
    const isIn = (ground: Ground) => around.some(({ grounds }) => grounds.includes(ground));
    const { roofed, mainRoad, thoroughfare } = segment.rule;
    const roadside = roadsNear(middle, ROADSIDE_M).some(({ span }) => areParallel(span, segment));
    return {
      green: !roofed && isIn('green'),
      waterside: !roofed && shoresNear(middle, WATERSIDE_M).length > 0,
      carPark: isIn('carPark'),
      enclosed: !thoroughfare && isIn('enclosed'),
      roadside: roadside && !mainRoad,
    };
  };
}
