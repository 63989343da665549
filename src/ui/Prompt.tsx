import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

interface PromptProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** False while a tap beside the dialog would lose what was typed. */
  dismissable?: boolean;
  /** `ActionButton`s, the main one last. */
  actions: ReactNode;
  children: ReactNode;
}

/** Every dialog's frame: it scrolls when it is tall, and stays above the keyboard. */
export function Prompt(props: PromptProps): ReactElement | null {
  const { visible, title, onDismiss, dismissable = true, actions, children } = props;
  if (!visible) return null;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" role="dialog" aria-label={title} style={styles.frame}>
        <Dialog
          visible
          onDismiss={onDismiss}
          dismissable={dismissable}
          dismissableBackButton
          style={styles.dialog}
        >
          <Dialog.Title>{title}</Dialog.Title>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  dialog: { maxHeight: '90%', marginHorizontal: 16 },
  content: { paddingHorizontal: 24, paddingBottom: 16, gap: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
    paddingTop: 0,
  },
});
