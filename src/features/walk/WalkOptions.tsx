import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Settings, Units } from '@core/model';
import { splitAnnouncement } from '@core/recording/announcement';
import { NO_VOICE_NOTE, say } from '@lib/voice';
import { attempt } from '@state/notices';
import { changeSettings, useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Choice } from '@ui/Choice';
import { GUTTER } from '@ui/theme';

import { SwitchRow } from './SwitchRow';
import { useVoices } from './useVoices';

const WORDS: Record<Units, { note: string; sample: string }> = {
  km: {
    note: 'Your pace after each kilometer, and route warnings',
    sample: splitAnnouncement('km', 3, 680),
  },
  mi: {
    note: 'Your pace after each mile, and route warnings',
    sample: splitAnnouncement('mi', 2, 1085),
  },
};

const change = (patch: Partial<Settings>): void => void attempt(() => changeSettings(patch));

/** Auto-pause and the voice. A change applies at once, also to a walk under way. */
export function WalkOptions(): ReactElement {
  const { autoPause, voiceUpdates, voiceId, units } = useSettings();
  const voices = useVoices();
  const voice = voices?.find(({ id }) => id === voiceId) ?? voices?.[0];
  const hasNoVoice = voices !== null && !voice;
  return (
    <View>
      <SwitchRow
        title="Auto-pause"
        note="Stops the clock while you stand still"
        value={autoPause}
        onChange={(on) => change({ autoPause: on })}
      />
      <SwitchRow
        title="Spoken updates"
        note={hasNoVoice ? NO_VOICE_NOTE : WORDS[units].note}
        value={voiceUpdates && !hasNoVoice}
        disabled={!voice}
        onChange={(on) => change({ voiceUpdates: on })}
      />
      {voiceUpdates && voices && voice && (
        <View style={styles.voice}>
          <Choice
            label="Voice"
            value={voice.id}
            options={voices.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(id) => change({ voiceId: id })}
          />
          <ActionButton
            mode="outlined"
            icon="volume-high"
            onPress={() => void attempt(() => say(WORDS[units].sample, voice.id))}
          >
            Hear a sample
          </ActionButton>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  voice: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});
