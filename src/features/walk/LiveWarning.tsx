import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { openLocationSettings } from '@lib/locationAccess';
import { attempt } from '@state/notices';
import { useRecording } from '@state/recording';
import type { LiveWalk } from '@state/recordingView';
import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';
import { RAISED } from '@ui/theme';

import { ACCESS_ADVICE } from './accessAdvice';

const SILENT = {
  title: 'Keep this screen open',
  text: 'This phone is not reporting in the background, so locking it would leave a gap. Lifting the app’s battery limits in settings often helps.',
};

/** A warning, once dismissed, stays away for the rest of that walk. */
const useDismissed = create<Record<string, string>>(() => ({}));

/** The gravest thing that stands between the walker and a whole recording, if there is one. */
export function LiveWarning({ live }: { live: LiveWalk }): ReactElement | null {
  const access = useRecording((view) => view.access);
  const storageProblem = useRecording((view) => view.storageProblem);
  const dismissedOn = useDismissed();

  if (storageProblem)
    return (
      <Callout
        tone="error"
        title="This walk is not being stored"
        text={`${storageProblem} What is already stored is safe, and the rest is held until then.`}
        style={styles.raised}
      />
    );

  const isBlocked = access !== 'full' && access !== 'whileUsing';
  const accessAdvice = access === 'full' ? null : ACCESS_ADVICE[access];
  const advice = live.backgroundSilent && !isBlocked ? SILENT : accessAdvice;
  if (!advice || dismissedOn[advice.title] === live.id) return null;
  const settingsFor = advice === SILENT ? 'full' : access;
  return (
    <Callout tone={isBlocked ? 'error' : 'warning'} {...advice} style={styles.raised}>
      <ActionButton mode="text" onPress={() => useDismissed.setState({ [advice.title]: live.id })}>
        Dismiss
      </ActionButton>
      <ActionButton
        mode="outlined"
        onPress={() => void attempt(() => openLocationSettings(settingsFor))}
      >
        Open settings
      </ActionButton>
    </Callout>
  );
}

const styles = StyleSheet.create({ raised: { boxShadow: RAISED } });
