import { limits } from '@muster/domain/limits';
import { screen } from '@testing-library/react-native';
import { addEmptyOrganization } from '../../../dev/testing/newOrganization';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><circle r="4"/></svg>';

const openHydrantType = () =>
  openApp(world, world.fireAdmin, `/admin/types/${world.types.hydrant.id}`);

async function startType(name) {
  const phone = await openApp(world, world.fireAdmin, '/admin/types/new');
  await fillIn('Name', name);
  return phone;
}

async function saveType(name) {
  await tap('Save');
  await screen.findByRole('heading', { name: 'Admin' });
  return (await world.fireAdmin.get('/object-types')).items.find((type) => type.name === name);
}

async function uploadIcon(phone, content) {
  phone.device.files.willPick({ name: 'icon.svg', type: 'image/svg+xml', content });
  await tap('Upload');
}

test('a new department takes its starter set in one tap', async () => {
  await openApp(world, await addEmptyOrganization(world), '/admin/types');

  await tap(/^Add the starter set/);

  expect(await screen.findByText('Building preplan')).toBeVisible();
  expect(screen.queryByText('Add the starter set')).toBeNull();
});

test('the field builder writes the type’s schema', async () => {
  await startType('Standpipe');

  await tap('Add field');
  await fillIn('Field name', 'Outlet size');
  await tap('Choice');
  await fillIn('Choices', 'Small\n Large \n\nSmall');
  await tap('Required');
  await tap('Done');

  expect((await saveType('Standpipe')).fields).toEqual({
    type: 'object',
    properties: { outletSize: { type: 'string', title: 'Outlet size', enum: ['Small', 'Large'] } },
    required: ['outletSize'],
  });
});

test('a renamed field keeps its key, and so its values', async () => {
  await openHydrantType();

  await tap(/^Flow/);
  await fillIn('Field name', 'Tested flow');
  await tap('Done');

  expect((await saveType('Hydrant')).fields.properties.flow).toEqual({
    ...world.types.hydrant.fields.properties.flow,
    title: 'Tested flow',
  });
});

test('fields can be reordered and removed', async () => {
  await openHydrantType();

  await tap('Move Flow up');
  await tap('Remove Main');

  const { fields } = await saveType('Hydrant');
  expect(Object.keys(fields.properties)).toEqual(['flow', 'inService', 'flushedOn']);
});

test('a hazard type takes a zone and advice', async () => {
  await startType('Chlorine leak');

  await tap('Hazard');
  await fillIn('Danger zone (metres)', '800');
  await fillIn('What a warning tells people', 'Move uphill.');

  expect(await saveType('Chlorine leak')).toMatchObject({
    category: 'hazard',
    hazardRadiusM: 800,
    hazardAdvice: 'Move uphill.',
  });
});

test('an uploaded SVG becomes the type’s icon', async () => {
  await uploadIcon(await startType('Standpipe'), SVG);
  await screen.findByRole('radio', { name: 'Your own icon', checked: true });

  const { iconKey } = await saveType('Standpipe');

  expect(await world.anonymous.get(`/icons/${iconKey}`)).toContain('PNG');
});

test('an icon over 256 KB is refused before it is sent', async () => {
  const phone = await startType('Standpipe');

  await uploadIcon(phone, SVG.padEnd(limits.iconBytes + 1));

  expect(await screen.findByText('Choose an icon of 256 KB or less.')).toBeVisible();
  expect(phone.link.requests).not.toContain('POST /icons');
});

test('saving again after a lost answer keeps what was changed meanwhile', async () => {
  const phone = await startType('Standpipe');
  phone.link.loseAnswerTo('POST /object-types');
  await tap('Save');
  await screen.findByText(/did not answer/);

  await tap('Preplan');

  expect(await saveType('Standpipe')).toMatchObject({ category: 'preplan' });
});

test('a type in use can be archived but not deleted', async () => {
  await addHydrant(world);
  await openHydrantType();

  await tap('More actions');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await tap('Archive');

  expect(await screen.findByText(/^Archived\./)).toBeVisible();
});

test('an untouched form closes without a question', async () => {
  await openHydrantType();

  await tap('Close');

  expect(await screen.findByRole('heading', { name: 'Admin' })).toBeVisible();
});

test('a form whose fields were only reordered asks before it closes', async () => {
  await openHydrantType();
  await tap('Move Flow up');

  await tap('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
