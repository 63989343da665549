import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { Route, Units } from '@core/model';
import { distanceIn, durationText, heightIn, spell } from '@core/units';
import { FONT } from '@ui/fonts';
import { MiniProfile } from '@ui/ProfileChart';
import { usePalette } from '@ui/theme';

export const LOOP_LETTERS = ['A', 'B', 'C'] as const;
const NO_TERRAIN = 'No terrain data';

interface LoopCardProps {
  route: Route;
  index: number;
  /** What sets the loop apart. */
  trait: string;
  units: Units;
  /** Its line was tapped on the map. */
  picked: boolean;
  onPress: () => void;
}

export function LoopCard({
  route,
  index,
  trait,
  units,
  picked,
  onPress,
}: LoopCardProps): ReactElement {
  const palette = usePalette();
  const { stops, elevationProfile, gainM } = route;
  const letter = LOOP_LETTERS[index];
  const color = palette.loops[index];
  const soft = { color: palette.softInk };
  const length = spell(distanceIn(units, route.lengthM));
  const duration = durationText(route.estDurationS);
  const climb = gainM === null ? null : spell(heightIn(units, gainM));
  // Stops change the line, so what was said of it may no longer hold.
  const note =
    stops.length === 0 ? trait : `With ${stops.length === 1 ? 'a stop' : `${stops.length} stops`}`;
  return (
    <TouchableRipple
      role="button"
      aria-label={`Loop ${letter}: ${length}, ${duration}, ${climb ? `${climb} climb` : NO_TERRAIN}. ${note}`}
      onPress={onPress}
      style={[
        styles.card,
        { borderColor: palette.rule },
        picked && { backgroundColor: palette.well },
      ]}
    >
      <>
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Text allowFontScaling={false} style={[styles.letter, { color: palette.onLoops[index] }]}>
            {letter}
          </Text>
        </View>
        <View style={styles.words}>
          <View style={styles.figures}>
            <Text style={styles.duration}>{duration}</Text>
            <Text style={[styles.length, soft]}>{length}</Text>
            <View style={styles.terrain}>
              {elevationProfile && (
                <View style={styles.profile}>
                  <MiniProfile profile={elevationProfile} color={color} height={24} />
                </View>
              )}
              {climb && <Icon source="arrow-top-right" size={14} color={palette.softInk} />}
              <Text variant="labelMedium" style={soft}>
                {climb ?? NO_TERRAIN}
              </Text>
            </View>
          </View>
          <Text variant="bodySmall" style={[styles.note, soft]}>
            {note}
          </Text>
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  disc: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  letter: { fontFamily: FONT.bold, fontSize: 15 },
  words: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  duration: { fontFamily: FONT.bold, fontSize: 19, fontVariant: ['tabular-nums'] },
  length: { fontFamily: FONT.medium, fontSize: 16, fontVariant: ['tabular-nums'] },
  terrain: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  profile: { flexGrow: 1, width: 40, maxWidth: 104, marginRight: 6 },
  note: { fontSize: 13 },
});
