import { TOUCH, usePalette } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';

import { type ReplayClock, SPEEDS } from './replayClock';
import { Scrubber } from './Scrubber';

function PlayButton({ clock }: { clock: ReplayClock }): ReactElement {
  const palette = usePalette();
  const playing = useStore(clock.store, (state) => state.playing);
  return (
    <IconButton
      icon={playing ? 'pause' : 'play'}
      accessibilityLabel={playing ? 'Pause replay' : 'Play replay'}
      onPress={playing ? clock.pause : clock.play}
      size={28}
      iconColor={palette.onGreenWash}
      containerColor={palette.greenWash}
      style={styles.round}
    />
  );
}

function SpeedButton({ clock: { store } }: { clock: ReplayClock }): ReactElement {
  const palette = usePalette();
  const speed = useStore(store, (state) => state.speed);
  const next = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]!;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`Replay speed ${speed}x`}
      accessibilityHint={`Changes to ${next}x`}
      onPress={() => store.setState({ speed: next })}
      style={[styles.round, styles.speed, { borderColor: palette.outline }]}
    >
      <Text variant="labelLarge" maxFontSizeMultiplier={1.3}>{`${speed}x`}</Text>
    </TouchableRipple>
  );
}

export function ReplayControls({ clock }: { clock: ReplayClock }): ReactElement {
  return (
    <View style={styles.controls}>
      <PlayButton clock={clock} />
      <Scrubber clock={clock} />
      <SpeedButton clock={clock} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  round: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 },
  speed: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
