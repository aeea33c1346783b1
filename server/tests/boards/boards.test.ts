import { postRecords, replyRecords } from '@muster/domain/boards/post';
import { DAY_MS } from '@muster/domain/time';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { addPost } from '../../../dev/testing/conversations';
import { archiveQuietPosts } from '../../src/modules/boards/store';
import { copyOf } from '../support/feed';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const reply = (author, { id }) => author.post(`/posts/${id}/replies`, { body: 'Noted.' });
const postTo = ({ departmentId }) =>
  addPost(world.engine4, { scope: 'cross_agency', departmentIds: [departmentId] });

describe('reading', () => {
  test.each([
    ['internal', 'ladder2', 1],
    ['internal', 'policeAdmin', 0],
    ['cross_agency', 'patrol12', 1],
    ['cross_agency', 'utilitiesAdmin', 0],
    ['cross_agency', 'resident', 0],
    ['public', 'resident', 1],
    ['public', 'sheriffAdmin', 0],
  ])('of one %s post, %s gets %i', async (scope, reader, count) => {
    await addPost(world.engine4, { scope, departmentIds: [world.patrol12.departmentId] });

    expect((await world[reader].get('/posts')).items).toHaveLength(count);
    expect(await copyOf(world[reader], postRecords)).toHaveLength(count);
  });

  test('the replies to a hidden post are not found', async () => {
    const { id } = await addPost(world.engine4);

    await expect(world.resident.get(`/posts/${id}/replies`)).rejects.toMatchObject({ status: 404 });
  });

  test('residents are not told who wrote a post or a reply', async () => {
    await reply(world.engine4, await addPost(world.engine4, { scope: 'public' }));

    const unnamed = [{ authorId: null, authorName: null }];
    expect(await copyOf(world.resident, postRecords)).toMatchObject(unnamed);
    expect(await copyOf(world.resident, replyRecords)).toMatchObject(unnamed);
  });

  test('an ended agreement withdraws a post and its replies', async () => {
    const agreement = await agreeWithSheriff(world);
    await reply(world.deputy3, await postTo(world.deputy3));

    await world.fireAdmin.delete(`/agreements/${agreement.id}`);

    expect(await copyOf(world.deputy3, postRecords)).toEqual([]);
    expect(await copyOf(world.deputy3, replyRecords)).toEqual([]);
  });
});

describe('writing', () => {
  test('a resident cannot post', async () => {
    await expect(addPost(world.resident, { scope: 'public' })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a resident cannot reply', async () => {
    const post = await addPost(world.engine4, { scope: 'public' });

    await expect(reply(world.resident, post)).rejects.toMatchObject({ status: 403 });
  });

  test('a post to another organization needs an agreement', async () => {
    await expect(postTo(world.deputy3)).rejects.toHaveProperty('fields.departmentIds');
  });

  test('a reply sent twice with one id counts once', async () => {
    const path = `/posts/${(await addPost(world.engine4)).id}`;
    const input = { id: randomUUID(), body: 'Noted.' };

    await world.ladder2.post(`${path}/replies`, input);
    await world.ladder2.post(`${path}/replies`, input);

    expect(await world.engine4.get(path)).toMatchObject({ replyCount: 1 });
  });

  test.each(['engine4', 'policeDispatch'])('%s cannot pin Fire’s post', async (key) => {
    const { id } = await postTo(world.patrol12);

    await expect(world[key].patch(`/posts/${id}`, { pinned: true })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('removing', () => {
  test.each(['engine4', 'fireAdmin'])('%s removes the post with its replies', async (key) => {
    const post = await postTo(world.patrol12);
    await reply(world.patrol12, post);

    await world[key].delete(`/posts/${post.id}`);

    expect(await copyOf(world.patrol12, postRecords)).toEqual([]);
    expect(await copyOf(world.patrol12, replyRecords)).toEqual([]);
  });

  test.each(['fireDispatch', 'policeAdmin'])('%s cannot remove the post', async (key) => {
    const { id } = await postTo(world.patrol12);

    await expect(world[key].delete(`/posts/${id}`)).rejects.toMatchObject({ status: 403 });
  });

  test('an admin removes their member’s reply from another department’s post', async () => {
    const { id } = await reply(world.patrol12, await postTo(world.patrol12));

    await world.policeAdmin.delete(`/replies/${id}`);

    expect(await copyOf(world.engine4, postRecords)).toMatchObject([{ replyCount: 0 }]);
  });

  test('removing a reply goes in the posting department’s audit log', async () => {
    const { id } = await reply(world.patrol12, await postTo(world.patrol12));

    await world.fireAdmin.delete(`/replies/${id}`);

    const { items } = await world.fireAdmin.get('/audit?topic=deletions');
    expect(items).toMatchObject([{ action: 'reply_deleted' }]);
  });
});

describe('after a quiet month', () => {
  function passQuietMonth() {
    const now = new Date(Date.now() + 31 * DAY_MS);
    return world.server.context.db.transaction((tx) => archiveQuietPosts({ ...tx, now }));
  }

  test('a post moves from phones to the archive', async () => {
    const { id } = await addPost(world.engine4);

    await passQuietMonth();

    expect(await copyOf(world.engine4, postRecords)).toEqual([]);
    expect((await world.engine4.get('/posts?archived=true')).items).toMatchObject([{ id }]);
  });

  test('a pinned post stays on phones', async () => {
    const { id } = await addPost(world.engine4);
    await world.fireDispatch.patch(`/posts/${id}`, { pinned: true });

    await passQuietMonth();

    expect(await copyOf(world.engine4, postRecords)).toMatchObject([{ id }]);
  });

  test('a new reply brings the earlier ones back to phones', async () => {
    const post = await addPost(world.engine4);
    await reply(world.ladder2, post);
    await passQuietMonth();

    await reply(world.fireDispatch, post);

    expect(await copyOf(world.engine4, replyRecords)).toHaveLength(2);
  });
});
