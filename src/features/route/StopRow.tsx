import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stop } from '@core/model';
import { FONT } from '@ui/fonts';
import { GlyphButton } from '@ui/GlyphButton';
import { TOUCH, usePalette } from '@ui/theme';

const SLIDE = { duration: 140 };
const MOVES = [
  { name: 'earlier', label: 'Move earlier', key: 'ArrowUp', by: -1 },
  { name: 'later', label: 'Move later', key: 'ArrowDown', by: 1 },
];

interface StopRowProps {
  stop: Stop;
  index: number;
  count: number;
  /** Where the stop is, in words. */
  where: string;
  height: number;
  /** The stops' ids as they are shown, which a drag changes before the route does. */
  order: SharedValue<string[]>;
  onMove: (id: string, to: number) => void;
  onRename: () => void;
  onRemove: () => void;
}

export function StopRow(props: StopRowProps): ReactElement {
  const { stop, index, count, where, height, order, onMove, onRename, onRemove } = props;
  const { id, label } = stop;
  const { card, well, ink, softInk } = usePalette();
  /** The row's top while a finger holds it. */
  const heldY = useSharedValue<number | null>(null);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        // Sooner than the list around it would begin to scroll.
        .minDistance(1)
        .onUpdate(({ translationY }) => {
          const y = Math.min((count - 1) * height, Math.max(0, index * height + translationY));
          heldY.set(y);
          const to = Math.round(y / height);
          if (order.get()[to] === id) return;
          const ids = order.get().filter((other) => other !== id);
          ids.splice(to, 0, id);
          order.set(ids);
        })
        .onFinalize(() => {
          heldY.set(null);
          const to = order.get().indexOf(id);
          if (to !== index) scheduleOnRN(onMove, id, to);
        }),
    [id, index, count, height, order, heldY, onMove],
  );

  const placed = useAnimatedStyle(() => {
    const y = heldY.get();
    const slot = order.get().indexOf(id);
    return {
      transform: [{ translateY: y ?? withTiming((slot < 0 ? index : slot) * height, SLIDE) }],
      zIndex: y === null ? 0 : 1,
      backgroundColor: y === null ? card : well,
    };
  });

  const moves = MOVES.filter(({ by }) => index + by >= 0 && index + by < count);
  const move = (chosen: (typeof MOVES)[number] | undefined): void =>
    chosen && onMove(id, index + chosen.by);
  // A browser has no accessibility actions; there the arrow keys do the same.
  const keys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: { key: string }) => move(moves.find((each) => each.key === key)),
  };

  return (
    <Animated.View role="listitem" style={[styles.row, { height }, placed]}>
      <TouchableRipple
        role="button"
        aria-label={`${label}, ${where}. Rename`}
        onPress={onRename}
        style={styles.name}
      >
        <>
          <View style={[styles.disc, { backgroundColor: ink }]}>
            <Text allowFontScaling={false} style={[styles.number, { color: card }]}>
              {index + 1}
            </Text>
          </View>
          <View style={styles.words}>
            <Text variant="titleSmall" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <Text variant="bodySmall" numberOfLines={1} style={{ color: softInk }}>
              {where}
            </Text>
          </View>
        </>
      </TouchableRipple>
      <GlyphButton icon="close" label={`Remove ${label}`} onPress={onRemove} />
      {count > 1 && (
        <GestureDetector gesture={drag}>
          <View
            accessible
            collapsable={false}
            role="button"
            aria-label={`Reorder ${label}`}
            accessibilityActions={moves.map((each) => ({ name: each.name, label: each.label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              move(moves.find(({ name }) => name === nativeEvent.actionName))
            }
            {...keys}
            style={styles.handle}
          >
            <Icon source="drag-horizontal-variant" size={24} color={softInk} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  name: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
  },
  disc: { width: 26, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: FONT.bold, fontSize: 13 },
  words: { flex: 1 },
  label: { textAlign: 'left' },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
