import { cutSplits } from '@core/recording/splits';
import { courseOf, lineOf, START_T } from '@testing/courses';
import { phoneOnAWalk, settled } from '@testing/phone/phone';
import { RECEIVERS, traceOf, walking } from '@testing/traces';

const voiceOn = { settings: { voiceUpdates: true } };
const texts = (phone) => phone.speaker.heard.map(({ text }) => text);
/** An uneven walk of some 2.3 km. */
const { fixes } = traceOf({ spells: [walking(500, 1.1), walking(950, 1.85)], everyS: 5 });
const FIRST_KM = 165;

function announcement(word, { km, durationS }) {
  const seconds = durationS % 60;
  return `${word} ${km}, pace ${Math.floor(durationS / 60)} minutes${seconds ? ` ${seconds}` : ''}.`;
}

test.each(['android', 'ios'])(
  'on a locked %s phone each kilometer is spoken once, as the splits have it',
  async (os) => {
    const phone = await phoneOnAWalk(os, START_T, voiceOn);
    await phone.lock();
    await phone.walk(fixes.slice(0, FIRST_KM));
    expect(texts(phone)).toHaveLength(1);
    await phone.wakeHeadless();
    await phone.walk(fixes.slice(FIRST_KM));
    await phone.launch();
    await phone.app.finishWalk();

    const [{ splits }] = await phone.stored();
    expect(texts(phone)).toEqual(splits.slice(0, 2).map((row) => announcement('Kilometer', row)));
    expect(phone.speaker.musicIsDucked).toBe(false);
  },
);

test('miles chosen in mid-walk are spoken as miles', async () => {
  const phone = await phoneOnAWalk('android', START_T, voiceOn);
  await phone.walk(fixes.slice(0, 20));
  await phone.app.changeSettings({ units: 'mi' });
  await phone.walk(fixes.slice(20));
  await phone.app.finishWalk();
  const [{ track }] = await phone.stored();
  expect(texts(phone)).toEqual([announcement('Mile', cutSplits(track, 1609.344)[0])]);
});

test('of a burst of jobs, only the newest kilometer is spoken', async () => {
  const phone = await phoneOnAWalk('android', START_T, voiceOn);
  await phone.lock();
  await phone.walk(fixes, { held: true });
  await Promise.all(phone.gps.jobs.splice(0).map((job) => phone.gps.deliver([job])));
  await settled();
  expect(texts(phone)).toEqual([expect.stringMatching(/^Kilometer 2,/)]);
});

test.each([
  ['an engine that hangs', { engine: 'hangs' }],
  ['an engine that rejects', { engine: 'rejects' }],
  ['no voice', { voices: [] }],
  ['a sentence that fails', { ending: 'error' }],
  ['a sentence that never ends', { ending: 'never' }],
])('%s leaves the recording alone', async (_, fault) => {
  const prepare = (phone) => Object.assign(phone.speaker, fault);
  const phone = await phoneOnAWalk('ios', START_T, { ...voiceOn, prepare });
  await phone.walk(fixes.slice(0, FIRST_KM + 10));
  expect(phone.live()).toMatchObject({ status: 'walking', lastFixT: fixes[FIRST_KM + 9].t });
  expect(phone.app.useRecording.getState().storageProblem).toBeNull();
});

describe('off route, in a pocket', () => {
  // The route runs north, and the walker east.
  const request = { course: courseOf(lineOf(0, 0, 0, 900)), routeId: 'route' };
  const away = traceOf({
    spells: [walking(90)],
    way: () => Math.PI / 2,
    receiver: RECEIVERS.exact,
  });

  test('buzzes and speaks once, and the warning outlives the process', async () => {
    const phone = await phoneOnAWalk('android', START_T, { ...voiceOn, request });
    await phone.lock();
    await phone.walk(away.fixes.slice(0, 70));
    await phone.wakeHeadless();
    await phone.walk(away.fixes.slice(70));
    expect(phone.buzzes).toBe(1);
    expect(texts(phone)).toEqual([expect.stringMatching(/^Off route\..* to the west\.$/)]);
    await phone.launch();
    expect(phone.live().progress.phase).toBe('offRoute');
  });

  test('only buzzes while the voice is off', async () => {
    const phone = await phoneOnAWalk('ios', START_T, { request });
    await phone.walk(away.fixes);
    expect([phone.buzzes, texts(phone)]).toEqual([1, []]);
  });

  test('finishing still fulfils the schedule', async () => {
    const phone = await phoneOnAWalk('ios', START_T, { request });
    const { id } = phone.live();
    await phone.app.finishWalk();
    expect(phone.fulfilled).toEqual([id]);
  });
});
