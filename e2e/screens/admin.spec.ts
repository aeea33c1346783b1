import { addEmptyOrganization } from '../../dev/testing/newOrganization';
import { capture } from '../support/capture';
import { press } from '../support/press';
import { expect, test } from '../support/test';

test.use({ demo: true });

const STANDPIPE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
  <path d="M12 22V12M12 12 6 6M12 12l6-6" stroke="#B3261E" stroke-width="5" stroke-linecap="round"/>
</svg>`;

test('members and join codes', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin' });
  await expect(page.getByText('1 to answer')).toBeVisible();
  await capture(page, 'admin');

  await press(page, /^Members/);
  await capture(page, 'admin-members');
  await press(page, /Engine 4/);
  await capture(page, 'admin-member');

  await press(page, 'Back');
  await press(page, 'Invite with a join code');
  await press(page, 'New join code');
  await capture(page, 'admin-join-code-new');
  await press(page, 'Make code');
  await expect(page.getByText(/Anyone with this code/)).toBeVisible();
  await capture(page, 'admin-join-code');
});

test('a new department’s types', async ({ world, openPhone }) => {
  const page = await openPhone(await addEmptyOrganization(world), { route: '/admin/types' });
  await expect(page.getByText('No object types yet')).toBeVisible();
  await capture(page, 'admin-types-empty');
  await press(page, /^Add the starter set/);
  await expect(page.getByText('Building preplan', { exact: true })).toBeVisible();
  await capture(page, 'admin-types');

  await press(page, /^Gas leak/);
  await capture(page, 'admin-type-hazard');
});

test('the type form', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, {
    route: `/admin/types/${world.types.hydrant.id}`,
  });
  await expect(page.getByText('How it looks on the map')).toBeVisible();
  await capture(page, 'admin-type');

  await press(page, 'More icons');
  await capture(page, 'admin-type-icons');
  await page.getByRole('radio', { name: 'Bridge' }).click();

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Upload');
  const file = { name: 'standpipe.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(STANDPIPE) };
  await (await chooser).setFiles(file);
  await expect(page.getByRole('radio', { name: 'Your own icon' })).toBeChecked();
  await page.getByText('Residents may report this').scrollIntoViewIfNeeded();
  await capture(page, 'admin-type-fields');

  await press(page, /^Flow/);
  await capture(page, 'admin-type-field');
});

test('agreements and the audit log', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin' });
  await press(page, /^Audit log/);
  await capture(page, 'admin-audit');

  await press(page, 'Back');
  await press(page, /^Sharing agreements/);
  await capture(page, 'admin-agreements');
  await press(page, /^Sheriff/);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await capture(page, 'admin-agreement');
});

test('a proposal', async ({ world, openPhone }) => {
  const page = await openPhone(world.worksAdmin, { route: '/admin/agreements/new' });
  await press(page, 'Send proposal');
  await expect(page.getByText('Choose a department.')).toBeVisible();
  await capture(page, 'admin-agreement-new');
});

test('the organization', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin/organization' });
  await expect(page.getByText(/every department of Cedar Bend/)).toBeVisible();
  await capture(page, 'admin-organization');

  await press(page, /^Home view/);
  await capture(page, 'admin-home-view');
  await press(page, 'Close');
  await press(page, /^GIS base map/);
  await capture(page, 'admin-base-map');
});
