import { drawTrenchPhoto } from '../../dev/town/attachments';
import { capture } from '../support/capture';
import { expect, test } from '../support/test';

test.use({ demo: true });

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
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
  await expect.poll(async () => (await findObject(world, 'Gas leak'))?.photos?.length).toBe(1);
  await capture(page, 'object-saved');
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
