import type { Settings } from '@core/model';
import { WalkOptions } from '@features/walk/WalkOptions';
import { attempt } from '@state/notices';
import { changeSettings, useSettings } from '@state/settings';
import { Choice } from '@ui/Choice';
import { ListHeading, ListRow } from '@ui/ListRow';
import { Page } from '@ui/Page';
import { GUTTER } from '@ui/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteAllRow } from './DeleteAllRow';
import { SubscriptionRows } from './SubscriptionRows';

const UNITS = [
  { value: 'km', label: 'Kilometers' },
  { value: 'mi', label: 'Miles' },
] as const;

const WEEK_STARTS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

const change = (patch: Partial<Settings>): void => void attempt(() => changeSettings(patch));

export function MoreScreen(): ReactElement {
  const settings = useSettings();
  return (
    <Page tab title="More">
      <ListRow
        icon="map-outline"
        title="Offline areas"
        note="Maps to plan and walk with no signal"
        onPress={() => router.push('/areas')}
      />
      <ListRow
        icon="map-marker-star-outline"
        title="Saved places"
        note="Starting points for your loops"
        onPress={() => router.push('/places')}
      />

      <ListHeading title="Subscription" />
      <SubscriptionRows />

      <ListHeading title="Settings" />
      <View style={styles.choices}>
        <Choice
          label="Units"
          value={settings.units}
          options={UNITS}
          onChange={(units) => change({ units })}
        />
        <Choice
          label="Week starts"
          value={settings.weekStart}
          options={WEEK_STARTS}
          onChange={(weekStart) => change({ weekStart })}
        />
      </View>
      <WalkOptions />

      <ListHeading title="Your data" note="Walks, routes and goals are kept only on this phone." />
      <ListRow icon="information-outline" title="Credits" onPress={() => router.push('/credits')} />
      <DeleteAllRow />
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 8 },
});
