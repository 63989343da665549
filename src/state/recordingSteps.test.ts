import { START_T } from '@testing/courses';
import { phoneOnAWalk } from '@testing/phone/phone';
import { standing, traceOf, walking } from '@testing/traces';

const { fixes } = traceOf({ spells: [walking(300), standing(80)] });

/** Two steps a second, from one second of the walk to another. */
const step = (phone, from, to) => phone.walk(fixes.slice(from + 1, to + 1), { stepsPerFix: 2 });

async function savedSteps(phone) {
  await phone.app.finishWalk();
  return (await phone.stored())[0].steps;
}

describe.each(['android', 'ios'])('on %s', (os) => {
  /** Android's first event reads 1, whatever was counted before it. */
  const firstLost = os === 'android' ? 2 : 0;

  test('steps and cadence are shown, and cadence falls to zero on standing', async () => {
    const phone = await phoneOnAWalk(os, START_T);
    await step(phone, 0, 300);
    expect(phone.live().cadence).toBe(120);
    await phone.walk(fixes.slice(301));
    expect(phone.live()).toMatchObject({ steps: 600 - firstLost, cadence: 0 });
    expect(phone.pedometer.listenerCount()).toBe(1);
    expect(await savedSteps(phone)).toBe(600 - firstLost);
    expect(phone.pedometer.listenerCount()).toBe(0);
  });

  test('steps in a manual pause are left out', async () => {
    const phone = await phoneOnAWalk(os, START_T);
    await step(phone, 0, 50);
    await phone.app.pauseWalk();
    await step(phone, 50, 100);
    await phone.app.resumeWalk();
    await step(phone, 100, 150);
    expect(await savedSteps(phone)).toBe(200 - firstLost);
  });

  test('the count goes on after the process is killed', async () => {
    const phone = await phoneOnAWalk(os, START_T);
    await step(phone, 0, 100);
    await phone.launch();
    await step(phone, 100, 200);
    // Android also loses the steps since the last stored reading.
    expect(400 - (await savedSteps(phone))).toBeLessThanOrEqual(os === 'android' ? 10 : 0);
  });

  test.each([{ available: false }, { allowed: false }])('with %j there are none', async (fault) => {
    const prepare = (phone) => Object.assign(phone.pedometer, fault);
    const phone = await phoneOnAWalk(os, START_T, { prepare });
    await step(phone, 0, 20);
    expect(phone.live()).toMatchObject({ steps: null, cadence: null });
    expect(await savedSteps(phone)).toBeNull();
  });
});

async function lockedFor200s(os, prepare) {
  const phone = await phoneOnAWalk(os, START_T, { prepare });
  await step(phone, 0, 30);
  await phone.lock();
  await step(phone, 30, 230);
  await phone.unlock();
  return phone;
}

test('iOS counts on while locked', async () => {
  const phone = await lockedFor200s('ios');
  expect(phone.live().cadence).toBe(120);
  expect(await savedSteps(phone)).toBe(460);
});

test('the jump on unlocking an Android adds to the steps and is never taken for cadence', async () => {
  const phone = await lockedFor200s('android');
  expect(phone.live()).toMatchObject({ steps: 458, cadence: null });
  await step(phone, 230, 250);
  expect(phone.live().cadence).toBe(120);
});

test('an Android that stopped counting while locked saves no steps rather than too few', async () => {
  const phone = await lockedFor200s('android', (it) => (it.pedometer.countsWhenLocked = false));
  expect(await savedSteps(phone)).toBeNull();
});

test('a count that starts again on Android is added to the earlier one', async () => {
  const phone = await phoneOnAWalk('android', START_T);
  await step(phone, 0, 50);
  phone.pedometer.resetCount();
  await step(phone, 50, 100);
  expect(await savedSteps(phone)).toBe(196);
});
