import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { tinyJpeg } from '../../../dev/testing/uploads';
import { cleanPhoto } from '../../src/modules/attachments/cleanPhoto';
import { drawIcon } from '../../src/modules/icons/drawIcon';
import { SourceError } from '../../src/modules/sources/faults';
import { readFile } from '../../src/modules/sources/formats/file';
import { mapSource } from '../../src/modules/sources/mapping/mapSource';
import { readerTasks } from '../../src/modules/sources/readerTasks';
import { Refusal } from '../../src/refusals';
import { ICON } from '../access/table/accounts';
import { damaged, runs } from './support/arbitraries';
import { FEEDS, FILES } from './support/samples';

// The readers are called directly, since their process would hide a bug behind "too complex".

const mapping = { fieldMap: {}, type: { name: 'Hydrant', fields: { properties: {} } } };

async function expectReadOrRefused(content, read, count) {
  const whole = Buffer.from(content);
  await read(whole);

  const isHandled = fc.asyncProperty(damaged(whole), async (bytes) => {
    await read(bytes).catch((error) => {
      expect(error).toSatisfy(
        () => error instanceof SourceError || error instanceof Refusal,
        error.stack,
      );
    });
  });
  await fc.assert(isHandled, runs(count));
}

test.each(Object.keys(FILES))('a damaged %s is read or refused', async (name) => {
  const read = async (bytes) =>
    mapSource(await readFile({ name, bytes }), { ...mapping, kind: 'file' });

  await expectReadOrRefused(FILES[name], read, 100);
});

test.each(Object.keys(FEEDS))('a damaged %s feed is read or refused', async (format) => {
  async function read(bytes) {
    const page = { url: 'http://feed.test/FeatureServer/0/query', bytes, isRepeat: false };
    return readerTasks.mapPages([page], { format, now: 0 }, { ...mapping, kind: 'other' });
  }

  await expectReadOrRefused(FEEDS[format], read, 100);
});

test.each(['jpeg', 'png', 'webp'])('a damaged %s photo is redrawn or refused', async (format) => {
  await expectReadOrRefused(await sharp(tinyJpeg).toFormat(format).toBuffer(), cleanPhoto, 30);
});

test('a damaged SVG icon is drawn or refused', async () => {
  await expectReadOrRefused(ICON, drawIcon, 30);
});
