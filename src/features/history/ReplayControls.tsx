import { GlyphButton } from '@ui/GlyphButton';
import { TOUCH, usePalette } from '@ui/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';

import { type ReplayClock, SPEEDS } from './replayClock';
import { Scrubber } from './Scrubber';

function PlayButton({ clock }: { clock: ReplayClock }): ReactElement {
  const playing = useStore(clock.store, (state) => state.playing);
  return (
    <GlyphButton
      tonal
      icon={playing ? 'pause' : 'play'}
      label={playing ? 'Pause replay' : 'Play replay'}
      onPress={playing ? clock.pause : clock.play}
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
      style={[styles.speed, { borderColor: palette.outline }]}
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
  speed: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});
