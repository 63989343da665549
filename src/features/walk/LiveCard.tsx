import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { attempt } from '@state/notices';
import { finishWalk, pauseWalk, resumeWalk } from '@state/recording';
import type { LiveWalk } from '@state/recordingView';
import { FloatingCard } from '@ui/FloatingCard';
import { GUTTER, usePalette } from '@ui/theme';

import { controlStyles } from './controlStyles';
import { HoldToFinish } from './HoldToFinish';
import { LiveTiles } from './LiveTiles';
import { StatusStrip } from './StatusStrip';

const PAUSE = { label: 'Pause', icon: 'pause', act: pauseWalk };
const RESUME = { label: 'Resume', icon: 'play', act: resumeWalk };

/** Everything that a walker glances at, with the two controls under their thumb. */
export function LiveCard({ live }: { live: LiveWalk }): ReactElement {
  const { green, onGreen } = usePalette();
  const [folded, setFolded] = useState(false);
  const { label, icon, act } = live.status === 'paused' ? RESUME : PAUSE;
  return (
    <FloatingCard style={styles.card}>
      <StatusStrip live={live} folded={folded} onFold={setFolded} />
      <View style={styles.body}>
        <LiveTiles live={live} folded={folded} />
        <View style={styles.controls}>
          <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            onPress={() => void attempt(act)}
            style={[controlStyles.button, { backgroundColor: green }]}
          >
            <View style={controlStyles.face}>
              <Icon source={icon} size={24} color={onGreen} />
              <Text maxFontSizeMultiplier={1.15} style={[controlStyles.label, { color: onGreen }]}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
          <HoldToFinish onFinish={() => void attempt(finishWalk)} />
        </View>
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: GUTTER, paddingTop: 10, paddingBottom: 14, gap: 12 },
  controls: { flexDirection: 'row', gap: 8 },
});
