import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { cancelSearch, usePlanning } from '@state/planning';
import { ActionButton } from '@ui/ActionButton';
import { usePalette } from '@ui/theme';

/** Takes the place of the button that began a search. */
export function SearchProgress({ text }: { text: string }): ReactElement {
  const { green, well } = usePalette();
  const percent = usePlanning(({ progress }) => Math.round(100 * (progress ?? 1)));
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.status}
      >
        <Text variant="titleSmall">{text}</Text>
        <View style={[styles.bar, { backgroundColor: well }]}>
          <View style={[styles.bar, { backgroundColor: green, width: `${percent}%` }]} />
        </View>
      </View>
      <ActionButton mode="text" onPress={cancelSearch}>
        Cancel
      </ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { flex: 1, gap: 6, paddingLeft: 4 },
  bar: { height: 6, minWidth: 6, borderRadius: 3 },
});
