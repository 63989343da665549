import { filesOf, totalBytes } from '@core/area/catalog';
import { storageWarning } from '@core/area/quote';
import { sizeText } from '@core/units';
import { removeArea, type StoredArea, useAreas } from '@state/areas';
import { attempt } from '@state/notices';
import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { GUTTER, usePalette } from '@ui/theme';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AreaRow } from './AreaRow';

function AreaList({ areas }: { areas: StoredArea[] }): ReactElement {
  const [doomed, setDoomed] = useState<StoredArea>();
  const soft = { color: usePalette().softInk };
  const regions = areas.flatMap((area) => area.regions);
  const storedBytes = totalBytes(filesOf(regions));
  const warning = storageWarning(storedBytes);
  const credits = new Set(regions.flatMap(({ attribution }) => attribution));
  return (
    <>
      {warning ? <Callout tone="warning" text={warning} style={styles.warning} /> : null}
      {areas.map((area) => (
        <AreaRow key={area.id} area={area} onDelete={() => setDoomed(area)} />
      ))}
      <View style={styles.notes}>
        <Text variant="bodyMedium" style={soft}>
          {areas.length > 1
            ? `${sizeText(storedBytes)} in all. Neighboring areas share their files.`
            : 'Download other areas before you set out, to plan and see the map there with no signal.'}
        </Text>
        <Text variant="bodySmall" style={soft}>
          {[...credits].join('\n')}
        </Text>
      </View>
      {doomed && (
        <ConfirmDialog
          visible
          destructive
          title="Delete this area?"
          text={`You will need to download ${doomed.name} again to plan there. Your routes and walks stay.`}
          confirmLabel="Delete"
          onConfirm={() => void attempt(() => removeArea(doomed.id))}
          onDismiss={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

export function OfflineAreasScreen(): ReactElement {
  const download = (
    <ActionButton icon="download" onPress={() => router.push('/areas/download')}>
      Download area
    </ActionButton>
  );
  return (
    <Page title="Offline areas" footer={download}>
      <Loaded query={useAreas()}>{(areas) => <AreaList areas={areas} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  warning: { margin: GUTTER },
  notes: { padding: GUTTER, gap: 12 },
});
