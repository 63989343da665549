import { newPhone } from '@testing/phone/phone';

const T = 1_800_000_000_000;
const HERE = { lat: 51.5596, lon: -0.1598 };

function locationOn(os, gps = {}) {
  const phone = newPhone(os, T);
  Object.assign(phone.gps, gps);
  return {
    phone,
    ...require('./location'),
    ...require('./locationAccess'),
    ...require('./locationFeed'),
  };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test.each([
    [{ servicesOn: false }, 'servicesOff'],
    [{ permission: 'denied' }, 'denied'],
    [{ permission: 'undetermined', answer: 'denied' }, 'denied'],
    [{ permission: 'approximate' }, 'approximate'],
  ])('%j keeps a walk from starting: %s', async (gps, block) => {
    const { phone } = locationOn(os, gps);
    await phone.launch();
    expect(await phone.app.startWalk({})).toBe(block);
    expect(await phone.stored()).toEqual([]);
  });

  test('"while using" is enough to start, and a later change of access is noticed', async () => {
    const { phone } = locationOn(os, { permission: 'undetermined' });
    await phone.launch();
    expect(await phone.app.startWalk({})).toBe('started');
    expect(phone.app.useRecording.getState().access).toBe('whileUsing');
    expect(phone.asked).toEqual(os === 'android' ? ['POST_NOTIFICATIONS'] : []);
    expect(phone.gps.task.options).toEqual({
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: 3,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'Recording your walk' }),
    });

    await phone.lock();
    phone.gps.servicesOn = false;
    await phone.unlock();
    expect(phone.app.useRecording.getState().access).toBe('servicesOff');
    expect(phone.gps.watcherCount()).toBe(1);
  });

  test('what the receiver does not know is not taken for a reading', async () => {
    const { phone, receiveFixes, startFixes } = locationOn(os);
    const fixes = [];
    receiveFixes(async (some) => fixes.push(...some));
    await startFixes();
    await phone.walk([{ t: T, ...HERE, accuracyM: null, speedMps: null, altitudeM: null }]);
    const unknown =
      os === 'android' ? { accuracyM: 0, speedMps: 0 } : { accuracyM: -1, speedMps: null };
    expect(fixes).toEqual([{ t: T, ...HERE, altitudeM: null, ...unknown }]);
  });

  test('the current position is recent, or it says why there is none', async () => {
    const stale = { t: T - 600_000, lat: 48, lon: 2 };
    const position = (gps, ask = true) => locationOn(os, gps).currentPosition({ ask });
    expect(await position({ lastKnown: { t: T - 5000, ...HERE } })).toEqual(HERE);
    expect(await position({ lastKnown: stale, current: { t: T, ...HERE } })).toEqual(HERE);
    expect(await position({ permission: 'undetermined' }, false)).toBe('denied');
    expect(await position({ servicesOn: false })).toBe('unavailable');
    const neverAnswered = position({ lastKnown: stale });
    await jest.advanceTimersByTimeAsync(13_000);
    expect(await neverAnswered).toBe('unavailable');
  });
});

test('a service that Android refuses in the background is started on coming to the front', async () => {
  const { phone } = locationOn('android');
  await phone.launch();
  await phone.lock();
  expect(await phone.app.startWalk({})).toBe('started');
  expect(phone.gps.task).toBeNull();
  await phone.unlock();
  expect(phone.gps.task).not.toBeNull();
});

test('a task that is delivering is not restarted on unlocking', async () => {
  const { phone } = locationOn('android');
  await phone.launch();
  await phone.app.startWalk({});
  await phone.lock();
  await phone.walk([{ t: T + 60_000, ...HERE }]);
  await phone.unlock();
  expect(phone.gps.startCount).toBe(1);
});

test.each([
  ['android', 'servicesOff', {}, ['android.settings.LOCATION_SOURCE_SETTINGS']],
  ['android', 'approximate', {}, ['app settings']],
  ['ios', 'denied', {}, ['app settings']],
  ['ios', 'whileUsing', { permission: 'whileUsing' }, ['app settings']],
  ['ios', 'whileUsing', { permission: 'whileUsing', answer: 'always' }, []],
])('on %s the link for %s, with %j, opens %j', async (os, access, gps, opened) => {
  const { phone, openLocationSettings } = locationOn(os, gps);
  await openLocationSettings(access);
  expect(phone.opened).toEqual(opened);
});
