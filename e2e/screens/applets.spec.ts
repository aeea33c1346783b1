import { capture } from '../support/capture';
import { press } from '../support/press';
import { addHydrant, expect, test } from '../support/test';

test('the switches, and an inspection', async ({ world, openPhone }) => {
  const { id } = await addHydrant(world);
  const page = await openPhone(world.fireAdmin, { route: '/admin/applets' });
  await page.getByRole('switch', { name: 'Inspection' }).first().click();
  await capture(page, 'applets');

  await page.goto(`/objects/${id}`);
  await press(page, 'Inspect');
  await press(page, 'Fail', 'radio');
  await page.getByLabel('Note', { exact: true }).fill('The steamer cap is seized.');
  await capture(page, 'inspection');
  await page.mouse.click(195, 120);
  await capture(page, 'drawer-discard');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await page.getByText('Failed').last().scrollIntoViewIfNeeded();
  await capture(page, 'inspection-result');
});

test('a cordon', async ({ world, openPhone }) => {
  await world.fireAdmin.put('/applets/cordon', { enabled: true, placement: 'toolbar' });
  const page = await openPhone(world.engine4, { route: '/applets/cordon' });
  await press(page, /my position/i);
  await press(page, 'Next');
  await page.getByLabel(/Isolation distance/).fill('150');
  await press(page, 'The wind blows from');
  await press(page, 'From the southwest', 'radio');
  await page.getByLabel(/Downwind distance/).fill('600');
  await press(page, 'Kind of hazard');
  await press(page, 'Gas leak', 'radio');
  await capture(page, 'cordon');
  await press(page, 'Next');
  await expect(page.getByLabel('Title')).toHaveValue('Cordon: Gas leak');
  await capture(page, 'cordon-details');
});
