import type { Iso, ReminderLeadMin } from '@core/model';

/** "inexact": Android allows notifications but not exact alarms, so a reminder may come late. */
export type ReminderAccess = 'exact' | 'inexact' | 'denied';

export interface ReminderContent {
  /** Scheduling again under the same id replaces the reminder. */
  id: string;
  routeId: string;
  title: string;
  body: string;
}

export interface Reminders {
  /** Shows the system's question if it has not been answered yet. */
  requestAccess(): Promise<ReminderAccess>;
  /** The notification's id, or null if permission is denied. Rejects a time that has passed. */
  schedule(at: Iso, leadMin: ReminderLeadMin, content: ReminderContent): Promise<string | null>;
  /** Removes a reminder, whether it is waiting or already shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Call once, as the app's code loads. The listener hears of each tap once. */
  onTap(listener: (routeId: string) => void): void;
  /** Passes on the tap that launched the app, if there was one. */
  deliverLaunchTap(): Promise<void>;
  /** Opens the page of the system's settings that would put this right. */
  openSettings(access: Exclude<ReminderAccess, 'exact'>): Promise<void>;
}
