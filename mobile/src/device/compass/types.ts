import type { Pose } from '@muster/domain/ar/pose';

export interface CompassReading {
  pose: Pose;
  /** False while the compass is uncalibrated, disturbed, or unsure of true north. */
  isReliable: boolean;
}

export interface CompassAdapter {
  isAvailable: () => Promise<boolean>;
  /** Reports many times a second, and holds the sensors until the returned function is called. */
  watch: (listener: (reading: CompassReading) => void) => () => void;
}
