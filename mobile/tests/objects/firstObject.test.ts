import { addEmptyOrganization } from '../../../dev/testing/newOrganization';
import { tap } from '../support/gestures';
import { setUpWorld } from '../support/world';
import { openMap } from './support';

const world = setUpWorld();

test('an admin with no types sets them up from the form, and goes on to a first object', async () => {
  const admin = await addEmptyOrganization(world);
  const phone = await openMap(world, admin);

  await tap('Add object');
  await tap('Set up types');
  await tap(/^Add the starter set/);
  await tap('Back');
  await tap('Hydrant');
  await tap('Next');
  await tap('Save');
  await phone.synced();

  expect((await admin.get('/objects')).items).toMatchObject([{ title: 'Hydrant' }]);
});
