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

async function reload(device) {
  const copy = new Copy(device);
  await copy.loadFirstShelf();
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
