import { objectRecords } from '@muster/domain/objects/mapObject';
import { waitFor } from '@testing-library/react-native';
import { openMap, startAdding } from '../objects/support';
import { fillIn, tap } from '../support/gestures';
import { openApp, runApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function addAsResponder(title) {
  const phone = await openMap(world, world.engine4);
  await startAdding('Hydrant');
  await fillIn('Title', title);
  await tap('My department');
  await tap('Save');
  await phone.synced();
  await phone.kill();
}

async function shareWithPoliceAsDispatcher(title) {
  const phone = await openMap(world, world.fireDispatch);
  await waitFor(() => expect(phone.device.map.titles()).toContain(title));
  await phone.device.map.tapMarker(title);
  await tap('Share');
  await tap('Shared');
  await tap('Police');
  await tap('Save');
  await phone.synced();
  await phone.kill();
}

test('Police cannot see what a Fire responder added for their own department', async () => {
  await addAsResponder('Hydrant H-7');

  const police = await openApp(world, world.patrol12);

  expect((await world.ladder2.get('/objects')).items).toHaveLength(1);
  expect(police.services.records.all(objectRecords)).toEqual([]);
});

test('once a Fire dispatcher shares it, it comes to a Police phone unasked', async () => {
  await addAsResponder('Hydrant H-7');
  const police = await runApp(world, world.patrol12);

  await shareWithPoliceAsDispatcher('Hydrant H-7');

  await waitFor(() => expect(police.services.records.all(objectRecords)).toHaveLength(1));
  await police.kill();
  await police.launch();
  await waitFor(() => expect(police.device.map.titles()).toContain('Hydrant H-7'));
});
