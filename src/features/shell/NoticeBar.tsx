import { dismissNotice, useNotice } from '@state/notices';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const READING_MS_PER_LETTER = 60;

const APP_BAR_HEIGHT = 64;

/** Shows under the app bar, where it covers no tab, no main button and no way back. */
export function NoticeBar(): ReactElement | null {
  const notice = useNotice((state) => state.notice);
  const { top } = useSafeAreaInsets();
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.text}
      visible
      duration={2500 + READING_MS_PER_LETTER * notice.text.length}
      onDismiss={dismissNotice}
      wrapperStyle={[styles.place, { top: top + APP_BAR_HEIGHT }]}
      style={styles.bar}
      pointerEvents="none"
    >
      {notice.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { bottom: 'auto', paddingBottom: 0 },
  bar: { borderRadius: 12 },
});
