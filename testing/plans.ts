// A phone for the tests of goals, the schedule and the subscription.
import { fakeNotifications } from './phone/fakeNotifications';
import { fakeStore } from './phone/fakeStore';
import { disk } from './sqlite';

/** Lets everything under way finish. Nothing here waits on a timer. */
export async function settle() {
  for (let turn = 0; turn < 10; turn++) await new Promise(setImmediate);
}

/** Stops the clock at this time, and leaves timers running. */
export function setClock(now) {
  const timers = ['Immediate', 'Interval', 'Timeout'].flatMap((t) => [`set${t}`, `clear${t}`]);
  jest.useFakeTimers({ now: new Date(now), doNotFake: [...timers, 'nextTick', 'queueMicrotask'] });
}

function records({ withDatabase }) {
  return {
    addWalk(id, rest = {}) {
      const startedAt = rest.startedAt ?? new Date().toISOString();
      const figures = { distanceM: 2000, movingTimeS: 1500, elapsedS: 1800, gainM: 0, splits: [] };
      const unset = { routeId: null, repeatsWalkId: null, steps: null, avgCadence: null };
      const walk = { id, startedAt, endedAt: startedAt, reversed: false, state: 'saved' };
      const { insertWalk } = require('@data/walks');
      return withDatabase((db) => insertWalk(db, { ...walk, ...figures, ...unset, ...rest }));
    },
    addRoute(id, rest = {}) {
      const geometry = [51.55, 51.56].map((lat) => ({ lat, lon: -0.16 }));
      const figures = { lengthM: 1112, estDurationS: 855, gainM: null, elevationProfile: null };
      const course = { name: id, geometry, skips: [], stops: [], ...figures };
      const now = new Date().toISOString();
      const route = { id, original: null, favorite: false, source: 'planned', sourceWalkId: null };
      const { writeRoute } = require('@data/routes');
      return withDatabase((db) =>
        writeRoute(db, { ...course, ...route, createdAt: now, updatedAt: now, ...rest }),
      );
    },
    rows: (sql) => withDatabase((db) => db.getAllAsync(sql)),
  };
}

/** A fresh install. Each `launch` is a new process over the same disk, store and notifications. */
export function newPhone(os) {
  disk.wipe();
  const store = fakeStore(os);
  const notifications = fakeNotifications(os);
  function launch() {
    jest.resetModules();
    const reactNative = require('react-native');
    reactNative.Platform.OS = os;
    const onChange = [];
    reactNative.AppState.addEventListener = (_, listener) => void onChange.push(listener);
    notifications.install(reactNative);
    store.install();
    const database = require('@data/database');
    return {
      ...database,
      ...records(database),
      returnToFront() {
        onChange.forEach((listener) => listener('active'));
        return settle();
      },
    };
  }
  return { store, notifications, launch };
}
