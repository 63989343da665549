import { CREDIT, type Pin, walkerPin } from '../src/core/map/looks';
import type { Carried } from '../src/core/map/messages';
import { scaleBar } from '../src/core/map/scale';
import type { MapPadding, MapTheme } from '../src/core/map/scene';
import { cornersOf, frameOf } from '../src/core/map/selection';
import { metresPerDp, type Pixel, pixelOf, type Size, type View } from '../src/core/map/view';
import type { Bbox, LatLon } from '../src/core/model';

const WIDEST_HALO_DP = 2000;

function div(className: string, style: Partial<CSSStyleDeclaration> = {}): HTMLDivElement {
  const element = document.createElement('div');
  element.className = className;
  Object.assign(element.style, style);
  return element;
}

const px = (value: number): string => `${value}px`;

function put(element: HTMLElement, { x, y }: Pixel): void {
  element.style.left = px(x);
  element.style.top = px(y);
}

/** Names are only ever set as text, never as markup. */
function pinElement({ size, square, fill, ring, ink, text, caption }: Pin): HTMLElement {
  const anchor = div('pin');
  const disc = div(square ? 'disc square' : 'disc', {
    width: px(size),
    height: px(size),
    background: fill,
    borderColor: ring,
    color: ink,
  });
  disc.textContent = text;
  anchor.append(disc);
  if (caption) {
    const words = div('caption', { top: px(size / 2 + 3) });
    words.dir = 'auto';
    words.textContent = caption;
    anchor.append(words);
  }
  return anchor;
}

/** What is drawn over the canvas: pins, the walker, the selection, the scale and the credit. */
export class Overlay {
  private readonly halo = div('halo');
  private readonly groups = {
    fixed: div('fixed'),
    walker: div('walker'),
    cursor: div('cursor'),
  };
  private readonly places = new WeakMap<Element, LatLon>();
  private readonly frame = div('frame');
  private readonly handles = [0, 1, 2, 3].map(() => div('handle'));
  private readonly footer = Object.assign(div(''), { id: 'footer' });
  private readonly scale = Object.assign(div(''), { id: 'scale' });
  private walker: Carried<'walker'>['walker'] = null;
  selection: Bbox | null = null;

  constructor(container: HTMLElement) {
    const root = div('overlay', { inset: '0' });
    root.append(this.halo, this.frame, ...this.handles, ...Object.values(this.groups));
    this.footer.append(this.scale, Object.assign(div(''), { textContent: CREDIT }));
    container.append(root, this.footer);
  }

  setTheme({ inks }: MapTheme): void {
    const { style } = document.body;
    for (const name of ['ink', 'card', 'walker', 'start'] as const) {
      style.setProperty(`--${name}`, inks[name]);
    }
    style.setProperty('--tint', `${inks.start}24`);
    style.setProperty('--wash', `${inks.card}CC`);
  }

  setPadding({ right, bottom, left }: MapPadding): void {
    Object.assign(this.footer.style, { right: px(right), bottom: px(bottom), left: px(left) });
  }

  setPins(group: keyof Overlay['groups'], pins: readonly Pin[]): void {
    const elements = pins.map(pinElement);
    elements.forEach((element, i) => this.places.set(element, pins[i]!.at));
    this.groups[group].replaceChildren(...elements);
  }

  setWalker(walker: Overlay['walker'], theme: MapTheme): void {
    this.walker = walker;
    this.setPins('walker', walker ? [walkerPin(walker.at, theme)] : []);
    if (walker?.headingDeg === undefined) return;
    const transform = `translate(-50%, -50%) rotate(${walker.headingDeg}deg)`;
    this.groups.walker.firstElementChild?.prepend(div('beam', { transform }));
  }

  place(view: View, size: Size, { units }: MapTheme): void {
    for (const group of Object.values(this.groups)) {
      for (const element of Array.from(group.children) as HTMLElement[]) {
        const { x, y } = pixelOf(this.places.get(element)!, view, size);
        element.style.transform = `translate(${x}px, ${y}px)`;
      }
    }

    const haloDp = (2 * (this.walker?.accuracyM ?? 0)) / metresPerDp(view);
    this.halo.hidden = haloDp === 0 || haloDp > WIDEST_HALO_DP;
    Object.assign(this.halo.style, { width: px(haloDp), height: px(haloDp) });
    if (this.walker) put(this.halo, pixelOf(this.walker.at, view, size));

    for (const element of [this.frame, ...this.handles]) element.hidden = !this.selection;
    if (this.selection) {
      const frame = frameOf(this.selection, view, size);
      put(this.frame, { x: frame.left, y: frame.top });
      this.frame.style.width = px(frame.right - frame.left);
      this.frame.style.height = px(frame.bottom - frame.top);
      cornersOf(frame).forEach((corner, i) => put(this.handles[i]!, corner));
    }

    const { widthDp, text } = scaleBar(view, units);
    this.scale.style.setProperty('--bar', px(widthDp));
    this.scale.textContent = text;
  }
}
