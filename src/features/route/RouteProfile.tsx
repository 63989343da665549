import { useCallback, useMemo, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';

import { distancesAlong, pointAlong } from '@core/geo/line';
import type { LatLon, RouteShape, Units } from '@core/model';
import { ProfileChart } from '@ui/ProfileChart';
import { usePalette } from '@ui/theme';

interface RouteProfileProps {
  route: RouteShape;
  units: Units;
  /** The point of the route under a finger, and null when it lifts. */
  onPoint: (at: LatLon | null) => void;
}

export function RouteProfile({ route, units, onPoint }: RouteProfileProps): ReactElement {
  const { geometry, skips, elevationProfile } = route;
  const { softInk } = usePalette();
  const cursorM = useSharedValue(-1);
  const distances = useMemo(() => distancesAlong(geometry, skips), [geometry, skips]);
  const touch = useCallback(
    (distM: number | null) => {
      cursorM.set(distM ?? -1);
      onPoint(distM === null ? null : pointAlong(geometry, distances, distM));
    },
    [cursorM, geometry, distances, onPoint],
  );

  if (!elevationProfile)
    return (
      <Text variant="bodyMedium" style={{ color: softInk }}>
        No terrain data
      </Text>
    );
  return (
    <ProfileChart
      profile={elevationProfile}
      units={units}
      height={60}
      cursorM={cursorM}
      onTouch={touch}
    />
  );
}
