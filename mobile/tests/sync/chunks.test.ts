import { Copy } from '@/store/copy/copy';
import { createTestStorage } from '../../../dev/testDevice/storage';

function hydrant(number, fields = {}) {
  const geometry = { type: 'Point', coordinates: [-96.7, 40.8] };
  const record = { id: `hydrant-${number}`, geometry, notes: 'x'.repeat(400), ...fields };
  return { kind: 'object', id: record.id, record };
}

const page = (changes, cursor = 'later') => ({ fresh: false, changes, cursor, more: false });

async function savedCopy(count) {
  const device = { storage: createTestStorage(), reportError: () => {} };
  const copy = new Copy(device);
  copy.apply(
    page(
      Array.from({ length: count }, (_, number) => hydrant(number)),
      'first',
    ),
  );
  await copy.save();
  return { copy, device };
}

async function halfLoaded(device) {
  const copy = new Copy(device);
  await copy.loadFirstShelf();
  return copy;
}

async function reload(device) {
  const copy = await halfLoaded(device);
  await copy.loadOtherShelves();
  return copy;
}

test('100,000 objects on one spot come back from rows that Android can read', async () => {
  const { device } = await savedCopy(100_000);

  expect((await reload(device)).ids('object')).toHaveLength(100_000);
});

test('a full copy still takes a hazard, and no other object', async () => {
  const { copy } = await savedCopy(100_000);

  copy.apply(page([hydrant('plain'), hydrant('leaking', { isHazard: true })]));

  expect(copy.ids('object').slice(100_000)).toEqual(['hydrant-leaking']);
});

test('one changed object rewrites one chunk', async () => {
  const { copy, device } = await savedCopy(5000);
  device.storage.writes = [];

  copy.apply(page([hydrant(7, { notes: 'Flushed' })]));
  await copy.save();

  expect(device.storage.writes.filter((key) => key.includes('/chunks/'))).toHaveLength(1);
});

test('a change that could not be saved leaves the saved cursor before it', async () => {
  const { copy, device } = await savedCopy(10);
  device.storage.capacity = device.storage.used();

  copy.apply(page([hydrant(10)]));
  await expect(copy.save()).rejects.toThrow('full');

  expect((await reload(device)).cursor).toBe('first');
});

test('a damaged chunk makes the next sync start a fresh copy', async () => {
  const { device } = await savedCopy(10);
  device.storage.rows.set(device.storage.writes[0], '[{"id":');

  expect((await reload(device)).cursor).toBeUndefined();
});

test('a damaged chunk costs only its own objects', async () => {
  const { device } = await savedCopy(5000);
  const [key] = device.storage.writes;
  const lost = JSON.parse(device.storage.rows.get(key));
  device.storage.rows.set(key, '[{"id":');

  expect((await reload(device)).ids('object')).toHaveLength(5000 - lost.length);
});

test('what lies at a place loads first, a line that only passes through it included', async () => {
  const { copy, device } = await savedCopy(0);
  const farPoint = { type: 'Point', coordinates: [-96.8, 40.8] };
  const longLine = {
    type: 'LineString',
    coordinates: [
      [-97, 40.8],
      [-96.5, 40.8],
    ],
  };
  copy.apply(
    page([hydrant('far', { geometry: farPoint }), hydrant('main', { geometry: longLine })]),
  );
  await copy.save();

  const restarted = await halfLoaded(device);
  await restarted.loadOtherShelves({ lng: -96.7, lat: 40.8 });

  expect(restarted.ids('object')).toEqual(['hydrant-main', 'hydrant-far']);
});

describe('while the copy is still loading', () => {
  async function savedAfter(count, changes) {
    const { device } = await savedCopy(count);
    const copy = await halfLoaded(device);
    copy.apply(page(changes));
    await copy.save();
    await copy.loadOtherShelves();
    copy.shedSurplus();
    await copy.save();
    return device;
  }

  test('a removed object does not come back from disk', async () => {
    const device = await savedAfter(2, [{ ...hydrant(0), record: null }]);

    expect((await reload(device)).ids('object')).toEqual(['hydrant-1']);
  });

  test('a changed object is not overwritten from disk', async () => {
    const device = await savedAfter(2, [hydrant(0, { notes: 'Flushed' })]);

    expect((await reload(device)).get('object', 'hydrant-0')).toMatchObject({ notes: 'Flushed' });
  });

  test('a new object does not erase its unread neighbours', async () => {
    const device = await savedAfter(2, [hydrant('new')]);

    expect((await reload(device)).ids('object')).toHaveLength(3);
  });

  test('new objects do not swell a chunk that was full', async () => {
    const newcomers = Array.from({ length: 400 }, (_, number) => hydrant(`new-${number}`));

    const device = await savedAfter(1000, newcomers);

    const lengths = [...device.storage.rows.values()].map(({ length }) => length);
    expect(Math.max(...lengths)).toBeLessThan(210_000);
  });

  test('new objects do not swell a copy that was full', async () => {
    const device = await savedAfter(100_000, [hydrant('new')]);

    expect((await reload(device)).ids('object').length).toBe(100_000);
  });

  test('the saved cursor stays before the changes', async () => {
    const { device } = await savedCopy(2);
    const copy = await halfLoaded(device);

    copy.apply(page([hydrant(0, { notes: 'Flushed' })]));
    await copy.save();

    expect((await reload(device)).cursor).toBe('first');
  });
});
