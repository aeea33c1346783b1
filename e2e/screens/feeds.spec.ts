import { capture } from '../support/capture';
import { expect, metresAway, test } from '../support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function choose(page, field, option) {
  await button(page, field).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

async function previewFile(page, content) {
  await button(page, 'Import a file').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'File').click();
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

  await button(page, 'Next').click();
  await expect(page.getByText('24 records ready')).toBeVisible();
  await capture(page, 'import-columns');

  await button(page, 'Next').click();
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('checkbox', { name: 'Name' }).click();
  await capture(page, 'import-sharing');

  await button(page, 'Import').click();
  await expect(page.getByText('Row 26')).toBeVisible();
  await capture(page, 'import-result');
});

test('picking a coordinate system', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin/imports' });
  await previewFile(page, 'X,Y\n2553000,373000');
  await button(page, 'Next').click();
  await button(page, 'Coordinate system').click();
  await page.getByLabel('Name or EPSG code').click();
  await page.getByLabel('Name or EPSG code').fill('nad83 nebraska feet');
  await capture(page, 'import-system');
});

test('no connectors', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin/connectors' });
  await expect(page.getByText('No connectors yet')).toBeVisible();
  await capture(page, 'connectors-empty');
});

test.describe('in the demo town', () => {
  test.use({ demo: true });

  test('adding a connector', async ({ world, openPhone }) => {
    const page = await openPhone(world.worksAdmin, { route: '/admin/connectors/new' });
    await page.getByRole('radio', { name: 'Sensors' }).click();
    await capture(page, 'connector-kind');

    await button(page, 'Next').click();
    await page.getByLabel('Name', { exact: true }).fill('Canal gauges');
    await page.getByLabel('Feed address').fill(`${world.url}/demo-feeds/gauges`);
    await choose(page, 'Object type', 'River gauge');
    await capture(page, 'connector-address');

    await button(page, 'Test').click();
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

    const { items } = await world.worksAdmin.get('/objects?limit=5000');
    const gauge = items.find(({ title }) => title === 'Ferry landing gauge');
    await page.goto(`/objects/${gauge.id}`);
    await expect(page.getByText('Threshold 10 ft')).toBeVisible();
    await capture(page, 'sensor');
  });
});
