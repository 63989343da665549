// notifee's native module. The library's own JavaScript, with its validation, runs on top of it.

const EXACT_ALARM_TYPES = [2, 3, 4];
const PRESS = 1;

/** The system's side of notifications, which outlives the app's process. */
export function fakeNotifications(os) {
  let app;
  let initial = null;
  const system = {
    /** 'unasked', 'allowed' or 'denied', and what the user answers when asked. */
    permission: 'unasked',
    answer: 'allowed',
    exactAlarms: true,
    channelBlocked: false,
    broken: false,
    channels: new Set(),
    pending: new Map(),
    shown: new Map(),

    /** Shows what is due by now. Android shows nothing on a channel that was never created. */
    deliverDue() {
      for (const [id, { notification, trigger }] of system.pending) {
        if (trigger.timestamp > Date.now()) continue;
        system.pending.delete(id);
        if (os === 'ios' || system.channels.has(notification.android.channelId))
          system.shown.set(id, notification);
      }
    },

    /** A tap that launches the app is reported twice. Android ignores one with no press action. */
    async tap(id, { from }) {
      const notification = system.shown.get(id);
      if (os === 'android' && !notification.android.pressAction) return;
      const event = { type: PRESS, detail: { notification } };
      if (from === 'closed') initial = { notification };
      if (from === 'front') app.emit('app.notifee.notification-event', event);
      else if (os === 'ios') app.emit('app.notifee.notification-event-background', event);
      else await app.tasks['app.notifee.notification-event']()(event);
    },

    /** Call in each new process, before notifee is loaded. */
    install({ AppRegistry, DeviceEventEmitter, NativeModules }) {
      const tasks = {};
      app = { tasks, emit: (...args) => DeviceEventEmitter.emit(...args) };
      AppRegistry.registerHeadlessTask = (name, task) => (tasks[name] = task);
      NativeModules.NotifeeApiModule = native;
    },
  };

  const settings = () => ({
    authorizationStatus: { unasked: os === 'ios' ? -1 : 0, denied: 0, allowed: 1 }[
      system.permission
    ],
    ...(os === 'android' ? { android: { alarm: Number(system.exactAlarms) } } : { ios: {} }),
  });
  const remove = (id) => [system.pending, system.shown].forEach((list) => list.delete(id));

  const native = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () => settings(),
    async requestPermission() {
      if (system.permission === 'unasked') system.permission = system.answer;
      return settings();
    },
    isChannelBlocked: async () => system.channelBlocked,
    createChannel: async ({ id }) => void system.channels.add(id),
    /** Reports success even when it drops the reminder. */
    async createTriggerNotification(notification, trigger) {
      if (system.broken) throw new Error('An internal error occurred.');
      const isExact = EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
      if (os === 'android' && isExact && !system.exactAlarms) return;
      const limit = os === 'android' ? 50 : 64;
      if (system.pending.size >= limit && !system.pending.has(notification.id)) return;
      system.pending.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...system.pending.keys()],
    cancelNotification: async (id) => remove(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach(remove),
    cancelAllNotifications: async () => [system.pending, system.shown].forEach((l) => l.clear()),
    async getInitialNotification() {
      const once = initial;
      initial = null;
      return once;
    },
  };
  return system;
}
