import type { LatLon } from '../model';
import { Drawing, type Redraw } from './drawing';
import type { AppMessage, Carried } from './messages';
import type { MapCamera, MapTheme } from './scene';
import { FIRST_VIEW, NO_PADDING, type Size, type View, viewFor } from './view';

/** What a map has been told to show. The page and the plain map each keep one, and draw from it. */
export class Stage {
  theme: MapTheme | null = null;
  padding = NO_PADDING;
  coverage: Carried<'coverage'>['coverage'] = null;
  shapes: Carried<'shapes'>['shapes'] = [];
  markers: Carried<'markers'>['markers'] = [];
  walker: Carried<'walker'>['walker'] = null;
  selection: Carried<'selection'>['selection'] = null;
  takesTaps = false;
  cursor: LatLon | null = null;
  readonly drawing = new Drawing();
  /** Held until the user moves the map, so that it survives a change of size or padding. */
  private camera: MapCamera | null = null;
  private zoom = FIRST_VIEW.zoom;

  apply(messages: readonly AppMessage[]): Redraw {
    for (const message of messages) {
      if (message.type === 'camera') this.camera = message.camera;
      else if (message.type === 'cursor') this.cursor = message.at;
      else if (message.type !== 'tile' && !('id' in message)) {
        const { type: _, ...part } = message;
        Object.assign(this, part);
      }
    }
    return this.drawing.apply(messages);
  }

  /** Null if the view is the user's, or the map has no size yet. */
  wantedView(size: Size): View | null {
    if (!this.camera || size.width === 0 || size.height === 0) return null;
    const view = viewFor(this.camera, size, this.padding, this.zoom);
    this.zoom = view.zoom;
    return view;
  }

  userMovedTo({ zoom }: View): void {
    this.camera = null;
    this.zoom = zoom;
  }
}
