import { whenText } from '@core/schedule';
import { reminders } from '@lib/reminders';
import { attempt } from '@state/notices';
import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';
import { Prompt } from '@ui/Prompt';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

const NOTICES = {
  denied: {
    title: 'Saved without a reminder',
    text: 'Notifications are off for this app. Allow them in settings and the reminder will be set.',
  },
  inexact: {
    title: 'The reminder may come late',
    text: 'Allow “Alarms & reminders” in settings to get it on time.',
  },
  failed: {
    title: 'Saved without a reminder',
    text: 'The phone did not accept the reminder. The app tries again each time it opens.',
  },
};

export type ReminderTrouble = keyof typeof NOTICES;

interface ReminderNoticeProps {
  trouble: ReminderTrouble;
  at: Date;
  onDismiss: () => void;
}

/** Says that a walk was scheduled, and what is wrong with its reminder. */
export function ReminderNotice({ trouble, at, onDismiss }: ReminderNoticeProps): ReactElement {
  const actions = (
    <>
      {trouble !== 'failed' && (
        <ActionButton
          mode="text"
          onPress={() => {
            onDismiss();
            void attempt(() => reminders.openSettings(trouble));
          }}
        >
          Open settings
        </ActionButton>
      )}
      <ActionButton onPress={onDismiss}>Done</ActionButton>
    </>
  );
  return (
    <Prompt visible title="Walk scheduled" onDismiss={onDismiss} actions={actions}>
      <Text variant="bodyLarge">{whenText(at, new Date())}</Text>
      <Callout tone="warning" {...NOTICES[trouble]} />
    </Prompt>
  );
}
