import type { GoalProgress } from '@core/goals';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 112;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
/** The type size times the number of characters that fits inside the ring. */
const ROOM = 140;

export function GoalRing(props: { progress: GoalProgress; label: string }): ReactElement {
  const { fraction, complete, done, target } = props.progress;
  const { green, greenWash, rule } = usePalette();
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE };
  const text = `${done}/${target}`;
  const fontSize = Math.min(26, ROOM / text.length);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...circle} stroke={rule} fill={complete ? greenWash : 'none'} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={green}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[fraction * ROUND, ROUND]}
          />
        )}
      </Svg>
      <Text allowFontScaling={false} style={[styles.text, { fontSize }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { fontFamily: FONT.bold, fontVariant: ['tabular-nums'] },
});
