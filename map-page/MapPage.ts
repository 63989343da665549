import { type GeoJSONSource, Map as MapLibre } from 'maplibre-gl';

import type { Redraw } from '../src/core/map/drawing';
import { cursorPin, fixedPins, type Pin } from '../src/core/map/looks';
import type { AppMessage } from '../src/core/map/messages';
import type { MapTheme } from '../src/core/map/scene';
import { grabSelection } from '../src/core/map/selection';
import { Stage } from '../src/core/map/stage';
import {
  FIRST_VIEW,
  freeMiddle,
  MAX_ZOOM,
  MIN_ZOOM,
  type Pixel,
  pixelOf,
  placeAt,
  type Size,
  type View,
} from '../src/core/map/view';
import { tell } from './bridge';
import { areaFeatures, collection, NOTHING_DRAWN, pieceFeature, pinFeature } from './features';
import { Overlay } from './overlay';
import { paintImage } from './style/images';
import { type DrawnSource, mapStyle } from './style/style';
import { watchTouches } from './touches';

const GLIDE_MS = 450;
/** Following every twitch of a standing walker would keep the screen drawing for nothing. */
const LEAST_SHIFT_DP = 2;
/** A third pixel to the dp is hard to see, and more than doubles the drawing. */
const MAX_PIXEL_RATIO = 2.5;

/** Keeps MapLibre and the overlay in step with what the app says. */
export class MapPage {
  private readonly stage = new Stage();
  private readonly map: MapLibre;
  private readonly overlay: Overlay;
  /** Messages wait here while MapLibre takes in its first style. */
  private early: AppMessage[] | null = [];
  private pins: Pin[] = [];
  private touched = false;
  private aimDue = false;

  constructor(
    private readonly container: HTMLElement,
    private theme: MapTheme,
  ) {
    const map = (this.map = new MapLibre({
      container,
      style: mapStyle(theme, NOTHING_DRAWN),
      zoom: FIRST_VIEW.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      pixelRatio: Math.min(MAX_PIXEL_RATIO, devicePixelRatio),
      attributionControl: false,
      renderWorldCopies: false,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      keyboard: false,
      validateStyle: false,
      maxTileCacheSize: 40,
      fadeDuration: 150,
    }));
    map.touchZoomRotate.disableRotation();
    map.getCanvas().tabIndex = -1;
    this.overlay = new Overlay(container);

    map.on('styleimagemissing', ({ id }) => paintImage(map, id));
    map.on('webglcontextlost', () => tell({ type: 'lost' }));
    map.on('resize', () => this.aim(false));
    map.on('movestart', ({ originalEvent }) => {
      delete document.body.dataset.view;
      if (originalEvent) tell({ type: 'userMove' });
    });
    map.on('move', ({ originalEvent }) => {
      if (originalEvent) this.stage.userMovedTo(this.view());
      this.overlay.place(this.view(), this.size(), this.theme);
    });
    map.on('moveend', () => {
      const [view, size] = [this.view(), this.size()];
      // A hidden page has no size, and so no middle.
      if (size.width === 0) return;
      const centre = placeAt(freeMiddle(size, this.stage.padding), view, size);
      tell({ type: 'rested', centre, zoom: view.zoom });
    });
    // Browser tests read this to learn that the map is at rest, and where.
    map.on('idle', () => (document.body.dataset.view = JSON.stringify(this.view())));
    // A tile proves that the worker runs. `load` waits for a lull that a walk may never give it.
    const tiles = map.on('sourcedata', ({ tile }) => {
      if (!tile) return;
      tiles.unsubscribe();
      tell({ type: 'drawn' });
    });
    void map.once('style.load', () => {
      const early = this.early ?? [];
      this.early = null;
      this.hear(early);
    });
    watchTouches(map, {
      touching: (down) => {
        this.touched = down;
        if (!down && this.aimDue) this.aim(true);
      },
      tap: (pixel) => {
        const at = placeAt(pixel, this.view(), this.size());
        tell({ type: 'press', at, lineId: this.stage.drawing.lineAt(at, this.view()) });
      },
      hold: (pixel) => tell({ type: 'longPress', at: placeAt(pixel, this.view(), this.size()) }),
      grab: (pixel) => this.grab(pixel),
    });
  }

  hear(messages: AppMessage[]): void {
    if (this.early) return void (this.early = this.early.concat(messages));
    const { stage, overlay, map } = this;
    const hadCoverage = stage.coverage !== null;
    const redraw = stage.apply(messages);
    const told = (...types: AppMessage['type'][]): boolean =>
      messages.some(({ type }) => types.includes(type));
    const theme = (this.theme = stage.theme ?? this.theme);

    if (told('theme')) this.restyle();
    else {
      this.redrawLines(redraw);
      if (told('coverage', 'shapes')) {
        void this.source('areas').setData(collection(areaFeatures(stage.coverage, stage.shapes)));
      }
    }
    if (told('tilesChanged') || (hadCoverage && told('coverage'))) {
      for (const id of ['detail', 'overview']) map.refreshTiles(id);
    }
    if (told('takesTaps')) map.doubleClickZoom[stage.takesTaps ? 'disable' : 'enable']();
    if (told('theme', 'markers', 'lineStyle', 'linePoints', 'lineGone')) this.redrawPins();
    if (told('theme', 'cursor')) {
      overlay.setPins('cursor', stage.cursor ? [cursorPin(stage.cursor, theme)] : []);
    }
    if (told('theme', 'walker')) overlay.setWalker(stage.walker, theme);
    overlay.selection = stage.selection;
    overlay.setPadding(stage.padding);
    if (told('camera', 'padding')) {
      this.aim(!messages.some((message) => message.type === 'camera' && !message.glide));
    }
    overlay.place(this.view(), this.size(), theme);
  }

  private view(): View {
    const { lat, lng } = this.map.getCenter();
    return { centre: { lat, lon: lng }, zoom: this.map.getZoom() };
  }

  private size(): Size {
    return { width: this.container.clientWidth, height: this.container.clientHeight };
  }

  private source(id: DrawnSource): GeoJSONSource {
    return this.map.getSource<GeoJSONSource>(id)!;
  }

  private restyle(): void {
    const { stage, theme } = this;
    const lines = stage.drawing.pieces().map((piece) => pieceFeature(piece, theme));
    const drawn = {
      lines: collection(lines),
      areas: collection(areaFeatures(stage.coverage, stage.shapes)),
      pins: collection(this.pins.map(pinFeature)),
    };
    this.map.setStyle(mapStyle(theme, drawn), { validate: false });
    this.overlay.setTheme(theme);
  }

  private redrawLines({ gone, fresh }: Redraw): void {
    if (gone.length + fresh.length === 0) return;
    const add = fresh.map((piece) => pieceFeature(piece, this.theme));
    void this.source('lines').updateData({ remove: gone, add });
  }

  private redrawPins(): void {
    const pins = fixedPins(this.stage, this.theme);
    if (JSON.stringify(pins) === JSON.stringify(this.pins)) return;
    this.pins = pins;
    this.overlay.setPins('fixed', pins);
    void this.source('pins').setData(collection(pins.map(pinFeature)));
  }

  private aim(glide: boolean): void {
    // Moving the camera cancels a gesture that has only just begun.
    this.aimDue = this.touched;
    if (this.touched) return;
    const size = this.size();
    const view = this.stage.wantedView(size);
    if (!view) return;
    const { x, y } = pixelOf(view.centre, this.view(), size);
    const shiftDp = Math.hypot(x - size.width / 2, y - size.height / 2);
    const there = shiftDp < LEAST_SHIFT_DP && Math.abs(view.zoom - this.map.getZoom()) < 0.001;
    if (there && !this.map.isMoving()) return;
    // Gliding from far away would only fetch the tiles in between.
    const near = Math.abs(x / size.width - 0.5) < 2 && Math.abs(y / size.height - 0.5) < 2;
    const duration = glide && near ? GLIDE_MS : 0;
    this.map.easeTo({ center: view.centre, zoom: view.zoom, duration });
  }

  private grab(from: Pixel): ((to: Pixel) => void) | null {
    const { stage, overlay } = this;
    const [view, size] = [this.view(), this.size()];
    const dragged = stage.selection && grabSelection(stage.selection, from, view, size);
    if (!dragged) return null;
    return (to) => {
      const selection = (stage.selection = overlay.selection = dragged(to));
      overlay.place(view, size, this.theme);
      tell({ type: 'selected', selection });
    };
  }
}
