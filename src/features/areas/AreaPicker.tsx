import type { Region } from '@core/area/catalog';
import { hasData, pointsOf, ringOf } from '@core/area/coverage';
import { movedTo, quoteArea, resized, startingPoint } from '@core/area/quote';
import { bboxAround } from '@core/geo/bounds';
import type { MapShape } from '@core/map/scene';
import type { Bbox, LatLon } from '@core/model';
import { WalkMap } from '@features/map/WalkMap';
import { overviewReader } from '@state/areaOffers';
import { useAreas } from '@state/areas';
import { useSettings } from '@state/settings';
import { MapRail, RoundButton } from '@ui/MapRail';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { QuoteCard } from './QuoteCard';

const FIRST_RADIUS_M = 1000;
const VIEW_RADIUS_M = 3500;
/** The app bar above the map has already cleared the status bar. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface AreaPickerProps {
  regions: Region[];
  /** Where the walker tried to plan. */
  wanted: LatLon | null;
}

export function AreaPicker({ regions, wanted }: AreaPickerProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const areas = useAreas().data;
  const [focus, setFocus] = useState(() => startingPoint(regions, wanted));
  const [selection, setSelection] = useState(() => bboxAround(focus, FIRST_RADIUS_M));
  const [touched, setTouched] = useState(false);
  const [cardHeight, setCardHeight] = useState(0);
  const readOverviewTile = useMemo(() => overviewReader(regions), [regions]);
  const stored = useMemo(() => areas?.flatMap((area) => area.regions) ?? [], [areas]);
  const shapes = useMemo(() => {
    const offered = regions.flatMap(({ coverage }) => coverage);
    const ready = areas?.filter(({ status }) => status === 'ready') ?? [];
    return [
      ...offered.map((ring, i): MapShape => ({ id: `${i}`, ring: pointsOf(ring), look: 'offered' })),
      ...ready.map(({ id, bbox }): MapShape => ({ id, ring: pointsOf(ringOf(bbox)), look: 'stored' })),
    ];
  }, [regions, areas]);

  const select = (bbox: Bbox): void => {
    setSelection(bbox);
    setTouched(true);
  };
  const visit = (region: Region): void => {
    const place = startingPoint([region], null);
    setFocus(place);
    select(movedTo(selection, place));
  };
  const elsewhere = wanted !== null && !touched && !hasData(regions, wanted);
  return (
    <View style={styles.fill}>
      {regions.length > 1 && (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.chips}>
          {regions.map((region) => (
            <Chip key={region.id} textStyle={styles.chipText} onPress={() => visit(region)}>
              {region.name}
            </Chip>
          ))}
        </ScrollView>
      )}
      <View style={styles.fill}>
        <WalkMap
          label="Map of the areas on offer"
          camera={{ fit: bboxAround(focus, VIEW_RADIUS_M) }}
          padding={{ bottom: cardHeight + 12 }}
          shapes={shapes}
          selection={selection}
          onSelectionChange={select}
          onPress={(at) => select(movedTo(selection, at))}
          readOverviewTile={readOverviewTile}
        />
        <SafeAreaInsetsContext value={NO_INSETS}>
          <MapRail>
            <RoundButton icon="arrow-expand-all" label="Larger area" onPress={() => select(resized(selection, 1))} />
            <RoundButton icon="arrow-collapse-all" label="Smaller area" onPress={() => select(resized(selection, -1))} />
          </MapRail>
        </SafeAreaInsetsContext>
        <QuoteCard
          bbox={selection}
          quote={quoteArea(regions, selection, stored, units)}
          note={elsewhere ? 'No map data is on offer for your start. This is the nearest region.' : undefined}
          onHeight={(height) => touched || setCardHeight(height)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: 12, paddingBottom: 8 },
  chipText: { marginVertical: 14 },
});
