import { act, screen, waitFor } from '@testing-library/react-native';
import { setUpAppState } from '../support/appState';
import { tap } from '../support/gestures';
import { newPhone } from '../support/phone';
import { addGasLeak, addHydrant, metresAway, pointAt, setUpWorld } from '../support/world';

const world = setUpWorld();
const moveApp = setUpAppState();
const HYDRANT = /^Hydrant H-1, /;
const at = (east, north) => ({ geometry: pointAt(metresAway(east, north)) });
let hydrant;

beforeEach(async () => {
  hydrant = await addHydrant(world, at(0, 100));
});

/** Stands 100 m south of the hydrant, facing it. */
async function openAr(prepare = (_device) => {}) {
  const phone = await newPhone(world, world.engine4);
  phone.device.location.moveTo(metresAway(0));
  prepare(phone.device);
  await phone.launch('/ar');
  await phone.synced();
  return phone.device;
}

describe('labels', () => {
  test('name what lies ahead within 500 m', async () => {
    await addHydrant(world, { title: 'Hydrant behind', ...at(0, -100) });
    await addHydrant(world, { title: 'Hydrant too far', ...at(0, 520) });
    await openAr();

    expect(await screen.findByLabelText(HYDRANT)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Hydrant/)).toHaveLength(1);
  });

  test('follow a turn', async () => {
    await addHydrant(world, { title: 'Hydrant east', ...at(100, 0) });
    const { compass } = await openAr();

    act(() => compass.face(90));

    expect(await screen.findByText('Hydrant east')).toBeOnTheScreen();
    expect(screen.queryByLabelText(HYDRANT)).toBeNull();
  });

  test('follow a walk', async () => {
    await addHydrant(world, { title: 'Hydrant further on', ...at(0, 900) });
    const { location } = await openAr();

    act(() => location.moveTo(metresAway(0, 600)));

    expect(await screen.findByText('Hydrant further on')).toBeOnTheScreen();
  });

  test('open their object', async () => {
    await openAr();
    await tap(HYDRANT);
    expect(await screen.findByRole('heading', { name: 'Hydrant H-1' })).toBeOnTheScreen();
  });

  test('leave with their object', async () => {
    await openAr();
    await screen.findByLabelText(HYDRANT);

    await world.fireDispatch.delete(`/objects/${hydrant.id}`);

    expect(await screen.findByText(/^Nothing is mapped within/)).toBeOnTheScreen();
  });
});

test('an arrow points to a hazard until it comes into view', async () => {
  await addGasLeak(world, at(-400, 0));
  const { compass } = await openAr();
  await tap('Acknowledge');
  await screen.findByLabelText(/^Hazard to your left: Gas main strike/);

  act(() => compass.face(270));

  expect(screen.getByLabelText(/^Hazard: Gas main strike/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Hazard to your/)).toBeNull();
});

test.each([
  ['a denied camera', ({ camera }) => (camera.answer = 'denied'), 'Camera access is off'],
  ['a missing compass', ({ compass }) => (compass.isFitted = false), 'This phone has no compass'],
  ['a poor compass', ({ compass }) => compass.face(0, { isReliable: false }), /compass is unsure/],
  ['a phone held flat', ({ compass }) => compass.face(0, { pitch: -85 }), /Hold the phone upright/],
  [
    'an approximate location',
    ({ location }) => (location.access.isPrecise = false),
    'Precise location is off',
  ],
])('%s has a message of its own', async (_name, prepare, message) => {
  await openAr(prepare);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

describe('the camera and the sensors', () => {
  const held = ({ camera, compass }) => [camera.isOpen(), compass.isWatched()];

  test.each([
    ['going back', () => tap('Back')],
    ['opening an object', () => tap(HYDRANT)],
    ['leaving the app', () => moveApp('background')],
  ])('are released by %s', async (_name, leave) => {
    const device = await openAr();
    await waitFor(() => expect(held(device)).toEqual([true, true]));

    await leave();

    expect(held(device)).toEqual([false, false]);
  });

  test('start again when the app returns', async () => {
    const device = await openAr();
    await moveApp('background');

    await moveApp('active');

    await waitFor(() => expect(held(device)).toEqual([true, true]));
  });
});
