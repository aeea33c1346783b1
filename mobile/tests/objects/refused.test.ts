import { fillIn, tap } from '../support/gestures';
import { metresAway, setUpWorld } from '../support/world';
import { objectsOnServer, openMap } from './support';

const world = setUpWorld();

/** Drawn offline, while an admin made the number of floors a required field. */
async function havePreplanRefused() {
  const phone = await openMap(world, world.engine4);
  await phone.goOffline();
  await tap('Add object');
  await tap('Building preplan');
  await tap('Area');
  await phone.device.map.tap(metresAway(400, 30));
  await phone.device.map.tap(metresAway(400, 400));
  await tap('Next');
  await tap('Add photo');
  await tap('Take a photo');
  await tap('Save');

  const { id, fields } = world.types.preplan;
  await world.fireAdmin.patch(`/object-types/${id}`, {
    fields: { ...fields, required: ['floors'] },
  });
  await phone.goOnline();
  await phone.synced();
  return phone;
}

test('a refused object is corrected in its form, and keeps its shape and photo', async () => {
  const phone = await havePreplanRefused();

  await tap('More');
  await tap(/^Sync/);
  await tap(/^Add Building preplan/);
  await tap('Edit');
  await fillIn(/^Floors/, '2');
  await tap('Save');
  await phone.synced();

  expect(await objectsOnServer(world)).toMatchObject([
    { props: { floors: 2 }, geometry: { type: 'Polygon' }, photos: [{}] },
  ]);
});
