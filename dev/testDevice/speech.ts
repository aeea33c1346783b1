import type { SpeechAdapter } from '@/device/speech/types';

export type TestSpeech = SpeechAdapter;

export function createTestSpeech(): TestSpeech {
  return {};
}
