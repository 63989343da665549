import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';

import type { LatLon, Route } from '@core/model';
import { directionText } from '@core/track/direction';
import { distanceIn, durationText, heightIn } from '@core/units';
import { attempt } from '@state/notices';
import { toggleFavorite, turnRoute } from '@state/routes';
import { useSettings } from '@state/settings';
import { Figure, FigureRow } from '@ui/Figure';
import { FloatingCard } from '@ui/FloatingCard';
import { GlyphButton } from '@ui/GlyphButton';
import { GUTTER, usePalette } from '@ui/theme';

import { RouteActions } from './RouteActions';
import { RouteProfile } from './RouteProfile';
import { StopList } from './StopList';

interface RouteCardProps {
  route: Route;
  saved: boolean;
  onPoint: (at: LatLon | null) => void;
  onHeight: (height: number) => void;
}

/** A route's figures, profile, stops and actions. It can be raised to show a long list of stops. */
export function RouteCard({ route, saved, onPoint, onHeight }: RouteCardProps): ReactElement {
  const { id, stops, gainM, favorite } = route;
  const { softInk } = usePalette();
  const units = useSettings((settings) => settings.units);
  const [raised, setRaised] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const [windowHeight, setWindowHeight] = useState(Infinity);
  const scroller = useRef<ScrollView>(null);
  const stopCount = useRef(stops.length);

  function onContentSize(_: number, height: number): void {
    setContentHeight(height);
    // On a small screen a new stop would be out of sight.
    if (stops.length > stopCount.current) scroller.current?.scrollToEnd();
    stopCount.current = stops.length;
  }

  return (
    <FloatingCard
      onLayout={(event) => raised || onHeight(event.nativeEvent.layout.height)}
      style={[styles.card, { maxHeight: raised ? '88%' : '51%' }]}
    >
      <View style={[styles.row, styles.header]}>
        <Text
          role="heading"
          aria-level={1}
          variant="titleMedium"
          numberOfLines={raised ? 3 : 2}
          style={styles.name}
        >
          {route.name}
        </Text>
        <GlyphButton
          tonal={favorite}
          icon={favorite ? 'heart' : 'heart-outline'}
          label={favorite ? 'Remove from favorites' : 'Add to favorites'}
          onPress={() => void attempt(() => toggleFavorite(id))}
        />
        {(raised || contentHeight > windowHeight + 1) && (
          <GlyphButton
            icon={raised ? 'chevron-down' : 'chevron-up'}
            label={raised ? 'Show more map' : 'Show more details'}
            onPress={() => setRaised(!raised)}
          />
        )}
      </View>
      <ScrollView
        ref={scroller}
        bounces={false}
        persistentScrollbar
        onLayout={(event) => setWindowHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={onContentSize}
      >
        <View style={styles.details}>
          <FigureRow>
            <Figure label="Length" amount={distanceIn(units, route.lengthM)} />
            <Figure label="Duration" amount={durationText(route.estDurationS)} />
            {gainM !== null && <Figure label="Climb" amount={heightIn(units, gainM)} />}
          </FigureRow>
          <RouteProfile route={route} units={units} onPoint={onPoint} />
        </View>
        <View style={styles.row}>
          <Text variant="bodyMedium" style={[styles.direction, { color: softInk }]}>
            {directionText(route)}
          </Text>
          <GlyphButton
            icon="swap-horizontal"
            label="Reverse direction"
            onPress={() => void attempt(() => turnRoute(id))}
          />
        </View>
        {stops.length > 0 && <StopList route={route} units={units} />}
      </ScrollView>
      <RouteActions route={route} saved={saved} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  header: { paddingTop: 4, paddingBottom: 2 },
  name: { flex: 1, fontSize: 17, lineHeight: 21, textAlign: 'left' },
  details: { paddingHorizontal: GUTTER, gap: 8 },
  direction: { flex: 1 },
});
