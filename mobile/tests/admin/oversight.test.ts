import { objectRecords } from '@muster/domain/objects/mapObject';
import { organizationRecords } from '@muster/domain/organizations/organization';
import { screen, waitFor } from '@testing-library/react-native';
import { agreeWithSheriff, proposeToSheriff } from '../../../dev/testing/agreements';
import { fillIn, tap } from '../support/gestures';
import { openApp, runApp } from '../support/phone';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

describe('agreements', () => {
  test('an admin proposes one', async () => {
    await openApp(world, world.fireAdmin, '/admin/agreements');

    await tap('Propose an agreement');
    await tap('Department');
    await tap('Sheriff (Prairie County)');
    await tap('Send proposal');

    expect(await screen.findByText('Proposed')).toBeVisible();
  });

  test('the other admin accepts it', async () => {
    await proposeToSheriff(world);
    await openApp(world, world.sheriffAdmin, '/admin');

    await tap(/1 to answer/);
    await tap(/^Fire \(Cedar Bend\)/);
    await tap('Accept');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  test('ending one takes shared objects off the partner’s phones', async () => {
    const { id } = await agreeWithSheriff(world);
    await addHydrant(world, sharedWith(world.deputy3));
    const { records } = (await runApp(world, world.deputy3)).services;
    expect(records.all(objectRecords)).toHaveLength(1);
    await openApp(world, world.fireAdmin, `/admin/agreements/${id}`);

    await tap('End agreement');
    await screen.findByText('End the agreement with Sheriff (Prairie County)?');
    await tap('End agreement');

    await screen.findByRole('heading', { name: 'Admin' });
    await waitFor(() => expect(records.all(objectRecords)).toEqual([]));
  });
});

describe('the organization', () => {
  let phone;
  const settings = () => phone.services.records.get(organizationRecords, world.fireAdmin.orgId);

  async function saveWith(button) {
    await tap(button);
    await waitFor(() => expect(screen.queryByText(button)).not.toBeOnTheScreen());
  }

  beforeEach(async () => {
    phone = await openApp(world, world.fireAdmin, '/admin/organization');
  });

  test('gets another emergency number', async () => {
    await tap(/^Emergency number/);
    await fillIn('Phone number', '112');
    await saveWith('Save');

    expect(settings()).toMatchObject({ emergencyNumber: '112' });
  });

  test('takes its home view from where the map was moved', async () => {
    const homeView = { lat: 41.25, lng: -95.93, zoom: 12 };

    await tap(/^Home view/);
    await phone.device.map.moveCamera(homeView);
    await saveWith('Use this view');

    expect(settings()).toMatchObject({ homeView });
  });

  test('gets an ArcGIS base map', async () => {
    const url = 'https://gis.cedarbend.test/rest/services/Base/MapServer';

    await tap(/^GIS base map/);
    await fillIn('Address', url);
    await saveWith('Save');

    expect(settings()).toMatchObject({ baseMap: { kind: 'arcgis', url, tileSize: 256 } });
  });
});

test('the audit log tells of a share in words', async () => {
  await addHydrant(world, sharedWith(world.patrol12));
  await openApp(world, world.fireAdmin, '/admin/audit');

  await tap('Shares');

  expect(await screen.findByText('Shared Hydrant H-1')).toBeVisible();
  expect(screen.getByText(/^With Police\sFire dispatch/)).toBeVisible();
  expect(screen.queryByText(/joined as/)).toBeNull();
});
