import type { SpeechAdapter } from '@/device/speech/types';

export interface TestSpeech extends SpeechAdapter {
  said: string[];
}

export function createTestSpeech(): TestSpeech {
  const said: string[] = [];
  return { said, say: async (text) => void said.push(text) };
}
