import { limits } from '@muster/domain/limits';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addHydrant, metresAway, pointAt, setUpWorld, sharedWith } from '../support/world';
import { lookAt, openMap } from './support';

const world = setUpWorld();
let hydrant, phone, map;

beforeEach(async () => {
  jest.replaceProperty(limits, 'cachedObjects', 0);
  hydrant = await addHydrant(world, sharedWith(world.policeAdmin));
  ({ phone, map } = await openMap(world, world.patrol12));
  await waitFor(() => expect(map.titles()).toEqual(['Hydrant H-1']));
});

const unshare = () =>
  world.fireDispatch.patch(`/objects/${hydrant.id}`, { visibility: 'department' });
const held = () => phone.services.records.all(objectRecords);

test('an object that the copy has no room for opens like any other', async () => {
  await map.tapMarker('Hydrant H-1');

  expect(screen.getByRole('heading', { name: 'Hydrant H-1' })).toBeVisible();
});

test('moving the map fetches the new view and lets go of the old', async () => {
  const far = metresAway(20_000);
  await addHydrant(world, {
    title: 'Far',
    geometry: pointAt(far),
    ...sharedWith(world.policeAdmin),
  });

  await lookAt(phone, far);

  await waitFor(() => expect(held()).toMatchObject([{ title: 'Far' }]));
});

test('a fetched object follows its edits', async () => {
  await world.fireDispatch.patch(`/objects/${hydrant.id}`, { title: 'Renamed' });

  await waitFor(() => expect(map.titles()).toEqual(['Renamed']));
});

test('a new object in view appears without the map moving', async () => {
  await addHydrant(world, { title: 'New', ...sharedWith(world.policeAdmin) });

  await waitFor(() => expect(map.titles()).toEqual(['Hydrant H-1', 'New']));
});

test('a fetched object goes when it is unshared', async () => {
  await unshare();

  await waitFor(() => expect(held()).toEqual([]));
});

test('an answer that was overtaken by an unshare never shows the object again', async () => {
  let releaseAnswer;
  phone.services.api.interceptors.response.use(async (answer) => {
    if (answer.config.url === '/objects') await new Promise((release) => (releaseAnswer = release));
    return answer;
  });
  await lookAt(phone, metresAway(10));
  await waitFor(() => expect(releaseAnswer).toBeDefined());
  await unshare();
  await phone.synced();

  await act(async () => releaseAnswer());

  expect(held()).toEqual([]);
});

test('fetched objects go at sign-out', async () => {
  await act(() => phone.services.account.signOut());

  expect(held()).toEqual([]);
});
