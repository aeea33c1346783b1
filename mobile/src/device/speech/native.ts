import * as Speech from 'expo-speech';
import type { SpeechAdapter } from './types';

export const nativeSpeech: SpeechAdapter = {
  async say(text, language) {
    await Speech.stop();
    // With a session of its own, iOS lowers other audio while it speaks.
    Speech.speak(text, { language, useApplicationAudioSession: false });
  },
};
