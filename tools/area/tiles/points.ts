import polylabel from 'polylabel';

import type { HeightAt } from '../../../src/core/area/heights';
import { type LabelKind, TILE_ZOOMS } from '../../../src/core/map/tileSchema';
import type { Extract, Position, Tags } from '../osm';
import { lookUp, type MapFeature, nameOf, ringAreaM2, tagTable, zoomSpanning } from './feature';

interface Label {
  kind: LabelKind;
  /** The zoom from which it shows. With none, its size decides. */
  from?: number;
  /** Worth an icon even with no name. */
  nameless?: true;
}

const LABELS = tagTable<Label>([
  [{ kind: 'city', from: 8 }, 'place=city'],
  [{ kind: 'town', from: 9 }, 'place=town'],
  [{ kind: 'town', from: 10 }, 'place=village'],
  [{ kind: 'district', from: 11 }, 'place=suburb'],
  [{ kind: 'district', from: 12 }, 'place=quarter'],
  [{ kind: 'locality', from: 13 }, 'place=hamlet'],
  [{ kind: 'locality', from: 14 }, 'place=neighbourhood'],
  [{ kind: 'locality', from: 15 }, 'place=locality'],
  [{ kind: 'peak', from: 13 }, 'natural=peak natural=hill'],
  [{ kind: 'station', from: 14 }, 'railway=station railway=halt'],
  [{ kind: 'viewpoint', from: 15, nameless: true }, 'tourism=viewpoint'],
  [{ kind: 'water' }, 'natural=water landuse=reservoir'],
  [{ kind: 'park' }, 'leisure=park leisure=common leisure=nature_reserve leisure=garden'],
  [{ kind: 'park' }, 'natural=wood natural=heath landuse=forest landuse=meadow landuse=cemetery'],
  [{ kind: 'park' }, 'landuse=recreation_ground landuse=village_green leisure=golf_course'],
  [{ kind: 'landmark', from: 15 }, 'tourism=museum tourism=zoo historic=castle historic=manor'],
  [{ kind: 'landmark', from: 16 }, 'tourism=attraction historic=monument'],
  [{ kind: 'toilets', from: 15, nameless: true }, 'amenity=toilets'],
  [{ kind: 'tap', from: 16, nameless: true }, 'amenity=drinking_water'],
  [{ kind: 'playground', from: 16, nameless: true }, 'leisure=playground'],
  [{ kind: 'cafe', from: 16 }, 'amenity=cafe'],
  [{ kind: 'hospital', from: 16 }, 'amenity=hospital'],
  [{ kind: 'pub', from: 17 }, 'amenity=pub'],
  [{ kind: 'worship', from: 17 }, 'amenity=place_of_worship'],
]);

/** An area is named once it is this wide on screen. */
const NAMED_DP = { water: 24, other: 44 };
const LATEST_ZOOM = 17;
/** About ten metres. */
const LABEL_PRECISION = 1e-4;

function point(coordinates: Position): MapFeature['geometry'] {
  return { type: 'Point', coordinates };
}

function labelFeature(tags: Tags, label: Label, at: Position, from: number): MapFeature[] {
  const name = nameOf(tags);
  if (!name && (!label.nameless || tags.access === 'private')) return [];
  const fromZoom = Math.min(TILE_ZOOMS.detail.max, from);
  const properties = { kind: label.kind, name, from };
  return [{ layer: 'label', geometry: point(at), fromZoom, properties }];
}

/** Names, sights and single trees. */
export function pointFeatures({ nodes, polygons }: Extract, heightAt: HeightAt): MapFeature[] {
  const ofNodes = nodes.flatMap(({ tags, lat, lon }): MapFeature[] => {
    if (tags.natural === 'tree') {
      return [{ layer: 'tree', geometry: point([lon, lat]), fromZoom: 15, properties: {} }];
    }
    const label = lookUp(LABELS, tags);
    if (!label) return [];
    const features = labelFeature(tags, label, [lon, lat], label.from ?? 16);
    if (label.kind === 'peak' && features[0]) {
      const ele = /^-?\d+(\.\d+)?$/.test(tags.ele ?? '')
        ? Number(tags.ele)
        : heightAt({ lat, lon });
      if (ele !== null) features[0].properties.ele = Math.round(ele);
    }
    return features;
  });

  const ofPolygons = polygons.flatMap(({ tags, parts }) => {
    const label = lookUp(LABELS, tags);
    // A settlement is named at its node, which marks its heart and not its middle.
    if (!label || tags.place) return [];
    const areas = parts.map((part) => ringAreaM2(part[0]!));
    const areaM2 = Math.max(...areas);
    const [lon, lat] = polylabel(parts[areas.indexOf(areaM2)]!, LABEL_PRECISION);
    const bySize = zoomSpanning(areaM2, label.kind === 'water' ? NAMED_DP.water : NAMED_DP.other);
    const from = label.from ?? Math.min(LATEST_ZOOM, Math.max(10, Math.round(bySize)));
    return labelFeature(tags, label, [lon!, lat!], from);
  });
  return [...ofNodes, ...ofPolygons];
}
