import { capture } from '../support/capture';
import { expect, metresAway, test } from '../support/test';

test.use({ demo: true });

const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function reopenWith(page, settings) {
  await button(page, 'Back').click();
  await page.evaluate((given) => void Object.assign(window, given), settings);
  await button(page, 'AR view').click();
}

test('the AR view', async ({ world, openPhone }) => {
  const page = await openPhone(world.engine4, { route: '/ar', position: metresAway(-40, -330) });
  await button(page, 'Acknowledge').click();
  await expect(page.getByText('Facing north')).toBeVisible();
  await capture(page, 'ar');

  for (let step = 0; step < 16; step += 1) await page.keyboard.press('ArrowRight');
  await page.evaluate(() => void (window.musterCompass = 'poor'));
  await expect(page.getByText('Facing east')).toBeVisible();
  await capture(page, 'ar-poor-compass');

  await reopenWith(page, { musterCompass: 'missing' });
  await expect(page.getByText('This phone has no compass')).toBeVisible();
  await capture(page, 'ar-no-compass');
});

test('the AR view without location', async ({ world, openPhone }) => {
  const page = await openPhone(world.engine4, { route: '/ar', position: null });
  await expect(page.getByText('Location access is off')).toBeVisible();
  await capture(page, 'ar-no-location');
});
