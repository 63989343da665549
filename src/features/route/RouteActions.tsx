import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { Route } from '@core/model';
import { ScheduleSheet } from '@features/schedule/ScheduleSheet';
import { useStartWalk } from '@features/walk/useStartWalk';
import { attempt, notify } from '@state/notices';
import { renameRoute, saveRoute } from '@state/routes';
import { ActionButton } from '@ui/ActionButton';
import { NamePrompt } from '@ui/NamePrompt';
import { TOUCH, usePalette } from '@ui/theme';

interface SideActionProps {
  icon: string;
  text: string;
  label?: string;
  onPress: () => void;
}

function SideAction({ icon, text, label = text, onPress }: SideActionProps): ReactElement {
  const { green } = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.side}
    >
      <>
        <Icon source={icon} size={22} color={green} />
        <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color: green }}>
          {text}
        </Text>
      </>
    </TouchableRipple>
  );
}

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
      <SideAction
        icon={saved ? 'pencil-outline' : 'bookmark-plus-outline'}
        text={saved ? 'Rename' : 'Save'}
        label={saved ? 'Rename route' : 'Save route'}
        onPress={() => ask('name')}
      />
      <SideAction icon="calendar-clock-outline" text="Schedule" onPress={() => ask('schedule')} />
      <ActionButton
        icon="walk"
        loading={starting}
        onPress={() => void attempt(walk)}
        style={styles.start}
      >
        Start
      </ActionButton>

      <NamePrompt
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
    alignItems: 'center',
    padding: 8,
    paddingRight: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  side: {
    minWidth: 64,
    minHeight: TOUCH,
    paddingHorizontal: 6,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { flex: 1, marginLeft: 8 },
});
