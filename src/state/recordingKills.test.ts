import { randomLcg } from 'd3-random';

import { courseOf, lineOf, START_T } from '@testing/courses';
import { newPhone } from '@testing/phone/phone';
import { standing, traceOf, walking, WAYS } from '@testing/traces';

const KILLS = 1000;
const KILLS_PER_WALK = 25;

// Brisk, and with a fix every 4 s, so that a short trace passes a kilometer.
const { fixes } = traceOf({
  spells: [walking(240, 2), standing(48), walking(412, 2)],
  way: WAYS.streets,
  everyS: 4,
});
const request = { course: courseOf(lineOf(0, 0, 0, 80, 80, 80, 80, 900)) };

/**
 * The moments of one outing. Whatever a kill cuts short is done again: the system repeats a job
 * that did not finish, and a walker repeats a tap that took no effect.
 */
function outing(phone) {
  const delivery = (from) => ({
    kind: 'walk',
    t: fixes[Math.min(from + 8, fixes.length) - 1].t,
    act() {
      for (const fix of fixes.slice(from, from + 8)) phone.gps.sense(fix);
      return phone.gps.deliver();
    },
  });
  const deliveries = (from, to) =>
    Array.from({ length: Math.ceil((to - from) / 8) }, (_, i) => delivery(from + 8 * i));
  const tap = (kind, t, act) => ({ kind, t: t + 500, act, needsScreen: true });
  const save = async () => phone.app.saveWalk((await phone.stored())[0].id);
  return [
    tap('start', START_T - 500, () => phone.app.startWalk(request)),
    ...deliveries(0, 88),
    tap('pause', fixes[87].t, () => phone.app.pauseWalk()),
    ...deliveries(88, 104),
    tap('resume', fixes[103].t, () => phone.app.resumeWalk()),
    ...deliveries(104, fixes.length),
    tap('finish', fixes.at(-1).t, () => phone.app.finishWalk()),
    tap('save', fixes.at(-1).t + 2000, save),
  ];
}

async function readyPhone(os) {
  const phone = newPhone(os, START_T);
  phone.pedometer.available = false;
  await phone.launch();
  await phone.app.changeSettings({ autoPause: true, voiceUpdates: true });
  // So that only the task feeds the walk, whether or not a screen is open.
  await phone.lock();
  return phone;
}

const anonymous = ({ id, ...walk }) => walk;
function onShow(phone) {
  const live = phone.live();
  return live && JSON.stringify([live.status, live.stretches, live.progress]);
}

/** An uninterrupted outing: what is on show after each moment, and how many calls each makes. */
async function reference(os) {
  const phone = await readyPhone(os);
  const moments = [];
  for (const { t, act, needsScreen = false } of outing(phone)) {
    jest.setSystemTime(t);
    await phone.setInFront(needsScreen);
    const [before, calls] = [onShow(phone), phone.callCount];
    await phone.outlive(act);
    moments.push({ before, after: onShow(phone), calls: phone.callCount - calls });
  }
  const [walk] = await phone.stored();
  return { moments, walk: anonymous(walk), heard: phone.speaker.heard.map(({ text }) => text) };
}

test(`${KILLS} kills at random moments lose nothing and repeat nothing`, async () => {
  const random = randomLcg(0.4242);
  const below = (count) => Math.floor(random() * count);
  const expected = { android: await reference('android'), ios: await reference('ios') };
  expect(expected.ios.walk).toMatchObject({ state: 'saved', splits: [{ km: 1 }, { km: 2 }] });
  expect(expected.ios.heard).toContainEqual(expect.stringContaining('Kilometer 1'));
  const kills = { start: 0, walk: 0, pause: 0, resume: 0, finish: 0, save: 0 };

  for (let round = 0; round < KILLS / KILLS_PER_WALK; round++) {
    const os = round % 2 ? 'ios' : 'android';
    const phone = await readyPhone(os);
    const moments = outing(phone);
    const taps = moments.filter(({ needsScreen }) => needsScreen);
    const doomed = Array.from({ length: KILLS_PER_WALK }, () =>
      random() < 0.5 ? taps[below(taps.length)] : moments[below(moments.length)],
    );

    for (const [i, moment] of moments.entries()) {
      const { before, after, calls } = expected[os].moments[i];
      jest.setSystemTime(moment.t);
      for (let left = doomed.filter((each) => each === moment).length; ; left--) {
        await phone.setInFront(moment.needsScreen ?? false);
        if (left > 0) phone.killAfter(below(calls + 1));
        const isCommitted = (await phone.outlive(moment.act)) !== 'killed';
        if (left === 0) break;

        phone.kill();
        kills[moment.kind]++;
        // Now and then the recovery is itself cut short.
        if (random() < 0.1) await phone.launch(below(16));
        const leftOff = await phone.launch();
        const shown = onShow(phone);
        expect(isCommitted ? [after] : [before, after]).toContain(shown);
        const [walk] = await phone.stored();
        const waiting = walk?.state === 'finished' ? { summaryId: walk.id } : null;
        expect(leftOff).toEqual(shown ? { live: true } : waiting);
        if (shown) expect(phone.gps.task).not.toBeNull();
      }
    }

    expect((await phone.stored()).map(anonymous)).toEqual([expected[os].walk]);
    const heard = phone.speaker.heard.map(({ text }) => text);
    expect(expected[os].heard.filter((text) => heard.includes(text))).toEqual(heard);
  }

  expect(Object.values(kills).reduce((sum, count) => sum + count)).toBe(KILLS);
  expect(Math.min(...Object.values(kills))).toBeGreaterThan(50);
}, 600_000);
