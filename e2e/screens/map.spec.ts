import { capture } from '../support/capture';
import { expect, metresAway, test } from '../support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function openTown(world, openPhone, position = metresAway(150, -480)) {
  const page = await openPhone(world.fireDispatch, { position });
  await page.waitForFunction(() => window.musterMap?.getZoom() > 10 && window.musterMap.loaded());
  await button(page, 'Acknowledge').click();
  return page;
}

async function look(page, center, zoom) {
  await page.evaluate(
    (camera) =>
      window.musterMap
        .jumpTo(camera)
        .once('idle')
        .then(() => {}),
    { center, zoom },
  );
}

async function find(page, text, title) {
  await button(page, 'Search the map').click();
  await page.getByRole('textbox', { name: 'Search the map' }).fill(text);
  return page.getByRole('button', { name: title });
}

test.describe('the demo town', () => {
  test.use({ demo: true });

  test('clusters, markers and the sheet', async ({ world, openPhone }) => {
    const page = await openTown(world, openPhone);
    await look(page, metresAway(0), 12.6);
    await capture(page, 'map-clusters');

    await look(page, metresAway(-60), 14.3);
    await capture(page, 'map');

    const result = await find(page, 'hydrant 018', /Hydrant H-0186/);
    await capture(page, 'map-search');
    await result.click();
    await capture(page, 'map-sheet');

    await page.setViewportSize({ width: 1024, height: 768 });
    await capture(page, 'map-tablet');

    await button(page, 'Close').click();
    await page.setViewportSize({ width: 844, height: 470 });
    await capture(page, 'map-landscape');
  });

  test('layers, Nearby, Measure and a dropped pin', async ({ world, openPhone }) => {
    const page = await openTown(world, openPhone);
    await look(page, metresAway(300, 400), 15.6);

    await button(page, 'Measure').click();
    await page.getByRole('tab', { name: 'Area' }).click();
    for (const [x, y] of [
      [80, 250],
      [290, 220],
      [320, 420],
      [120, 470],
    ])
      await page.mouse.click(x, y);
    await expect(page.getByText(/^Perimeter/)).toBeVisible();
    await capture(page, 'map-measure');
    await button(page, 'Stop measuring').click();

    await page.mouse.click(200, 330, { button: 'right' });
    await capture(page, 'map-pin');
    await button(page, 'Close').click();

    await page.getByRole('button', { name: /^Nearby/ }).click();
    await capture(page, 'nearby');
    await button(page, 'Back').click();

    await button(page, 'Layers').click();
    await capture(page, 'map-layers');
  });
});

test('drawing an area', async ({ world, openPhone }) => {
  const { lat, lng } = metresAway(0);
  const page = await openPhone(world.fireDispatch, { route: `/objects/new?lat=${lat}&lng=${lng}` });
  await page.getByText('Unsafe building').click();
  await page.getByLabel(/^Step 2/).click();
  await page.getByRole('radio', { name: 'Area' }).click();
  await page.mouse.click(290, 400);
  await page.mouse.click(280, 540);
  await page.mouse.down();
  await page.mouse.move(240, 640, { steps: 10 });
  await page.mouse.up();
  await page.mouse.click(290, 400);
  await capture(page, 'map-shape-editor');
});

test('a new organization, with location denied', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { position: null });
  await expect(page.getByText('No objects yet — tap + to add one.')).toBeVisible();
  await capture(page, 'map-empty');

  await page.setViewportSize({ width: 320, height: 600 });
  await capture(page, 'map-small');
});
