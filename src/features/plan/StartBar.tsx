import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { RAISED, TOUCH, usePalette } from '@ui/theme';

interface StartBarProps {
  name: string;
  note: string;
  onPress: () => void;
}

/** Says where the loops will start, and opens the choice of another start. */
export function StartBar({ name, note, onPress }: StartBarProps): ReactElement {
  const { card, softInk } = usePalette();
  return (
    <View style={[styles.raised, { backgroundColor: card }]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`Start: ${name}. ${note}`}
        onPress={onPress}
        style={styles.face}
      >
        <>
          <View style={styles.words}>
            <Text variant="titleSmall" numberOfLines={1} style={styles.name}>
              From {name}
            </Text>
            <Text variant="bodySmall" style={{ color: softInk }}>
              {note}
            </Text>
          </View>
          <Icon source="chevron-down" size={22} color={softInk} />
        </>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  raised: { borderRadius: TOUCH / 2, boxShadow: RAISED },
  face: {
    minHeight: TOUCH,
    borderRadius: TOUCH / 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: 10,
    paddingVertical: 4,
  },
  words: { flex: 1 },
  name: { fontSize: 15 },
});
