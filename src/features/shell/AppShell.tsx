import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { messageOf } from '@core/refusal';
import { launch, type LeftOff } from '@state/launch';
import { ActionButton } from '@ui/ActionButton';
import { EmptyState } from '@ui/EmptyState';
import { FONT_FILES } from '@ui/fonts';
import { useSystemTheme } from '@ui/theme';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { NoticeBar } from './NoticeBar';
import { Screens } from './Screens';

void SplashScreen.preventAutoHideAsync();

// Paper's own icon is an image without a name to a browser's screen reader.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons
      aria-hidden
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      color={color}
      size={size}
      allowFontScaling={false}
      selectable={false}
    />
  ),
};

/** Themes the app, and holds the splash screen until the fonts and the stored data are ready. */
export function AppShell(): ReactElement | null {
  const theme = useSystemTheme();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
  const [outcome, setOutcome] = useState<{ leftOff: LeftOff } | { failure: string }>();
  const open = useCallback(() => {
    launch().then(
      (leftOff) => setOutcome({ leftOff }),
      (error: unknown) => setOutcome({ failure: messageOf(error) }),
    );
  }, []);
  useEffect(open, [open]);

  const ready = outcome !== undefined && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  const ground = { backgroundColor: theme.colors.background };
  return (
    <GestureHandlerRootView style={[styles.desk, { backgroundColor: theme.colors.surfaceVariant }]}>
      <View style={[styles.column, ground]}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {'leftOff' in outcome ? (
            <Screens leftOff={outcome.leftOff} />
          ) : (
            <EmptyState
              icon="database-alert-outline"
              title="Your walks could not be opened"
              text={`${outcome.failure} Nothing has been changed or deleted.`}
            >
              <ActionButton onPress={open}>Try again</ActionButton>
            </EmptyState>
          )}
          <NoticeBar />
        </PaperProvider>
      </View>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center' },
  // The browser preview stands in a column as wide as a large phone.
  column: {
    flex: 1,
    width: '100%',
    ...Platform.select({ web: { maxWidth: 430, overflow: 'hidden' } }),
  },
});
