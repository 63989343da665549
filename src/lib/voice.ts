import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { Refusal } from '@core/refusal';

import { within } from './within';

export interface Voice {
  id: string;
  name: string;
}

export const NO_VOICE_NOTE = 'Install an offline voice in system settings';

const ENGINE_WAIT_MS = 5000;
const LONGEST_SENTENCE_MS = 20_000;

/** Android does not say which voices need the network, but Google's engine names them. */
function isInstalled(voice: Speech.Voice | Speech.WebVoice): boolean {
  if ('localService' in voice) return voice.localService;
  return !/-(network|language)$/.test(voice.identifier);
}

function merit({ identifier, quality }: Speech.Voice): number {
  // Apple files its bells, organs and robots under these two names.
  const isNovelty = /\.(speech\.synthesis|eloquence)\./.test(identifier);
  const isEnhanced = quality === Speech.VoiceQuality.Enhanced;
  return (identifier.endsWith('-local') ? 2 : 0) + (isEnhanced ? 1 : 0) - (isNovelty ? 4 : 0);
}

/** The voices that speak with no network, the best first: the English ones, if there are any. */
export async function installedVoices(): Promise<Voice[]> {
  const listed = await within(ENGINE_WAIT_MS, Speech.getAvailableVoicesAsync()).catch(() => []);
  const installed = listed.filter(isInstalled);
  const english = installed.filter(({ language }) => /^eng?\b/i.test(language.replace('_', '-')));
  return (english.length > 0 ? english : installed)
    .sort((a, b) => merit(b) - merit(a) || a.identifier.localeCompare(b.identifier))
    .map(({ identifier, name, language }, i) => ({
      id: identifier,
      // Android's names are identifiers, such as "en-gb-x-gba-local".
      name: `${Platform.OS === 'android' ? `Voice ${i + 1}` : name} (${language})`,
    }));
}

function utter(text: string, voice: string): Promise<void> {
  const ended = new Promise<void>((resolve, reject) => {
    Speech.speak(text, { voice, onDone: resolve, onStopped: resolve, onError: reject });
  });
  return within(LONGEST_SENTENCE_MS, ended);
}

let sentencesUnderWay = 0;

/** Without an audio session of our own, iOS keeps speech mute on silent and when locked. */
async function overOtherAudio(speak: () => Promise<void>): Promise<void> {
  sentencesUnderWay++;
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    await speak();
  } finally {
    if (--sentencesUnderWay === 0) await setIsAudioActiveAsync(false);
  }
}

/** Speaks in the chosen voice, or in the best installed one if that has gone. */
export async function say(text: string, chosenId: string | null): Promise<void> {
  // An unknown voice becomes the default on Android, which may use the network, and throws on iOS.
  const voices = await installedVoices();
  const voice = voices.find(({ id }) => id === chosenId) ?? voices[0];
  if (!voice) throw new Refusal(`${NO_VOICE_NOTE}.`);
  const speak = (): Promise<void> => utter(text, voice.id);
  await (Platform.OS === 'ios' ? overOtherAudio(speak) : speak()).catch((cause) => {
    throw new Refusal('This voice could not speak. Try another one.', { cause });
  });
}
