import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapMarker } from '@core/map/scene';
import type { LatLon } from '@core/model';
import { WalkMap, type WalkMapHandle } from '@features/map/WalkMap';
import { openLocationSettings } from '@lib/locationAccess';
import { attempt, notify } from '@state/notices';
import { savePlace } from '@state/places';
import { cancelSearch } from '@state/planning';
import {
  BUNDLED_START,
  chooseStart,
  startAtPosition,
  useIsInReadyArea,
  type Start,
} from '@state/planningStart';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { FloatingCard } from '@ui/FloatingCard';
import { MapRail, RoundButton } from '@ui/MapRail';
import { NamePrompt } from '@ui/NamePrompt';
import { TOUCH } from '@ui/theme';

import { OutsideAreas } from './OutsideAreas';
import { StartBar } from './StartBar';
import { StartDialog } from './StartDialog';
import { TargetForm } from './TargetForm';
import { usePlanStart } from './usePlanStart';

const MARGIN = 12;
const ZOOM = 14;

export function PlanScreen(): ReactElement {
  const { start, awaited, name, note, place, places, position } = usePlanStart();
  const isOutside = useIsInReadyArea(start.at).data === false;
  const map = useRef<WalkMapHandle>(null);
  const top = useSafeAreaInsets().top + MARGIN;
  const [cardHeight, setCardHeight] = useState(0);
  const [editing, setEditing] = useState(false);
  const [pressedAt, setPressedAt] = useState<LatLon>();
  const [dialog, setDialog] = useState<'start' | 'name' | 'denied' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const markers = useMemo(() => {
    const others = places.filter((other) => other !== place);
    const all = others.map((at): MapMarker => ({ id: at.id, at, look: 'place', label: at.name }));
    if (start.kind !== 'position' && !awaited)
      all.push({ id: 'start', at: start.at, look: 'start', label: place?.name ?? 'Start' });
    return all;
  }, [places, place, awaited, start.kind, start.at]);

  function choose(next: Start): void {
    cancelSearch();
    chooseStart(next);
    map.current?.moveCamera({ centre: next.at, zoom: ZOOM });
  }

  function dropPin(at: LatLon): void {
    cancelSearch();
    setPressedAt(at);
    chooseStart({ kind: 'pin', at });
  }

  async function locate(): Promise<void> {
    cancelSearch();
    const found = await startAtPosition();
    if (found === 'denied') setDialog('denied');
    else if (found === 'unavailable')
      notify('Your location was not found. Check that location is on, or long-press the map.');
    else map.current?.moveCamera({ centre: found, zoom: ZOOM });
  }

  return (
    <View style={styles.fill}>
      <WalkMap
        ref={map}
        label="Map of the start"
        markers={markers}
        walker={position && { at: position }}
        camera={start.at === pressedAt ? null : { centre: start.at, zoom: ZOOM }}
        padding={{ top: top + TOUCH, bottom: cardHeight + MARGIN }}
        onPress={editing ? Keyboard.dismiss : undefined}
        onLongPress={dropPin}
      />
      <View style={[styles.bar, { top }]}>
        <StartBar name={name} note={note} onPress={() => setDialog('start')} />
      </View>
      <MapRail>
        <RoundButton icon="crosshairs-gps" label="Use my location" onPress={locate} />
        {!place && !awaited && (
          <RoundButton
            icon="bookmark-plus-outline"
            label="Save this place"
            onPress={() => setDialog('name')}
          />
        )}
      </MapRail>
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: top }]}>
        <FloatingCard
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          style={styles.card}
        >
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            {isOutside ? (
              <OutsideAreas start={start.at} onUseBundled={() => choose(BUNDLED_START)} />
            ) : (
              <TargetForm start={start.at} editing={editing} onEditing={setEditing} />
            )}
          </ScrollView>
        </FloatingCard>
      </KeyboardAvoidingView>

      {dialog === 'start' && (
        <StartDialog places={places} onChoose={choose} onLocate={locate} onDismiss={closeDialog} />
      )}
      <NamePrompt
        visible={dialog === 'name'}
        title="Save this place"
        initialName=""
        onSave={(placeName) => savePlace(placeName, start.at)}
        onDismiss={closeDialog}
      />
      <ConfirmDialog
        visible={dialog === 'denied'}
        title="Location is off for this app"
        text="Allow it in the settings to start from where you are, or long-press the map to set a start."
        confirmLabel="Open settings"
        onConfirm={() => void attempt(() => openLocationSettings('denied'))}
        onDismiss={closeDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { position: 'absolute', left: MARGIN, right: MARGIN + TOUCH + 8 },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: { flexShrink: 1, margin: MARGIN, padding: 0, overflow: 'hidden' },
});
