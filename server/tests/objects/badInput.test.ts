import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const naming = (field) => ({ status: 400, fields: { [field]: expect.any(String) } });
const polygon = (ring) => ({ type: 'Polygon', coordinates: [JSON.parse(ring)] });

test.each([
  ['an empty title', { title: '' }, 'title'],
  ['a title of spaces', { title: '   ' }, 'title'],
  ['a title of 121 characters', { title: 'x'.repeat(121) }, 'title'],
  ['a NUL byte', { notes: 'a\0b' }, 'notes'],
  ['half of a surrogate pair', { props: { label: '\ud83d' } }, 'props.label'],
  ['latitude 91', { geometry: { type: 'Point', coordinates: [0, 91] } }, 'geometry.coordinates'],
  ['an unclosed ring', { geometry: polygon('[[0,0],[1,0],[1,1],[0,1]]') }, 'geometry.coordinates'],
  [
    'a ring that crosses itself',
    { geometry: polygon('[[0,0],[1,1],[1,0],[0,1],[0,0]]') },
    'geometry',
  ],
  ['an unknown type', { typeId: randomUUID() }, 'typeId'],
  ['an unknown department', { visibility: 'shared', sharedWith: [randomUUID()] }, 'sharedWith'],
  ['sharing with nobody', { visibility: 'shared' }, 'sharedWith'],
  ['text in a number field', { props: { flow: 'plenty' } }, 'props.flow'],
])('%s is refused, naming the field', async (_name, change, field) => {
  await expect(world.engine4.post('/objects', aHydrant(world, change))).rejects.toMatchObject(
    naming(field),
  );
});

test('a title of 120 characters is accepted', async () => {
  const title = 'x'.repeat(120);

  expect(await world.engine4.post('/objects', aHydrant(world, { title }))).toMatchObject({ title });
});

test('sharing with another organization is refused without an agreement', async () => {
  const call = world.engine4.post('/objects', aHydrant(world, sharedWith(world.deputy3)));

  await expect(call).rejects.toMatchObject(naming('sharedWith'));
});

test.each(['-97,41,-96,40', '-96,40,-97,41', '1,2,3', 'a,b,c,d', ',,,'])(
  'the bbox %s is refused',
  async (bbox) => {
    await expect(world.engine4.get(`/objects?bbox=${bbox}`)).rejects.toMatchObject(naming('bbox'));
  },
);

test('an unknown id is not found', async () => {
  await expect(world.engine4.get(`/objects/${randomUUID()}`)).rejects.toMatchObject({
    status: 404,
  });
});

test('a malformed id is refused', async () => {
  await expect(world.engine4.get('/objects/7')).rejects.toMatchObject(naming('id'));
});

test('a body nested 5,000 deep is refused', async () => {
  const body = `{"props":${'['.repeat(5000)}${']'.repeat(5000)}}`;
  const call = world.engine4.post('/objects', body, { 'Content-Type': 'application/json' });

  await expect(call).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('nested'),
  });
});
