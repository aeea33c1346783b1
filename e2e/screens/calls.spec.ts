import { openIncidentChat } from '../../dev/testing/conversations';
import { capture } from '../support/capture';
import { goLive, openChat, watch } from '../support/media';
import { press } from '../support/press';
import { addGasLeak, expect, metresAway, test } from '../support/test';

test('a call', async ({ world, openPhone }) => {
  const channelId = await openIncidentChat(world);
  const dispatch = await openChat(openPhone, world.fireDispatch, channelId);
  const patrol = await openPhone(world.patrol12, { position: metresAway(200) });
  await press(dispatch, 'Audio call');
  await capture(dispatch, 'call-ringing');
  await press(dispatch, 'Hang up');
  await press(dispatch, 'Video call');
  await expect(patrol.getByText('Video call from Fire dispatch')).toBeVisible();
  await capture(patrol, 'call-incoming');

  await press(patrol, 'Accept');
  await dispatch.getByRole('switch', { name: 'Mute' }).click();
  await expect(patrol.getByLabel('Video of Fire dispatch')).toBeVisible();
  await capture(patrol, 'call-video');
  await press(patrol, 'Back');
  await capture(patrol, 'call-bar');

  await press(patrol, /^Return to call/);
  await addGasLeak(world);
  await expect(patrol.getByText('You are in the danger zone')).toBeVisible();
  await capture(patrol, 'call-warning');
  await press(dispatch, 'Hang up');
  await capture(dispatch, 'call-history');
});

test('a call that interrupts a drawer', async ({ world, openPhone }) => {
  const admin = await openPhone(world.fireAdmin, { route: '/admin/organization' });
  await press(admin, /^Emergency number/);
  await admin.getByLabel('Phone number').fill('112');
  const caller = await openChat(openPhone, world.fireDispatch, world.fireAdmin.departmentId);

  await press(caller, 'Audio call');
  await press(admin, 'Accept');
  await expect(admin.getByRole('dialog')).toBeHidden();
  await capture(admin, 'call-audio');

  await press(admin, 'Hang up');
  await expect(admin.getByLabel('Phone number')).toHaveValue('112');
  await capture(admin, 'admin-emergency-number');
});

test('a broadcast', async ({ world, openPhone }) => {
  const channelId = await openIncidentChat(world);
  const host = await goLive(openPhone, world.fireDispatch, 'Gas main strike on Mill Street');
  const viewer = await watch(openPhone, world.patrol12, channelId);
  await expect(viewer.getByLabel('Video of Fire dispatch')).toBeVisible();
  await capture(viewer, 'broadcast-watching');
  await capture(host, 'broadcast-live');

  await press(host, 'End');
  await press(host, 'End broadcast');
  await press(host, 'Start again');
  await capture(host, 'broadcast-framing');
  await press(host, /^Group/);
  await capture(host, 'broadcast-groups');
});
