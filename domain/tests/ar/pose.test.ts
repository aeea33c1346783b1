import { describe, expect, test } from 'vitest';
import { isDisturbed, isUpright, poseOf, steadied } from '../../src/ar/pose';

// The Earth's field in these cases is 20 µT to the north and 45 µT down.
const UPRIGHT = { x: 0, y: -9.8, z: 0 };
const FACING_NORTH = { x: 0, y: -45, z: -20 };

describe('the camera’s pose', () => {
  test.each([
    [0, FACING_NORTH],
    [90, { x: -20, y: -45, z: 0 }],
    [180, { x: 0, y: -45, z: 20 }],
    [270, { x: 20, y: -45, z: 0 }],
  ])('has a bearing of %i° when an upright phone faces that way', (bearing, field) => {
    expect(poseOf(UPRIGHT, field, 0).bearing).toBeCloseTo(bearing);
  });

  test('keeps its bearing when the phone is turned on its side', () => {
    expect(poseOf({ x: -9.8, y: 0, z: 0 }, { x: -45, y: 20, z: 0 }, 0).bearing).toBeCloseTo(90);
  });

  test('keeps its bearing when the camera is raised', () => {
    const raised = (down) => ({ y: -down * Math.cos(Math.PI / 6), z: down / 2 });
    expect(poseOf({ x: 0, ...raised(9.8) }, { x: -20, ...raised(45) }, 0)).toEqual({
      bearing: expect.closeTo(90),
      pitch: expect.closeTo(30),
    });
  });

  test('is measured from true north', () => {
    expect(poseOf(UPRIGHT, FACING_NORTH, -13).bearing).toBeCloseTo(347);
  });

  test('is unknown until the magnetometer reads a field', () => {
    expect(poseOf(UPRIGHT, { x: 0, y: 0, z: 0 }, 0)).toBeNull();
  });

  test('is not upright when the phone lies flat', () => {
    expect(isUpright(poseOf({ x: 0, y: 0, z: -9.8 }, { x: 0, y: 20, z: -45 }, 0))).toBe(false);
  });
});

test('a magnet disturbs the compass, and the Earth does not', () => {
  expect([{ x: 300, y: 0, z: 0 }, FACING_NORTH].map(isDisturbed)).toEqual([true, false]);
});

describe('steadying', () => {
  const after = (...bearings) =>
    bearings.map((bearing) => ({ bearing, pitch: 0 })).reduce(steadied).bearing;

  test('ignores a tremor', () => {
    expect(after(90, 90.3, 89.7)).toBe(90);
  });

  test('damps a noisy compass', () => {
    expect(after(90, 92, 88, 92, 88, 92)).toBeCloseTo(90, 0);
  });

  test('keeps up with a sweep', () => {
    expect(after(90, 130)).toBe(130);
  });

  test('crosses north by the short way', () => {
    expect(after(359, 3)).toBeGreaterThan(359);
  });
});
