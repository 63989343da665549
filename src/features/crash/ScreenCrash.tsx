import { reportCrash } from '@lib/crashReports';
import { ActionButton } from '@ui/ActionButton';
import { EmptyState } from '@ui/EmptyState';
import { THEMES } from '@ui/theme';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

/**
 * Stands in for the screens after one of them throws. It brings its own theme, since the app's
 * providers are gone. Recording lives outside React and carries on.
 */
export function ScreenCrash({ error, retry }: ErrorBoundaryProps): ReactElement {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useEffect(() => reportCrash(error), [error]);
  return (
    <ThemeProvider theme={theme}>
      <ScrollView
        style={{ backgroundColor: theme.colors.background }}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          icon="alert-outline"
          title="This screen ran into a problem"
          text="Your walks and routes are safe, and a walk in progress is still being recorded."
        >
          <ActionButton onPress={() => void retry()}>Back to the app</ActionButton>
        </EmptyState>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
