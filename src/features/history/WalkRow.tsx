import type { Units } from '@core/model';
import { timeText } from '@core/schedule';
import type { WalkEntry } from '@core/track/history';
import { distanceIn, durationText, spell } from '@core/units';
import { FONT } from '@ui/fonts';
import { LineSketch } from '@ui/LineSketch';
import { GUTTER, usePalette } from '@ui/theme';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

interface WalkRowProps {
  walk: WalkEntry;
  day: string;
  units: Units;
}

export const WalkRow = memo(function WalkRow({ walk, day, units }: WalkRowProps): ReactElement {
  const soft = { color: usePalette().softInk };
  const distance = spell(distanceIn(units, walk.distanceM));
  const duration = durationText(walk.movingTimeS);
  const time = timeText(walk.startedAt);
  const course = walk.courseName && `${walk.courseName}${walk.reversed ? ', reversed' : ''}`;
  return (
    <TouchableRipple
      role="button"
      testID="history-walk"
      aria-label={[day, time, distance, duration, course].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/walks/${walk.id}`)}
    >
      <View style={styles.row}>
        <LineSketch sketch={walk.sketch} />
        <View style={styles.words}>
          <View style={styles.columns}>
            <View style={styles.words}>
              <Text variant="titleMedium">{day}</Text>
              <Text variant="bodyMedium" style={soft}>
                {time}
              </Text>
            </View>
            <View>
              <Text variant="titleMedium" style={[styles.figure, styles.distance]}>
                {distance}
              </Text>
              <Text variant="bodyMedium" style={[styles.figure, soft]}>
                {duration}
              </Text>
            </View>
          </View>
          {course ? (
            <Text variant="bodyMedium" numberOfLines={1} style={soft}>
              {course}
            </Text>
          ) : null}
        </View>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  columns: { flexDirection: 'row', gap: 8 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  distance: { fontFamily: FONT.bold },
});
