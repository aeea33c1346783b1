import type { SpeechAdapter } from '@/device/speech/types';

export const previewSpeech: SpeechAdapter = {};
