import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_RADIUS, GUTTER, RAISED, usePalette } from './theme';

/** A raised card over the map. Its screen places it. */
export function FloatingCard({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: GUTTER, gap: 12, boxShadow: RAISED },
});
