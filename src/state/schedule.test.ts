import { newPhone, setClock, settle } from '@testing/plans';

const NOON = Date.parse('2026-05-10T12:00Z');
const minute = (n) => NOON + n * 60_000;
let phone, system, app, opened;

function start() {
  app = { ...phone.launch(), ...require('./schedule'), ...require('./reminderEvents') };
  opened = [];
  app.useTappedReminder.subscribe(({ routeId }) => opened.push(routeId));
}

async function launch() {
  start();
  app.scheduleAtLaunch();
  await settle();
}

async function install(os) {
  setClock(NOON);
  phone = newPhone(os);
  system = phone.notifications;
  await launch();
  await app.addRoute('heath', { name: 'Heath loop' });
}

const schedule = (minutes, leadMin, routeId = 'heath') =>
  app.scheduleWalk({ at: new Date(minute(minutes)), leadMin, getRouteId: async () => routeId });
const entries = () => app.withDatabase(require('@data/schedule').listSchedule);
const pendingMinutes = () =>
  [...system.pending.values()].map(({ trigger }) => (trigger.timestamp - NOON) / 60_000);

function shownAt(minutes) {
  setClock(minute(minutes));
  system.deliverDue();
  return [...system.shown.values()];
}

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => install(os));

  test('acceptance 9: a walk 20 min ahead with a 15 min lead is announced after 5 min', async () => {
    expect(await schedule(20, 15)).toEqual({ leadMin: 15, reminder: 'exact' });
    expect(shownAt(4.99)).toEqual([]);
    const [entry] = await entries();
    expect(shownAt(5)).toMatchObject([{ id: entry.notificationId, body: 'Heath loop' }]);
    expect(entry).toMatchObject({ status: 'upcoming', reminderLeadMin: 15 });
  });

  test('acceptance 9: with permission denied the walk is saved without a reminder', async () => {
    system.answer = 'denied';
    expect((await schedule(20, 15)).reminder).toBe('denied');
    await app.returnToFront();
    expect(await entries()).toMatchObject([{ status: 'upcoming', notificationId: null }]);
    expect(system.pending.size).toBe(0);

    system.permission = 'allowed';
    await app.returnToFront();
    expect(pendingMinutes()).toEqual([5]);
  });

  test('a walk with no reminder asks for no permission', async () => {
    expect(await schedule(20, null)).toEqual({ leadMin: null, reminder: 'none' });
    expect([system.permission, system.pending.size]).toEqual(['unasked', 0]);
  });

  test('a time that has passed is refused before any route is made', async () => {
    const getRouteId = jest.fn();
    const attempt = app.scheduleWalk({ at: new Date(NOON), leadMin: 0, getRouteId });
    await expect(attempt).rejects.toThrow('has passed');
    expect(getRouteId).not.toHaveBeenCalled();
  });

  test('a lead longer than the time left becomes the longest that fits', async () => {
    expect(await schedule(20, 60)).toEqual({ leadMin: 15, reminder: 'exact' });
    expect(pendingMinutes()).toEqual([5]);
  });

  test('a reminder that the system refuses is reported, and set at the next launch', async () => {
    system.broken = true;
    expect((await schedule(20, 15)).reminder).toBe('failed');
    system.broken = false;
    await launch();
    expect(pendingMinutes()).toEqual([5]);
  });

  test.each(['front', 'background', 'closed'])(
    'a tap with the app %s opens the route once',
    async (from) => {
      await schedule(20, 15);
      const [{ id }] = shownAt(5);
      if (from === 'closed') start();
      await system.tap(id, { from });
      app.scheduleAtLaunch();
      await settle();
      expect(opened).toEqual(['heath']);
    },
  );

  test('removing a walk, or its route, cancels its reminder and no other', async () => {
    await app.addRoute('canal');
    await Promise.all([schedule(20, 0), schedule(30, 0), schedule(40, 0, 'canal')]);
    await app.unschedule((await entries())[0].id);
    expect(pendingMinutes()).toEqual([30, 40]);
    await app.cancelSchedulesOfRoute('heath');
    expect(pendingMinutes()).toEqual([40]);
    expect(await entries()).toHaveLength(1);
  });

  test('walking the route marks today’s walk done and cancels its reminder', async () => {
    await schedule(40, 15);
    await schedule(7 * 24 * 60, 0);
    const walk = { id: 'new' };
    await app.addWalk(walk.id, { routeId: 'heath', state: 'finished' });
    await app.markScheduledDone(walk);
    await app.markScheduledDone(walk);
    expect((await entries()).map(({ status }) => status)).toEqual(['done', 'upcoming']);
    expect(pendingMinutes()).toEqual([7 * 24 * 60]);
  });

  test('walking again from History fulfils a walk scheduled from there', async () => {
    await app.addRoute('sunday', { source: 'history', sourceWalkId: 'old' });
    await schedule(10, 0);
    await schedule(40, 0, 'sunday');
    await app.addWalk('new', { repeatsWalkId: 'old', state: 'finished' });
    await app.markScheduledDone({ id: 'new' });
    expect((await entries()).map(({ status }) => status)).toEqual(['upcoming', 'done']);
  });

  test('a launch restores lost reminders and removes those of no walk', async () => {
    await schedule(20, 0);
    const [lost] = system.pending.values();
    system.pending = new Map([['stray', { ...lost, trigger: { timestamp: minute(9) } }]]);
    await launch();
    expect(pendingMinutes()).toEqual([20]);
  });
});

describe('Android', () => {
  beforeEach(() => install('android'));

  test('without exact alarms still sets the reminder, which may ring late', async () => {
    system.exactAlarms = false;
    expect((await schedule(20, 15)).reminder).toBe('inexact');
    setClock(minute(8));
    await app.returnToFront();
    expect(shownAt(9)).toHaveLength(1);
  });

  test('with the channel switched off counts as denied', async () => {
    system.channelBlocked = true;
    expect((await schedule(20, 15)).reminder).toBe('denied');
  });

  test('holds the nearest 50 reminders, and takes on later ones as those pass', async () => {
    for (let hour = 52; hour > 0; hour--) await schedule(hour * 60, 0);
    expect([system.pending.size, Math.max(...pendingMinutes())]).toEqual([50, 50 * 60]);
    expect(shownAt(3 * 60 + 30)).toHaveLength(3);
    await launch();
    expect([system.pending.size, Math.max(...pendingMinutes())]).toEqual([49, 52 * 60]);
  });

  test('is given a route’s name as text, not as markup', async () => {
    await app.addRoute('odd', { name: '<b>Fish & chips' });
    await schedule(20, 15, 'odd');
    expect(shownAt(5)[0].body).toBe('&lt;b>Fish &amp; chips');
  });
});
