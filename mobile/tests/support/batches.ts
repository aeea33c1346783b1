import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const TESTS_FOLDER = join(__dirname, '..');

/** Deals the test files out among the files of `batches/`, and declares one batch's share. */
export function describeBatch(number: number) {
  const batchCount = readdirSync(join(TESTS_FOLDER, 'batches')).length;
  const files = readdirSync(TESTS_FOLDER, { recursive: true })
    .filter((file) => /\.test\.tsx?$/.test(file) && !file.startsWith('device'))
    .sort()
    .filter((_file, index) => index % batchCount === number - 1);

  describe.each(files)('%s', (file) => void jest.requireActual(join(TESTS_FOLDER, file)));
}
