/** The screen stays on for as long as any tag is held. Neither call rejects. */
export interface KeepAwakeAdapter {
  hold: (tag: string) => Promise<void>;
  release: (tag: string) => Promise<void>;
}
