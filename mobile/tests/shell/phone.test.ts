import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';
import { setUpAppState } from '../support/appState';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addGasLeak, metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
const moveApp = setUpAppState();

describe('a screen reader', () => {
  const rowBehind = () => screen.queryByRole('button', { name: /^Home view/ });

  async function raiseDrawer() {
    await openApp(world, world.fireAdmin, '/admin/organization');
    await tap(/^Emergency number/);
    fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'change', 0);
  }

  test('cannot reach the screen behind a drawer', async () => {
    await raiseDrawer();

    expect(rowBehind()).toBeNull();
  });

  test('reaches it again once the drawer has gone', async () => {
    await raiseDrawer();

    fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'dismiss');

    expect(rowBehind()).toBeOnTheScreen();
  });

  test('hears what is wrong with a field', async () => {
    await openApp(world, world.worksAdmin, '/admin/agreements/new');

    await tap('Send proposal');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose a department.');
  });
});

test('a form under another screen leaves Android’s Back to that screen', async () => {
  await openApp(world, world.engine4, '/objects/new');
  const remove = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove });
  await tap('Hydrant');
  expect(remove).not.toHaveBeenCalled();

  await act(async () => router.push('/alerts'));

  expect(remove).toHaveBeenCalled();
});

test('who was warned is not polled from the background', async () => {
  const { id } = await addGasLeak(world);
  const { services } = await openApp(world, world.fireDispatch, `/reach/${id}`);
  const polling = services.queries.getQueryCache().find({ queryKey: [`/objects/${id}/reach`] });
  expect(polling.isActive()).toBe(true);

  await moveApp('background');

  expect(polling.isActive()).toBe(false);
});

describe('on a tablet', () => {
  const window = Dimensions.get('window');
  const incidentRow = () => screen.queryByRole('button', { name: /Wire down/ });

  beforeAll(() => Dimensions.set({ window: { ...window, width: 1024, height: 768 } }));
  afterAll(() => Dimensions.set({ window }));
  beforeEach(() =>
    world.fireDispatch.post('/incidents', { title: 'Wire down', severity: 2, ...metresAway(0) }),
  );

  test('a dispatcher selects an incident from the panel beside the map', async () => {
    const { device } = await openApp(world, world.fireDispatch);

    await tap(/Wire down/);

    expect(device.map.markers()).toMatchObject([{ icon: 'incident', isSelected: true }]);
  });

  test('a responder has the whole screen for the map', async () => {
    await openApp(world, world.engine4);

    expect(incidentRow()).toBeNull();
  });
});
