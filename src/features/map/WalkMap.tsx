import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { MapLink } from '@core/map/link';
import { BLANK } from '@core/map/looks';
import type { PageMessage } from '@core/map/messages';
import type {
  MapCamera,
  MapLine,
  MapMarker,
  MapPadding,
  MapShape,
  MapWalker,
} from '@core/map/scene';
import { NO_PADDING } from '@core/map/view';
import type { Bbox, LatLon } from '@core/model';
import { readTile, storedCoverage } from '@data/areaPackages';
import { useStored } from '@state/stored';

import { PageFrame } from './PageFrame';
import { PlainMap } from './PlainMap';
import type { Surface } from './surface';
import { useAttention } from './useAttention';
import { useMapTheme } from './useMapTheme';
import { usePageHealth } from './usePageHealth';

export interface WalkMapHandle {
  /** Moves a marker without a React render. */
  setCursor(at: LatLon | null): void;
  moveCamera(camera: MapCamera): void;
}

interface WalkMapProps {
  ref?: Ref<WalkMapHandle>;
  /** What a screen reader says for the map. */
  label?: string;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  walker?: MapWalker | null;
  shapes?: readonly MapShape[];
  selection?: Bbox | null;
  /** Applied when its value changes, and held until the user moves the map. */
  camera?: MapCamera | null;
  padding?: Partial<MapPadding>;
  /** Replaces the stored overview. It gives deflated tiles. Keep its identity stable. */
  readOverviewTile?: (z: number, x: number, y: number) => Promise<Uint8Array | null>;
  onPress?: (at: LatLon) => void;
  onLongPress?: (at: LatLon) => void;
  /** A tap on a line comes here instead of to `onPress`. */
  onLinePress?: (id: string) => void;
  onUserMove?: () => void;
  onSelectionChange?: (selection: Bbox) => void;
}

const NONE: never[] = [];

/** The app's one map. It fills its parent. */
export function WalkMap({ ref, label = 'Map', ...props }: WalkMapProps): ReactElement {
  const { camera, readOverviewTile } = props;
  const [link] = useState(() => new MapLink());
  const surface = useRef<Surface>(null);
  const theme = useMapTheme();
  const { watched, kept } = useAttention();
  const [status, report] = usePageHealth(watched, kept);
  const coverage = useStored('areas', ['coverage'], storedCoverage).data;
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  const onMessage = useCallback((text: unknown) => link.receive(text), [link]);
  const onDeath = (): void => report({ type: 'died', t: Date.now(), watched });
  const hear = (message: PageMessage): void => {
    if (message.type === 'drawn' || message.type === 'unable') report({ type: message.type });
    if (message.type === 'lost') onDeath();
    if (message.type === 'userMove') props.onUserMove?.();
    if (message.type === 'longPress') props.onLongPress?.(message.at);
    if (message.type === 'press') {
      if (message.lineId !== null && props.onLinePress) props.onLinePress(message.lineId);
      else props.onPress?.(message.at);
    }
    if (message.type === 'selected') {
      props.onSelectionChange?.(message.selection);
      // If the screen turns the change down, the page must be put right.
      renderAgain();
    }
  };

  useLayoutEffect(() => {
    if (status === 'none') link.pageGone();
    link.connect({
      post: (text) => surface.current?.post(text),
      readTile: (source, ...tile) =>
        source === 'overview' && readOverviewTile
          ? readOverviewTile(...tile)
          : readTile(source, ...tile),
      hear,
    });
    const scene = {
      theme,
      padding: { ...NO_PADDING, ...props.padding },
      coverage: coverage ?? null,
      shapes: props.shapes ?? NONE,
      lines: props.lines ?? NONE,
      markers: props.markers ?? NONE,
      walker: props.walker ?? null,
      selection: props.selection ?? null,
      takesTaps: props.onPress !== undefined,
    };
    link.show(scene, camera ?? null, watched);
  });
  useEffect(() => link.reloadTiles(), [link, readOverviewTile]);
  useImperativeHandle(
    ref,
    () => ({ setCursor: (at) => link.setCursor(at), moveCamera: (to) => link.moveCamera(to) }),
    [link],
  );

  const Frame = status === 'plain' ? PlainMap : PageFrame;
  const backgroundColor = BLANK[theme.dark ? 'dark' : 'light'].ground;
  return (
    <View
      testID={watched ? 'map' : undefined}
      accessible
      role="img"
      aria-label={label}
      aria-busy={status === 'none' || status === 'starting'}
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor }]}
    >
      {status !== 'none' && <Frame ref={surface} onMessage={onMessage} onDeath={onDeath} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
