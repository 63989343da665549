import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { usePalette } from './theme';

interface EmptyStateProps {
  icon: string;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: palette.greenWash }]}>
        <Icon source={icon} size={36} color={palette.onGreenWash} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {text ? (
        <Text variant="bodyMedium" style={[styles.text, { color: palette.softInk }]}>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32, gap: 12 },
  disc: { padding: 18, borderRadius: 36 },
  text: { textAlign: 'center' },
});
