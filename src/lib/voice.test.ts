import { voiceOf } from '@testing/phone/fakeSpeech';
import { newPhone, settled } from '@testing/phone/phone';

function voiceOn(os) {
  const { speaker } = newPhone(os, 0);
  return { speaker, ...require('./voice') };
}
const ids = (voices) => voices.map(({ id }) => id);

test('Android offers its installed English voices, and none that may need the network', async () => {
  expect(await voiceOn('android').installedVoices()).toEqual([
    { id: 'en-gb-x-gba-local', name: 'Voice 1 (en-GB)' },
    { id: 'en-us-x-iom-local', name: 'Voice 2 (en-US)' },
  ]);
});

test('Samsung’s voices are offered, and another language only for want of English', async () => {
  const { speaker, installedVoices } = voiceOn('android');
  speaker.voices = [voiceOf('de-DE-SMTf00', 'de-DE'), voiceOf('en-US-SMTf00', 'en-US')];
  expect(ids(await installedVoices())).toEqual(['en-US-SMTf00']);
  speaker.voices = [voiceOf('de-DE-SMTf00', 'de-DE'), voiceOf('en-us-x-iom-network', 'en-US')];
  expect(ids(await installedVoices())).toEqual(['de-DE-SMTf00']);
});

test('an iPhone’s novelty voices come last', async () => {
  const voices = await voiceOn('ios').installedVoices();
  expect(voices.map(({ name }) => name)).toEqual(['Daniel (en-GB)', 'Bells (en-US)']);
});

test.each(['hangs', 'rejects'])('an engine that %s has no voices until it answers', async (how) => {
  const { speaker, installedVoices } = voiceOn('android');
  speaker.engine = how;
  const asked = installedVoices();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await asked).toEqual([]);
  speaker.engine = 'answers';
  expect(await installedVoices()).toHaveLength(2);
});

test('the chosen voice is passed by name, and one that has gone gives way to an installed one', async () => {
  const { speaker, say } = voiceOn('android');
  await say('One.', 'en-us-x-iom-local');
  await say('Two.', 'en-au-x-gone-local');
  await say('Three.', 'en-gb-x-gba-network');
  expect(speaker.heard.map(({ voice }) => voice)).toEqual([
    'en-us-x-iom-local',
    'en-gb-x-gba-local',
    'en-gb-x-gba-local',
  ]);
});

test('with only network voices nothing is said', async () => {
  const { speaker, say } = voiceOn('android');
  speaker.voices = [voiceOf('en-gb-x-gba-network')];
  await expect(say('One.', null)).rejects.toThrow('Install an offline voice');
  expect(speaker.heard).toEqual([]);
});

test('on iOS speech sounds on silent, and music comes back after the last sentence', async () => {
  const { speaker, say } = voiceOn('ios');
  speaker.ending = 'held';
  void say('One.', null);
  void say('Two.', null);
  await settled();
  expect(speaker.heard).toHaveLength(2);
  speaker.endSentence();
  await settled();
  expect(speaker.musicIsDucked).toBe(true);
  speaker.endSentence();
  await settled();
  expect(speaker.musicIsDucked).toBe(false);
});

test.each([
  ['stopped', 'spoken'],
  ['error', 'This voice could not speak. Try another one.'],
  ['never', 'This voice could not speak. Try another one.'],
])('on iOS music comes back when a sentence’s end is "%s"', async (ending, outcome) => {
  const { speaker, say } = voiceOn('ios');
  speaker.ending = ending;
  const said = say('One.', null).then(
    () => 'spoken',
    (error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(21_000);
  expect(await said).toBe(outcome);
  expect(speaker.musicIsDucked).toBe(false);
});
