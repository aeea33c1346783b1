import type { SpeechAdapter } from './types';

export const nativeSpeech: SpeechAdapter = {};
