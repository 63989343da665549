// expo-speech and expo-audio, with the habits that their native sources show.

export const voiceOf = (identifier, language = 'en-GB', quality = 'Default') => ({
  identifier,
  name: identifier,
  language,
  quality,
});

const VOICES = {
  android: [
    voiceOf('en-GB-language'),
    voiceOf('en-gb-x-gba-network', 'en-GB', 'Enhanced'),
    voiceOf('de-de-x-nfh-local', 'de-DE'),
    voiceOf('en-gb-x-gba-local'),
    voiceOf('en-us-x-iom-local', 'en-US'),
  ],
  ios: [
    { ...voiceOf('com.apple.speech.synthesis.voice.Bells', 'en-US'), name: 'Bells' },
    { ...voiceOf('com.apple.voice.compact.en-GB.Daniel'), name: 'Daniel' },
  ],
};

export function fakeSpeech(phone) {
  const speaker = {
    voices: VOICES[phone.os],
    /** How the voice query ends: answers, rejects or hangs. */
    engine: 'answers',
    /** How a sentence ends: done, stopped, error, never, or held until `endSentence`. */
    ending: 'done',
    /** What could be heard, as { text, voice }. */
    heard: [],
    musicIsDucked: false,
  };
  let mode = {};
  let sessionActive = false;
  const held = [];
  speaker.endSentence = () => held.shift()();

  const speech = {
    VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
    getAvailableVoicesAsync: phone.native(() => {
      if (speaker.engine === 'rejects') throw new Error('Unable to get voices');
      return speaker.engine === 'hangs' ? new Promise(() => {}) : [...speaker.voices];
    }),
    speak(text, { voice, onDone, onStopped, onError }) {
      const known = speaker.voices.some(({ identifier }) => identifier === voice);
      // iOS throws where nobody can catch it, and calls nothing back.
      if (phone.isDead || (!known && phone.os === 'ios')) return;
      if (speaker.ending === 'error') return onError?.(new Error('undefined'));
      const sounds = sessionActive && mode.playsInSilentMode && mode.shouldPlayInBackground;
      if (phone.os === 'android' || sounds)
        speaker.heard.push({ text, voice: known ? voice : 'the default, on the network' });
      if (speaker.ending === 'done') onDone?.();
      if (speaker.ending === 'stopped') onStopped?.();
      if (speaker.ending === 'held') held.push(onDone);
    },
  };
  const audio = {
    setAudioModeAsync: phone.native((newMode) => void (mode = newMode)),
    setIsAudioActiveAsync: phone.native((active) => {
      sessionActive = active;
      speaker.musicIsDucked = active && mode.interruptionMode === 'duckOthers';
    }),
  };
  return { speaker, modules: { 'expo-speech': speech, 'expo-audio': audio } };
}
