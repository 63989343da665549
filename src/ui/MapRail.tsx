import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RAISED, TOUCH, usePalette } from './theme';

const MARGIN = 12;

/** A column of `RoundButton`s at the top of a full-screen map's edge. */
export function MapRail(props: { side?: 'left' | 'right'; children: ReactNode }): ReactElement {
  const { side = 'right', children } = props;
  const { top } = useSafeAreaInsets();
  return <View style={[styles.rail, { top: top + MARGIN, [side]: MARGIN }]}>{children}</View>;
}

interface RoundButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  /** Filled, for a mode that is on. */
  active?: boolean;
}

export function RoundButton({ icon, label, onPress, active }: RoundButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.raised, { backgroundColor: active ? palette.green : palette.card }]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        onPress={onPress}
        style={styles.face}
      >
        <Icon source={icon} size={24} color={active ? palette.onGreen : palette.green} />
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', gap: 10, pointerEvents: 'box-none' },
  raised: { borderRadius: TOUCH / 2, boxShadow: RAISED },
  face: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
