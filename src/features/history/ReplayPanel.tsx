import type { TrackPoint } from '@core/model';
import { profileOfTrack } from '@core/track/profile';
import { replayOf } from '@core/track/replay';
import type { WalkMapHandle } from '@features/map/WalkMap';
import { useSettings } from '@state/settings';
import { ProfileChart } from '@ui/ProfileChart';
import { usePalette } from '@ui/theme';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type RefObject, useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';

import { createReplayClock } from './replayClock';
import { ReplayControls } from './ReplayControls';
import { ReplayFigures } from './ReplayFigures';

interface ReplayPanelProps {
  /** It must have some moving time. */
  track: TrackPoint[];
  map: RefObject<WalkMapHandle | null>;
}

/** One clock moves the map's marker, the profile's cursor and the figures. This never renders for it. */
export function ReplayPanel({ track, map }: ReplayPanelProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const palette = usePalette();
  const replay = useMemo(() => replayOf(track), [track]);
  const profile = useMemo(() => profileOfTrack(track), [track]);
  const clock = useMemo(() => createReplayClock(replay.durationS), [replay]);
  const cursorM = useSharedValue(-1);

  useEffect(
    () =>
      clock.store.subscribe(({ atS }, before) => {
        if (atS === before.atS) return;
        const { at, distanceM } = replay.momentAt(atS);
        map.current?.setCursor(at);
        cursorM.set(distanceM);
      }),
    [clock, replay, map, cursorM],
  );
  useFocusEffect(useCallback(() => clock.pause, [clock]));

  const seekTo = useCallback(
    (distM: number | null) => {
      if (distM !== null) clock.seek(replay.secondsAt(distM));
    },
    [clock, replay],
  );

  return (
    <View style={styles.panel}>
      <ReplayControls clock={clock} />
      <ReplayFigures replay={replay} clock={clock} />
      {profile ? (
        <ProfileChart
          profile={profile}
          units={units}
          height={64}
          cursorM={cursorM}
          onTouch={seekTo}
        />
      ) : (
        <Text variant="bodyMedium" style={{ color: palette.softInk }}>
          No terrain data
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 10 } });
