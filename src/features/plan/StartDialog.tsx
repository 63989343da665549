import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUNDLED_AREA } from '@core/area/bundled';
import type { Place } from '@core/model';
import { BUNDLED_START, type Start } from '@state/planningStart';
import { ActionButton } from '@ui/ActionButton';
import { ListHeading, ListRow } from '@ui/ListRow';
import { Prompt } from '@ui/Prompt';

interface StartDialogProps {
  places: readonly Place[];
  onChoose: (start: Start) => void;
  onLocate: () => void;
  onDismiss: () => void;
}

export function StartDialog(props: StartDialogProps): ReactElement {
  const { places, onChoose, onLocate, onDismiss } = props;
  const closing = (action: () => void) => (): void => {
    onDismiss();
    action();
  };
  const actions = (
    <>
      {places.length > 0 && (
        <ActionButton mode="text" onPress={closing(() => router.navigate('/places'))}>
          Edit places
        </ActionButton>
      )}
      <ActionButton mode="text" onPress={onDismiss}>
        Cancel
      </ActionButton>
    </>
  );
  const hint = 'Long-press the map to set a start, then keep it with the bookmark button.';
  return (
    <Prompt visible title="Start from" onDismiss={onDismiss} actions={actions}>
      <View style={styles.rows}>
        <ListRow icon="crosshairs-gps" title="My location" end={null} onPress={closing(onLocate)} />
        <ListRow
          icon="tree-outline"
          title={BUNDLED_AREA.name}
          note="Comes with the app"
          end={null}
          onPress={closing(() => onChoose(BUNDLED_START))}
        />
        <ListHeading title="Saved places" note={places.length === 0 ? hint : undefined} />
        {places.map(({ id, name, lat, lon }) => (
          <ListRow
            key={id}
            icon="bookmark-outline"
            title={name}
            end={null}
            onPress={closing(() => onChoose({ kind: 'pin', at: { lat, lon } }))}
          />
        ))}
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -16 } });
