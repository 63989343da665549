import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@core/model';
import { ScheduleSheet } from '@features/schedule/ScheduleSheet';
import { useStartWalk } from '@features/walk/useStartWalk';
import { attempt, notify } from '@state/notices';
import { renameRoute, saveRoute } from '@state/routes';
import { ActionButton } from '@ui/ActionButton';
import { GlyphButton } from '@ui/GlyphButton';
import { NameDialog } from '@ui/NameDialog';
import { usePalette } from '@ui/theme';

/** Save or rename, schedule, and start. Each of them saves a loop that is not saved yet. */
export function RouteActions({ route, saved }: { route: Route; saved: boolean }): ReactElement {
  const { rule } = usePalette();
  const { start, starting, dialog } = useStartWalk();
  const [asking, ask] = useState<'name' | 'schedule' | null>(null);

  async function name(text: string): Promise<void> {
    await renameRoute(route.id, text);
    if (!saved) notify('Saved. Your routes are on the Walk tab.');
  }

  async function walk(): Promise<void> {
    start({ course: await saveRoute(route.id), routeId: route.id });
  }

  return (
    <View style={[styles.actions, { borderColor: rule }]}>
      <GlyphButton
        tonal
        icon={saved ? 'pencil-outline' : 'content-save-outline'}
        label={saved ? 'Rename route' : 'Save route'}
        onPress={() => ask('name')}
      />
      <GlyphButton tonal icon="calendar-clock" label="Schedule" onPress={() => ask('schedule')} />
      <ActionButton
        icon="walk"
        loading={starting}
        onPress={() => void attempt(walk)}
        style={styles.start}
      >
        Start
      </ActionButton>

      <NameDialog
        visible={asking === 'name'}
        title={saved ? 'Rename route' : 'Save route'}
        initialName={route.name}
        onSave={name}
        onDismiss={() => ask(null)}
      />
      <ScheduleSheet
        visible={asking === 'schedule'}
        getRouteId={async () => (await saveRoute(route.id)).id}
        onDismiss={() => ask(null)}
      />
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  start: { flex: 1 },
});
