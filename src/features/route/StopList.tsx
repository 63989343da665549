import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Route, Stop, Units } from '@core/model';
import { whereFrom } from '@core/route/naming';
import { attempt } from '@state/notices';
import { moveStop, removeStop, renameStop } from '@state/stops';
import { NamePrompt } from '@ui/NamePrompt';
import { TOUCH } from '@ui/theme';

import { StopRow } from './StopRow';

/** The two lines of a row at the usual text size. */
const TEXT_HEIGHT = 40;

const idsOf = (stops: readonly Stop[]): string[] => stops.map(({ id }) => id);

export function StopList({ route, units }: { route: Route; units: Units }): ReactElement {
  const { id: routeId, stops } = route;
  const height = Math.max(TOUCH, TEXT_HEIGHT * useWindowDimensions().fontScale) + 4;
  const order = useSharedValue(idsOf(stops));
  const [renaming, setRenaming] = useState<Stop>();
  useLayoutEffect(() => order.set(idsOf(stops)), [order, stops]);

  const move = useCallback(
    async (stopId: string, to: number) => {
      if (await attempt(() => moveStop(routeId, stopId, to)))
        AccessibilityInfo.announceForAccessibility(`Moved to ${to + 1} of ${stops.length}`);
      else order.set(idsOf(stops));
    },
    [routeId, order, stops],
  );

  return (
    <>
      <View role="list" aria-label="Stops" style={{ height: stops.length * height }}>
        {stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            index={index}
            count={stops.length}
            where={`${whereFrom(route.start, stop, units)} of start`}
            height={height}
            order={order}
            onMove={move}
            onRename={() => setRenaming(stop)}
            onRemove={() => void attempt(() => removeStop(routeId, stop.id))}
          />
        ))}
      </View>
      {renaming && (
        <NamePrompt
          visible
          title="Name this stop"
          initialName={renaming.label}
          onSave={(label) => renameStop(routeId, renaming.id, label)}
          onDismiss={() => setRenaming(undefined)}
        />
      )}
    </>
  );
}
