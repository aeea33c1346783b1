import { isInside } from '@muster/domain/geometry/distance';
import { screen } from '@testing-library/react-native';
import { draftsStore, newDraft } from '@/modules/objectForm/draft';
import { expectText, objectsOnServer, openDetail } from '../objects/support';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addHydrant, metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();

const switchOn = (key, placement) =>
  world.fireAdmin.put(`/applets/${key}`, { enabled: true, placement });

async function placeCordon() {
  await switchOn('cordon', 'toolbar');
  const phone = await openApp(world, world.engine4);
  await tap('Cordon');
  await expectText('Source');
  await phone.device.map.tap(metresAway(0));
  await tap('Next');
  await fillIn('Isolation distance (m)', '100');
  await fillIn('Downwind distance (m)', '800');
  await tap(/^Kind of hazard/);
  await tap('Gas leak');
  return phone;
}

test('an applet is absent until it is switched on', async () => {
  await openDetail(world, world.engine4, await addHydrant(world));

  await expectText('Field notes');
  expect(screen.queryByText('Inspect')).toBeNull();
});

test('an admin switches an applet on for their department', async () => {
  const admin = await openApp(world, world.fireAdmin, '/admin');
  await tap(/^Applets/);
  await tap(/^Inspection/);
  await screen.findByRole('switch', { name: /^Inspection/, checked: true, disabled: false });
  await admin.kill();

  await openDetail(world, world.engine4, await addHydrant(world));

  await expectText('Not inspected yet.');
});

test('an inspection made offline shows at once, and is sent with its photo later', async () => {
  await switchOn('inspection', 'sheet');
  const phone = await openDetail(world, world.engine4, await addHydrant(world));
  await phone.goOffline();

  await tap('Inspect');
  await tap('Fail');
  await fillIn('Note', 'The cap is seized.');
  await tap('Add photo');
  await tap(/^Take/);
  await screen.findByLabelText('Remove photo');
  await tap('Save');
  await screen.findAllByText('Failed');
  await phone.reconnect();

  const [{ fieldNotes }] = await objectsOnServer(world);
  expect(fieldNotes).toMatchObject([
    { result: 'fail', text: 'The cap is seized.', hasPhoto: true },
  ]);
});

test('a cordon is saved as a shared hazard that reaches downwind', async () => {
  const phone = await placeCordon();
  await tap(/^The wind blows from/);
  await tap('From the west');
  await tap('Next');

  await tap('Save');
  await phone.synced();

  const [hazard] = (await world.patrol12.get('/objects')).items;
  expect(hazard).toMatchObject({ title: 'Cordon: Gas leak', isHazard: true, hazardRadiusM: 0 });
  expect([600, -600].map((east) => isInside(metresAway(east), hazard.geometry))).toEqual([
    true,
    false,
  ]);
});

test('a downwind distance needs a wind', async () => {
  await placeCordon();

  await tap('Next');

  await expectText('Choose where the wind blows from.');
});

test('an object that was left unsaved does not take a cordon’s place', async () => {
  const phone = await placeCordon();
  const left = { ...newDraft('left', undefined), typeId: world.types.hydrant.id, title: 'H-9' };
  phone.services.stores.get(draftsStore).setState({ '/objects/new': left });
  await fillIn('Downwind distance (m)', '');

  await tap('Next');
  await tap('Discard');

  expect(await screen.findByDisplayValue('Cordon: Gas leak')).toBeOnTheScreen();
});
