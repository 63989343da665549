import { allowanceText, FREE_WALKS } from '@core/entitlement';
import { attempt, notify } from '@state/notices';
import { saveWalk, useSaveAllowance } from '@state/saving';
import { restoreSubscription, subscribe, useOffer } from '@state/subscription';
import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';
import { Caption } from '@ui/Figure';
import { Loaded } from '@ui/Loaded';
import { goBack, Page } from '@ui/Page';
import { CARD_RADIUS, GUTTER, usePalette } from '@ui/theme';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { PretendStore } from './PretendStore';
import { StoreProgress } from './StoreProgress';
import { useStoreRequest } from './useStoreRequest';

/** Saves the walk that met the limit once the subscription begins, however that comes about. */
function useSaveOnceUnlimited(walkId: string | undefined, unlimited: boolean): void {
  useEffect(() => {
    if (!unlimited || !walkId) return;
    void attempt(async () => {
      if ((await saveWalk(walkId)) !== 'saved') return;
      notify('You are subscribed, and your walk is saved.');
      router.dismissTo('/history');
    });
  }, [walkId, unlimited]);
}

function AnnualPlan({ offer }: { offer: ReturnType<typeof useOffer> }): ReactElement {
  const { card, rule, softInk } = usePalette();
  return (
    <View style={[styles.plan, { backgroundColor: card, borderColor: rule }]}>
      <Caption>Annual plan</Caption>
      {offer.data ? (
        <Text variant="headlineLarge">
          {offer.data.price}
          <Text variant="titleMedium">{' a\u00a0year'}</Text>
        </Text>
      ) : offer.isFetching ? (
        <ActivityIndicator aria-label="Asking the store for the price" style={styles.spinner} />
      ) : (
        <>
          <Text variant="bodyLarge">The store did not give its price.</Text>
          <ActionButton mode="outlined" onPress={() => void offer.refetch()}>
            Try again
          </ActionButton>
        </>
      )}
      <Text variant="bodyMedium" style={{ color: softInk }}>
        Renews each year until you cancel it in your store account. If it ends, you keep every walk
        you have saved.
      </Text>
    </View>
  );
}

export function PaywallScreen(): ReactElement {
  const { walkId } = useLocalSearchParams<{ walkId?: string }>();
  const allowance = useSaveAllowance();
  const offer = useOffer();
  const request = useStoreRequest();
  const unlimited = allowance.data?.unlimited ?? false;
  useSaveOnceUnlimited(walkId, unlimited);

  const waiting = request.progress.step === 'waiting';
  const footer = unlimited ? (
    <ActionButton onPress={goBack}>Done</ActionButton>
  ) : (
    <>
      {request.progress.step !== 'unlimited' && <StoreProgress request={request} />}
      {!waiting && <ActionButton onPress={() => request.send(subscribe)}>Subscribe</ActionButton>}
      <View style={styles.others}>
        <ActionButton
          mode="text"
          disabled={waiting}
          onPress={() => request.send(restoreSubscription)}
        >
          Restore
        </ActionButton>
        <ActionButton mode="text" onPress={goBack}>
          Not now
        </ActionButton>
      </View>
    </>
  );
  return (
    <Page title="Subscription" footer={footer}>
      <Loaded query={allowance}>
        {(allowed) => (
          <View style={styles.content}>
            <Text variant="headlineMedium">
              {unlimited ? 'You are subscribed' : 'Keep every walk'}
            </Text>
            <Text variant="bodyLarge">
              {unlimited
                ? 'Save as many walks as you like.'
                : `Planning and History are free, and so are ${FREE_WALKS} saved walks. Subscribe to save as many as you like.`}
            </Text>
            <AnnualPlan offer={offer} />
            {!unlimited && (
              <Callout
                title={allowanceText(allowed)}
                text={walkId && waitingWalkText(allowed.saved)}
              />
            )}
            <PretendStore />
          </View>
        )}
      </Loaded>
    </Page>
  );
}

function waitingWalkText(saved: number): string {
  const extra = saved - FREE_WALKS + 1;
  const old = extra > 1 ? `${extra} old walks` : 'an old walk';
  return `Your new walk waits on the Walk tab until you subscribe, or delete ${old} from History.`;
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 8, gap: 14 },
  plan: { borderRadius: CARD_RADIUS, borderWidth: 1, padding: GUTTER, gap: 8 },
  spinner: { alignSelf: 'flex-start', height: 40 },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
