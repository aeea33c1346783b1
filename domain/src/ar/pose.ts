/** In the phone's own axes: x to the right, y to its top edge, and z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Where the back camera points. */
export interface Pose {
  /** Degrees clockwise from true north, from 0 up to 360. */
  bearing: number;
  /** Degrees above the horizon. */
  pitch: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;

const EARTH_FIELD_MICROTESLA = { weakest: 20, strongest: 70 };
const STEEPEST_PITCH = 65;
const TREMOR_DEGREES = 0.4;
const SWEEP_DEGREES = 25;
const SLOWEST_SHARE = 0.1;

const lengthOf = ({ x, y, z }: Vector): number => Math.hypot(x, y, z);
const toBearing = (degrees: number): number => ((degrees % 360) + 360) % 360;

function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** How much of a direction lies along the back camera's line of sight, from -1 to 1. */
function aheadOf(direction: Vector): number {
  return -direction.z / lengthOf(direction);
}

/** The shorter way round in degrees, which is negative to the left. */
export function turnBetween(from: number, to: number): number {
  return toBearing(to - from + 180) - 180;
}

/** From gravity and the magnetic field, however the phone is rolled. Null if they show no north. */
export function poseOf(down: Vector, field: Vector, declination: number): Pose | null {
  const east = cross(down, field);
  if (lengthOf(east) === 0) return null;
  const north = cross(east, down);
  const magneticBearing = Math.atan2(aheadOf(east), aheadOf(north)) * DEGREES_PER_RADIAN;
  return {
    bearing: toBearing(magneticBearing + declination),
    pitch: -Math.asin(aheadOf(down)) * DEGREES_PER_RADIAN,
  };
}

/** A field that the Earth cannot have made comes from a vehicle, a radio or a magnetic mount. */
export function isDisturbed(field: Vector): boolean {
  const strength = lengthOf(field);
  return strength < EARTH_FIELD_MICROTESLA.weakest || strength > EARTH_FIELD_MICROTESLA.strongest;
}

/** A camera that looks at the ground or the sky has no useful bearing. */
export function isUpright({ pitch }: Pose): boolean {
  return Math.abs(pitch) <= STEEPEST_PITCH;
}

/** Ignores a hand's tremor, eases towards a small turn, and keeps up with a sweep. */
export function steadied(shown: Pose, sensed: Pose): Pose {
  const turn = turnBetween(shown.bearing, sensed.bearing);
  const tilt = sensed.pitch - shown.pitch;
  const change = Math.hypot(turn, tilt);
  if (change < TREMOR_DEGREES) return shown;

  const share = Math.min(1, Math.max(SLOWEST_SHARE, change / SWEEP_DEGREES));
  return { bearing: toBearing(shown.bearing + turn * share), pitch: shown.pitch + tilt * share };
}
