import { channelRecords } from '@muster/domain/chat/channel';
import { messageRecords } from '@muster/domain/chat/message';
import { describe, expect, test } from 'vitest';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { copyOf } from '../support/feed';
import { metresAway, setUpWorld } from '../support/world';
import { ask, historyOf, listen, openGroup, openIncidentChat, say } from './support';

const world = setUpWorld();

const join = (caller, channelId) => ask(world, caller, 'join', { channelId });
const NOT_FOUND = { error: { status: 404 } };

describe('a department’s channel', () => {
  test('exists from the start', async () => {
    expect(await copyOf(world.engine4, channelRecords)).toMatchObject([{ name: 'Fire' }]);
  });

  test('cannot be joined from another department', async () => {
    expect(await join(world.policeAdmin, world.engine4.departmentId)).toMatchObject(NOT_FOUND);
  });

  test('cannot be closed', async () => {
    const closing = world.fireAdmin.post(`/channels/${world.fireAdmin.departmentId}/close`);

    await expect(closing).rejects.toMatchObject({ status: 403 });
  });

  test('is not taken over by an incident with its id', async () => {
    const incident = {
      id: world.engine4.departmentId,
      title: 'Crash',
      severity: 2,
      ...metresAway(0),
    };

    await expect(world.policeDispatch.post('/incidents', incident)).rejects.toMatchObject({
      code: 'id_taken',
    });
  });
});

describe('an incident’s channel', () => {
  const removePatrol = (id) =>
    world.fireDispatch.delete(`/incidents/${id}/participants/${world.patrol12.id}`);

  async function closeIncident(id) {
    await world.fireDispatch.patch(`/incidents/${id}`, { state: 'resolved' });
    await world.fireDispatch.patch(`/incidents/${id}`, { state: 'closed' });
  }

  test.each(['patrol12', 'policeDispatch'])('admits %s', async (key) => {
    const id = await openIncidentChat(world);

    expect(await join(world[key], id)).toMatchObject({ id, scope: 'incident' });
  });

  test.each(['patrol7', 'utilitiesDispatch', 'resident'])('does not exist for %s', async (key) => {
    expect(await join(world[key], await openIncidentChat(world))).toMatchObject(NOT_FOUND);
  });

  test('stops reaching someone as soon as they are removed', async () => {
    const id = await openIncidentChat(world);
    const heard = await listen(world, world.patrol12);

    await removePatrol(id);
    await say(world.fireDispatch, id, 'Not for Patrol 12');
    await say(world.policeDispatch, world.patrol12.departmentId, 'Return to station');

    await expect.poll(() => heard).toMatchObject([{ text: 'Return to station' }]);
  });

  test('takes its messages off the phone of someone removed', async () => {
    const id = await openIncidentChat(world);
    await say(world.fireDispatch, id, 'Stage at 3rd');

    await removePatrol(id);

    expect(await copyOf(world.patrol12, messageRecords)).toEqual([]);
  });

  describe('after a dispatcher is taken off', () => {
    async function takeOffPoliceDispatch() {
      const id = await openIncidentChat(world);
      const place = `/incidents/${id}/participants/${world.policeDispatch.id}`;
      await world.fireDispatch.put(place);
      await world.fireDispatch.delete(place);
      return id;
    }

    test('is lost to them', async () => {
      const id = await takeOffPoliceDispatch();

      expect(await join(world.policeDispatch, id)).toMatchObject(NOT_FOUND);
    });

    test('still admits their fellow dispatchers', async () => {
      const id = await takeOffPoliceDispatch();

      expect(await join(world.policeAdmin, id)).toMatchObject({ id });
    });

    test('admits a dispatcher who signs up later', async () => {
      const id = await takeOffPoliceDispatch();
      const { code } = await world.policeAdmin.post('/join-codes', { role: 'dispatcher' });

      const newcomer = await world.signIn('night.desk@police.test', code);

      expect(await join(newcomer, id)).toMatchObject({ id });
    });

    test('is lost to a dispatcher who becomes a responder', async () => {
      await world.policeAdmin.patch(`/members/${world.patrol7.id}`, { role: 'dispatcher' });
      const id = await takeOffPoliceDispatch();

      await world.policeAdmin.patch(`/members/${world.patrol7.id}`, { role: 'responder' });

      expect(await join(world.patrol7, id)).toMatchObject(NOT_FOUND);
    });
  });

  test('takes the incident’s new title', async () => {
    const id = await openIncidentChat(world);

    await world.fireDispatch.patch(`/incidents/${id}`, { title: 'Mill Street leak' });

    expect(await join(world.patrol12, id)).toMatchObject({ name: 'Mill Street leak' });
  });

  test('is read-only once the incident is closed', async () => {
    const id = await openIncidentChat(world);
    await say(world.patrol12, id, 'Nothing here');

    await closeIncident(id);

    await expect(say(world.patrol12, id, 'Hello')).rejects.toMatchObject({
      code: 'channel_closed',
    });
    expect(await historyOf(world.patrol12, id)).toMatchObject([{ text: 'Nothing here' }]);
  });

  test('is lost, though closed, to a participant who changes department', async () => {
    const id = await openIncidentChat(world);
    await closeIncident(id);
    const { code } = await world.sheriffAdmin.post('/join-codes', { role: 'responder' });

    await world.patrol12.post('/me/join', { joinCode: code });

    await expect(historyOf(world.patrol12, id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a group', () => {
  const openWithSheriff = () => openGroup(world, { departmentIds: [world.deputy3.departmentId] });

  test('does not exist for a department that was not picked', async () => {
    const { id } = await openGroup(world);

    await expect(say(world.gasCrew2, id, 'Hello')).rejects.toMatchObject({ status: 404 });
  });

  test('needs an agreement to reach another organization', async () => {
    await expect(openWithSheriff()).rejects.toHaveProperty('fields.departmentIds');
  });

  test('is withdrawn when its agreement ends', async () => {
    const agreement = await agreeWithSheriff(world);
    const { id } = await openWithSheriff();
    await say(world.deputy3, id, 'On my way');

    await world.fireAdmin.delete(`/agreements/${agreement.id}`);

    expect(await join(world.deputy3, id)).toMatchObject(NOT_FOUND);
    expect(await copyOf(world.deputy3, messageRecords)).toEqual([]);
  });

  test('cannot be closed by a department that was invited', async () => {
    const { id } = await openGroup(world);

    await expect(world.policeAdmin.post(`/channels/${id}/close`)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('a public channel', () => {
  const openPublic = () => openGroup(world, { scope: 'public' });

  test('cannot be opened by a responder', async () => {
    const opening = world.engine4.post('/channels', { name: 'News', scope: 'public' });

    await expect(opening).rejects.toMatchObject({ status: 403 });
  });

  test('tells residents the department but not the author', async () => {
    const { id } = await openPublic();
    const heard = await listen(world, world.resident);

    await say(world.fireDispatch, id, 'Avoid Mill Street');

    const authorDeptId = world.fireDispatch.departmentId;
    await expect
      .poll(() => heard)
      .toMatchObject([{ authorId: null, authorName: null, authorDeptId }]);
    expect(await historyOf(world.resident, id)).toEqual(heard);
  });

  test('refuses a resident’s message', async () => {
    const { id } = await openPublic();

    await expect(say(world.resident, id, 'Hello')).rejects.toMatchObject({ status: 403 });
  });

  test('does not exist outside its organization', async () => {
    expect(await join(world.sheriffAdmin, (await openPublic()).id)).toMatchObject(NOT_FOUND);
  });
});
