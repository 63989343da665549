import type { Bbox, LatLon } from '../model';
import { type PageMessage, readAppMessages } from './messages';
import type { MapTheme } from './scene';
import { grabSelection } from './selection';
import { Stage } from './stage';
import { FIRST_VIEW, type Pixel, placeAt, type Size, type View, viewPlacing } from './view';

export interface Picture {
  stage: Stage;
  theme: MapTheme;
  view: View;
  size: Size;
}

/** Stands in for the page where that cannot run: the same messages, with no tiles. */
export class PlainPage {
  private readonly stage = new Stage();
  private view = FIRST_VIEW;
  private size: Size = { width: 0, height: 0 };
  private touched?: {
    at: LatLon;
    zoom: number;
    resize: ((to: Pixel) => Bbox) | null;
    moved?: true;
  };

  constructor(
    private readonly send: (text: string) => void,
    private readonly draw: (picture: Picture) => void,
  ) {}

  start(): void {
    this.tell({ type: 'listening' });
  }

  post(text: string): void {
    this.stage.apply(readAppMessages(text));
    this.redraw();
  }

  resize({ width, height }: Size): void {
    this.size = { width, height };
    this.redraw();
  }

  tap(pixel: Pixel): void {
    const at = placeAt(pixel, this.view, this.size);
    this.tell({ type: 'press', at, lineId: this.stage.drawing.lineAt(at, this.view) });
  }

  hold(pixel: Pixel): void {
    this.tell({ type: 'longPress', at: placeAt(pixel, this.view, this.size) });
  }

  /** Begins a drag or a pinch. */
  touch({ x, y }: Pixel): void {
    const { stage, view, size } = this;
    const resize = stage.selection && grabSelection(stage.selection, { x, y }, view, size);
    this.touched = { at: placeAt({ x, y }, view, size), zoom: view.zoom, resize };
  }

  drag(to: Pixel): void {
    const selection = this.touched?.resize?.(to);
    if (!selection) return this.pinch(to, 1);
    this.stage.selection = selection;
    this.tell({ type: 'selected', selection });
    this.redraw();
  }

  pinch(focus: Pixel, scale: number): void {
    if (!this.touched) return;
    const { at, zoom } = this.touched;
    this.view = viewPlacing(at, focus, zoom + Math.log2(scale), this.size);
    this.stage.userMovedTo(this.view);
    if (!this.touched.moved) this.tell({ type: 'userMove' });
    this.touched.moved = true;
    this.redraw();
  }

  private redraw(): void {
    this.view = this.stage.wantedView(this.size) ?? this.view;
    const { stage, view, size } = this;
    if (stage.theme && size.width > 0) this.draw({ stage, theme: stage.theme, view, size });
  }

  private tell(message: PageMessage): void {
    this.send(JSON.stringify(message));
  }
}
