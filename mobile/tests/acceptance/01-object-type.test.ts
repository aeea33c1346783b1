import { screen } from '@testing-library/react-native';
import { addEmptyOrganization } from '../../../dev/testing/newOrganization';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('the first type of an empty organization appears in the Add object list', async () => {
  const admin = await addEmptyOrganization(world);
  await openApp(world, admin);
  await screen.findByText('No objects yet — tap + to add one.');

  await tap('More');
  await tap(/^Admin/);
  await tap(/^Object types/);
  await screen.findByText('No object types yet');
  await tap('New type');
  await fillIn('Name', 'Hydrant');
  await tap('Drop');
  await tap('Save');
  await screen.findByRole('button', { name: /^Hydrant/ });
  await tap('Back');
  await tap('Back');
  await tap('Map');
  await tap('Add object');

  expect(await screen.findByRole(/button|radio/, { name: /^Hydrant/ })).toBeVisible();
  expect((await admin.get('/object-types')).items).toMatchObject([
    { name: 'Hydrant', iconKey: 'drop' },
  ]);
});
