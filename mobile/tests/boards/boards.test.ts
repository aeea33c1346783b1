import { screen } from '@testing-library/react-native';
import { addPost } from '../../../dev/testing/conversations';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const postsOf = async (reader) => (await reader.get('/posts')).items;

test('a cross-agency post reaches those whom the composer names', async () => {
  const phone = await openApp(world, world.engine4, '/boards');
  await tap('New post');
  await tap('Cross-agency');
  await tap('Police');
  expect(screen.getByText('Only Fire and Police staff can read this.')).toBeOnTheScreen();

  await fillIn('Title', 'Parade route');
  await fillIn('Message', 'It starts at ten.');
  await tap('Post');
  await screen.findByText('No replies yet');
  await phone.synced();

  expect(await postsOf(world.patrol12)).toMatchObject([{ title: 'Parade route' }]);
});

test('a post is marked as new until it is opened', async () => {
  await addPost(world.ladder2);
  await openApp(world, world.engine4, '/boards');
  expect(screen.getByText('New')).toBeOnTheScreen();

  await tap(/Hose testing/);
  await tap('Back');

  await screen.findByText('Internal');
  expect(screen.queryByText('New')).toBeNull();
});

test('a reply to my post is marked as new', async () => {
  const { id } = await addPost(world.engine4);
  await openApp(world, world.engine4, '/boards');

  await world.ladder2.post(`/posts/${id}/replies`, { body: 'We will be there.' });

  expect(await screen.findByText('New replies')).toBeOnTheScreen();
});

test('a reply written offline is sent on reconnecting', async () => {
  const { id } = await addPost(world.ladder2);
  const phone = await openApp(world, world.engine4, `/boards/${id}`);
  await phone.goOffline();
  await fillIn('Reply', 'We will be there.');
  await tap('Send');
  await screen.findByText('Pending');

  await phone.reconnect();

  expect(await postsOf(world.ladder2)).toMatchObject([{ replyCount: 1 }]);
});

test('a pinned post goes above newer ones', async () => {
  await addPost(world.ladder2, { title: 'Older notice' });
  await addPost(world.ladder2, { title: 'Newer notice' });
  await openApp(world, world.fireDispatch, '/boards');
  await tap(/Older notice/);

  await tap('More actions');
  await tap('Pin to the top');
  await screen.findByText('Pinned');
  await tap('Back');
  await tap('Public');
  await tap(/^Internal/);

  expect((await screen.findAllByText(/ notice$/))[0]).toHaveTextContent('Older notice');
});

test('an author removes their post', async () => {
  await addPost(world.engine4);
  await openApp(world, world.engine4, '/boards');
  await tap(/Hose testing/);

  await tap('More actions');
  await tap('Remove post');
  await tap('Remove');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a resident reads only public posts', async () => {
  await addPost(world.engine4);
  await addPost(world.engine4, { scope: 'public', title: 'Open house' });
  await openApp(world, world.resident, '/public-boards');

  expect(await screen.findByText('Open house')).toBeOnTheScreen();
  expect(screen.queryByText('Hose testing')).toBeNull();
});

test('a resident cannot reply', async () => {
  const { id } = await addPost(world.engine4, { scope: 'public', title: 'Open house' });

  await openApp(world, world.resident, `/boards/${id}`);

  await screen.findByRole('heading', { name: 'Open house' });
  expect(screen.queryByLabelText('Reply')).toBeNull();
});
