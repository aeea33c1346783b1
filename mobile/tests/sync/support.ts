import { buildObject } from '@muster/domain/objects/editing';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { CHUNK_PREFIX, isOnFirstShelf } from '@/store/copy/keys';
import { effect } from '@/store/outbox/write';
import { aHydrant } from '../support/world';

// These queue writes that no form would let through, to see what the outbox does with them.

export async function queueHydrant(world, { services, device }, title) {
  const id = device.randomId();
  const body = aHydrant(world, { id, title });
  const origin = { id, type: world.types.hydrant, author: services.account.user, now: new Date() };
  await services.outbox.add({
    label: `Add ${title}`,
    subjectId: id,
    request: { via: 'http', method: 'POST', path: '/objects', body },
    effects: [effect.add(objectRecords, buildObject(body, origin))],
  });
  return id;
}

export function queueRename({ services }, id, title) {
  return services.outbox.add({
    label: `Edit ${title}`,
    text: title,
    subjectId: id,
    request: { via: 'http', method: 'PATCH', path: `/objects/${id}`, body: { title } },
    effects: [effect.change(objectRecords, id, { title })],
  });
}

export function titlesOn({ services }) {
  return services.records
    .all(objectRecords)
    .map(({ title }) => title)
    .sort();
}

export async function signInOn(world, phone, { email }) {
  await world.anonymous.post('/auth/request', { email });
  await phone.services.account.signIn(email, await world.mailedCode(email));
  await phone.synced();
}

/** Starts the app again on a disk that never gets round to reading its everyday objects. */
export async function restartSlowly(phone) {
  const { storage } = phone.device;
  const { multiGet } = storage;
  const isEveryday = (key) => key.startsWith(CHUNK_PREFIX) && !isOnFirstShelf(key);
  await phone.kill();
  storage.multiGet = (keys) => (keys.some(isEveryday) ? new Promise(() => {}) : multiGet(keys));
  await phone.goOnline();
  await phone.launchWithoutScreens();
  await phone.synced();
}
