import { type LandKind, TILE_ZOOMS } from '../../../src/core/map/tileSchema';
import type { OsmPolygon } from '../osm';
import {
  isUnderground,
  lookUp,
  type MapFeature,
  ringAreaM2,
  tagTable,
  zoomSpanning,
} from './feature';

const SURFACES = tagTable<LandKind | 'water'>([
  ['water', 'natural=water waterway=riverbank waterway=dock landuse=reservoir landuse=basin'],
  ['water', 'leisure=swimming_pool'],
  ['cemetery', 'landuse=cemetery amenity=grave_yard'],
  ['wood', 'natural=wood landuse=forest'],
  ['scrub', 'natural=scrub natural=heath landuse=orchard landuse=vineyard'],
  ['wetland', 'natural=wetland'],
  ['sand', 'natural=sand natural=beach natural=shingle leisure=playground'],
  ['pitch', 'leisure=pitch leisure=track'],
  ['park', 'leisure=park leisure=common leisure=nature_reserve leisure=golf_course'],
  ['park', 'landuse=recreation_ground landuse=village_green'],
  ['grass', 'landuse=grass landuse=meadow natural=grassland'],
  ['garden', 'leisure=garden landuse=allotments'],
  ['farm', 'landuse=farmland'],
  ['campus', 'amenity=school amenity=college amenity=university amenity=hospital tourism=zoo'],
  ['works', 'landuse=railway landuse=industrial landuse=construction landuse=quarry'],
  ['plaza', 'highway=pedestrian highway=footway place=square'],
]);

/** Anything narrower than this on screen is noise. */
const LEAST_LAND_DP = 2.5;
const LEAST_BUILDING_DP = 4;

/** Land, water and buildings. The largest come first, so that what lies within is drawn on top. */
export function surfaceFeatures(polygons: readonly OsmPolygon[]): MapFeature[] {
  const found: { feature: MapFeature; areaM2: number }[] = [];
  for (const { tags, parts } of polygons) {
    const kind = (tags.building ?? 'no') === 'no' ? lookUp(SURFACES, tags) : 'building';
    if (!kind || isUnderground(tags)) continue;
    for (const part of parts) {
      const areaM2 = ringAreaM2(part[0]!);
      const { min, max } = TILE_ZOOMS.detail;
      const fromZoom =
        kind === 'building'
          ? Math.min(min + 1, Math.max(min, zoomSpanning(areaM2, LEAST_BUILDING_DP)))
          : Math.min(max, zoomSpanning(areaM2, LEAST_LAND_DP));
      const sort: Pick<MapFeature, 'layer' | 'properties'> =
        kind === 'building' || kind === 'water'
          ? { layer: kind, properties: {} }
          : { layer: 'land', properties: { kind } };
      const geometry = { type: 'Polygon' as const, coordinates: part };
      found.push({ areaM2, feature: { ...sort, geometry, fromZoom } });
    }
  }
  // Buildings keep their own order, which follows streets and so compresses better.
  const rank = ({ feature, areaM2 }: (typeof found)[number]): number =>
    feature.layer === 'building' ? 0 : areaM2;
  return found.sort((a, b) => rank(b) - rank(a)).map(({ feature }) => feature);
}
