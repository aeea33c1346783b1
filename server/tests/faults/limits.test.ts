import { limits } from '@muster/domain/limits';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { zipOf } from '../imports/fixtures';
import { postFile } from '../imports/support';
import { setUpDeployment } from './support/deployment';
import { addHydrant, aHydrant } from './support/steps';

const JSON_TYPE = { 'Content-Type': 'application/json' };
const FORM_TYPE = { 'Content-Type': 'multipart/form-data; boundary=edge' };
const FORM_START =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
  // A refusal that needed much memory would end this process.
  server = await deployment.startServer({ NODE_OPTIONS: '--max-old-space-size=192' });
});

const newPhotoPath = async () => `/objects/${(await addHydrant(server)).id}/photos/${randomUUID()}`;

/** Sends a little more than the limit and never finishes, so only an early refusal is heard. */
async function statusOfEndlessBody(path, type, start, limit) {
  const headers = { ...type, Authorization: `Bearer ${server.fireAdmin.token}` };
  const upload = request(server.url + path, { method: 'POST', headers, agent: false });
  onTestFinished(() => void upload.destroy());
  upload.on('error', () => {}).write(start + 'x'.repeat(limit + 1000));
  const [{ statusCode }] = await once(upload, 'response');
  return statusCode;
}

test('an endless body is refused as it passes the limit', async () => {
  expect(await statusOfEndlessBody('/objects', JSON_TYPE, '"', limits.bodyBytes)).toBe(413);
});

test('an endless photo is refused as it passes the limit', async () => {
  const path = await newPhotoPath();

  expect(await statusOfEndlessBody(path, FORM_TYPE, FORM_START, limits.attachmentBytes)).toBe(413);
});

test('an endless import is refused as it passes the limit', async () => {
  expect(await statusOfEndlessBody('/imports', FORM_TYPE, FORM_START, limits.importBytes)).toBe(
    413,
  );
});

test('a socket that sends more than a body may hold is closed', async () => {
  const socket = await server.connect(server.engine4);

  socket.emit('message:send', { text: 'x'.repeat(limits.bodyBytes) });

  await expect.poll(() => socket.connected).toBe(false);
});

test('a body nested 100,000 deep is refused', async () => {
  const body = Buffer.from('['.repeat(100_000) + ']'.repeat(100_000));

  await expect(server.fireAdmin.post('/objects', body, JSON_TYPE)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('nested'),
  });
});

test('a socket event nested 100,000 deep leaves the server running', async () => {
  const socket = await server.connect(server.engine4);

  // Written by hand, as the client library cannot encode it.
  socket.io.engine.write(`2["join",${'['.repeat(100_000)}${']'.repeat(100_000)}]`);

  const reply = await socket.emitWithAck('join', { channelId: server.engine4.departmentId });
  expect(reply?.error).toBeUndefined();
});

test.each([
  ['too many vertices', Array(limits.geometryVertices + 1).fill([-96.7, 40.8])],
  ['400,000 vertices that are each invalid', Array(400_000).fill(0)],
])('a shape with %s is refused', async (_fault, coordinates) => {
  const line = aHydrant(server, { geometry: { type: 'LineString', coordinates } });

  await expect(server.fireAdmin.post('/objects', line)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('geometry'),
  });
});

test('a photo that claims too many pixels is refused undecoded', async () => {
  const photo = Buffer.from(tinyJpeg);
  const sizeAt = photo.indexOf('ffc0', 0, 'hex') + 5;
  photo.writeUInt16BE(60_000, sizeAt);
  photo.writeUInt16BE(60_000, sizeAt + 2);

  await expect(server.fireAdmin.post(await newPhotoPath(), formWith(photo))).rejects.toMatchObject({
    fields: { file: 'A photo has at most 100 megapixels.' },
  });
});

test('a small archive that unpacks past the limit is refused', async () => {
  const archive = zipOf({ 'doc.kml': new Uint8Array(limits.importBytes + 1) });

  const { id } = await postFile(server, archive, { name: 'layer.kmz' });

  await expect
    .poll(() => server.fireAdmin.get(`/imports/${id}`), { timeout: 45_000, interval: 200 })
    .toMatchObject({ state: 'failed', message: expect.stringContaining('50 MB') });
});

test('a flood of sign-ins from one network is refused, while its signed-in phones carry on', async () => {
  const tryToSignIn = () => server.anonymous.post('/auth/verify', {}).catch(({ status }) => status);
  for (let tries = 0; tries < limits.signInCallsPerNetworkMinute; tries += 1) await tryToSignIn();

  expect(await tryToSignIn()).toBe(429);
  expect(await server.engine4.get('/me')).toMatchObject({ displayName: 'Engine 4' });
});
