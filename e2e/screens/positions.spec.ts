import { fixAt, raiseEmergency } from '../../dev/testing/positions';
import { capture } from '../support/capture';
import { press } from '../support/press';
import { addGasLeak, expect, metresAway, pointAt, test } from '../support/test';

test.use({ demo: true });

// Clear of the demo's hazards, so that no warning covers the screen.
const position = metresAway(-700, -1650);

async function captureMap(page, name, sourceId) {
  await page.waitForFunction((wanted) => {
    const drawn = window.musterMap?.queryRenderedFeatures() ?? [];
    return drawn.some(({ layer, source }) => layer.type === 'symbol' && source.endsWith(wanted));
  }, sourceId);
  await page.waitForFunction(() => window.musterMap.hasImage('muster-person'));
  await capture(page, name);
}

test('live positions', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { position });
  const { items } = await world.fireDispatch.get('/positions');
  const { lat, lng } = items.find(({ label }) => label === 'Ladder 2');
  await page.waitForFunction(() => window.musterMap?.getZoom() > 5);
  await page.evaluate((center) => void window.musterMap.jumpTo({ center, zoom: 14.4 }), [lng, lat]);
  await captureMap(page, 'positions', 'positions-text');

  await expect(async () => {
    const { x, y } = await page.evaluate((place) => window.musterMap.project(place), [lng, lat]);
    await page.mouse.click(x, y);
    await expect(page.getByText('Position reported')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await capture(page, 'position-sheet');
});

test('settings', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { route: '/settings', position });
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await capture(page, 'settings');

  await press(page, /^Alert radius/);
  await capture(page, 'settings-radius');
  await press(page, 'Save');

  await press(page, /^Followed types/);
  await page.getByRole('switch', { name: 'Hydrant' }).click();
  await capture(page, 'settings-followed-types');
});

test('calling for help', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { position });
  await page.route('**/emergencies/*', (route) => route.abort());
  await page.getByRole('button', { name: 'Emergency', exact: true }).click({ delay: 3000 });
  await expect(page.getByText('Emergency NOT sent')).toBeVisible();
  await capture(page, 'emergency-not-sent');

  await page.unroute('**/emergencies/*');
  await expect(page.getByText('Emergency sent')).toBeVisible();
  await capture(page, 'emergency-sent');
});

test('hearing a call for help', async ({ world, openPhone }) => {
  await raiseEmergency(world.ladder2, fixAt(metresAway(118, -400)));
  const page = await openPhone(world.fireDispatch, { position });
  await expect(page.getByText('Ladder 2 needs help').first()).toBeVisible();
  await captureMap(page, 'emergency-incoming', 'emergencies-text');

  await press(page, 'See where');
  await expect(page.locator('canvas')).toHaveCount(2);
  await captureMap(page, 'emergency', 'emergencies-text');
});

test('route', async ({ world, openPhone }) => {
  const { lat, lng } = metresAway(120, 0);
  const route = `/route?lat=${lat}&lng=${lng}&title=Valve V-17`;
  const page = await openPhone(world.fireDispatch, { route, position });
  await expect(page.getByText(/Enters a danger zone/)).toBeVisible();
  await captureMap(page, 'route', 'route-ends');

  await addGasLeak(world, { title: 'Second leak', geometry: pointAt(metresAway(-150, -550)) });
  await expect(page.getByText(/^Hazards have changed/)).toBeVisible();
  await capture(page, 'route-outdated');
});
