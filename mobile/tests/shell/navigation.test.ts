import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addPost } from '../../../dev/testing/conversations';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addGasLeak, setUpWorld } from '../support/world';

const world = setUpWorld();

const findHeading = (name) => screen.findByRole('heading', { name });
const openAlerts = () => act(async () => router.push('/alerts'));

/** Holds back the phone's requests. The function that it returns lets them go, and waits them out. */
function slowDown({ services: { api, queries } }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  api.interceptors.request.use((request) => released.then(() => request));
  return async () => {
    expect(queries.isMutating()).toBe(1);
    release();
    await waitFor(() => expect(queries.isMutating()).toBe(0));
    await act(async () => {});
  };
}

describe('a late answer', () => {
  async function saveFormUnderAlerts() {
    const phone = await openApp(world, world.fireAdmin, '/admin/types/new');
    await fillIn('Name', 'Standpipe');
    const answer = slowDown(phone);
    await tap('Save');
    await openAlerts();
    await answer();
  }

  test('leaves alone the screen that now covers its form', async () => {
    await saveFormUnderAlerts();

    expect(await findHeading('Alerts')).toBeVisible();
  });

  test('closes its form once that is uncovered', async () => {
    await saveFormUnderAlerts();

    await tap('Back');

    expect(await findHeading('Admin')).toBeVisible();
  });

  test('leads nowhere if its screen has been closed', async () => {
    await addPost(world.engine4);
    const phone = await openApp(world, world.engine4, '/boards');
    await tap(/Hose testing/);
    await tap('More actions');
    await tap('Remove post');
    const answer = slowDown(phone);
    await tap('Remove');
    await tap('Back');

    await answer();

    expect(await findHeading('Boards')).toBeVisible();
  });
});

test('a link that my role cannot use says so, and leads back', async () => {
  const { id } = await addGasLeak(world);
  await openApp(world, world.engine4, `/reach/${id}`);
  await screen.findByText('This is not available to you');

  await tap('Go back');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
