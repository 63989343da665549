import { create } from 'zustand';
import { reminderTime } from '@core/schedule';
import type { ReminderAccess, ReminderContent, Reminders } from './remindersTypes';

interface PretendNotifications {
  access: ReminderAccess;
  pending: (ReminderContent & { time: number })[];
  shown: ReminderContent | null;
}

/** The browser preview's stand-in for the phone's notifications. It works while the page is open. */
export const usePretendNotifications = create<PretendNotifications>(() => ({
  access: 'exact',
  pending: [],
  shown: null,
}));
const { getState, setState } = usePretendNotifications;

let tapListener: (routeId: string) => void = () => {};

function remove(id: string): void {
  setState(({ pending, shown }) => ({
    pending: pending.filter((reminder) => reminder.id !== id),
    shown: shown?.id === id ? null : shown,
  }));
}

/** Shows the earliest pending reminder that is due by `time`. */
export function firePretendReminder(time = Infinity): void {
  const [next] = getState().pending;
  if (!next || next.time > time) return;
  remove(next.id);
  setState({ shown: next });
}

export function tapPretendReminder({ id, routeId }: ReminderContent): void {
  remove(id);
  tapListener(routeId);
}

export const reminders: Reminders = {
  requestAccess: async () => getState().access,

  async schedule(at, leadMin, content) {
    if (getState().access === 'denied') return null;
    remove(content.id);
    const added = { ...content, time: reminderTime(at, leadMin).getTime() };
    setState(({ pending }) => ({ pending: [...pending, added].sort((a, b) => a.time - b.time) }));
    return content.id;
  },

  cancel: async (id) => remove(id),
  cancelAll: async () => setState({ pending: [], shown: null }),
  pendingIds: async () => getState().pending.map(({ id }) => id),

  onTap(listener) {
    tapListener = listener;
    setInterval(() => firePretendReminder(Date.now()), 1000);
  },

  // A page is never launched by one of these.
  deliverLaunchTap: async () => {},

  async openSettings() {
    setState({ access: 'exact' });
    // As if the user had come back from the phone's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
