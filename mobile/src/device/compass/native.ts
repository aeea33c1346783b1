import { isDisturbed, poseOf, turnBetween, type Vector } from '@muster/domain/ar/pose';
import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from 'expo-sensors';
import type { CompassAdapter } from './types';

const READING_EVERY_MS = 33;
const NO_TRUE_HEADING = -1;
/** On expo-location's scale of 0 to 3. */
const LEAST_ACCURACY = 2;

interface Calibration {
  declination: number;
  isGood: boolean;
}

const UNCALIBRATED: Calibration = { declination: 0, isGood: false };

/** The system's heading follows the phone's top edge, so it cannot serve as an upright bearing. */
function watchCalibration(listener: (calibration: Calibration) => void): () => void {
  const watching = watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
    const declination = turnBetween(magHeading, trueHeading);
    const isGood = accuracy >= LEAST_ACCURACY;
    listener(trueHeading === NO_TRUE_HEADING ? UNCALIBRATED : { declination, isGood });
  }).catch(() => listener(UNCALIBRATED));
  return () => void watching.then((subscription) => subscription?.remove());
}

/** Gravity without the jolts of walking. Android omits a field until its sensor has reported. */
function gravityOf(motion: Partial<DeviceMotionMeasurement>): Vector | null {
  const { accelerationIncludingGravity: total, acceleration: jolt } = motion;
  if (!total || !jolt) return null;
  return { x: total.x - jolt.x, y: total.y - jolt.y, z: total.z - jolt.z };
}

// Neither sensor needs a permission. The one that DeviceMotion can ask for is for counting steps.
export const nativeCompass: CompassAdapter = {
  isAvailable: async () =>
    (await DeviceMotion.isAvailableAsync()) && (await Magnetometer.isAvailableAsync()),

  watch(listener) {
    let field: Vector | undefined;
    // Trusted until the system's first word, so that no warning flashes up at each start.
    let calibration: Calibration = { declination: 0, isGood: true };

    function report(motion: DeviceMotionMeasurement): void {
      const down = gravityOf(motion);
      if (!down || !field) return;
      const pose = poseOf(down, field, calibration.declination);
      if (pose) listener({ pose, isReliable: calibration.isGood && !isDisturbed(field) });
    }

    Magnetometer.setUpdateInterval(READING_EVERY_MS);
    DeviceMotion.setUpdateInterval(READING_EVERY_MS);
    const fields = Magnetometer.addListener((latest) => (field = latest));
    const motions = DeviceMotion.addListener(report);
    const stopCalibration = watchCalibration((latest) => (calibration = latest));

    return () => {
      fields.remove();
      motions.remove();
      stopCalibration();
    };
  },
};
