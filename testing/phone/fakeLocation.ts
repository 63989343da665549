// expo-location and expo-task-manager, with the habits that their native sources show.

const ACCURACY = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
const SEA_BELOW_ELLIPSOID_M = 46;

export function fakeLocation(phone) {
  const gps = {
    servicesOn: true,
    /** undetermined, denied, approximate, whileUsing or always */
    permission: 'always',
    /** What the user answers when the system asks. */
    answer: 'whileUsing',
    lastKnown: null,
    /** Answers `getCurrentPositionAsync`; unset, that call never returns. */
    current: null,
    /** The registered task. It outlives the process. */
    task: null,
    startCount: 0,
    /** As on some Samsung phones: the task starts and never delivers. */
    silent: false,
    /** Fixes that the system has taken and not yet handed to the task. */
    jobs: [],
  };
  let definitions = new Map();
  let watchers = new Set();
  phone.onKill(() => {
    definitions = new Map();
    watchers = new Set();
  });

  const android = () => phone.os === 'android';
  const granted = () => ['approximate', 'whileUsing', 'always'].includes(gps.permission);
  function foregroundPermission() {
    const allowed = granted() && (android() || gps.servicesOn);
    const precise = gps.permission !== 'approximate';
    return {
      granted: allowed,
      status: allowed ? 'granted' : gps.permission === 'undetermined' ? 'undetermined' : 'denied',
      ...(android()
        ? { android: { accuracy: !allowed ? 'none' : precise ? 'fine' : 'coarse' } }
        : { ios: { accuracy: precise ? 'full' : 'reduced' } }),
    };
  }
  const backgroundPermission = () => ({ granted: gps.permission === 'always' });

  /** Unknown is never null: it is 0 on Android and negative on iOS. */
  function locationOf({ t, lat, lon, accuracyM = 5, speedMps, altitudeM }, feed) {
    const unknown = android() ? 0 : -1;
    const datumM = !android() && feed === 'watch' ? SEA_BELOW_ELLIPSOID_M : 0;
    const hasHeight = typeof altitudeM === 'number';
    return {
      timestamp: android() ? t : t + 0.217,
      coords: {
        latitude: lat,
        longitude: lon,
        accuracy: accuracyM ?? unknown,
        speed: speedMps ?? unknown,
        altitude: hasHeight ? altitudeM - datumM : 0,
        altitudeAccuracy: hasHeight ? 3 : unknown,
        heading: unknown,
      },
    };
  }

  /** Any of these makes the system withhold fixes from a walker who stands still. */
  function hidesStanding(options) {
    const pauses = !android() && options.pausesUpdatesAutomatically !== false;
    const filters = options.distanceInterval !== 0 || options.accuracy < ACCURACY.BestForNavigation;
    return pauses || filters;
  }

  /** The receiver takes a fix. The watch hears at once, in front only; the task gets a job. */
  gps.sense = (fix) => {
    if (!gps.servicesOn) return;
    if (phone.inFront) for (const watcher of watchers) watcher(locationOf(fix, 'watch'));
    if (!gps.task || gps.silent) return;
    if (fix.speedMps === 0 && hidesStanding(gps.task.options)) return;
    gps.jobs.push(locationOf(fix, 'task'));
  };

  /** One task event. It resolves when the handler has, which is when the system may end the job. */
  gps.emit = async (body) => {
    if (!gps.task) return;
    const executor = definitions.get(gps.task.name);
    if (executor) await executor({ data: null, error: null, ...body });
    else gps.task = null;
  };
  gps.deliver = (locations = gps.jobs.splice(0)) =>
    locations.length > 0 ? gps.emit({ data: { locations } }) : Promise.resolve();
  gps.watcherCount = () => watchers.size;

  const { native } = phone;
  const location = {
    Accuracy: ACCURACY,
    ActivityType: { Fitness: 3 },
    PermissionStatus: { GRANTED: 'granted' },
    hasServicesEnabledAsync: native(() => gps.servicesOn),
    getForegroundPermissionsAsync: native(foregroundPermission),
    requestForegroundPermissionsAsync: native(() => {
      if (gps.permission === 'undetermined') gps.permission = gps.answer;
      return foregroundPermission();
    }),
    getBackgroundPermissionsAsync: native(backgroundPermission),
    requestBackgroundPermissionsAsync: native(() => {
      if (gps.answer === 'always') gps.permission = 'always';
      return backgroundPermission();
    }),
    getLastKnownPositionAsync: native(({ maxAge }) =>
      gps.lastKnown && Date.now() - gps.lastKnown.t <= maxAge ? locationOf(gps.lastKnown) : null,
    ),
    getCurrentPositionAsync: native(() =>
      gps.current ? locationOf(gps.current) : new Promise(() => {}),
    ),
    watchPositionAsync: native((options, callback) => {
      if (!granted()) throw new Error('Not authorized to use location services');
      const watcher = (fix) => callback(fix);
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    }),
    startLocationUpdatesAsync: native((name, options) => {
      const needsAlways = android() && !options.foregroundService;
      if (!granted() || (needsAlways && gps.permission !== 'always'))
        throw new Error('Not authorized to use background location services');
      if (android() && !phone.inFront) throw new Error('Cannot start a service in the background');
      if (!android() && !gps.servicesOn) throw new Error('Location services are disabled');
      gps.task = { name, options };
      gps.startCount++;
    }),
    hasStartedLocationUpdatesAsync: native((name) => gps.task?.name === name),
    stopLocationUpdatesAsync: native((name) => {
      if (android() && gps.task?.name !== name) throw new Error(`Task '${name}' not found`);
      gps.task = null;
      gps.jobs = [];
    }),
  };
  const taskManager = { defineTask: (name, executor) => definitions.set(name, executor) };
  return { gps, modules: { 'expo-location': location, 'expo-task-manager': taskManager } };
}
