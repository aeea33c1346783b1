import { act, screen, waitFor } from '@testing-library/react-native';
import { openIncidentChat } from '../../../dev/testing/conversations';
import { dialFrom } from '../calls/support';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function expectToSeeAndHear(...phones) {
  for (const { device } of phones) {
    await waitFor(() => expect(device.webrtc.receiving()).toEqual(['audio', 'video']));
  }
}

test('the caller sees and hears the other, and sees "Call ended" when they hang up', async () => {
  const channelId = await openIncidentChat(world);
  const phone = await openApp(world, world.fireDispatch, `/chat/${channelId}`);
  await tap('Video call');
  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();

  const patrol = await dialFrom(world, world.patrol12, { channelId });
  expect(await screen.findByLabelText('Video of Patrol 12')).toBeOnTheScreen();
  await expectToSeeAndHear(phone, patrol.phone);

  await act(async () => patrol.call.end());
  expect(await screen.findByText('Call ended')).toBeOnTheScreen();
});

test('the one who is called accepts, sees and hears the caller, and hangs up', async () => {
  const channelId = await openIncidentChat(world);
  const phone = await openApp(world, world.patrol12, `/chat/${channelId}`);
  const dispatch = await dialFrom(world, world.fireDispatch, { channelId });

  await tap('Accept');
  expect(await screen.findByLabelText('Video of Fire dispatch')).toBeOnTheScreen();
  await expectToSeeAndHear(phone, dispatch.phone);

  await tap('Hang up');
  await waitFor(() => expect(dispatch.call.state.ending).toEqual({ reason: 'ended' }));
  expect(await screen.findByText('Video call ended')).toBeOnTheScreen();
});
