import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Icon, Text } from 'react-native-paper';

import type { LatLon, Route } from '@core/model';
import { MAX_STOPS } from '@core/planning/stops';
import { directionText } from '@core/track/direction';
import { distanceIn, durationText, heightIn } from '@core/units';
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
  const { softInk, green } = usePalette();
  const units = useSettings((settings) => settings.units);
  const [raised, setRaised] = useState(false);
  const [heights, setHeights] = useState({ content: 0, window: 0 });
  const { stops, gainM } = route;
  const overflows = heights.content > heights.window + 1;

  return (
    <FloatingCard
      onLayout={(event) => raised || onHeight(event.nativeEvent.layout.height)}
      style={[styles.card, { maxHeight: raised ? '88%' : '52%' }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant="titleMedium"
            numberOfLines={raised ? 4 : 1}
            style={styles.name}
          >
            {route.name}
          </Text>
          <Text variant="bodySmall" style={{ color: softInk }}>
            {directionText(route)}
          </Text>
        </View>
        {(raised || overflows) && (
          <GlyphButton
            icon={raised ? 'chevron-down' : 'chevron-up'}
            label={raised ? 'Show more map' : 'Show more details'}
            onPress={() => setRaised(!raised)}
          />
        )}
      </View>
      <ScrollView
        bounces={false}
        persistentScrollbar
        onLayout={({ nativeEvent }) =>
          setHeights((was) => ({ ...was, window: nativeEvent.layout.height }))
        }
        onContentSizeChange={(_, content) => setHeights((was) => ({ ...was, content }))}
        tabIndex={0}
      >
        <View style={styles.details}>
          <FigureRow>
            <Figure label="Length" amount={distanceIn(units, route.lengthM)} />
            <Figure label="Duration" amount={durationText(route.estDurationS)} />
            {gainM !== null && <Figure label="Climb" amount={heightIn(units, gainM)} />}
          </FigureRow>
          <RouteProfile route={route} units={units} onPoint={onPoint} />
        </View>
        {stops.length > 0 && <StopList route={route} units={units} />}
        <View style={styles.hint}>
          <Icon source="map-marker-plus-outline" size={20} color={green} />
          <Text variant="bodyMedium" style={styles.titles}>
            {stops.length < MAX_STOPS
              ? 'Tap the map to add a stop'
              : `A route can have ${MAX_STOPS} stops`}
          </Text>
        </View>
      </ScrollView>
      <RouteActions route={route} saved={saved} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingTop: 8,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
  name: { textAlign: 'left' },
  details: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 8 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
