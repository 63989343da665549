import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BUNDLED_AREA } from '@core/area/bundled';
import type { LatLon } from '@core/model';
import { ActionButton } from '@ui/ActionButton';
import { GUTTER, usePalette } from '@ui/theme';

interface OutsideAreasProps {
  start: LatLon;
  onUseBundled: () => void;
}

/** Stands in for the form where no paths are stored. */
export function OutsideAreas({ start, onUseBundled }: OutsideAreasProps): ReactElement {
  const { softInk } = usePalette();
  const download = (): void => router.navigate(`/areas/download?lat=${start.lat}&lon=${start.lon}`);
  return (
    <View style={styles.body}>
      <View role="alert">
        <Text variant="titleMedium">Download this area to plan offline</Text>
        <Text variant="bodyMedium" style={{ color: softInk }}>
          {BUNDLED_AREA.name} in London comes with the app.
        </Text>
      </View>
      <ActionButton icon="download" onPress={download}>
        Download area
      </ActionButton>
      <ActionButton mode="contained-tonal" onPress={onUseBundled}>
        {`Try ${BUNDLED_AREA.name}`}
      </ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({ body: { padding: GUTTER, gap: 10 } });
