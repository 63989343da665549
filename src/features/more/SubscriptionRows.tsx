import { allowanceText } from '@core/entitlement';
import { StoreProgress } from '@features/paywall/StoreProgress';
import { useStoreRequest } from '@features/paywall/useStoreRequest';
import { useSaveAllowance } from '@state/saving';
import { restoreSubscription, useEntitlement } from '@state/subscription';
import { ListRow } from '@ui/ListRow';
import { Loaded } from '@ui/Loaded';
import { GUTTER } from '@ui/theme';
import { format } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function SubscriptionRows(): ReactElement {
  const request = useStoreRequest();
  const expiresAt = useEntitlement().data?.expiresAt;
  const until = expiresAt ? ` until ${format(expiresAt, 'MMM d, yyyy')}` : '';
  return (
    <>
      <Loaded query={useSaveAllowance()}>
        {(allowance) => (
          <ListRow
            icon={allowance.unlimited ? 'check-decagram' : 'ticket-outline'}
            title={allowance.unlimited ? 'Subscribed' : 'Free plan'}
            note={allowanceText(allowance) + (allowance.unlimited ? until : '')}
            onPress={() => router.push('/paywall')}
          />
        )}
      </Loaded>
      <ListRow
        icon="restore"
        title="Restore purchases"
        end={null}
        onPress={() => request.send(restoreSubscription)}
      />
      <View style={styles.progress}>
        <StoreProgress request={request} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: GUTTER } });
