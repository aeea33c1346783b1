import { KEPT_MESSAGES } from '@muster/domain/chat/message';
import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { openGroup, openIncidentChat, say, sayMany } from '../../../dev/testing/conversations';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addHydrant, setUpWorld, sharedWith } from '../support/world';

const world = setUpWorld();

const stored = async (id) => (await world.fireDispatch.get(`/channels/${id}/messages`)).items;
// Only the rows near the end are drawn, so a long history is counted in the list itself.
const listedCount = () => screen.UNSAFE_getByType(FlatList).props.data.length;

async function enterGroup(changes = {}) {
  const { id } = await openGroup(world, changes);
  return { id, phone: await openApp(world, world.engine4, `/chat/${id}`) };
}

async function send(text) {
  await fillIn('Message', text);
  await tap('Send');
}

describe('writing', () => {
  test('4,000 characters are sent', async () => {
    const { id, phone } = await enterGroup();

    await send('a'.repeat(4000));
    await phone.synced();

    expect(await stored(id)).toMatchObject([{ text: 'a'.repeat(4000) }]);
  });

  test('4,001 characters are refused and stay in the box', async () => {
    await enterGroup();

    await send('a'.repeat(4001));

    expect(screen.getByText('Use at most 4,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4001));
  });

  test('a message that the server refuses stays in the room, marked as not sent', async () => {
    const { id, phone } = await enterGroup();
    await phone.goOffline();
    await send('Anyone there?');
    await world.fireDispatch.post(`/channels/${id}/close`);

    await phone.goOnline();

    await screen.findByText(/^This chat is closed/);
    expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
    expect(screen.getByText('Anyone there?')).toBeOnTheScreen();
  });

  test('a photo is sent without words', async () => {
    const { id, phone } = await enterGroup();
    await tap('Attach');
    await tap(/^Take/);
    await screen.findByLabelText('Remove Photo');

    await tap('Send');
    await phone.synced();

    expect(await stored(id)).toMatchObject([{ attachmentUrl: expect.any(String) }]);
  });
});

describe('reading', () => {
  test('a new message appears in the open room', async () => {
    const { id } = await enterGroup();

    await say(world.patrol12, id, 'Mill Street is closed.');

    expect(await screen.findByText('Mill Street is closed.')).toBeOnTheScreen();
    expect(screen.getByText(/^Patrol 12 · Police/)).toBeOnTheScreen();
  });

  test('nothing said during an outage is missed', async () => {
    const { id, phone } = await enterGroup();
    await say(world.patrol12, id, 'Before the outage');
    await screen.findByText('Before the outage');
    await phone.goOffline();
    await sayMany(world.patrol12, id, KEPT_MESSAGES + 5);

    await phone.goOnline();

    await waitFor(() => expect(listedCount()).toBe(KEPT_MESSAGES + 6));
  });

  test('earlier messages are paged in', async () => {
    const { id } = await openGroup(world);
    await sayMany(world.patrol12, id, 55);
    await openApp(world, world.engine4, `/chat/${id}`);
    await waitFor(() => expect(listedCount()).toBe(50));

    await tap('Show earlier messages');

    await waitFor(() => expect(listedCount()).toBe(55));
  });

  test('a channel that was never opened is readable after an offline restart', async () => {
    const { id } = await openGroup(world);
    await say(world.patrol12, id, 'Stage at 3rd.');
    const phone = await openApp(world, world.engine4, '/chat');
    await phone.goOffline();
    await phone.kill();

    await phone.launch(`/chat/${id}`);

    expect(await screen.findByText('Stage at 3rd.')).toBeOnTheScreen();
  });

  test('others’ messages count as unread until the room is opened', async () => {
    const { id } = await openGroup(world);
    await sayMany(world.patrol12, id, 2);
    await say(world.engine4, id, 'From my tablet');
    await openApp(world, world.engine4, '/chat');
    expect(screen.getByLabelText('2 unread messages')).toBeOnTheScreen();

    await tap(/Parade planning/);
    await tap('Back');

    await screen.findByText('You: From my tablet');
    expect(screen.queryByLabelText('2 unread messages')).toBeNull();
  });

  test('muting reaches the server', async () => {
    const { id, phone } = await enterGroup();

    await tap('More actions');
    await tap('Mute');
    await phone.synced();

    expect(await world.engine4.patch(`/channels/${id}/mark`, {})).toMatchObject({ muted: true });
  });

  test('the room closes on someone who is removed from its incident', async () => {
    const id = await openIncidentChat(world);
    await say(world.fireDispatch, id, 'Stage at 3rd.');
    await openApp(world, world.patrol12, `/chat/${id}`);

    await world.fireDispatch.delete(`/incidents/${id}/participants/${world.patrol12.id}`);

    expect(await screen.findByText('You are not in this chat')).toBeOnTheScreen();
    expect(screen.queryByText('Stage at 3rd.')).toBeNull();
  });

  test('a resident reads a public channel, and has no box to write in', async () => {
    const { id } = await openGroup(world, { scope: 'public' });
    await say(world.fireDispatch, id, 'Avoid Mill Street.');
    await openApp(world, world.resident, '/chat/public');

    await tap(/Parade planning/);

    expect(await screen.findByText('Avoid Mill Street.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('objects', () => {
  test('a chat started from an object opens with its card', async () => {
    const object = await addHydrant(world, sharedWith(world.policeAdmin));
    const phone = await openApp(world, world.engine4, `/objects/${object.id}`);

    await tap('Chat');
    await tap(/New chat/);
    await tap('Police');
    await tap('Start chat');
    await send('A car is blocking this.');
    await phone.synced();

    const [channel] = (await world.patrol12.get('/channels')).items;
    expect(channel.name).toBe(object.title);
    expect(await stored(channel.id)).toMatchObject([{ objectId: object.id }]);
  });

  test('a new chat about an object offers only the departments that see it', async () => {
    const { id } = await addHydrant(world, sharedWith(world.policeAdmin));

    await openApp(world, world.engine4, `/chat/new?objectId=${id}`);

    expect(screen.getByRole('checkbox')).toHaveTextContent('Police');
  });

  test('the composer says who will not get a card', async () => {
    await addHydrant(world);
    await enterGroup();

    await tap('Attach');
    await tap('Map object');
    await tap(/Hydrant H-1/);

    expect(screen.getByText(/^Police cannot see it/)).toBeOnTheScreen();
  });

  test('a card opens its object on the map', async () => {
    const object = await addHydrant(world, { notes: 'The cap is stiff.' });
    const { id } = await enterGroup();
    await say(world.fireDispatch, id, 'Use this one.', object.id);

    await tap(/Hydrant H-1/);

    expect(await screen.findByText('The cap is stiff.')).toBeOnTheScreen();
  });
});
