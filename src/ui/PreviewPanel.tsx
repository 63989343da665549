import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from './Figure';
import { usePalette } from './theme';

/** Frames the controls of something that the browser preview only pretends to have. */
export function PreviewPanel(props: { text: string; children: ReactNode }): ReactElement {
  const { outline, softInk } = usePalette();
  return (
    <View style={[styles.panel, { borderColor: outline }]}>
      <Caption>Browser preview only</Caption>
      <Text variant="bodySmall" style={{ color: softInk }}>
        {props.text}
      </Text>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderStyle: 'dashed', borderRadius: 14, padding: 12, gap: 4 },
});
