import { surfaceIn } from '@core/area/quote';
import type { OfflineArea } from '@core/model';
import { sizeText, spell } from '@core/units';
import { queueDownload, useDownloadProgress } from '@state/areaDownloads';
import { removeArea, type StoredArea } from '@state/areas';
import { attempt } from '@state/notices';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { PageAction } from '@ui/Page';
import { GUTTER, usePalette } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Text } from 'react-native-paper';

const LOOKS: Record<OfflineArea['status'], { icon: string; word: string }> = {
  queued: { icon: 'clock-outline', word: 'Queued' },
  downloading: { icon: 'download', word: 'Downloading' },
  ready: { icon: 'map-check-outline', word: 'Ready' },
  failed: { icon: 'alert-circle-outline', word: 'Failed' },
};

interface AreaRowProps {
  area: StoredArea;
  /** Asks before deleting a ready area. */
  onDelete: () => void;
}

export function AreaRow({ area, onDelete }: AreaRowProps): ReactElement {
  const { id, name } = area;
  const palette = usePalette();
  const units = useSettings((settings) => settings.units);
  const progress = useDownloadProgress((all) => (area.status === 'queued' ? all[id] : undefined));
  const status = progress === undefined ? area.status : 'downloading';
  const color = status === 'failed' ? palette.red : palette.green;
  const percent = progress === undefined ? '' : ` ${Math.round(progress * 100)}%`;
  const word = area.bundled ? 'Included' : LOOKS[status].word + percent;
  const remove = () => void attempt(() => removeArea(id));
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.line}>
        <Icon source={LOOKS[status].icon} size={24} color={color} />
        <View style={styles.words}>
          <Text variant="titleMedium">{name}</Text>
          <Text variant="bodyMedium" style={{ color: palette.softInk }}>
            {word} · {spell(surfaceIn(units, area.bbox))} · {sizeText(area.sizeBytes)}
          </Text>
        </View>
        {area.status === 'queued' && <PageAction icon="close" label={`Cancel ${name}`} onPress={remove} />}
        {area.status !== 'queued' && !area.bundled && (
          <PageAction icon="delete-outline" label={`Delete ${name}`} onPress={status === 'ready' ? onDelete : remove} />
        )}
      </View>
      {progress !== undefined && (
        <View style={styles.under}>
          <ProgressBar progress={progress} aria-label={`Downloading ${name}`} />
        </View>
      )}
      {status === 'failed' && (
        <View style={styles.under}>
          <Text variant="bodyMedium" style={{ color }}>
            {area.problem ?? 'The download was interrupted.'}
          </Text>
          <ActionButton mode="outlined" icon="refresh" style={styles.retry} onPress={() => void queueDownload(area)}>
            Retry
          </ActionButton>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingLeft: GUTTER, paddingRight: 4, gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: GUTTER },
  words: { flex: 1 },
  under: { marginLeft: 24 + GUTTER, marginRight: GUTTER - 4, gap: 8 },
  retry: { alignSelf: 'flex-start' },
});
