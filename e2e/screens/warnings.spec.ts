import { capture } from '../support/capture';
import { expect, metresAway, test } from '../support/test';

test.use({ demo: true });

test('a warning in the danger zone, and the feed', async ({ world, openPhone }) => {
  await world.fireAdmin.patch('/me', { alertRadiusM: 500 });
  const page = await openPhone(world.fireAdmin, { position: metresAway(-200, -141) });
  await expect(page.getByText('You are in the danger zone')).toBeVisible();
  await capture(page, 'warning');

  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await world.fireDispatch.post('/tasks', {
    title: 'Check the care home',
    assigneeId: world.fireAdmin.id,
  });
  await page.goto('/alerts');
  await expect(page.getByText(/Check the care home/)).toBeVisible();
  await capture(page, 'alerts');
});

test('several warnings at once', async ({ world, openPhone }) => {
  const page = await openPhone(world.policeAdmin, { position: metresAway(-700, -100) });
  await expect(page.getByText('2 hazards nearby')).toBeVisible();
  await capture(page, 'warning-list');
});

test('will I be warned', async ({ world, openPhone }) => {
  const page = await openPhone(world.engine4, { route: '/warnings' });
  await expect(page.getByText(/^Yes, even/)).toBeVisible();
  await capture(page, 'readiness');

  const denied = await openPhone(world.resident, { route: '/warnings', position: null });
  await expect(denied.getByText(/^No\. Muster/)).toBeVisible();
  await capture(denied, 'readiness-denied');
});

test('a hazard’s reach', async ({ world, openPhone }) => {
  const { items } = await world.fireDispatch.get('/objects?limit=5000');
  const { id } = items.find(({ title }) => title === 'Gas main strike');
  const page = await openPhone(world.fireDispatch, { route: `/objects/${id}` });
  const card = page.getByRole('button', { name: /people near the hazard/ });
  await card.scrollIntoViewIfNeeded();
  await capture(page, 'reach-card');

  await card.click();
  await capture(page, 'reach');
});

test('the offer after sign-in', async ({ world, openPhone }) => {
  const { email } = world.policeAdmin;
  const page = await openPhone();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(await world.mailedCode(email));
  await expect(page.getByText('Be warned near a hazard')).toBeVisible();
  await capture(page, 'set-up');
});
