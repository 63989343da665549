import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TOUCH, usePalette } from './theme';

/** Goes back, or to the first tab when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function PageAction(props: {
  icon: string;
  label: string;
  onPress: () => void;
}): ReactElement {
  const { icon, label, onPress } = props;
  return (
    <Appbar.Action icon={icon} accessibilityLabel={label} onPress={onPress} style={styles.action} />
  );
}

interface PageProps {
  title: string;
  /** A tab's own page: it has no back arrow, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  /** `PageAction`s for the app bar. */
  actions?: ReactNode;
  /** False when the content scrolls by itself, as a list or a map does. */
  scroll?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen under an app bar. */
export function Page(props: PageProps): ReactElement {
  const { title, tab = false, actions, scroll = true, footer, children } = props;
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const ground = { backgroundColor: palette.paper };
  return (
    <View style={[styles.fill, ground, { paddingBottom: tab ? 0 : bottom }]}>
      <Appbar.Header mode="small" style={ground}>
        {!tab && <PageAction icon="arrow-left" label="Back" onPress={goBack} />}
        <Appbar.Content title={title} style={tab ? undefined : styles.title} />
        {actions}
      </Appbar.Header>
      {scroll ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { borderColor: palette.rule }]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 },
  title: { marginLeft: 4 },
  content: { flexGrow: 1, paddingBottom: GUTTER },
  footer: { padding: GUTTER, gap: 8, borderTopWidth: StyleSheet.hairlineWidth },
});
