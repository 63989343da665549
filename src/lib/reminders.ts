import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { reminderTime } from '@core/schedule';
import type { ReminderAccess, Reminders } from './remindersTypes';

const CHANNEL = {
  id: 'walk-reminders',
  name: 'Walk reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

async function accessFrom(settings: NotificationSettings): Promise<ReminderAccess> {
  const isAllowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  if (!isAllowed || (await notifee.isChannelBlocked(CHANNEL.id))) return 'denied';
  return settings.android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'exact';
}

let tapListener: (routeId: string) => void = () => {};
/** The tap that launches the app is reported both as an event and as the initial notification. */
const tapped = new Set<string>();

function deliverTap(notification: Notification | undefined): void {
  const routeId = notification?.data?.routeId;
  if (!notification?.id || typeof routeId !== 'string' || tapped.has(notification.id)) return;
  tapped.add(notification.id);
  tapListener(routeId);
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) deliverTap(detail.notification);
}

export const reminders: Reminders = {
  requestAccess: async () => accessFrom(await notifee.requestPermission()),

  async schedule(at, leadMin, { id, routeId, title, body }) {
    const access = await accessFrom(await notifee.getNotificationSettings());
    if (access === 'denied') return null;
    await notifee.createChannel(CHANNEL);
    // Asked for an exact alarm that it may not set, notifee drops the reminder and reports success.
    const type =
      access === 'exact'
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    return notifee.createTriggerNotification(
      {
        id,
        title,
        // Android reads the text as HTML.
        body: Platform.OS === 'android' ? body.replace(/&/g, '&amp;').replace(/</g, '&lt;') : body,
        data: { routeId },
        android: { channelId: CHANNEL.id, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminderTime(at, leadMin).getTime(),
        alarmManager: { type },
      },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  pendingIds: () => notifee.getTriggerNotificationIds(),

  onTap(listener) {
    tapListener = listener;
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(async (event) => handleEvent(event));
  },

  deliverLaunchTap: async () => deliverTap((await notifee.getInitialNotification())?.notification),

  openSettings: (access) =>
    access === 'inexact' ? notifee.openAlarmPermissionSettings() : Linking.openSettings(),
};
