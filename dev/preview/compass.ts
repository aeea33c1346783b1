import type { CompassAdapter } from '@/device/compass/types';

declare global {
  interface Window {
    /** Set it in the browser's console to spoil the compass. */
    musterCompass?: 'missing' | 'poor';
  }
}

const READING_EVERY_MS = 33;
const TURNS: Record<string, number> = { ArrowLeft: -5, ArrowRight: 5 };

/** A computer has no compass, so the left and right arrow keys turn the phone. */
export const previewCompass: CompassAdapter = {
  isAvailable: async () => window.musterCompass !== 'missing',
  watch(listener) {
    let bearing = 0;
    function turn({ key }: KeyboardEvent): void {
      bearing = (bearing + (TURNS[key] ?? 0) + 360) % 360;
    }
    function report(): void {
      listener({ pose: { bearing, pitch: 0 }, isReliable: window.musterCompass !== 'poor' });
    }
    const timer = setInterval(report, READING_EVERY_MS);
    window.addEventListener('keydown', turn);
    return () => {
      clearInterval(timer);
      window.removeEventListener('keydown', turn);
    };
  },
};
