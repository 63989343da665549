import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { distanceIn, durationText, heightIn, spell } from '@core/units';
import type { RouteSummary } from '@data/routes';
import { useSettings } from '@state/settings';
import { LineSketch } from '@ui/LineSketch';
import { GUTTER, usePalette } from '@ui/theme';

/** A saved route in a list. It opens the route. */
export const RouteRow = memo(function RouteRow({ route }: { route: RouteSummary }): ReactElement {
  const { softInk, green } = usePalette();
  const units = useSettings((settings) => settings.units);
  const figures = [spell(distanceIn(units, route.lengthM)), durationText(route.estDurationS)];
  if (route.gainM !== null) figures.push(`${spell(heightIn(units, route.gainM))} climb`);
  return (
    <TouchableRipple
      role="button"
      aria-label={[route.name, ...figures, ...(route.favorite ? ['favorite'] : [])].join(', ')}
      onPress={() => router.navigate(`/route/${route.id}`)}
    >
      <View style={styles.row}>
        <LineSketch sketch={route.sketch} />
        <View style={styles.words}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
            {route.name}
          </Text>
          <Text variant="bodyMedium" style={{ color: softInk }}>
            {figures.join(' · ')}
          </Text>
        </View>
        {route.favorite && <Icon source="heart" size={20} color={green} />}
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    gap: 12,
  },
  words: { flex: 1 },
  name: { textAlign: 'left' },
});
