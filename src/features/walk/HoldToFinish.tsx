import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { notify } from '@state/notices';
import { usePalette } from '@ui/theme';

import { controlStyles } from './controlStyles';

const HOLD_MS = 1200;
// The fill tells how long to hold, so it stays when the system asks for less motion.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const ACTIONS = [{ name: 'activate', label: 'Finish walk' }];

/** Needs a long press, so that a pocket cannot end a walk. A screen reader activates it at once. */
export function HoldToFinish({ onFinish }: { onFinish: () => void }): ReactElement {
  const palette = usePalette();
  const held = useSharedValue(0);
  // A timer of our own, since a browser's long press cannot be made with the keyboard.
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const press = (): void => {
    held.set(withTiming(1, FILLING));
    timer.current = setTimeout(() => {
      timer.current = undefined;
      onFinish();
    }, HOLD_MS);
  };
  const release = (): void => {
    if (timer.current !== undefined) notify('Keep holding the button until it fills.');
    clearTimeout(timer.current);
    timer.current = undefined;
    held.set(withTiming(0, { duration: 150 }));
  };

  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: held.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label="Hold to finish"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onFinish}
      onPressIn={press}
      onPressOut={release}
      style={[controlStyles.button, styles.button, { borderColor: palette.red }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: `${palette.red}55` }, fill]} />
      <View style={controlStyles.face}>
        <Icon source="flag-checkered" size={22} color={palette.red} />
        <Text maxFontSizeMultiplier={1.15} style={[controlStyles.label, { color: palette.red }]}>
          Hold to finish
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderWidth: 2, userSelect: 'none' },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left' },
});
