import { startFeedServer } from '../../dev/testing/feedServer';
import { capture } from '../support/capture';
import { press } from '../support/press';
import { expect, metresAway, test } from '../support/test';

async function choose(page, field, option) {
  await press(page, field);
  await press(page, option, 'radio');
}

async function previewFile(page, content) {
  await press(page, 'Import a file');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'File');
  await (
    await chooser
  ).setFiles({
    name: 'East side hydrants.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
  await choose(page, 'Object type', 'Hydrant');
  await expect(page.getByText('East side hydrants.csv')).toBeVisible();
}

test('importing a file', async ({ world, openPhone }) => {
  const rows = Array.from({ length: 24 }, (_, index) => {
    const { lat, lng } = metresAway((index % 8) * 236, Math.floor(index / 8) * 236);
    return `H-${700 + index},Hydrant H-${700 + index},${lat},${lng},${900 + index * 10},East`;
  });
  const header = 'Asset ID,Name,Latitude,Longitude,Flow,District';
  const page = await openPhone(world.fireAdmin, { route: '/admin/imports' });
  await previewFile(
    page,
    [header, ...rows, 'H-801,Hydrant H-801,0,0', 'H-802,Hydrant H-802'].join('\n'),
  );
  await capture(page, 'import-file');

  await press(page, 'Next');
  await expect(page.getByText('24 records ready')).toBeVisible();
  await capture(page, 'import-columns');

  await press(page, 'Next');
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('checkbox', { name: 'Name' }).click();
  await capture(page, 'import-sharing');

  await press(page, 'Import');
  await expect(page.getByText('Row 26')).toBeVisible();
  await capture(page, 'import-result');

  await press(page, 'Back');
  await capture(page, 'imports');
});

test('picking a coordinate system', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin/imports' });
  await previewFile(page, 'X,Y\n2553000,373000');
  await press(page, 'Next');
  await press(page, 'Coordinate system');
  await page.getByLabel('Name or EPSG code').click();
  await page.getByLabel('Name or EPSG code').fill('nad83 nebraska feet');
  await capture(page, 'import-system');
});

test('no connectors', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin/connectors' });
  await expect(page.getByText('No connectors yet')).toBeVisible();
  await capture(page, 'connectors-empty');
});

test('what a connector’s form warns of', async ({ world, openPhone }) => {
  const feed = await startFeedServer('<html>Sign in</html>');
  const page = await openPhone(world.fireAdmin, { route: '/admin/connectors/new' });
  await press(page, 'Drones', 'radio');
  await press(page, 'Next');
  await page.getByLabel('Name', { exact: true }).fill('Fire drones');
  await page.getByLabel('Feed address').fill(feed.url);
  await press(page, 'Test');
  await expect(page.getByText('Go on anyway')).toBeVisible();
  await capture(page, 'connector-failed-test');

  feed.serve([
    { id: 1, name: 'Drone 1', stream_url: 'https://a:b@video.test/1', ...metresAway(0) },
  ]);
  await press(page, 'Back');
  await press(page, 'Test');
  await expect(page.getByText(/video address with a password/)).toBeVisible();
  await capture(page, 'connector-locked-video');

  await press(page, 'Next');
  await press(page, 'All staff', 'radio');
  await capture(page, 'connector-staff-only');
  await feed.close();
});

test('placing a social feed', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin/connectors/new' });
  await press(page, 'Social posts', 'radio');
  await press(page, 'Next');
  await capture(page, 'connector-place');
});

test.describe('in the demo town', () => {
  test.use({ demo: true });

  test('adding a connector', async ({ world, openPhone }) => {
    const page = await openPhone(world.worksAdmin, { route: '/admin/connectors/new' });
    await page.getByRole('radio', { name: 'Sensors' }).click();
    await capture(page, 'connector-kind');

    await press(page, 'Next');
    await page.getByLabel('Name', { exact: true }).fill('Canal gauges');
    await page.getByLabel('Feed address').fill(`${world.url}/demo-feeds/gauges`);
    await choose(page, 'Object type', 'River gauge');
    await capture(page, 'connector-address');

    await press(page, 'Test');
    await expect(page.getByText('3 records ready')).toBeVisible();
    await capture(page, 'connector-fields');

    await page.getByRole('switch', { name: 'Alert at a threshold' }).click();
    await page.getByLabel('Threshold', { exact: true }).fill('10');
    await capture(page, 'connector-threshold');
  });

  test('connectors and a sensor', async ({ world, openPhone }) => {
    const fleet = { name: 'Contractor plows', kind: 'vehicle', format: 'json' };
    await world.worksAdmin.post('/connectors', { ...fleet, endpoint: `${world.url}/me` });
    await world.passTime(0);
    const page = await openPhone(world.worksAdmin, { route: '/admin/connectors' });
    await expect(page.getByText('River gauges')).toBeVisible();
    await capture(page, 'connectors');

    await page.getByText('River gauges').click();
    await capture(page, 'connector');
    await press(page, 'Pause');
    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();

    const { items } = await world.worksAdmin.get('/objects?limit=5000');
    const gauge = items.find(({ title }) => title === 'Ferry landing gauge');
    await page.goto(`/objects/${gauge.id}`);
    await expect(page.getByText('Threshold 10 ft')).toBeVisible();
    await capture(page, 'sensor');
  });
});
