import { fromByteArray } from 'base64-js';

import type { LatLon } from '../model';
import { SceneChanges } from './changes';
import { type AppMessage, type PageMessage, readPageMessage } from './messages';
import type { MapCamera, Scene, TileSource } from './scene';
import type { View } from './view';

export type TileReader = (
  source: TileSource,
  z: number,
  x: number,
  y: number,
) => Promise<Uint8Array | null>;

interface LinkEnds {
  post(text: string): void;
  readTile: TileReader;
  hear(message: PageMessage): void;
}

/**
 * The app's end of the conversation with a page. It holds all that the page shows, so a new page
 * can take over from a dead one, and it sends nothing to a page that nobody is looking at.
 */
export class MapLink {
  private ends: LinkEnds | null = null;
  /** Null until a page is listening. */
  private changes: SceneChanges | null = null;
  private scene: Scene | null = null;
  private watched = true;
  /** Null once the user has moved the map. */
  private camera: MapCamera | null = null;
  private shownCamera = '';
  private lastView: View | null = null;
  private cursor: LatLon | null = null;
  /** The latest message of each type that is not part of the scene. */
  private readonly waiting = new Map<AppMessage['type'], AppMessage>();

  connect(ends: LinkEnds): void {
    this.ends = ends;
  }

  /** `camera` is applied only if it differs from the last one shown. */
  show(scene: Scene, camera: MapCamera | null, watched: boolean): void {
    const json = JSON.stringify(camera);
    const moved = json !== this.shownCamera;
    this.scene = scene;
    this.watched = watched;
    this.shownCamera = json;
    if (camera && moved) this.moveCamera(camera);
    else this.flush();
  }

  moveCamera(camera: MapCamera): void {
    this.camera = camera;
    this.queue({ type: 'camera', camera, glide: true });
  }

  setCursor(at: LatLon | null): void {
    this.cursor = at && { lat: at.lat, lon: at.lon };
    this.queue({ type: 'cursor', at: this.cursor });
  }

  reloadTiles(): void {
    this.queue({ type: 'tilesChanged' });
  }

  pageGone(): void {
    this.changes = null;
  }

  receive(text: unknown): void {
    const message = readPageMessage(text);
    if (!message) return;
    if (message.type === 'listening') this.startOver();
    if (message.type === 'needTile') void this.sendTile(message);
    if (message.type === 'userMove') this.camera = null;
    if (message.type === 'rested') this.lastView = { centre: message.centre, zoom: message.zoom };
    if (message.type === 'selected') this.changes?.note('selection', message.selection);
    this.ends?.hear(message);
  }

  private startOver(): void {
    this.changes = new SceneChanges();
    this.waiting.clear();
    let camera = this.camera ?? this.lastView;
    if (camera && 'centre' in camera)
      camera = { ...camera, zoom: camera.zoom ?? this.lastView?.zoom };
    if (camera) this.waiting.set('camera', { type: 'camera', camera, glide: false });
    this.queue({ type: 'cursor', at: this.cursor });
  }

  private queue(message: AppMessage): void {
    this.waiting.set(message.type, message);
    this.flush();
  }

  private flush(): void {
    if (!this.changes || !this.scene || !this.watched) return;
    const messages = [...this.changes.toReach(this.scene), ...this.waiting.values()];
    this.waiting.clear();
    if (messages.length > 0) this.ends?.post(JSON.stringify(messages));
  }

  private async sendTile(need: Extract<PageMessage, { type: 'needTile' }>): Promise<void> {
    const asker = this.changes;
    // A tile that cannot be read is shown as missing: the walk must stay on screen.
    const bytes = await this.ends?.readTile(need.source, need.z, need.x, need.y).catch(() => null);
    if (asker !== this.changes) return;
    const base64 = bytes ? fromByteArray(bytes) : null;
    const answer: AppMessage = { type: 'tile', request: need.request, base64 };
    this.ends?.post(JSON.stringify([answer]));
  }
}
