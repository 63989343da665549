// The entry file loads this, since a tap can arrive before any screen exists.
import { reminders } from '@lib/reminders';
import { create } from 'zustand';

/** The route of a reminder that was tapped and has not been opened yet. */
export const useTappedReminder = create<{ routeId: string | null }>(() => ({ routeId: null }));

reminders.onTap((routeId) => useTappedReminder.setState({ routeId }));
