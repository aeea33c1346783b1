import { limits } from '@muster/domain/limits';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const svgWith = (inside = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 10"><circle cx="10" cy="5" r="5"/>${inside}</svg>`;
const upload = (content, caller = world.fireAdmin) =>
  caller.post('/icons', formWith(content, 'icon.png'));

async function download({ id }) {
  const answer = await fetch(`${world.url}/icons/${id}`);
  return Buffer.from(await answer.arrayBuffer());
}

test.each([
  ['an SVG', svgWith()],
  ['an SVG with a byte order mark', `\uFEFF<?xml version="1.0"?>${svgWith()}`],
  ['an SVG of exactly 256 KB', svgWith().padEnd(limits.iconBytes)],
  ['a PNG', await sharp(tinyJpeg).png().toBuffer()],
])('%s is served as a square PNG, without a session', async (_name, content) => {
  const served = await download(await upload(content));

  expect(await sharp(served).metadata()).toMatchObject({ format: 'png', width: 96, height: 96 });
});

test.each([
  ['a JPEG', tinyJpeg],
  ['a web page', '<html><body>Hello</body></html>'],
  ['a compressed SVG', gzipSync(svgWith())],
  ['half an SVG', svgWith().slice(0, 80)],
])('%s named icon.png is refused', async (_name, content) => {
  await expect(upload(content)).rejects.toMatchObject({
    fields: { file: 'Choose a PNG or SVG image.' },
  });
});

test('an icon over 256 KB is refused', async () => {
  await expect(upload(svgWith().padEnd(limits.iconBytes + 1))).rejects.toMatchObject({
    fields: { file: 'Choose an icon of 256 KB or less.' },
  });
});

test('an SVG’s script leaves no trace', async () => {
  const scripted = await upload(svgWith('<script>alert(1)</script>'));

  expect(await download(scripted)).toEqual(await download(await upload(svgWith())));
});

test('an SVG’s outside link is not followed', async () => {
  const onRequest = vi.fn((_request, response) => response.end());
  const outside = createServer(onRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void outside.close());
  await once(outside, 'listening');
  const href = `http://127.0.0.1:${outside.address().port}/picture.png`;

  await upload(svgWith(`<image width="10" height="10" href="${href}"/>`));

  expect(onRequest).not.toHaveBeenCalled();
});

test('only an admin uploads icons', async () => {
  await expect(upload(svgWith(), world.fireDispatch)).rejects.toMatchObject({ status: 403 });
});

test('a type cannot use another department’s icon', async () => {
  const { id } = await upload(svgWith(), world.policeAdmin);

  await expect(
    world.fireAdmin.post('/object-types', { name: 'Standpipe', color: '#0B6E8A', iconKey: id }),
  ).rejects.toMatchObject({ fields: { iconKey: expect.any(String) } });
});
