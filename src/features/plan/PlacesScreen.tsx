import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Place } from '@core/model';
import { attempt } from '@state/notices';
import { deletePlace, renamePlace, usePlaces } from '@state/places';
import { chooseStart } from '@state/planningStart';
import { ActionButton } from '@ui/ActionButton';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { EmptyState } from '@ui/EmptyState';
import { GlyphButton } from '@ui/GlyphButton';
import { ListRow } from '@ui/ListRow';
import { Loaded } from '@ui/Loaded';
import { NamePrompt } from '@ui/NamePrompt';
import { Page } from '@ui/Page';

const openPlan = (): void => router.dismissTo('/');

function planFrom({ lat, lon }: Place): void {
  chooseStart({ kind: 'pin', at: { lat, lon } });
  openPlan();
}

export function PlacesScreen(): ReactElement {
  const [asked, ask] = useState<{ to: 'rename' | 'delete'; place: Place }>();
  const close = (): void => ask(undefined);

  const row = (place: Place): ReactElement => (
    <ListRow
      key={place.id}
      icon="bookmark-outline"
      title={place.name}
      note="Plan from here"
      onPress={() => planFrom(place)}
      end={
        <>
          <GlyphButton
            icon="pencil-outline"
            label={`Rename ${place.name}`}
            onPress={() => ask({ to: 'rename', place })}
          />
          <GlyphButton
            icon="trash-can-outline"
            label={`Delete ${place.name}`}
            onPress={() => ask({ to: 'delete', place })}
          />
        </>
      }
    />
  );
  const empty = (
    <EmptyState
      icon="bookmark-outline"
      title="No saved places yet"
      text="On Plan, long-press the map to set a start, then keep it with the bookmark button."
    >
      <ActionButton onPress={openPlan}>Go to Plan</ActionButton>
    </EmptyState>
  );

  return (
    <Page title="Saved places">
      <Loaded query={usePlaces()}>
        {(places) => (places.length > 0 ? places.map(row) : empty)}
      </Loaded>
      {asked?.to === 'rename' && (
        <NamePrompt
          visible
          title="Rename place"
          initialName={asked.place.name}
          onSave={(name) => renamePlace(asked.place, name)}
          onDismiss={close}
        />
      )}
      {asked?.to === 'delete' && (
        <ConfirmDialog
          visible
          destructive
          title="Delete this place?"
          text={asked.place.name}
          confirmLabel="Delete"
          onConfirm={() => void attempt(() => deletePlace(asked.place.id))}
          onDismiss={close}
        />
      )}
    </Page>
  );
}
