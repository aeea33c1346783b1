import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../support/gestures';
import { metresAway, pointAt, setUpWorld } from '../support/world';
import {
  chooseFromMenu,
  expectText,
  MY_PLACE,
  openMap,
  restart,
  sentBy,
  startAdding,
} from './support';

const world = setUpWorld();

test('four taps put a hazard at my position, for all of the city’s departments', async () => {
  const phone = await openMap(world, world.engine4);

  for (const control of ['Add object', 'Gas leak', 'Next', 'Save']) await tap(control);

  const [hazard] = await sentBy(world, phone);
  const others = [world.patrol12, world.streetCrew1, world.gasCrew2];
  expect(hazard).toMatchObject({
    title: 'Gas leak',
    isHazard: true,
    hazardRadiusM: 300,
    geometry: pointAt(MY_PLACE),
  });
  expect(new Set(hazard.sharedWith)).toEqual(new Set(others.map((user) => user.departmentId)));
});

test('a hazard can be given an expiry', async () => {
  const hazardExpiresAt = '2099-03-09T18:30:00.000Z';
  const phone = await openMap(world, world.engine4);
  await startAdding('Gas leak');

  await tap(/^Change/);
  await tap(/^Expir/);
  await fillIn('Date picker', hazardExpiresAt);
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ hazardExpiresAt }]);
});

test('the author can narrow a hazard to their own department', async () => {
  const phone = await openMap(world, world.engine4);
  await startAdding('Gas leak');

  await tap('My department');
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ visibility: 'department', sharedWith: [] }]);
});

test('the author can change a hazard’s zone', async () => {
  const phone = await openMap(world, world.engine4);
  await startAdding('Gas leak');

  await tap('Change zone or expiry');
  await fillIn('Danger zone (metres)', '450');
  await tap('Save');

  expect(await sentBy(world, phone)).toMatchObject([{ hazardRadiusM: 450 }]);
});

describe('a hazard saved offline', () => {
  async function addHazardOffline() {
    const phone = await openMap(world, world.engine4);
    await phone.goOffline();
    await startAdding('Gas leak');
    await tap('Save');
    return phone;
  }

  test('says in its sheet that nobody has been warned', async () => {
    await addHazardOffline();

    await expectText(/^Not sent yet, so nobody has been warned/);
  });

  test('says so on the map once its sheet is closed', async () => {
    const phone = await addHazardOffline();

    await phone.device.map.tap(metresAway(900));

    await expectText('Your hazard is not sent yet. Nobody has been warned.');
  });

  test('stays narrowed when an edit that was begun before is saved', async () => {
    const phone = await addHazardOffline();
    await chooseFromMenu('Edit');
    await fillIn('Title', 'Leak at the school');
    await restart(phone);
    await phone.device.map.tapMarker('Gas leak');
    for (const control of ['Share', 'My department', 'Save']) await tap(control);

    await chooseFromMenu('Edit');
    await tap('Save');

    expect(await sentBy(world, phone)).toMatchObject([
      { title: 'Leak at the school', sharedWith: [] },
    ]);
  });

  test('stops saying so once it is sent', async () => {
    await sentBy(world, await addHazardOffline());

    expect(screen.queryByText(/has been warned/)).toBeNull();
  });
});
