/**
 * A phone for the recorder: the app's real adapters, stores and SQLite run over fakes of location,
 * pedometer and speech. Its process can be killed at any call, and its clock moves without firing
 * timers, as on a locked Android.
 */
import { disk } from '../sqlite';
import { fakeLocation } from './fakeLocation';
import { fakePedometer } from './fakePedometer';
import { fakeSpeech } from './fakeSpeech';

// These keep no state, and loading them again for each process would take most of a test's time.
const LIBRARIES = Object.fromEntries(
  [
    'expo-sqlite',
    '@tanstack/react-query',
    'zustand',
    'p-limit',
    'flatbush',
    '@core/following/guide',
    '@core/recording/readout',
    '@core/recording/recording',
    '@core/session/journal',
    '@core/session/measured',
    '@core/session/settingsEvents',
    '@core/track/sketch',
    '@core/refusal',
  ].map((name) => [name, jest.requireActual(name)]),
);

const forever = () => new Promise(() => {});

function dropTimers() {
  const t = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(t);
}

/** Lets every promise that can settle do so. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

function fakeReactNative(phone) {
  let listeners = new Set();
  phone.onKill(() => (listeners = new Set()));
  phone.tellAppState = () => listeners.forEach((listener) => listener(AppState.currentState));
  const AppState = {
    get currentState() {
      return phone.inFront ? 'active' : 'background';
    },
    addEventListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    AppState,
    Platform: { OS: phone.os, Version: phone.os === 'android' ? 34 : '18.0' },
    Vibration: { vibrate: () => phone.isDead || phone.buzzes++ },
    Linking: {
      openSettings: phone.native(() => void phone.opened.push('app settings')),
      sendIntent: phone.native((action) => void phone.opened.push(action)),
    },
    PermissionsAndroid: {
      PERMISSIONS: { POST_NOTIFICATIONS: 'POST_NOTIFICATIONS' },
      request: phone.native((permission) => void phone.asked.push(permission)),
    },
  };
}

export function newPhone(os, startT) {
  jest.useFakeTimers({ now: startT, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  jest.resetModules();
  disk.wipe();
  const [killHooks, frontHooks] = [[], []];
  let callsToLive = Infinity;
  let mourn;

  const phone = {
    os,
    inFront: true,
    isDead: false,
    buzzes: 0,
    opened: [],
    asked: [],
    /** Native calls and SQL statements so far, and the statements themselves. */
    callCount: 0,
    statements: [],
    /** The walks whose schedule was marked done. */
    fulfilled: [],
    /** Stored terrain. */
    heightAt: () => null,
    onKill: (hook) => killHooks.push(hook),
    onFront: (hook) => frontHooks.push(hook),
    /** A call into native code. A dead process never hears back from one. */
    native:
      (work) =>
      async (...args) => {
        phone.callCount++;
        if (callsToLive-- <= 0) phone.kill();
        return phone.isDead ? forever() : work(...args);
      },
    kill() {
      callsToLive = Infinity;
      phone.isDead = true;
      dropTimers();
      for (const hook of killHooks) hook();
      mourn?.('killed');
    },
    killAfter: (calls) => (callsToLive = calls),
    /** Waits for `work`, or gives 'killed' if the process dies first. */
    async outlive(work) {
      const outcome = await Promise.race([new Promise((resolve) => (mourn = resolve)), work()]);
      await settled();
      return phone.isDead ? 'killed' : outcome;
    },
  };

  const location = fakeLocation(phone);
  const steps = fakePedometer(phone);
  const speech = fakeSpeech(phone);
  const modules = {
    ...LIBRARIES,
    ...location.modules,
    ...steps.modules,
    ...speech.modules,
    'react-native': fakeReactNative(phone),
    '@data/areaPackages': { heightsAround: phone.native((near) => phone.terrainAround(near)) },
    '@state/schedule': { markScheduledDone: phone.native((walk) => phone.fulfilled.push(walk.id)) },
  };
  for (const [name, module] of Object.entries(modules)) jest.doMock(name, () => module);
  disk.setBeforeCall(phone.native((sql) => void phone.statements.push(sql)));

  /** Starts a process as the entry file does, with no screen. */
  async function boot() {
    phone.kill();
    await settled();
    dropTimers();
    jest.resetModules();
    phone.isDead = false;
    require('@state/locationTask');
  }

  return Object.assign(phone, {
    gps: location.gps,
    pedometer: steps.pedometer,
    speaker: speech.speaker,
    terrainAround: () => phone.heightAt,

    async wakeHeadless() {
      await boot();
      phone.inFront = false;
    },
    /** Starts a process with screens, and gives what `recordingAtLaunch` does. */
    async launch(callsBeforeKill = Infinity) {
      await boot();
      phone.inFront = true;
      phone.killAfter(callsBeforeKill);
      phone.app = {
        ...require('@state/recording'),
        ...require('@state/recordingView'),
        ...require('@state/saving'),
        ...require('@state/settings'),
        ...require('@state/walks'),
      };
      return phone.outlive(phone.app.recordingAtLaunch);
    },
    async setInFront(inFront) {
      phone.inFront = inFront;
      phone.tellAppState();
      if (inFront) for (const hook of frontHooks) hook();
      await settled();
    },
    lock: () => phone.setInFront(false),
    unlock: () => phone.setInFront(true),

    /** The receiver takes each fix at its time. The task gets it at once, unless `held`. */
    async walk(fixes, { held = false, stepsPerFix = 0 } = {}) {
      for (const fix of fixes) {
        jest.setSystemTime(fix.t);
        phone.pedometer.take(stepsPerFix);
        phone.gps.sense(fix);
        if (!held) await phone.gps.deliver();
        await settled();
      }
    },
    live() {
      phone.app.refreshView();
      return phone.app.useRecording.getState().live;
    },
    /** Every walk in the database, with its track. */
    async stored() {
      const { readTrack, readWalk } = require('@data/walks');
      return require('@data/database').withDatabase(async (db) => {
        const walks = [];
        for (const { id } of await db.getAllAsync('SELECT id FROM walks ORDER BY started_at'))
          walks.push({ ...(await readWalk(db, id)), track: await readTrack(db, id) });
        return walks;
      });
    },
  });
}

/** A phone on which a free walk, or the one asked for, has just been started. */
export async function phoneOnAWalk(os, startT, { settings = {}, request = {}, prepare } = {}) {
  const phone = newPhone(os, startT);
  prepare?.(phone);
  await phone.launch();
  await phone.app.changeSettings(settings);
  expect(await phone.app.startWalk(request)).toBe('started');
  await settled();
  return phone;
}
