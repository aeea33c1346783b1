import { openGroup, openIncidentChat } from '../../dev/testing/conversations';
import {
  connectionsOf,
  expectCameraAndMicrophoneReleased,
  expectToSeeAndHear,
  goLive,
  openChat,
  watch,
} from '../support/media';
import { press } from '../support/press';
import { expect, test } from '../support/test';

test('two people on an incident see and hear each other until one hangs up', async ({
  world,
  openPhone,
}) => {
  const channelId = await openIncidentChat(world);
  const dispatch = await openChat(openPhone, world.fireDispatch, channelId);
  const patrol = await openChat(openPhone, world.patrol12, channelId);

  await press(dispatch, 'Video call');
  await press(patrol, 'Accept');
  await expectToSeeAndHear(dispatch, 'Patrol 12');
  await expectToSeeAndHear(patrol, 'Fire dispatch');

  await press(patrol, 'Hang up');
  await expect(dispatch.getByText('Call ended', { exact: true })).toBeVisible();
  await expectCameraAndMicrophoneReleased(dispatch);
  await expectCameraAndMicrophoneReleased(patrol);
});

test('a third joins late, and the call outlives the caller’s phone', async ({
  world,
  openPhone,
}) => {
  const { id } = await openGroup(world);
  const dispatch = await openChat(openPhone, world.fireDispatch, id);
  const patrol = await openChat(openPhone, world.patrol12, id);
  const engine = await openChat(openPhone, world.engine4, id);
  await press(dispatch, 'Video call');
  await press(patrol, 'Accept');
  await press(engine, 'Decline');

  await press(engine, 'Join');
  await expectToSeeAndHear(engine, 'Fire dispatch', 'Patrol 12');

  await dispatch.close();
  await expect(engine.getByText('Reconnecting…')).toBeVisible();
  await expectToSeeAndHear(engine, 'Patrol 12');
});

test('a broadcast reaches three viewers directly', async ({ world, openPhone }) => {
  const group = await openGroup(world);
  const host = await goLive(openPhone, world.fireDispatch, group.name);

  for (const viewer of [world.engine4, world.ladder2, world.patrol12]) {
    await expectToSeeAndHear(await watch(openPhone, viewer, group.id), 'Fire dispatch');
  }
  await expect(host.getByText('3 watching')).toBeVisible();
  expect(await connectionsOf(host)).toHaveLength(3);

  await press(host, 'End');
  await press(host, 'End broadcast');
  await expectCameraAndMicrophoneReleased(host);
});
