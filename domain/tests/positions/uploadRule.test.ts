import { expect, test } from 'vitest';
import { isUploadDue } from '../../src/positions/uploadRule';

function fix(seconds, metresNorth = 0) {
  const recordedAt = new Date(seconds * 1000).toISOString();
  return { lat: metresNorth / 111_195, lng: 0, accuracyM: 5, heading: null, recordedAt };
}

test('the first fix is sent at once', () => {
  expect(isUploadDue(null, fix(0))).toBe(true);
});

test('a moving phone sends after 5 seconds and no sooner', () => {
  expect(isUploadDue(fix(0), fix(4.9, 100))).toBe(false);
  expect(isUploadDue(fix(0), fix(5, 100))).toBe(true);
});

test('a phone that only jitters sends after 60 seconds and no sooner', () => {
  expect(isUploadDue(fix(0), fix(59, 8))).toBe(false);
  expect(isUploadDue(fix(0), fix(60, 8))).toBe(true);
});

test('a sent fix dated next year does not hold back the next one', () => {
  expect(isUploadDue(fix(365 * 86_400), fix(1))).toBe(true);
});
