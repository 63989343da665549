import { leadText, reminderTime, statusAt, whenText } from '@core/schedule';
import { distanceIn, spell } from '@core/units';
import type { ScheduleEntry } from '@data/schedule';
import { attempt } from '@state/notices';
import { unschedule } from '@state/schedule';
import { useSettings } from '@state/settings';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { ListRow } from '@ui/ListRow';
import { GlyphButton } from '@ui/GlyphButton';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

const ICONS = {
  upcoming: 'calendar-clock',
  done: 'check-circle',
  missed: 'calendar-remove-outline',
};

function reminderNote(entry: ScheduleEntry, now: Date): string {
  const { at, reminderLeadMin: leadMin, notificationId } = entry;
  if (leadMin !== null && reminderTime(at, leadMin) <= now) return 'Upcoming';
  if (leadMin === null || notificationId === null) return 'No reminder';
  return `Reminder ${leadText(leadMin).toLowerCase()}`;
}

/** A scheduled walk. It opens its route, and can be cancelled or, once past, cleared away. */
export function ScheduledRow({ entry, now }: { entry: ScheduleEntry; now: Date }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const [asking, setAsking] = useState(false);
  const status = statusAt(entry, now);
  const when = whenText(entry.at, now);
  const state = { upcoming: reminderNote(entry, now), done: 'Done', missed: 'Missed' }[status];
  const remove = (): void => void attempt(() => unschedule(entry.id));
  return (
    <>
      <ListRow
        icon={ICONS[status]}
        title={entry.routeName}
        note={`${when} · ${spell(distanceIn(units, entry.lengthM))}\n${state}`}
        onPress={() => router.push(`/route/${entry.routeId}`)}
        end={
          <GlyphButton
            icon="close"
            label={`Remove from schedule: ${entry.routeName}, ${when}`}
            onPress={status === 'upcoming' ? () => setAsking(true) : remove}
          />
        }
      />
      <ConfirmDialog
        visible={asking}
        destructive
        title="Remove from the schedule?"
        text={`${when}. Its reminder is canceled too. The route stays saved.`}
        confirmLabel="Remove"
        onConfirm={remove}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
