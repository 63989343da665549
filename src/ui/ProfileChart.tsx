import { profileOutline, type ProfileOutline } from '@core/chart/profileOutline';
import { locate } from '@core/geo/line';
import type { ProfilePoint, Units } from '@core/model';
import { distanceIn, heightIn, spell } from '@core/units';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from './theme';

interface GroundProps {
  outline: ProfileOutline;
  color?: string;
  height: number;
}

function Ground({ outline, color, height }: GroundProps): ReactElement {
  const { green } = usePalette();
  return (
    <Svg width="100%" height={height} viewBox="0 0 1000 100" preserveAspectRatio="none">
      <Path d={outline.area} fill={color ?? green} fillOpacity={0.18} />
      <Path
        d={outline.line}
        fill="none"
        stroke={color ?? green}
        strokeWidth={2}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

/** A profile's shape alone, for a card. */
export function MiniProfile(props: {
  profile: ProfilePoint[];
  color?: string;
  height?: number;
}): ReactElement {
  const { profile, color, height = 28 } = props;
  const outline = useMemo(() => profileOutline(profile), [profile]);
  return (
    <View aria-hidden>
      <Ground outline={outline} color={color} height={height} />
    </View>
  );
}

interface ProfileChartProps {
  profile: ProfilePoint[];
  units: Units;
  color?: string;
  height?: number;
  /** Metres along, or below zero for no cursor. It moves without a render. */
  cursorM: SharedValue<number>;
  /** The metres along that a finger is on, and null when it lifts. Set `cursorM` from it. */
  onTouch: (distM: number | null) => void;
}

/** An elevation profile with its range, a cursor, and the height under a finger. */
export function ProfileChart(props: ProfileChartProps): ReactElement {
  const { profile, units, color, height = 84, cursorM, onTouch } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState<ProfilePoint | null>(null);
  const outline = useMemo(() => profileOutline(profile), [profile]);
  const { lengthM } = outline;

  const gesture = useMemo(() => {
    const distances = profile.map(({ distM }) => distM);
    const touch = ({ x }: { x: number }): void => {
      const distM = Math.min(1, Math.max(0, x / width)) * lengthM;
      const { index, share } = locate(distances, distM);
      setTouched({ distM, eleM: (profile[index + Math.round(share)] ?? profile[0]!).eleM });
      onTouch(distM);
    };
    const lift = (): void => {
      setTouched(null);
      onTouch(null);
    };
    // An upright drag is left to the page, which scrolls.
    const sideways = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]);
    return sideways.onBegin(touch).onUpdate(touch).onFinalize(lift);
  }, [profile, width, lengthM, onTouch]);

  const cursor = useAnimatedStyle(() => ({
    opacity: cursorM.get() < 0 ? 0 : 1,
    transform: [{ translateX: Math.min(1, cursorM.get() / (lengthM || 1)) * (width - 2) }],
  }));

  const heightText = (metres: number): string => spell(heightIn(units, metres));
  const range = `${heightIn(units, outline.lowM).value} to ${heightText(outline.highM)}`;
  const note = [styles.note, { color: palette.softInk }];
  return (
    <View accessible role="img" aria-label={`Elevation profile, ${range}`}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width || 1)}
        >
          <Ground outline={outline} color={color} height={height} />
          <Animated.View style={[styles.cursor, { backgroundColor: palette.ink }, cursor]} />
        </View>
      </GestureDetector>
      <View style={styles.notes}>
        <Text variant="labelMedium" style={note}>
          Elevation {touched ? heightText(touched.eleM) : range}
        </Text>
        <Text variant="labelMedium" style={note}>
          {touched ? 'at ' : ''}
          {spell(distanceIn(units, touched?.distM ?? lengthM))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2, pointerEvents: 'none' },
  notes: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 4 },
  note: { fontVariant: ['tabular-nums'] },
});
