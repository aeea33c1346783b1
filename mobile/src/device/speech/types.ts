export interface SpeechAdapter {
  /** Cuts short whatever is being said. */
  say: (text: string, language: string) => Promise<void>;
}
