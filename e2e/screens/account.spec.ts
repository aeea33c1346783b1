import { capture } from '../support/capture';
import { expect, test } from '../support/test';

test('signing in', async ({ world, openPhone }) => {
  const email = 'engine-9@cedarbend.test';
  const page = await openPhone();
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await capture(page, 'sign-in');

  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code', { exact: true }).fill('123');
  await capture(page, 'sign-in-code');

  await page.getByLabel('Code', { exact: true }).fill(await world.mailedCode(email));
  await expect(page.getByText('Welcome to Muster')).toBeVisible();
  await capture(page, 'welcome');
});

test('signing in as a deactivated member', async ({ world, openPhone }) => {
  const { id, email } = world.engine4;
  await world.fireAdmin.patch(`/members/${id}`, { active: false });
  const page = await openPhone();

  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(await world.mailedCode(email));

  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
  await capture(page, 'sign-in-deactivated');
});

test('more and sync', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { route: '/more' });
  await expect(page.getByText('Dispatcher · Fire')).toBeVisible();
  await capture(page, 'more');

  await page.getByRole('button', { name: /^Sync/ }).click();
  await capture(page, 'sync-empty');
});
