import { reportCrash } from '@lib/crashReports';
import { ActionButton } from '@ui/ActionButton';
import { useSystemTheme } from '@ui/theme';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';

/**
 * Stands in for the screens after one of them throws. It brings its own theme, since the app's
 * providers are gone. Recording lives outside React and carries on.
 */
export function ScreenCrash({ error, retry }: ErrorBoundaryProps): ReactElement {
  const theme = useSystemTheme();
  useEffect(() => reportCrash(error), [error]);
  return (
    <ThemeProvider theme={theme}>
      <ScrollView
        style={{ backgroundColor: theme.colors.background }}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="headlineSmall">
          This screen ran into a problem
        </Text>
        <Text variant="bodyLarge">
          Your walks and routes are safe, and a walk in progress is still being recorded.
        </Text>
        <ActionButton onPress={() => void retry()}>Back to the app</ActionButton>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: 32, gap: 16 },
});
