import { tinyJpeg } from '../../dev/testing/uploads';
import { GAS_STRIKE_INCIDENT_ID } from '../../dev/town/incidents';
import { capture } from '../support/capture';
import { press } from '../support/press';
import { expect, test } from '../support/test';

test.use({ demo: true });

test('chats', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { route: '/chat' });
  await expect(page.getByText('Road closures')).toBeVisible();
  await capture(page, 'chat-list');

  await press(page, 'New chat');
  await page.getByRole('checkbox', { name: 'Police' }).click();
  await capture(page, 'chat-new');
});

test('a chat room', async ({ world, openPhone }) => {
  const page = await openPhone(world.patrol12, { route: `/chat/${GAS_STRIKE_INCIDENT_ID}` });
  await expect(page.getByText('Valve V-17')).toBeVisible();
  await press(page, 'More actions');
  await capture(page, 'chat-menu');
  await press(page, 'Close');

  await page.context().setOffline(true);
  await page.getByLabel('Message', { exact: true }).fill('Need barriers on the canal side.');
  await press(page, 'Send');
  await expect(page.getByText('Pending')).toBeVisible();
  await capture(page, 'chat-room');

  await press(page, 'Attach');
  await press(page, 'Map object');
  await page.getByLabel('Search objects').fill('sobriety');
  await press(page, /sobriety/);
  await capture(page, 'chat-card');
});

test('a photo in a chat', async ({ world, openPhone }) => {
  const page = await openPhone(world.engine4, { route: `/chat/${world.engine4.departmentId}` });
  await press(page, 'Attach');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Take a photo');
  await (await chooser).setFiles({ name: 'scene.jpg', mimeType: 'image/jpeg', buffer: tinyJpeg });
  await expect(page.getByLabel('Remove Photo')).toBeVisible();
  await press(page, 'Send');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await capture(page, 'chat-photo');
});

test('boards', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { route: '/boards' });
  await expect(page.getByText('Thermal camera out for repair')).toBeVisible();
  await capture(page, 'boards');

  await page.getByRole('tab', { name: /Cross-agency/ }).click();
  await press(page, /Low water pressure/);
  await capture(page, 'board-post');

  await press(page, /^Back$/);
  await press(page, 'New post');
  await page.getByRole('radio', { name: 'Public' }).click();
  await capture(page, 'board-new-post');
});

test('what a resident reads', async ({ world, openPhone }) => {
  const page = await openPhone(world.resident, { route: '/public-boards' });
  await expect(page.getByText('Winter parking rules')).toBeVisible();
  await capture(page, 'boards-resident');

  await page.goto('/chat/public');
  await press(page, /Road closures/);
  await capture(page, 'chat-resident');
});
