import { SECOND_MS } from '@muster/domain/time';
import { describe, expect, test } from 'vitest';
import { formWith } from '../../../dev/testing/uploads';
import { setUpWorld } from '../support/world';
import { importFile, objectsOf, postFile, titlesOf } from './support';

const world = setUpWorld();

const HYDRANTS = `Asset ID,Name,Latitude,Longitude,Flow,ZIP
H-1,Mill Street,40.8112,-96.6998,1060,01234
H-2,Union Street,40.8131,-96.7012,870.5,01235`;

describe('a file far from home', () => {
  const UNSIGNED = HYDRANTS.replaceAll('-96', '96');
  const setHome = (lat, lng) =>
    world.fireAdmin.patch('/organization', { homeView: { lat, lng, zoom: 13 } });

  test('is stopped when a minus sign would bring it to the home view', async () => {
    await setHome(40.8, -96.7);
    const { fault } = await importFile(world, UNSIGNED);
    expect(fault).toEqual({ code: 'missing_minus', detail: '40.8112, 96.6998' });
  });

  test('is stopped when a minus sign would bring it to the existing objects', async () => {
    await importFile(world, HYDRANTS);
    expect((await importFile(world, UNSIGNED)).fault.code).toBe('missing_minus');
  });

  test('is stopped when swapping its axes would bring it home', async () => {
    await setHome(52.5, 13.4);
    expect((await importFile(world, 'lat,lng\n13.41,52.52')).fault.code).toBe('swapped_from_home');
  });

  test('in one row loses only that row', async () => {
    await setHome(40.8, -96.7);
    expect(await importFile(world, `${HYDRANTS}\nH-3,Gate,40.8,96.7`)).toMatchObject({
      created: 2,
      refused: [{ row: 4, code: 'missing_minus' }],
    });
  });

  test('is imported when it is simply another city’s', async () => {
    await setHome(52.5, 13.4);
    expect(await importFile(world, HYDRANTS)).toMatchObject({ created: 2 });
  });
});

describe('an import', () => {
  test('makes an object of each row, with its other columns as fields', async () => {
    expect(await importFile(world, HYDRANTS)).toMatchObject({
      state: 'done',
      created: 2,
      refused: [],
    });
    expect((await objectsOf(world.engine4))[0]).toMatchObject({
      title: 'Mill Street',
      geometry: { type: 'Point', coordinates: [-96.6998, 40.8112] },
      props: { 'Asset ID': 'H-1', flow: 1060, ZIP: '01234' },
    });
  });

  test('lists each refused row by its number and reason', async () => {
    const { refused } = await importFile(world, `${HYDRANTS}\n\nH-3,Zero,0,0\nH-4,Blank,,`);
    expect(refused).toMatchObject([
      { row: 5, reason: 'Its location is 0, 0.' },
      { row: 6, reason: 'It has no location.' },
    ]);
  });

  test('refuses an area whose outline crosses itself', async () => {
    const { refused } = await importFile(
      world,
      'name,wkt\nBow,"POLYGON ((5 5, 6 6, 6 5, 5 6, 5 5))"',
    );
    expect(refused).toMatchObject([{ row: 2, code: 'invalid_shape' }]);
  });

  test('saves a file of several stored parts and chunks whole', async () => {
    const notes = 'Flushed. '.repeat(50);
    const rows = Array.from({ length: 2500 }, (_, index) => `H-${index},40.8,-96.7,${notes}`);
    expect(await importFile(world, ['name,lat,lng,notes', ...rows].join('\n'))).toMatchObject({
      created: 2500,
    });
  });

  test('tells nobody who follows the type', async () => {
    await world.engine4.patch('/me', {
      shareLocation: true,
      followedTypeIds: [world.types.hydrant.id],
    });
    await world.engine4.post('/positions', {
      lat: 40.8112,
      lng: -96.6998,
      accuracyM: 5,
      recordedAt: new Date(),
    });
    await importFile(world, HYDRANTS);
    expect((await world.recordings()).pushes).toEqual([]);
  });

  test('is refused for an archived type', async () => {
    await world.fireAdmin.patch(`/object-types/${world.types.hydrant.id}`, { archived: true });
    await expect(postFile(world, HYDRANTS)).rejects.toHaveProperty('fields.typeId');
  });

  test('is for admins only', async () => {
    await expect(postFile(world, HYDRANTS, { caller: world.fireDispatch })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('does not exist for another department', async () => {
    const { id } = await importFile(world, HYDRANTS);
    await expect(world.policeAdmin.get(`/imports/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('names a mapping that is not JSON', async () => {
    await expect(postFile(world, HYDRANTS, { mapping: '{' })).rejects.toMatchObject({
      fields: { mapping: 'This is not valid JSON.' },
    });
  });

  test('refuses a file over 50 MB', async () => {
    await expect(postFile(world, Buffer.alloc(51 * 1024 * 1024))).rejects.toMatchObject({
      status: 413,
    });
  });
});

describe('a preview', () => {
  async function preview() {
    const file = await world.fireAdmin.post('/import-files', formWith(HYDRANTS, 'hydrants.csv'));
    const typeId = world.types.hydrant.id;
    return world.fireAdmin.post(`/import-files/${file.id}/preview`, { typeId });
  }

  test('shows what was made of the file', async () => {
    expect(await preview()).toMatchObject({
      usableCount: 2,
      fieldMap: { id: 'Asset ID', lat: 'Latitude' },
    });
  });

  test('saves nothing', async () => {
    await preview();
    expect(await objectsOf(world.fireAdmin)).toEqual([]);
  });
});

describe('projected coordinates', () => {
  const MERCATOR = 'X,Y\n-10764572.5,4984533.3';

  test('are never guessed', async () => {
    expect(await importFile(world, MERCATOR)).toMatchObject({
      state: 'failed',
      fault: { code: 'needs_projection' },
    });
  });

  test('use the system that the admin picks', async () => {
    await importFile(world, MERCATOR, { mapping: { epsg: 3857 } });
    const [{ geometry }] = await objectsOf(world.fireAdmin);
    expect(geometry.coordinates).toEqual([expect.closeTo(-96.6998, 4), expect.closeTo(40.8112, 4)]);
  });

  test('cannot be claimed for a file in degrees', async () => {
    const { fault } = await importFile(world, HYDRANTS, { mapping: { epsg: 3857 } });
    expect(fault.code).toBe('not_projected');
  });

  test('need a system that exists', async () => {
    const { fault } = await importFile(world, MERCATOR, { mapping: { epsg: 12 } });
    expect(fault.code).toBe('unknown_projection');
  });

  test('have systems that can be found by their everyday names', async () => {
    const { items } = await world.fireAdmin.get(
      '/coordinate-systems?search=state plane georgia east feet',
    );
    expect(items.map(({ epsg }) => epsg)).toContain(2239);
  });
});

describe('importing again', () => {
  test('creates nothing from the same file', async () => {
    await importFile(world, HYDRANTS);
    expect(await importFile(world, HYDRANTS)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
    });
  });

  test('creates nothing from the same file with another id column', async () => {
    await importFile(world, HYDRANTS);
    expect(await importFile(world, HYDRANTS, { mapping: { id: 'ZIP' } })).toMatchObject({
      created: 0,
    });
  });

  test('creates nothing when both imports start at once', async () => {
    await Promise.all([postFile(world, HYDRANTS), postFile(world, HYDRANTS)]);
    await world.passTime(2 * SECOND_MS);
    expect(await objectsOf(world.fireAdmin)).toHaveLength(2);
  });

  test('updates a changed row by its id', async () => {
    await importFile(world, HYDRANTS);
    const result = await importFile(
      world,
      HYDRANTS.replace('Mill Street,40.8112', 'Mill Lane,40.82'),
    );
    expect(result).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
  });

  test('keeps an edit to an object whose row has not changed', async () => {
    await importFile(world, HYDRANTS);
    const [{ id }] = await objectsOf(world.fireAdmin);
    await world.fireDispatch.patch(`/objects/${id}`, { title: 'Edited' });
    await importFile(world, HYDRANTS);
    expect(await titlesOf(world.fireAdmin)).toEqual(['Edited', 'Union Street']);
  });

  test('never takes another file’s row numbers for the same objects', async () => {
    await importFile(world, 'id,name,lat,lng\n1,North,40.9,-96.7');
    await importFile(world, 'id,name,lat,lng\n1,South,40.7,-96.7');
    expect(await titlesOf(world.fireAdmin)).toEqual(['North', 'South']);
  });

  test('withdraws from the public what is now imported for the department', async () => {
    await importFile(world, HYDRANTS, { visibility: 'public' });
    await importFile(world, HYDRANTS, { visibility: 'department' });
    expect(await objectsOf(world.resident)).toEqual([]);
  });
});

describe('a public import', () => {
  const OWNERS =
    'name,notes,lat,lng,zone,phone\nPrivate house,Gate code 4411,40.8,-96.7,North,555-0100';
  const options = { visibility: 'public', mapping: { publicFields: ['zone'] } };

  test('shows residents only the ticked fields, in the title and notes too', async () => {
    await importFile(world, OWNERS, options);
    const [{ title, notes, props }] = await objectsOf(world.resident);
    expect({ title, notes, props }).toEqual({
      title: 'Hydrant',
      notes: '',
      props: { zone: 'North' },
    });
  });

  test('keeps the other columns for the department', async () => {
    await importFile(world, OWNERS, options);
    const [{ props }] = await objectsOf(world.engine4);
    expect(Object.keys(props)).toEqual(['name', 'notes', 'zone', 'phone']);
  });
});

describe('undoing an import', () => {
  async function undo({ id }) {
    await world.fireAdmin.post(`/imports/${id}/undo`);
    await world.passTime(0);
    return world.fireAdmin.get(`/imports/${id}`);
  }

  test('spares an object that was edited since', async () => {
    const done = await importFile(world, HYDRANTS);
    const [{ id }] = await objectsOf(world.fireAdmin);
    await world.fireDispatch.patch(`/objects/${id}`, { title: 'Edited' });
    expect(await undo(done)).toMatchObject({ undo: 'done', undone: 1, spared: 1 });
    expect(await titlesOf(world.fireAdmin)).toEqual(['Edited']);
  });

  test('spares an object that was noted since', async () => {
    const done = await importFile(world, HYDRANTS);
    const [{ id }] = await objectsOf(world.fireAdmin);
    await world.engine4.post(`/objects/${id}/field-notes`, { text: 'Behind the hedge.' });
    await undo(done);
    expect(await titlesOf(world.fireAdmin)).toEqual(['Mill Street']);
  });

  test('puts back what the import had changed', async () => {
    await importFile(world, HYDRANTS);
    await undo(await importFile(world, HYDRANTS.replace('Mill Street', 'Mill Lane')));
    expect(await titlesOf(world.fireAdmin)).toEqual(['Mill Street', 'Union Street']);
  });

  test('lets the same file be imported anew', async () => {
    await undo(await importFile(world, HYDRANTS));
    expect(await importFile(world, HYDRANTS)).toMatchObject({ created: 2 });
  });
});
