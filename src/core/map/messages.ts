import * as v from 'valibot';

import { LINE_LOOKS, MAP_INKS, MARKER_LOOKS, SHAPE_LOOKS } from './scene';

/** Longer text is dropped unread. A page has little to say; the app sends tiles and whole tracks. */
export const MAX_PAGE_TEXT = 2_000;
export const MAX_APP_TEXT = 16_000_000;

const within = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const count = v.pipe(within(0, 2 ** 31), v.integer());
const lat = within(-90, 90);
const lon = within(-360, 360);
const zoom = within(0, 24);
const point = v.object({ lat, lon });
const bbox = v.pipe(
  v.strictTuple([lon, lat, lon, lat]),
  v.check(([west, south, east, north]) => west <= east && south <= north),
);
const inset = within(0, 10_000);
const color = v.pipe(v.string(), v.hexColor());
/** A phone that does not know a figure may report it as negative or as NaN. */
const ifKnown = (most: number) => v.fallback(v.optional(within(0, most)), undefined);

const lineStyle = v.object({
  look: v.picklist(LINE_LOOKS),
  skips: v.array(count),
  arrows: v.boolean(),
  dimmed: v.boolean(),
  badge: v.string(),
});

const appMessage = v.variant('type', [
  v.object({
    type: v.literal('theme'),
    theme: v.object({
      dark: v.boolean(),
      units: v.picklist(['km', 'mi']),
      inks: v.object(v.entriesFromList(MAP_INKS, color)),
    }),
  }),
  v.object({
    type: v.literal('padding'),
    padding: v.object({ top: inset, right: inset, bottom: inset, left: inset }),
  }),
  v.object({ type: v.literal('coverage'), coverage: v.nullable(v.array(v.array(point))) }),
  v.object({
    type: v.literal('shapes'),
    shapes: v.array(v.object({ ring: v.array(point), look: v.picklist(SHAPE_LOOKS) })),
  }),
  v.object({
    type: v.literal('markers'),
    markers: v.array(
      v.object({ at: point, look: v.picklist(MARKER_LOOKS), label: v.optional(v.string()) }),
    ),
  }),
  v.object({
    type: v.literal('walker'),
    walker: v.nullable(v.object({ at: point, accuracyM: ifKnown(1e5), headingDeg: ifKnown(360) })),
  }),
  v.object({ type: v.literal('selection'), selection: v.nullable(bbox) }),
  v.object({ type: v.literal('takesTaps'), takesTaps: v.boolean() }),
  v.object({ type: v.literal('lineStyle'), id: v.string(), style: lineStyle }),
  v.object({ type: v.literal('linePoints'), id: v.string(), keep: count, add: v.array(point) }),
  v.object({ type: v.literal('lineWalked'), id: v.string(), walkedM: within(0, 1e9) }),
  v.object({ type: v.literal('lineGone'), id: v.string() }),
  v.object({ type: v.literal('cursor'), at: v.nullable(point) }),
  v.object({
    type: v.literal('camera'),
    camera: v.union([v.object({ fit: bbox }), v.object({ centre: point, zoom: v.optional(zoom) })]),
    glide: v.boolean(),
  }),
  v.object({ type: v.literal('tile'), request: count, base64: v.nullable(v.string()) }),
  v.object({ type: v.literal('tilesChanged') }),
]);

const pageMessage = v.variant('type', [
  v.object({ type: v.literal('listening') }),
  v.object({ type: v.literal('drawn') }),
  v.object({ type: v.literal('unable') }),
  v.object({ type: v.literal('lost') }),
  v.pipe(
    v.object({
      type: v.literal('needTile'),
      request: count,
      source: v.picklist(['detail', 'overview']),
      z: v.pipe(zoom, v.integer()),
      x: count,
      y: count,
    }),
    v.check(({ z, x, y }) => x < 2 ** z && y < 2 ** z),
  ),
  v.object({ type: v.literal('press'), at: point, lineId: v.nullable(v.string()) }),
  v.object({ type: v.literal('longPress'), at: point }),
  v.object({ type: v.literal('userMove') }),
  v.object({ type: v.literal('rested'), centre: point, zoom }),
  v.object({ type: v.literal('selected'), selection: bbox }),
]);

export type LineStyle = v.InferOutput<typeof lineStyle>;
export type AppMessage = v.InferOutput<typeof appMessage>;
export type PageMessage = v.InferOutput<typeof pageMessage>;
export type Carried<Type extends AppMessage['type']> = Extract<AppMessage, { type: Type }>;

function readJson(text: unknown, limit: number): unknown {
  const json = v.safeParse(v.pipe(v.string(), v.maxLength(limit), v.parseJson()), text, {
    abortPipeEarly: true,
  });
  return json.success ? json.output : null;
}

function checked<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema>[] {
  const result = v.safeParse(schema, value, { abortEarly: true });
  return result.success ? [result.output] : [];
}

/** The app sends a list. A bad item is left out, and does not cost the others. */
export function readAppMessages(text: unknown): AppMessage[] {
  const list = readJson(text, MAX_APP_TEXT);
  return Array.isArray(list) ? list.flatMap((item) => checked(appMessage, item)) : [];
}

export function readPageMessage(text: unknown): PageMessage | null {
  return checked(pageMessage, readJson(text, MAX_PAGE_TEXT))[0] ?? null;
}
