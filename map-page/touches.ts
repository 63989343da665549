import type { Map as MapLibre, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { Pixel } from '../src/core/map/view';

const HOLD_MS = 500;
const STILL_DP = 8;

interface TouchListener {
  /** Whether a finger is on the map. */
  touching(down: boolean): void;
  tap(pixel: Pixel): void;
  hold(pixel: Pixel): void;
  /** Returns a function to take over the drag that starts here, or null to leave it to the map. */
  grab(pixel: Pixel): ((to: Pixel) => void) | null;
}

/** MapLibre pans, zooms and reports taps. This adds the long press and dragging things. */
export function watchTouches(map: MapLibre, listener: TouchListener): void {
  let from: Pixel = { x: 0, y: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Kept on the body so that a browser test can wait for it.
  const { dataset } = document.body;
  let drag: ((to: Pixel) => void) | null = null;

  const lift = (): void => {
    clearTimeout(timer);
    drag = null;
  };
  const press = (event: MapMouseEvent | MapTouchEvent): void => {
    lift();
    if ('points' in event && event.points.length > 1) return;
    from = event.point;
    drag = listener.grab(from);
    if (drag) return event.preventDefault();
    timer = setTimeout(() => {
      dataset.held = '';
      listener.hold(from);
    }, HOLD_MS);
  };
  const slide = ({ x, y }: Pixel): void => {
    if (Math.hypot(x - from.x, y - from.y) > STILL_DP) clearTimeout(timer);
    drag?.({ x, y });
  };

  map.on('mousedown', press);
  map.on('touchstart', press);
  // Unlike mouse events, pointer events are not repeated after a touch.
  const canvas = map.getCanvas();
  canvas.addEventListener('pointerdown', ({ pointerId }) => {
    listener.touching(true);
    delete dataset.held;
    canvas.setPointerCapture(pointerId);
  });
  canvas.addEventListener('pointermove', ({ clientX: x, clientY: y }) => slide({ x, y }));
  for (const end of ['pointerup', 'pointercancel', 'mouseup']) window.addEventListener(end, lift);
  canvas.addEventListener('lostpointercapture', () => listener.touching(false));
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());
  map.on('click', ({ point }) => {
    if (!('held' in dataset)) listener.tap(point);
  });
}
