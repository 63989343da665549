import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { bboxOf } from '@core/geo/bounds';
import type { MapLine, MapMarker } from '@core/map/scene';
import { targetName } from '@core/planning/targetField';
import { WalkMap } from '@features/map/WalkMap';
import { attempt, notify } from '@state/notices';
import { cancelSearch, searchOtherLoops, usePlanning, type Offer } from '@state/planning';
import { useDrafts } from '@state/routes';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { FloatingCard } from '@ui/FloatingCard';
import { MapRail, RoundButton } from '@ui/MapRail';
import { goBack } from '@ui/Page';
import { TOUCH } from '@ui/theme';

import { LOOP_LETTERS, LoopCard } from './LoopCard';
import { SearchProgress } from './SearchProgress';

const MARGIN = 12;
const LOOKS = ['loop0', 'loop1', 'loop2'] as const;

function Comparison({ offer }: { offer: Offer }): ReactElement {
  const routes = useDrafts(({ drafts }) => drafts);
  const searching = usePlanning(({ progress }) => progress !== null);
  const units = useSettings((settings) => settings.units);
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const [tappedId, setTappedId] = useState<string>();
  const picked = routes.find(({ id }) => id === tappedId);
  useFocusEffect(useCallback(() => cancelSearch, []));

  const lines = routes.map((route, i): MapLine => ({
    id: route.id,
    points: route.geometry,
    look: LOOKS[i]!,
    badge: LOOP_LETTERS[i],
    arrows: route === picked,
    dimmed: picked !== undefined && route !== picked,
  }));
  const markers: MapMarker[] = [{ id: 'start', at: routes[0]!.start, look: 'start' }];
  const fit = useMemo(() => bboxOf(routes.flatMap(({ geometry }) => geometry)), [routes]);

  async function findOthers(): Promise<void> {
    if ((await searchOtherLoops(offer)) === 'none')
      notify('There are no other loops for this start and target.');
  }

  const count = routes.length === 1 ? '1 loop' : `${routes.length} loops`;
  const bottom = insets.bottom + MARGIN;
  return (
    <View style={styles.screen}>
      <WalkMap
        label="Map of the loops"
        lines={lines}
        markers={markers}
        camera={{ fit }}
        padding={{ top: insets.top + TOUCH / 2, bottom: bottom + cardHeight }}
        onLinePress={(id) => setTappedId(id === tappedId ? undefined : id)}
        onPress={picked && (() => setTappedId(undefined))}
      />
      <MapRail side="left">
        <RoundButton icon="arrow-left" label="Back" onPress={goBack} />
      </MapRail>
      <FloatingCard
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
        style={[styles.card, { marginBottom: bottom }]}
      >
        <ScrollView bounces={false}>
          {routes.map((route, i) => (
            <LoopCard
              key={route.id}
              route={route}
              index={i}
              trait={offer.traits[i]!}
              units={units}
              picked={route === picked}
              onPress={() => router.navigate(`/route/${route.id}`)}
            />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          {searching ? (
            <SearchProgress text="Finding other loops…" />
          ) : (
            <View style={styles.summary}>
              <Text role="heading" aria-level={1} variant="labelLarge" style={styles.heading}>
                {count} for {targetName(offer.target, units)}
              </Text>
              <ActionButton mode="text" icon="refresh" onPress={() => void attempt(findOthers)}>
                Other loops
              </ActionButton>
            </View>
          )}
        </View>
      </FloatingCard>
    </View>
  );
}

export function LoopCompareScreen(): ReactElement | null {
  const offer = usePlanning((planning) => planning.offer);
  // Loops are not stored, so a link or a reload finds none.
  useFocusEffect(
    useCallback(() => {
      if (!offer) router.dismissTo('/');
    }, [offer]),
  );
  return offer && <Comparison offer={offer} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  card: { maxHeight: '52%', marginHorizontal: MARGIN, padding: 0, gap: 0, overflow: 'hidden' },
  footer: { minHeight: TOUCH, paddingLeft: 14, paddingRight: 4 },
  summary: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
