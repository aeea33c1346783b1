import { HOUR_MS } from '@muster/domain/time';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { startFeedServer } from '../../../dev/testing/feedServer';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
let feed;

beforeEach(async () => {
  feed = await startFeedServer([{ id: 1, title: 'Alarm sounding', ...metresAway(0) }]);
  await feed.close();
});
afterEach(() => feed.close());

const nextPoll = () => act(() => world.passTime(HOUR_MS));

async function failThreePolls() {
  await openApp(world, world.fireAdmin, '/admin/connectors');
  await tap('Add a connector');
  await tap('Dispatch or records');
  await tap('Next');
  await fillIn('Name', 'County CAD');
  await fillIn('Feed address', feed.url);
  await tap('Object type');
  await tap('Building preplan');
  await tap('Sync every');
  await tap('1 h');
  await tap('Test');
  await tap('Go on anyway');
  await tap('Save');
  await screen.findByText('Retrying');
  await nextPoll();
  await nextPoll();
}

test('after three polls of an unreachable address, the status is error and admins get an alert', async () => {
  await failThreePolls();
  expect(await screen.findByText('Error')).toBeOnTheScreen();
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();

  act(() => router.push('/alerts'));
  expect(
    await screen.findByRole('button', { name: /County CAD has stopped updating/ }),
  ).toBeOnTheScreen();
});

test('the first poll that succeeds again restores the connector', async () => {
  await failThreePolls();
  await screen.findByText('Error');

  await feed.reopen();
  await nextPoll();

  expect(await screen.findByText('OK')).toBeOnTheScreen();
  expect(screen.getByText(/^1 record/)).toBeOnTheScreen();
});
