import { randomUUID } from 'node:crypto';
import { raiseEmergency } from '../../dev/testing/positions';
import { formWith } from '../../dev/testing/uploads';
import { drawTrenchPhoto } from '../../dev/town/attachments';
import { area } from '../../dev/town/shapes';
import { capture } from '../support/capture';
import { press } from '../support/press';
import { addHydrant, expect, test } from '../support/test';

test.use({ demo: true });

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function findObject(world, title) {
  const { items } = await world.fireDispatch.get('/objects?limit=5000');
  return items.find((object) => object.title === title);
}

test('adding a hazard', async ({ world, openPhone }) => {
  const page = await openPhone(world.engine4, { route: '/objects/new' });
  await expect(page.getByText('Gas leak', { exact: true })).toBeVisible();
  await capture(page, 'object-type');

  await choose(page, 'Gas leak');
  await capture(page, 'object-place');

  await press(page, 'Next');
  await capture(page, 'object-details');

  await press(page, 'Add photo');
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Take a photo');
  const photo = { name: 'trench.jpg', mimeType: 'image/jpeg', buffer: await drawTrenchPhoto() };
  await (await choosing).setFiles(photo);
  await capture(page, 'object-photo');

  await press(page, 'Save');
  const countPhotos = async () => (await findObject(world, 'Gas leak'))?.photos?.length;
  // Without a graphics card, drawing the town's map holds up the page's upload.
  await expect.poll(countPhotos, { timeout: 60_000 }).toBe(1);
  await capture(page, 'object-saved');

  await page.getByRole('button', { name: /^Photo 1/ }).dispatchEvent('click');
  await capture(page, 'object-photo-viewer');
});

test('an emergency over an open photo', async ({ world, openPhone }) => {
  const { id } = await addHydrant(world);
  const photo = formWith(await drawTrenchPhoto());
  await world.fireDispatch.post(`/objects/${id}/photos/${randomUUID()}`, photo);
  const page = await openPhone(world.fireDispatch, { route: `/objects/${id}`, position: null });
  await press(page, /^Photo 1/);

  await raiseEmergency(world.engine4);

  await page.getByRole('button', { name: 'Acknowledge' }).click({ trial: true });
  await capture(page, 'object-photo-under-emergency');
});

test('an object’s sheet and sharing', async ({ world, openPhone }) => {
  const { id } = await findObject(world, 'Cedar Bend Elementary');
  const page = await openPhone(world.fireDispatch, { route: `/objects/${id}` });
  await expect(page.getByText('Ground floor plan.pdf')).toBeVisible();
  await capture(page, 'object-detail');

  await press(page, 'Show on the map');
  await capture(page, 'object-sheet');

  await press(page, 'Share');
  await page.getByRole('checkbox', { name: 'Utilities' }).click();
  await capture(page, 'object-share');

  await choose(page, 'Public');
  await press(page, 'Preview');
  await capture(page, 'object-public-preview');
});

test('a lost edit, the history and the form', async ({ world, openPhone }) => {
  const { id, updatedAt: basedOn } = await findObject(world, 'Cedar Bend Elementary');
  await world.fireDispatch.patch(`/objects/${id}`, { props: { floors: 3 }, basedOn });
  await world.fireAdmin.patch(`/objects/${id}`, { props: { floors: 4 }, basedOn });
  const page = await openPhone(world.fireDispatch, { route: `/objects/${id}` });
  await expect(page.getByText(/yours was/)).toBeVisible();
  await capture(page, 'object-notice');

  await press(page, 'More actions');
  await capture(page, 'object-menu');

  await press(page, 'History');
  await capture(page, 'object-history');

  await press(page, 'Back');
  await press(page, 'More actions');
  await press(page, 'Edit');
  await capture(page, 'object-edit');
});

test('a lost move', async ({ world, openPhone }) => {
  const { id, updatedAt: basedOn } = await findObject(world, 'Cedar Bend Elementary');
  await world.fireDispatch.patch(`/objects/${id}`, { geometry: area(0, 0, 2, 1), basedOn });
  await world.fireAdmin.patch(`/objects/${id}`, { geometry: area(0, 0, 1, 1), basedOn });
  const page = await openPhone(world.fireDispatch, { route: `/objects/${id}` });
  await expect(page.getByText(/This was yours/)).toBeVisible();
  await capture(page, 'object-lost-move');
});

test('a hazard that is still unsent', async ({ world, openPhone }) => {
  const page = await openPhone(world.engine4, { route: '/objects/new' });
  await page.route('**/objects', (route) => route.abort());
  await choose(page, 'Gas leak');
  await press(page, 'Next');
  await press(page, 'Save');
  await expect(page.getByText(/nobody has been warned/)).toBeVisible();
  await capture(page, 'object-unsent-hazard');
});
