import { HOUR_MS } from '@muster/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { startFeedServer } from '../../../dev/testing/feedServer';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
const objectsOf = async (caller) => (await caller.get('/objects')).items;

async function choose(field, option) {
  await tap(field);
  await tap(option);
}

describe('importing a file', () => {
  const HYDRANTS = 'Name,Street,Lat,Lng\nH-1,Mill Street,40.8112,-96.6998\nH-2,Union Street,0,0';

  async function previewFile(content) {
    const phone = await openApp(world, world.fireAdmin, '/admin/imports');
    phone.device.files.willPick({ name: 'hydrants.csv', type: 'text/csv', content });
    await tap('Import a file');
    await tap('File');
    await screen.findByText('hydrants.csv');
    await choose('Object type', 'Hydrant');
    await tap('Next');
  }

  async function startImport() {
    await tap('Import');
    await screen.findByText('Done');
  }

  test('ends with each refused row’s number and reason', async () => {
    await previewFile(HYDRANTS);
    await screen.findByText('1 record ready');
    await tap('Next');
    await startImport();
    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('The location is 0, 0')).toBeOnTheScreen();
  });

  test('publishes the column that was picked as the title and ticked', async () => {
    await previewFile(HYDRANTS);
    await choose('Title', 'Street');
    await tap('Next');
    await choose('Public', 'Street');
    await startImport();
    const [{ title, props }] = await objectsOf(world.resident);
    expect({ title, props }).toEqual({ title: 'Mill Street', props: {} });
  });

  test('asks for the system of projected coordinates', async () => {
    await previewFile('X,Y\n-10764572.5,4984533.3');
    await tap('Coordinate system');
    await fillIn('Name or EPSG code', '3857');
    await tap('WGS 84 / Pseudo-Mercator');
    expect(await screen.findByText('1 record ready')).toBeOnTheScreen();
  });

  test('leads to the map, with nothing left behind it', async () => {
    await previewFile(HYDRANTS);
    await tap('Next');
    await startImport();

    await tap('Open the map');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
    expect(router.canGoBack()).toBe(false);
  });

  test('can be undone', async () => {
    await previewFile(HYDRANTS);
    await screen.findByText('1 record ready');
    await tap('Next');
    await startImport();
    await tap('Undo import');
    await screen.findByText('Undo the import of hydrants.csv?');
    await tap('Undo import');
    await screen.findByText('Undone');
    expect(await objectsOf(world.fireAdmin)).toEqual([]);
  });
});

describe('a sensor feed', () => {
  const reading = (value, hoursAgo) => ({
    id: 'G-1',
    value,
    unit: 'ft',
    time: new Date(Date.now() - hoursAgo * HOUR_MS),
    ...metresAway(0),
  });
  let feed;
  let connector;

  beforeEach(async () => {
    feed = await startFeedServer([reading(6, 5), reading(8.5, 1)]);
    connector = await world.fireAdmin.post('/connectors', {
      name: 'Gauges',
      kind: 'iot',
      format: 'json',
      endpoint: feed.url,
      pollSec: 3600,
      typeId: world.types.hydrant.id,
      threshold: { value: 10 },
    });
    await world.passTime(0);
  });
  afterEach(() => feed.close());

  async function openSensor() {
    const [{ id }] = await objectsOf(world.engine4);
    await openApp(world, world.engine4, `/objects/${id}`);
  }

  const openConnector = () => openApp(world, world.fireAdmin, `/admin/connectors/${connector.id}`);

  test('shows a day’s chart with the threshold', async () => {
    await openSensor();
    expect(
      await screen.findByLabelText('The last 24 hours: lowest 6 ft, highest 8.5 ft'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Threshold 10 ft')).toBeOnTheScreen();
  });

  test('puts the latest value on the marker', async () => {
    const { device } = await openApp(world, world.engine4);
    await device.map.moveCamera({ ...metresAway(0), zoom: 16 });
    await waitFor(() => expect(device.map.markers()).toMatchObject([{ label: '8.5 ft' }]));
  });

  test('that is failing shows its data’s age', async () => {
    await feed.close();
    await world.passTime(HOUR_MS);
    await openSensor();
    expect(await screen.findByText(/“Gauges” is not updating\. Last synced/)).toBeOnTheScreen();
  });

  test('can be paused', async () => {
    await openConnector();
    await tap('Pause');
    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  test('can be synced at once', async () => {
    await openConnector();
    feed.serve([]);
    await tap('Sync now');
    expect(await screen.findByText(/^0 records/)).toBeOnTheScreen();
  });

  test('takes a new threshold', async () => {
    await openConnector();
    await tap('Edit');
    await tap('Test');
    await fillIn('Threshold', '8');
    await tap('Next');
    await tap('Save');
    expect(await screen.findByText('At 8 or more')).toBeOnTheScreen();
  });
});

describe('setting up a connector', () => {
  let feed;
  beforeEach(async () => void (feed = await startFeedServer()));
  afterEach(() => feed.close());

  async function chooseKind(kind) {
    const phone = await openApp(world, world.fireAdmin, '/admin/connectors/new');
    await tap(kind);
    await tap('Next');
    return phone;
  }

  async function testFeed(answer) {
    feed.serve(answer);
    await fillIn('Name', 'Downtown');
    await fillIn('Feed address', feed.url);
    await choose('Object type', 'Hydrant');
    await tap('Test');
    await screen.findByText('1 record ready');
  }

  test('puts social posts at the place that was tapped', async () => {
    const place = metresAway(300);
    const { device } = await chooseKind('Social posts');
    await device.map.tap(place);
    await tap('Next');
    await testFeed([{ id: '1', content: '<p>Tree down</p>', created_at: new Date() }]);
    await tap('Next');
    await tap('Save');
    await screen.findByText('OK');

    const [{ geometry }] = await objectsOf(world.engine4);
    expect(geometry.coordinates).toEqual([place.lng, place.lat]);
  });

  test('keeps it private if that was chosen after a lost answer', async () => {
    const { link } = await chooseKind('GIS layer');
    await choose('Format', 'JSON');
    await testFeed([{ id: 1, ...metresAway(0) }]);
    await tap('Next');
    await tap('Public');
    link.loseAnswerTo('POST /connectors');
    await tap('Save');
    await screen.findByText(/did not answer/);

    await tap('My department');
    await tap('Save');

    await screen.findByRole('heading', { name: 'Connector' });
    expect((await world.fireAdmin.get('/connectors')).items).toMatchObject([
      { visibility: 'department' },
    ]);
  });

  test('says that an old gunshot will not show', async () => {
    await chooseKind('Gunshot detection');
    await testFeed([
      { id: 1, time: new Date(), ...metresAway(0) },
      { id: 2, time: '2020-01-01T00:00:00Z', ...metresAway(0) },
    ]);
    expect(screen.getByText(/^1 record is too old to show/)).toBeOnTheScreen();
  });

  test('warns of a camera whose address holds a password', async () => {
    await chooseKind('Cameras');
    await testFeed([{ id: 1, stream_url: 'https://a:hunter2@video.test/1', ...metresAway(0) }]);
    expect(screen.getByText(/^1 record has a video address with a password/)).toBeOnTheScreen();
  });
});

test('a new connector’s form names each thing that is missing', async () => {
  await openApp(world, world.fireAdmin, '/admin/connectors/new');
  await tap('Next');
  await tap('A token');
  await tap('Test');
  expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
    'Enter a name.',
    'Enter an address that starts with https:// or http://.',
    'Choose a type.',
    'Enter the token or password.',
  ]);
});
