import { metresBetween } from '@core/geo/measure';
import { START_T } from '@testing/courses';
import { newPhone, phoneOnAWalk, settled } from '@testing/phone/phone';
import { disk } from '@testing/sqlite';
import { delayed, standing, traceOf, walking, WAYS } from '@testing/traces';

const HOUR_MS = 3_600_000;
const stroll = (seconds) => traceOf({ spells: [walking(seconds)], way: WAYS.streets }).fixes;
const anonymous = ({ id, ...walk }) => walk;

async function finished(phone) {
  await phone.app.finishWalk();
  return (await phone.stored()).at(-1);
}

async function orderlyWalk(os, fixes) {
  const phone = await phoneOnAWalk(os, START_T);
  await phone.walk(fixes);
  return anonymous(await finished(phone));
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('acceptance 3: 500 m with the screen locked is one unbroken track', async () => {
    const fixes = stroll(385);
    const phone = await phoneOnAWalk(os, START_T);
    await phone.lock();
    await phone.walk(fixes);
    await phone.unlock();

    const { distanceM, stretches } = phone.app.useRecording.getState().live;
    expect(Math.abs(distanceM - 500)).toBeLessThan(50);
    expect(stretches).toHaveLength(1);
    const [track] = stretches;
    expect(Math.max(...track.slice(1).map((to, i) => metresBetween(track[i], to)))).toBeLessThan(
      10,
    );
    expect(metresBetween(track.at(-1), fixes.at(-1))).toBeLessThan(10);
  });

  test('standing still is heard, so auto-pause stops the clock, and walking starts it', async () => {
    const { fixes } = traceOf({ spells: [walking(60), standing(45), walking(20)] });
    const stillFixes = fixes.slice(61, 106).map((fix) => ({ ...fix, speedMps: 0 }));
    const phone = await phoneOnAWalk(os, START_T, { settings: { autoPause: true } });
    await phone.walk([...fixes.slice(0, 61), ...stillFixes.slice(0, 30)]);
    const paused = phone.live();
    expect(paused.status).toBe('autoPaused');
    await phone.walk(stillFixes.slice(30));
    expect(phone.live().movingTimeS).toBe(paused.movingTimeS);
    await phone.walk(fixes.slice(106));
    expect(phone.live().status).toBe('walking');
  });

  test('late, repeated and overlapping deliveries give the same walk as orderly ones', async () => {
    const fixes = stroll(300);
    const orderly = await orderlyWalk(os, fixes);

    const phone = await phoneOnAWalk(os, START_T);
    await phone.lock();
    await phone.walk(fixes, { held: true });
    const jobs = delayed(phone.gps.jobs.splice(0), (job) => job.timestamp, 55_000);
    const afterFinish = jobs.splice(-25);
    while (jobs.length > 0)
      await Promise.all(jobs.splice(0, 3).map((job) => phone.gps.deliver([job])));
    await phone.unlock();
    const early = await finished(phone);
    await phone.app.saveWalk(early.id);
    for (const job of afterFinish) await phone.gps.deliver([job]);

    const [walk] = await phone.stored();
    expect(walk.distanceM).not.toBe(early.distanceM);
    expect(anonymous(walk)).toEqual({ ...orderly, state: 'saved' });
  });

  test('minutes of fixes that the system lets go just after unlocking still count', async () => {
    const fixes = stroll(305);
    const orderly = await orderlyWalk(os, fixes);
    const phone = await phoneOnAWalk(os, START_T);
    await phone.lock();
    await phone.walk(fixes.slice(0, -5), { held: true });
    await phone.unlock();
    await phone.walk(fixes.slice(-5), { held: true });
    await phone.gps.deliver();
    expect(anonymous(await finished(phone))).toEqual(orderly);
  });

  test('a task that starts and never delivers is shown, and the watch records meanwhile', async () => {
    const fixes = stroll(110);
    const phone = await phoneOnAWalk(os, START_T, { prepare: ({ gps }) => (gps.silent = true) });
    await phone.walk(fixes.slice(0, 10));
    expect(phone.live().backgroundSilent).toBe(false);
    await phone.walk(fixes.slice(10, 101));
    expect(phone.live().backgroundSilent).toBe(true);
    expect(Math.abs(phone.live().distanceM - 130)).toBeLessThan(13);

    await phone.lock();
    await phone.unlock();
    expect(phone.gps.startCount).toBe(2);
    phone.gps.silent = false;
    await phone.walk(fixes.slice(101));
    expect(phone.live().backgroundSilent).toBe(false);
  });

  test('a new runtime for each delivery records the same walk, and never reads the track', async () => {
    const fixes = stroll(130);
    const orderly = await orderlyWalk(os, fixes);
    const phone = await phoneOnAWalk(os, START_T);
    for (let i = 0; i < fixes.length; i += 5) {
      await phone.wakeHeadless();
      phone.statements.length = 0;
      await phone.walk(fixes.slice(i, i + 5));
      expect(phone.statements.filter((sql) => /SELECT[^;]*track_points/.test(sql))).toEqual([]);
    }
    expect(await phone.launch()).toEqual({ live: true });
    expect(anonymous(await finished(phone))).toEqual(orderly);
  });

  test('a task left over with no walk is stopped, by an event or by a launch', async () => {
    const phone = await phoneOnAWalk(os, START_T);
    const { task } = phone.gps;
    await phone.app.abandonRecording();
    expect(await phone.stored()).toEqual([]);
    expect(phone.gps).toMatchObject({ task: null });
    expect(phone.gps.watcherCount() + phone.pedometer.listenerCount()).toBe(0);

    phone.gps.task = task;
    await phone.wakeHeadless();
    await phone.walk(stroll(1));
    expect(phone.gps.task).toBeNull();
    phone.gps.task = task;
    expect(await phone.launch()).toBeNull();
    expect(phone.gps.task).toBeNull();
    expect(await phone.launch()).toBeNull();
  });
});

describe('relaunching', () => {
  async function walkedAWhile(options) {
    const phone = await phoneOnAWalk('android', START_T, options);
    await phone.walk(stroll(150));
    return phone;
  }

  test('after a flat battery, the walk reopens with every point and the task runs again', async () => {
    const phone = await walkedAWhile();
    const before = structuredClone(phone.live());
    expect(await phone.launch()).toEqual({ live: true });
    expect(structuredClone(phone.live())).toEqual(before);
    expect(phone.gps.startCount).toBe(2);
  });

  test('a paused walk reopens paused, and its task was never stopped', async () => {
    const phone = await walkedAWhile();
    await phone.app.pauseWalk();
    expect(phone.gps.task).not.toBeNull();
    await phone.launch();
    expect(phone.live().status).toBe('paused');
    expect(await phone.stored()).toMatchObject([{ state: 'paused' }]);
  });

  test('after Finish the summary is waiting, until the walker leaves it', async () => {
    const phone = await walkedAWhile();
    const { id } = await finished(phone);
    expect(await phone.launch()).toEqual({ summaryId: id });
    await phone.app.setWalkAside(id);
    expect(require('./notices').useNotice.getState().notice.text).toMatch('waits on the Walk tab');
    expect(await phone.launch()).toBeNull();
    expect(await phone.stored()).toMatchObject([{ state: 'finished' }]);
  });

  test('after Save nothing comes back as a recording, and the task ends within a minute', async () => {
    const phone = await walkedAWhile();
    await phone.app.saveWalk((await finished(phone)).id);
    expect(await phone.launch()).toBeNull();
    expect(phone.live()).toBeNull();
    await jest.advanceTimersByTimeAsync(60_000);
    await settled();
    expect(phone.gps.task).toBeNull();
    expect(await phone.stored()).toMatchObject([{ state: 'saved' }]);
  });

  test('a walk abandoned for hours ends at its last fix', async () => {
    const phone = await walkedAWhile();
    const { id, distanceM } = phone.live();
    jest.setSystemTime(START_T + 9 * HOUR_MS);
    expect(await phone.launch()).toEqual({ summaryId: id });
    const endedAt = new Date(START_T + 150_000).toISOString();
    expect(await phone.stored()).toMatchObject([{ endedAt, elapsedS: 150, distanceM }]);
    expect(phone.gps.task).toBeNull();
  });

  test('a state that cannot be read ends the walk with the points it has stored', async () => {
    const phone = await walkedAWhile();
    await require('@data/database').withDatabase((db) =>
      db.runAsync(`UPDATE recording SET state = '{"version":0}'`),
    );
    const [{ id, track }] = await phone.stored();
    expect(track.length).toBeGreaterThan(10);
    expect(await phone.launch()).toEqual({ summaryId: id });
    expect(await phone.stored()).toMatchObject([{ track, distanceM: track.at(-1).distanceM }]);
  });
});

test('with timers frozen, the first fix past the minute after Finish stops the task', async () => {
  const fixes = stroll(170);
  const phone = await phoneOnAWalk('android', START_T);
  await phone.walk(fixes.slice(0, 101));
  const walk = await finished(phone);
  await phone.lock();
  await phone.walk(fixes.slice(101, 159));
  expect(phone.gps.task).not.toBeNull();
  await phone.walk(fixes.slice(159));
  expect(phone.gps.task).toBeNull();
  expect(await phone.stored()).toEqual([walk]);
});

test('an unsaved walk does not block the next, and takes none of its fixes', async () => {
  const fixes = stroll(160);
  const phone = await phoneOnAWalk('android', START_T);
  await phone.walk(fixes.slice(0, 60));
  const first = await finished(phone);
  jest.setSystemTime(fixes[60].t);
  expect(await phone.app.startWalk({})).toBe('started');
  await jest.advanceTimersByTimeAsync(61_000);
  await phone.walk(fixes.slice(122));
  expect(phone.live().distanceM).toBeGreaterThan(40);
  expect((await phone.stored())[0]).toEqual(first);
});

test('a phone whose clock is behind the satellites loses nothing at Finish', async () => {
  const phone = await phoneOnAWalk('android', START_T);
  await phone.walk(stroll(100));
  const { distanceM } = phone.live();
  jest.setSystemTime(START_T + 55_000);
  expect(await finished(phone)).toMatchObject({ distanceM, movingTimeS: 100 });
});

test('two taps on Start, Finish or Save make one walk', async () => {
  const phone = newPhone('android', START_T);
  await phone.launch();
  const twice = (tap) => Promise.all([tap(), tap()]);
  expect(await twice(() => phone.app.startWalk({}))).toEqual(['started', 'alreadyLive']);
  await phone.walk(stroll(30));
  const { id } = phone.live();
  await twice(phone.app.finishWalk);
  expect(await twice(() => phone.app.saveWalk(id))).toEqual(['saved', 'saved']);
  expect(await phone.stored()).toMatchObject([{ id, state: 'saved' }]);
});

test('discarding leaves no row behind and stops the task at once', async () => {
  const phone = await phoneOnAWalk('android', START_T);
  await phone.walk(stroll(100));
  await phone.app.removeWalk((await finished(phone)).id);
  expect(phone.gps.task).toBeNull();
  const rows = await require('@data/database').withDatabase((db) =>
    db.getAllAsync(`SELECT id FROM walks UNION SELECT seq FROM track_points
      UNION SELECT id FROM recording UNION SELECT seq FROM recording_events`),
  );
  expect(rows).toEqual([]);
});

test('an iOS event that holds only an error does not end the walk', async () => {
  const phone = await phoneOnAWalk('ios', START_T);
  await phone.walk(stroll(10));
  await phone.gps.emit({ error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  expect(phone.live().status).toBe('walking');
  expect(phone.gps.task).not.toBeNull();
});

test('heights from the two iOS feeds, 46 m apart, are never mixed', async () => {
  const fixes = stroll(240);
  const phone = await phoneOnAWalk('ios', START_T);
  for (let i = 0; i < fixes.length; i += 60) {
    phone.gps.silent = !phone.gps.silent;
    await phone.walk(fixes.slice(i, i + 60));
  }
  const { gainM, track } = await finished(phone);
  expect(gainM).toBeLessThan(5);
  expect(track.filter(({ ele }) => ele !== null && ele < 20)).toEqual([]);
});

test('heights come from stored terrain, and a failure to read it stops nothing', async () => {
  const prepare = (phone) => (phone.heightAt = () => 97);
  const phone = await phoneOnAWalk('android', START_T, { prepare });
  const fixes = stroll(400);
  await phone.walk(fixes.slice(0, 20));
  expect(phone.live().eleM).toBeCloseTo(97);
  phone.terrainAround = () => Promise.reject(new Error('damaged package'));
  await phone.walk(fixes.slice(20));
  expect(phone.live().distanceM).toBeGreaterThan(480);
});

test('auto-pause can be switched on in mid-walk', async () => {
  const { fixes } = traceOf({ spells: [walking(40), standing(70)] });
  const phone = await phoneOnAWalk('android', START_T);
  await phone.walk(fixes.slice(0, 80));
  expect(phone.live().status).toBe('walking');
  await phone.app.changeSettings({ autoPause: true });
  await phone.walk(fixes.slice(80));
  expect(phone.live().status).toBe('autoPaused');
});

describe('a full disk', () => {
  const problem = (phone) => phone.app.useRecording.getState().storageProblem;

  test('is shown, and once there is room nothing has been lost', async () => {
    const fixes = stroll(300);
    const orderly = await orderlyWalk('android', fixes);
    const phone = await phoneOnAWalk('android', START_T);
    await phone.walk(fixes.slice(0, 100));
    disk.setFull(true);
    await phone.walk(fixes.slice(100, 299));
    expect(problem(phone)).toMatch('storage is full');
    await expect(phone.app.finishWalk()).rejects.toThrow('storage is full');
    expect(phone.live().status).toBe('walking');

    disk.setFull(false);
    await phone.walk(fixes.slice(299));
    expect(problem(phone)).toBeNull();
    await phone.launch();
    expect(anonymous(await finished(phone))).toEqual(orderly);
  });

  test('harms nothing already stored, even if the process dies', async () => {
    const fixes = stroll(200);
    const phone = await phoneOnAWalk('android', START_T);
    await phone.walk(fixes.slice(0, 100));
    const { distanceM } = phone.live();
    disk.setFull(true);
    await phone.walk(fixes.slice(100));
    expect(await phone.launch()).toEqual({ live: true });
    expect(phone.live().distanceM).toBe(distanceM);
  });

  test('refuses a new walk, and leaves the receiver off', async () => {
    const phone = newPhone('android', START_T);
    await phone.launch();
    disk.setFull(true);
    await expect(phone.app.startWalk({})).rejects.toThrow('storage is full');
    expect(phone.gps.task).toBeNull();
    expect(await phone.stored()).toEqual([]);
  });
});
