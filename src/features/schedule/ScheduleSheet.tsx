import type { ReminderLeadMin } from '@core/model';
import { messageOf } from '@core/refusal';
import {
  fittingLead,
  leadText,
  REMINDER_LEADS,
  suggestedTime,
  timeProblem,
  whenText,
} from '@core/schedule';
import { notify } from '@state/notices';
import { scheduleWalk, type Scheduled } from '@state/schedule';
import { Callout } from '@ui/Callout';
import { Prompt } from '@ui/Prompt';
import { startOfMinute } from 'date-fns';
import { useRef, useState, type ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { CancelOrSave } from '@ui/CancelOrSave';
import { Choice } from '@ui/Choice';
import { FormRow } from '@ui/FormRow';
import { PretendPermission } from './PretendNotifications';
import { ReminderNotice, type ReminderTrouble } from './ReminderNotice';
import { useNow } from '@ui/useNow';
import { WhenFields } from './WhenFields';

interface ScheduleSheetProps {
  visible: boolean;
  onDismiss: () => void;
  /** Called on Save, so that an unsaved loop or a walk becomes a route only then. */
  getRouteId: () => Promise<string>;
}

const LEADS = REMINDER_LEADS.map((value) => ({ value, label: leadText(value) }));

export function ScheduleSheet(props: ScheduleSheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function confirmation(at: Date, { leadMin }: Scheduled): string {
  const reminder = leadMin === null ? '' : ` Reminder ${leadText(leadMin).toLowerCase()}.`;
  return `Scheduled: ${whenText(at, new Date())}.${reminder}`;
}

function OpenSheet({ onDismiss, getRouteId }: ScheduleSheetProps): ReactElement {
  const now = useNow();
  const [at, setAt] = useState(() => suggestedTime(now));
  const [remind, setRemind] = useState(true);
  const [leadMin, setLeadMin] = useState<ReminderLeadMin>(15);
  const [failure, setFailure] = useState<string>();
  const [trouble, setTrouble] = useState<ReminderTrouble>();
  const [busy, setBusy] = useState(false);
  // Two taps can come before the render that shows the first.
  const saving = useRef(false);

  const problem = timeProblem(at, now);
  const fitting = fittingLead(at, leadMin, now);

  async function save(): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setBusy(true);
    try {
      const scheduled = await scheduleWalk({ at, leadMin: remind ? leadMin : null, getRouteId });
      if (scheduled.reminder !== 'exact' && scheduled.reminder !== 'none')
        return setTrouble(scheduled.reminder);
      notify(confirmation(at, scheduled));
      onDismiss();
    } catch (error) {
      setFailure(messageOf(error));
      saving.current = false;
      setBusy(false);
    }
  }

  function changeTime(picked: Date): void {
    setAt(startOfMinute(picked));
    setFailure(undefined);
  }

  if (trouble) return <ReminderNotice trouble={trouble} at={at} onDismiss={onDismiss} />;
  const actions = <CancelOrSave onCancel={onDismiss} onSave={save} saving={busy} />;
  return (
    <Prompt visible title="Schedule this walk" dismissable={false} {...{ onDismiss, actions }}>
      <WhenFields value={at} onChange={changeTime} />
      {problem || failure ? <Callout tone="error" text={problem ?? failure} /> : null}
      <FormRow label="Remind me">
        <Switch aria-label="Remind me" value={remind} onValueChange={setRemind} hitSlop={14} />
      </FormRow>
      {remind && <Choice label="When" value={leadMin} options={LEADS} onChange={setLeadMin} />}
      {remind && !problem && fitting !== leadMin && (
        <Callout
          text={`There is too little time left for that, so the reminder will come ${leadText(fitting).toLowerCase()}.`}
        />
      )}
      {remind && <PretendPermission />}
    </Prompt>
  );
}
