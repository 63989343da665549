import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from './theme';

interface LineSketchProps {
  /** SVG path data inside a square from 0 to 100. */
  sketch: string;
  color?: string;
  size?: number;
}

/** A thumbnail of a track or a route. */
export function LineSketch({ sketch, color, size = 56 }: LineSketchProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.well }]}>
      <Svg width={size} height={size} viewBox="-18 -18 136 136">
        <Path
          d={sketch}
          stroke={color ?? palette.track}
          strokeWidth={7}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: 12, alignSelf: 'center' } });
