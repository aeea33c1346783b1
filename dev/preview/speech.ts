import type { SpeechAdapter } from '@/device/speech/types';

export const previewSpeech: SpeechAdapter = {
  say: async (text) => console.info(`Spoken: ${text}`),
};
