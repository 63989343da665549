import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import type { StoreRequest } from './useStoreRequest';

const ANSWERS = {
  unlimited: 'Your subscription is active.',
  none: 'This store account has no active subscription.',
  pending: 'The payment is waiting for approval. The subscription starts once it goes through.',
};

/** The wait for the store, with a way out of it, and then the store's answer. */
export function StoreProgress({ request }: { request: StoreRequest }): ReactElement | null {
  const { progress, cancel } = request;
  switch (progress.step) {
    case 'idle':
    case 'cancelled':
      return null;
    case 'failed':
      return <Callout tone="error" text={progress.reason} />;
    case 'waiting':
      return (
        <View style={styles.waiting}>
          <ActivityIndicator aria-label="Waiting for the store" />
          <Text variant="bodyLarge" style={styles.words}>
            Waiting for the store…
          </Text>
          <ActionButton mode="outlined" onPress={cancel}>
            Cancel
          </ActionButton>
        </View>
      );
    default:
      return <Callout text={ANSWERS[progress.step]} />;
  }
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
