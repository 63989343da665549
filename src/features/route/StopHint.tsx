import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_STOPS } from '@core/planning/stops';
import { TOUCH, usePalette } from '@ui/theme';

/** Between the two rails, where it is seen however small the screen. Taps pass through it. */
export function StopHint({ count }: { count: number }): ReactElement {
  const { ink, paper } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { top: top + 12 }]}>
      <Text variant="labelMedium" style={[styles.hint, { backgroundColor: ink, color: paper }]}>
        {count === 0 ? 'Tap the map to add a stop' : `${count} of ${MAX_STOPS} stops`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: TOUCH + 18,
    right: TOUCH + 18,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 14,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
