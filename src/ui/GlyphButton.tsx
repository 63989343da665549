import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { TOUCH, usePalette } from './theme';

interface GlyphButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  /** On a tinted disc, for a button that stands alone or is on. */
  tonal?: boolean;
}

/** Paper's icon button, large enough for a thumb. */
export function GlyphButton({ icon, label, onPress, tonal }: GlyphButtonProps): ReactElement {
  const { greenWash, onGreenWash, softInk } = usePalette();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={onPress}
      iconColor={tonal ? onGreenWash : softInk}
      containerColor={tonal ? greenWash : undefined}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 },
});
