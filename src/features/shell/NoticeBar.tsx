import { dismissNotice, useNotice } from '@state/notices';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const READING_MS_PER_LETTER = 60;

/** Shows at the top, where it covers no tab and no main button. */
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
      wrapperStyle={[styles.place, { top }]}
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
