import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@core/model';
import { exportRoute } from '@state/exporting';
import { attempt } from '@state/notices';
import { deleteRoute } from '@state/routes';
import { ActionButton } from '@ui/ActionButton';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { ListRow } from '@ui/ListRow';
import { RoundButton } from '@ui/MapRail';
import { goBack } from '@ui/Page';
import { Prompt } from '@ui/Prompt';

/** A rail button for what is seldom done to a route. */
export function RouteMenu({ route, saved }: { route: Route; saved: boolean }): ReactElement {
  const [showing, show] = useState<'menu' | 'delete' | null>(null);
  const close = (): void => show(null);
  const run = (action: () => Promise<unknown>) => (): void => {
    close();
    void attempt(action);
  };
  const cancel = (
    <ActionButton mode="text" onPress={close}>
      Cancel
    </ActionButton>
  );
  return (
    <>
      <RoundButton icon="dots-vertical" label="More actions" onPress={() => show('menu')} />
      <Prompt visible={showing === 'menu'} title="This route" onDismiss={close} actions={cancel}>
        <View style={styles.rows}>
          <ListRow
            icon="export-variant"
            title="Export GPX"
            end={null}
            onPress={run(() => exportRoute(route))}
          />
          {saved && (
            <ListRow
              destructive
              icon="trash-can-outline"
              title="Delete route"
              end={null}
              onPress={() => show('delete')}
            />
          )}
        </View>
      </Prompt>
      <ConfirmDialog
        visible={showing === 'delete'}
        destructive
        title="Delete this route?"
        text="Its scheduled walks and their reminders go too. Walks that you recorded along it stay."
        confirmLabel="Delete"
        onConfirm={run(() => deleteRoute(route.id).then(goBack))}
        onDismiss={close}
      />
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -16 } });
