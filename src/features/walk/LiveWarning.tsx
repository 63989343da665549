import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { create } from 'zustand';

import { openLocationSettings, type LocationAccess } from '@lib/locationAccess';
import { attempt } from '@state/notices';
import { useRecording } from '@state/recording';
import type { LiveWalk } from '@state/recordingView';
import { ActionButton } from '@ui/ActionButton';
import { GlyphButton } from '@ui/GlyphButton';
import { Prompt } from '@ui/Prompt';
import { CARD_RADIUS, GUTTER, RAISED, TOUCH, usePalette } from '@ui/theme';

import { ACCESS_ADVICE } from './accessAdvice';

interface Warning {
  title: string;
  text: string;
  /** The walk is being lost right now, so the warning cannot be dismissed. */
  grave: boolean;
  settingsFor?: LocationAccess;
}

const SILENT: Warning = {
  title: 'Keep this screen open: background GPS is silent',
  text: 'This phone is not reporting in the background, so locking it would leave a gap. Lifting the app’s battery limits in settings often helps.',
  grave: false,
  settingsFor: 'full',
};

function gravest(
  storageProblem: string | null,
  access: LocationAccess,
  silent: boolean,
): Warning | null {
  if (storageProblem) {
    const text = `${storageProblem} What is already stored is safe, and the rest is held for as long as the app stays open.`;
    return { title: 'This walk is not being stored', text, grave: true };
  }
  const grave = access !== 'full' && access !== 'whileUsing';
  if (silent && !grave) return SILENT;
  return access === 'full' ? null : { ...ACCESS_ADVICE[access], grave, settingsFor: access };
}

/** For each warning, the walk on which it was dismissed. */
const useDismissed = create<Record<string, string>>(() => ({}));

/** A line on what threatens the recording, if anything does. A tap explains it. */
export function LiveWarning({ live }: { live: LiveWalk }): ReactElement | null {
  const access = useRecording((view) => view.access);
  const storageProblem = useRecording((view) => view.storageProblem);
  const dismissedOn = useDismissed();
  const palette = usePalette();
  const [explained, explain] = useState<string | null>(null);
  const warning = gravest(storageProblem, access, live.backgroundSilent);
  if (!warning || dismissedOn[warning.title] === live.id) return null;

  const { title, text, grave, settingsFor } = warning;
  const color = grave ? palette.onRed : palette.onAmberWash;
  const close = (): void => explain(null);
  const openSettings = (): void => {
    close();
    if (settingsFor) void attempt(() => openLocationSettings(settingsFor));
  };
  const actions = (
    <>
      <ActionButton mode="text" onPress={close}>
        Close
      </ActionButton>
      {settingsFor && <ActionButton onPress={openSettings}>Open settings</ActionButton>}
    </>
  );
  return (
    <View
      role="alert"
      style={[styles.bar, { backgroundColor: grave ? palette.red : palette.amberWash }]}
    >
      <TouchableRipple
        borderless
        role="button"
        aria-label={title}
        onPress={() => explain(title)}
        style={styles.touch}
      >
        <View style={styles.message}>
          <Icon source="alert-outline" size={22} color={color} />
          <Text variant="titleSmall" style={[styles.title, { color }]}>
            {title}
          </Text>
          <Icon source="chevron-right" size={22} color={color} />
        </View>
      </TouchableRipple>
      {!grave && (
        <GlyphButton
          icon="close"
          label="Dismiss"
          onPress={() => useDismissed.setState({ [title]: live.id })}
        />
      )}
      <Prompt visible={explained === title} title={title} onDismiss={close} actions={actions}>
        <Text variant="bodyLarge">{text}</Text>
      </Prompt>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: CARD_RADIUS, boxShadow: RAISED },
  touch: { flex: 1, borderRadius: CARD_RADIUS },
  message: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 4,
  },
  title: { flex: 1 },
});
