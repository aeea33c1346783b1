import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { alertResidents, reportWire } from '../../../dev/testing/residents';
import { expectText, MY_PLACE, objectsOnServer, openDetail, openMap } from '../objects/support';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();

async function startReport(typeName) {
  await tap('Report an issue');
  await tap(typeName);
  await tap('Next');
}

describe('reports', () => {
  test('the form leads with a call to the city’s emergency number', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await world.fireAdmin.patch('/organization', { emergencyNumber: '112' });
    await openApp(world, world.resident, '/reports/new');

    await tap('Call 112');

    expect(openURL).toHaveBeenCalledWith('tel:112');
  });

  test('a resident reports a pothole with a pin and a photo', async () => {
    const phone = await openMap(world, world.resident);

    await startReport('Pothole');
    await fillIn('What did you see?', 'By the bus stop');
    await tap(/^Take/);
    await screen.findByLabelText('Remove photo');
    await tap('Send report');
    await expectText('Received');
    await phone.synced();

    expect(await objectsOnServer(world)).toMatchObject([
      { notes: 'By the bus stop', geometry: pointAt(MY_PLACE), photos: [{}], unverified: true },
    ]);
  });

  test('a similar report nearby is shown first', async () => {
    await reportWire(world, { notes: 'Across the driveway' });
    await openMap(world, world.resident);

    await startReport(/^Downed wire/);

    await expectText('Already reported nearby');
    await expectText(/Across the driveway/);
  });

  test('offline, a report says that it has not been sent, until it has', async () => {
    const phone = await openMap(world, world.resident);
    await phone.goOffline();

    await startReport('Pothole');
    await tap('Send later');
    await expectText(/This report has not been sent/);

    await phone.goOnline();
    await expectText('Received');
  });

  test('a dispatcher hands a report to another department', async () => {
    await openDetail(world, world.utilitiesDispatch, await reportWire(world));

    await tap('Hand over');
    await tap('Fire');
    await expectText('Hand Downed wire to Fire?');
    await tap('Hand over');

    await expectText(/^To Fire/);
    expect(screen.queryByText('Mark fixed')).toBeNull();
  });
});

describe('public alerts', () => {
  test('a dispatcher draws, writes, previews and confirms one', async () => {
    const phone = await openApp(world, world.fireDispatch, '/more');
    await tap(/^Public alert/);
    await tap('New public alert');
    await expectText('Area');
    await phone.device.map.moveCamera({ ...metresAway(0), zoom: 14 });
    for (const corner of [metresAway(0), metresAway(900), metresAway(900, 900)]) {
      await phone.device.map.tap(corner);
    }
    await tap('Next');
    await fillIn('Headline', 'Stay indoors');
    await fillIn('What should people do?', 'Close your windows.');
    await tap('Next');
    await tap('Send alert');
    expect((await world.resident.get('/public-alerts')).items).toEqual([]);

    await tap('Send now');

    await expectText('Withdraw');
    expect((await world.resident.get('/public-alerts')).items).toMatchObject([
      { title: 'Stay indoors' },
    ]);
  });

  test('a resident’s map draws the area and says how far away it is', async () => {
    const { area } = await alertResidents(world);

    const phone = await openMap(world, world.resident);

    await expectText(/Boil tap water · \d+ m east of you/);
    expect(phone.device.map.features('public-alert-areas')).toMatchObject([{ geometry: area }]);
  });

  test('its row in Alerts says when the resident is inside the area', async () => {
    await alertResidents(world);
    const phone = await openApp(world, world.resident, '/alerts');

    await act(async () => phone.device.location.moveTo(metresAway(400)));

    await expectText(/just now · You are inside this area/);
  });

  test('a withdrawn alert says that it has ended', async () => {
    const { id } = await alertResidents(world);
    await openApp(world, world.fireDispatch, `/public-alerts/${id}`);

    await tap('Withdraw');
    await expectText('Withdraw Boil tap water?');
    await tap('Withdraw');

    await expectText('This alert has ended');
  });
});

describe('deleting an account', () => {
  test('it ends at sign-in', async () => {
    await openApp(world, world.resident, '/settings');

    await tap(/^Delete account/);
    await tap('Delete');

    await expectText('Email me a code');
    expect((await world.signIn(world.resident.email)).id).not.toBe(world.resident.id);
  });

  test('the last admin is told why not', async () => {
    await openApp(world, world.fireAdmin, '/settings');

    await tap(/^Delete account/);
    await tap('Delete');

    await expectText(/only admin/);
  });
});
