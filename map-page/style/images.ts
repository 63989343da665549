import {
  mdiBank,
  mdiBinoculars,
  mdiCoffee,
  mdiGlassMugVariant,
  mdiHandsPray,
  mdiHospital,
  mdiHumanMaleFemale,
  mdiSeesaw,
  mdiTrain,
  mdiTriangle,
  mdiWater,
} from '@mdi/js';
import type { Map as MapLibre } from 'maplibre-gl';

import { ARROW_DP, ARROW_PATH, BLANK, GRID_DP } from '../../src/core/map/looks';
import type { SpotKind } from '../../src/core/map/tileSchema';
import { type Shade, TONES } from './tones';

const PIXEL_RATIO = 3;
const SPOT_DP = 20;
const ICON_UNITS = 24;

const ICONS: Record<SpotKind, string> = {
  peak: mdiTriangle,
  viewpoint: mdiBinoculars,
  station: mdiTrain,
  cafe: mdiCoffee,
  pub: mdiGlassMugVariant,
  toilets: mdiHumanMaleFemale,
  tap: mdiWater,
  playground: mdiSeesaw,
  landmark: mdiBank,
  worship: mdiHandsPray,
  hospital: mdiHospital,
};

type Pen = CanvasRenderingContext2D;

function paintGrid(pen: Pen, shade: Shade): void {
  pen.fillStyle = BLANK[shade].grid;
  pen.fillRect(0, 0, GRID_DP, 2 / 3);
  pen.fillRect(0, 0, 2 / 3, GRID_DP);
}

function paintArrow(pen: Pen): void {
  pen.lineCap = pen.lineJoin = 'round';
  for (const [color, width] of [
    ['#1A1712', 4.8],
    ['#FFFFFF', 2.4],
  ] as const) {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    pen.stroke(new Path2D(ARROW_PATH));
  }
}

function paintSpot(pen: Pen, shade: Shade, kind: SpotKind): void {
  const tones = TONES[shade];
  const scale = (kind === 'peak' ? 10 : 14) / ICON_UNITS;
  pen.translate(SPOT_DP / 2, SPOT_DP / 2);
  pen.scale(scale, scale);
  pen.translate(-ICON_UNITS / 2, -ICON_UNITS / 2);
  const icon = new Path2D(ICONS[kind]);
  pen.strokeStyle = tones.halo;
  pen.lineJoin = 'round';
  pen.lineWidth = 3 / scale;
  pen.stroke(icon);
  pen.fillStyle = { station: tones.station, tap: tones.waterName }[kind as string] ?? tones.spot;
  pen.fill(icon);
}

/** Images are named `shade/name`, and painted when the style first asks for them. */
export function paintImage(map: MapLibre, id: string): void {
  const [shade, name] = id.split('/') as [Shade, SpotKind | 'grid' | 'arrow'];
  const side = PIXEL_RATIO * (name === 'grid' ? GRID_DP : name === 'arrow' ? ARROW_DP : SPOT_DP);
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.scale(PIXEL_RATIO, PIXEL_RATIO);
  if (name === 'grid') paintGrid(pen, shade);
  else if (name === 'arrow') paintArrow(pen);
  else paintSpot(pen, shade, name);
  map.addImage(id, pen.getImageData(0, 0, side, side), { pixelRatio: PIXEL_RATIO });
}
