import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { bboxOf } from '@core/geo/bounds';
import { courseMarkers } from '@core/map/courseMarkers';
import type { LatLon, Route } from '@core/model';
import { distanceIn, durationText, spell } from '@core/units';
import { WalkMap, type WalkMapHandle } from '@features/map/WalkMap';
import { exportRoute } from '@state/exporting';
import { attempt, notify } from '@state/notices';
import { useDrafts, useStoredRoute } from '@state/routes';
import { useSettings } from '@state/settings';
import { addStop } from '@state/stops';
import { Loaded } from '@ui/Loaded';
import { MapRail, RoundButton } from '@ui/MapRail';
import { goBack, Page } from '@ui/Page';
import { TOUCH } from '@ui/theme';

import { DeleteRouteButton } from './DeleteRouteButton';
import { RouteCard } from './RouteCard';
import { StopHint } from './StopHint';

const MARGIN = 12;

function RouteDetail({ route, saved }: { route: Route; saved: boolean }): ReactElement {
  const { id, geometry, skips } = route;
  const map = useRef<WalkMapHandle>(null);
  const insets = useSafeAreaInsets();
  const units = useSettings((settings) => settings.units);
  const [cardHeight, setCardHeight] = useState(0);
  const [moved, setMoved] = useState(false);
  const fit = useMemo(() => bboxOf(geometry), [geometry]);
  const showPoint = useCallback((at: LatLon | null) => map.current?.setCursor(at), []);

  async function add(at: LatLon): Promise<void> {
    const { lengthM, estDurationS } = await addStop(id, at);
    notify(`Stop added: ${spell(distanceIn(units, lengthM))}, ${durationText(estDurationS)}`);
  }

  const bottom = insets.bottom + MARGIN;
  return (
    <View style={styles.fill}>
      <WalkMap
        ref={map}
        label="Map of the route"
        lines={[{ id, points: geometry, skips, look: 'track', arrows: true }]}
        markers={courseMarkers(route)}
        camera={moved ? null : { fit }}
        padding={{ top: insets.top + TOUCH, bottom: bottom + cardHeight }}
        onPress={(at) => void attempt(() => add(at))}
        onUserMove={() => setMoved(true)}
      />
      <StopHint count={route.stops.length} />
      <MapRail side="left">
        <RoundButton icon="arrow-left" label="Back" onPress={goBack} />
        {moved && (
          <RoundButton
            icon="fit-to-screen-outline"
            label="Show the whole route"
            onPress={() => setMoved(false)}
          />
        )}
      </MapRail>
      <MapRail>
        <RoundButton
          icon="export-variant"
          label="Export GPX"
          onPress={() => void attempt(() => exportRoute(route))}
        />
        {saved && <DeleteRouteButton id={id} />}
      </MapRail>
      <View style={[styles.overlay, { marginTop: insets.top, marginBottom: bottom }]}>
        <RouteCard route={route} saved={saved} onPoint={showPoint} onHeight={setCardHeight} />
      </View>
    </View>
  );
}

export function RouteDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draft = useDrafts(({ drafts }) => drafts.find((route) => route.id === id));
  const stored = useStoredRoute(id);
  const route = draft ?? stored.data;
  if (route) return <RouteDetail key={id} route={route} saved={!!stored.data} />;
  return (
    <Page title="Route">
      <Loaded query={stored} missing="This route was deleted, or never saved.">
        {() => null}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    marginHorizontal: MARGIN,
    pointerEvents: 'box-none',
  },
});
