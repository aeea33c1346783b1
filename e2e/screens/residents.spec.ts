import { capture } from '../support/capture';
import { press } from '../support/press';
import { expect, metresAway, test } from '../support/test';

test.use({ demo: true });

const CLEAR_OF_HAZARDS = metresAway(2400, -400);

async function captureMap(page, name, sourceId) {
  await page.waitForFunction(
    (wanted) =>
      window.musterMap?.queryRenderedFeatures().some(({ source }) => source.includes(wanted)),
    sourceId,
  );
  await capture(page, name);
}

test('a resident’s map, report form and reports', async ({ world, openPhone }) => {
  await world.resident.patch('/me', { alertRadiusM: 100 });
  const page = await openPhone(world.resident, { position: metresAway(230, -380) });
  await expect(page.getByText(/Boil tap water/)).toBeVisible();
  await press(page, 'Read');
  await captureMap(page, 'public-alert', 'public-alerts');
  await press(page, /^Show on/);
  await capture(page, 'resident-map');
  await press(page, 'Report an issue');
  await capture(page, 'report-type');
  await page.getByRole('radio', { name: 'Pothole' }).click();
  await press(page, 'Next');
  await capture(page, 'report-similar');
  await press(page, 'Mine is different');
  await page.getByLabel('What did you see?').fill('In the bike lane, by the drain.');
  await capture(page, 'report-details');
  await page.context().setOffline(true);
  await press(page, /^Send/);
  await capture(page, 'report-unsent');
  await page.context().setOffline(false);

  await page.goto('/reports');
  await expect(page.getByText('Fixed')).toBeVisible();
  await capture(page, 'my-reports');
  await page.getByText('Fixed').click();
  await captureMap(page, 'my-report', 'report');
  await page.goto('/settings');
  await press(page, /^Delete account/);
  await capture(page, 'delete-account');
});

test('a dispatcher’s reports, and a new public alert', async ({ world, openPhone }) => {
  const page = await openPhone(world.worksDispatch, {
    route: '/reports',
    position: CLEAR_OF_HAZARDS,
  });
  await page.getByText(/bicycle wheel/).click();
  await capture(page, 'report-decisions');

  await page.goto('/public-alerts/new');
  await page.locator('canvas').last().waitFor();
  for (const [x, y] of [
    [80, 330],
    [300, 300],
    [310, 560],
    [90, 590],
  ]) {
    await page.mouse.click(x, y, { delay: 100 });
  }
  await captureMap(page, 'public-alert-area', 'sketch');
  await press(page, 'Next');
  await page.getByLabel('Headline').fill('Move cars for plowing');
  await page
    .getByLabel('What should people do?')
    .fill('Park off the street until the plows have passed.');
  await capture(page, 'public-alert-message');
  await press(page, 'Next');
  await captureMap(page, 'public-alert-preview', 'public-alerts');
});
