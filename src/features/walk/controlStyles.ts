import { StyleSheet } from 'react-native';

import { FONT } from '@ui/fonts';

const HEIGHT = 56;

/** Live Walk's two buttons, taller than others since they are pressed on the move. */
export const controlStyles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: HEIGHT,
    borderRadius: HEIGHT / 2,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
  label: { flexShrink: 1, fontFamily: FONT.bold, fontSize: 16, lineHeight: 18 },
});
