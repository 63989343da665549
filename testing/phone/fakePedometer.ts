// expo-sensors' Pedometer, with the habits that its native sources show.

export function fakePedometer(phone) {
  const pedometer = {
    available: true,
    allowed: true,
    /** Some Android phones count only while an app in front holds the sensor. */
    countsWhenLocked: true,
    /** Every count that the hardware made, as [time, steps]. */
    log: [],
  };
  let hardwareTotal = 5000;
  let listeners = new Map();
  phone.onKill(() => (listeners = new Map()));

  /** Listeners hear in front only, and get a total since they subscribed. */
  function report() {
    if (!phone.inFront || !pedometer.allowed) return;
    for (const [listener, baseline] of listeners) {
      // Android's first event always reads 1.
      listeners.set(listener, baseline ?? hardwareTotal - 1);
      listener({ steps: hardwareTotal - listeners.get(listener) });
    }
  }
  phone.onFront(report);

  pedometer.take = (steps) => {
    if (steps === 0 || !(phone.inFront || pedometer.countsWhenLocked)) return;
    hardwareTotal += steps;
    pedometer.log.push([Date.now(), steps]);
    report();
  };
  /** What losing the activity does on Android. */
  pedometer.resetCount = () => listeners.forEach((_, listener) => listeners.set(listener, null));
  pedometer.listenerCount = () => listeners.size;

  const permission = phone.native(() => ({ granted: pedometer.allowed }));
  const Pedometer = {
    isAvailableAsync: phone.native(() => pedometer.available),
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    getStepCountAsync: phone.native((start, end) => {
      if (phone.os === 'android') throw new Error('Not supported on Android yet');
      if (start > end) throw new Error('The start date must precede the end date.');
      if (!pedometer.allowed) throw new Error('An error occurred while querying pedometer data');
      const within = pedometer.log.filter(([t]) => t > start.getTime() && t <= end.getTime());
      return { steps: within.reduce((sum, [, steps]) => sum + steps, 0) };
    }),
    watchStepCount(listener) {
      listeners.set(listener, phone.os === 'android' ? null : hardwareTotal);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { pedometer, modules: { 'expo-sensors': { Pedometer } } };
}
