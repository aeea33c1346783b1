import { limits } from '@muster/domain/limits';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { listAttachments, purgeAttachments } from '../../src/modules/attachments/queries';
import { copyOf } from '../support/feed';
import { addHydrant, aHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const PDF = '%PDF-1.4 floor plan';

async function attachPhoto(object, content = tinyJpeg, caller = world.fireDispatch) {
  const path = `/objects/${object.id}/photos/${randomUUID()}`;
  await caller.post(path, formWith(content));
  return path;
}

async function attachDocument(object, content = PDF, name = 'Floor plan.pdf') {
  const path = `/objects/${object.id}/documents/${randomUUID()}`;
  await world.fireDispatch.post(path, formWith(content, name));
  return path;
}

async function storedFormOf(image) {
  const path = await attachPhoto(await addHydrant(world), await image.toBuffer());
  const headers = { Authorization: `Bearer ${world.engine4.token}` };
  const response = await fetch(world.url + path, { headers });
  return sharp(await response.arrayBuffer()).metadata();
}

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a photo taken sideways is stored upright', async () => {
  const sideways = blank(40, 20).jpeg().withMetadata({ orientation: 6 });

  expect(await storedFormOf(sideways)).toMatchObject({ width: 20, height: 40 });
});

test('a photo is stored without the place where it was taken', async () => {
  const located = blank(20, 20)
    .jpeg()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 35/1 0/1' } });

  expect(await storedFormOf(located)).not.toHaveProperty('exif');
});

test('a large PNG is stored as a smaller JPEG', async () => {
  expect(await storedFormOf(blank(4096, 20).png())).toMatchObject({ format: 'jpeg', width: 2048 });
});

test('a photo that declares too many pixels is refused', async () => {
  const huge = await blank(8, 8).jpeg().toBuffer();
  const sizeAt = huge.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  huge.writeUInt16BE(20_000, sizeAt);
  huge.writeUInt16BE(20_000, sizeAt + 2);

  await expect(attachPhoto(await addHydrant(world), huge)).rejects.toMatchObject({
    fields: { file: 'A photo has at most 100 megapixels.' },
  });
});

test.each([
  ['text', 'not a photo'],
  ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['an empty file', ''],
])('%s is refused as a photo', async (_name, content) => {
  await expect(attachPhoto(await addHydrant(world), content)).rejects.toHaveProperty('fields.file');
});

test('a file that is only named like a PDF is refused', async () => {
  await expect(attachDocument(await addHydrant(world), 'text')).rejects.toHaveProperty(
    'fields.file',
  );
});

test('a file over the size limit is refused', async () => {
  const large = PDF.padEnd(limits.attachmentBytes + 1);

  await expect(attachDocument(await addHydrant(world), large)).rejects.toMatchObject({
    status: 413,
  });
});

test('an upload that is not a form is refused', async () => {
  const { id } = await addHydrant(world);

  const upload = world.fireDispatch.post(`/objects/${id}/photos/${randomUUID()}`, {});

  await expect(upload).rejects.toHaveProperty('fields.file');
});

test('a name that the phone percent-encoded is readable again', async () => {
  const hydrant = await addHydrant(world);

  await attachDocument(hydrant, PDF, 'Floor%20plan.pdf');

  const [{ documents }] = await copyOf(world.engine4, objectRecords);
  expect(documents).toMatchObject([{ name: 'Floor plan.pdf', bytes: PDF.length }]);
});

test('a photo sent twice is stored once', async () => {
  const path = await attachPhoto(await addHydrant(world));

  await world.fireDispatch.post(path, formWith(tinyJpeg));

  expect((await copyOf(world.engine4, objectRecords))[0].photos).toHaveLength(1);
});

test('an edit keeps the object’s photos', async () => {
  const hydrant = await addHydrant(world);
  await attachPhoto(hydrant);

  await world.fireDispatch.patch(`/objects/${hydrant.id}`, { title: 'H-2' });

  expect((await copyOf(world.engine4, objectRecords))[0].photos).toHaveLength(1);
});

test('a department that an object is shared with can open its documents', async () => {
  const path = await attachDocument(await addHydrant(world, sharedWith(world.policeAdmin)));

  expect(await world.patrol12.get(path)).toBe(PDF);
});

test('a photo no longer exists for a department once its object is unshared', async () => {
  const hydrant = await addHydrant(world, sharedWith(world.policeAdmin));
  const path = await attachPhoto(hydrant);

  await world.fireDispatch.patch(`/objects/${hydrant.id}`, { visibility: 'department' });

  await expect(world.patrol12.get(path)).rejects.toMatchObject({ status: 404 });
});

test('a hidden object’s photo is not found under a public object', async () => {
  const hidden = await addHydrant(world);
  const open = await addHydrant(world, { visibility: 'public' });
  const path = (await attachPhoto(hidden)).replace(hidden.id, open.id);

  await expect(world.resident.get(path)).rejects.toMatchObject({ status: 404 });
});

test('the public is told of photos, without authors, and not of documents', async () => {
  const hydrant = await addHydrant(world, { visibility: 'public' });
  await attachPhoto(hydrant);
  await attachDocument(hydrant);

  const [{ photos, documents }] = await copyOf(world.resident, objectRecords);

  expect(photos).toEqual([{ id: expect.any(String), createdAt: expect.any(String) }]);
  expect(documents).toBeUndefined();
});

test('the public can open a public object’s photo', async () => {
  const path = await attachPhoto(await addHydrant(world, { visibility: 'public' }));

  await expect(world.resident.get(path)).resolves.toBeTruthy();
});

test.each(['documents', 'photos'])('the public finds no document under %s', async (kind) => {
  const path = await attachDocument(await addHydrant(world, { visibility: 'public' }));

  const reading = world.resident.get(path.replace('documents', kind));

  await expect(reading).rejects.toMatchObject({ status: 404 });
});

test('a responder can attach a photo to their own object', async () => {
  const hydrant = await world.engine4.post('/objects', aHydrant(world));

  await attachPhoto(hydrant, tinyJpeg, world.engine4);

  expect((await world.ladder2.get(`/objects/${hydrant.id}`)).photos).toHaveLength(1);
});

test('a responder cannot attach a photo to someone else’s object', async () => {
  const upload = attachPhoto(await addHydrant(world), tinyJpeg, world.engine4);

  await expect(upload).rejects.toMatchObject({ status: 403 });
});

test('a removed photo leaves the phones', async () => {
  await world.fireDispatch.delete(await attachPhoto(await addHydrant(world)));

  expect((await copyOf(world.engine4, objectRecords))[0].photos).toBeUndefined();
});

test('another department’s dispatcher cannot remove a photo', async () => {
  const path = await attachPhoto(await addHydrant(world, sharedWith(world.policeAdmin)));

  await expect(world.policeDispatch.delete(path)).rejects.toMatchObject({ status: 403 });
});

test('the purge erases only the files of deleted objects', async () => {
  const { db } = world.server.context;
  const [kept, deleted] = [await addHydrant(world), await addHydrant(world)];
  await attachPhoto(kept);
  await attachPhoto(deleted);
  await world.fireDispatch.delete(`/objects/${deleted.id}`);

  await purgeAttachments(db, new Date(Date.now() + limits.deletionUndoMs));

  expect(await listAttachments(db, [kept.id, deleted.id])).toMatchObject([{ objectId: kept.id }]);
});
