import { expect, test } from 'vitest';
import { addPost, say } from '../../../dev/testing/conversations';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

function postNothingAsJson(caller, path) {
  const headers = { Authorization: `Bearer ${caller.token}`, 'Content-Type': 'application/json' };
  return fetch(world.url + path, { method: 'POST', headers });
}

test('a call that takes no body may still name JSON as its content type', async () => {
  await postNothingAsJson(world.engine4, '/auth/sign-out');

  await expect(world.engine4.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a call that needs a body is refused without one', async () => {
  const { status } = await postNothingAsJson(world.engine4, '/objects');

  expect(status).toBe(400);
});

test('a stored message is not pending', async () => {
  const message = await say(world.engine4, world.engine4.departmentId, 'On scene');

  expect(message.pendingLocal).toBe(false);
});

test('a post that starts a thread has no parent', async () => {
  const { id } = await addPost(world.engine4);

  expect(await world.engine4.get(`/posts/${id}`)).toMatchObject({ parentId: null });
});

test('a reply has the scope and title of its post', async () => {
  const { id, scope, title } = await addPost(world.engine4);

  const reply = await world.ladder2.post(`/posts/${id}/replies`, { body: 'Noted.' });

  expect(reply).toMatchObject({ parentId: id, scope, title });
});

test('an admin’s list of members says who shares their location', async () => {
  const { id } = await world.engine4.patch('/me', { shareLocation: true, alertRadiusM: 500 });

  expect((await world.fireAdmin.get('/members')).items).toContainEqual(
    expect.objectContaining({ id, shareLocation: true, alertRadiusM: 500 }),
  );
});

test('a list pages through the caller’s few records behind many of someone else’s', async () => {
  const addTask = (caller, title) => caller.post('/tasks', { title });
  await addTask(world.patrol12, 'Older');
  await addTask(world.patrol12, 'Newer');
  await Promise.all(Array.from({ length: 25 }, () => addTask(world.engine4, 'Fire’s')));

  const first = await world.patrol12.get('/tasks?limit=1');
  const second = await world.patrol12.get(`/tasks?limit=1&cursor=${first.nextCursor}`);

  expect([first, second]).toMatchObject([
    { items: [{ title: 'Newer' }] },
    { items: [{ title: 'Older' }], nextCursor: null },
  ]);
});

test('a list does not seem to end when its cursor’s item has gone', async () => {
  await Promise.all([addPost(world.engine4), addPost(world.engine4)]);
  const { nextCursor } = await world.engine4.get('/posts?limit=1');

  await world.engine4.delete(`/posts/${nextCursor}`);

  await expect(world.engine4.get(`/posts?cursor=${nextCursor}`)).rejects.toHaveProperty(
    'fields.cursor',
  );
});
