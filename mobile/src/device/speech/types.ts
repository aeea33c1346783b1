export type SpeechAdapter = object;
