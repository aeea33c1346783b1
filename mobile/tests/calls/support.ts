import { act, screen } from '@testing-library/react-native';
import { dial } from '@/modules/calls/line';
import { tap } from '../support/gestures';
import { openApp, runApp } from '../support/phone';

/** Another phone, with no screens, calls or goes live in Fire's channel unless told otherwise. */
export async function dialFrom(world, caller, changes = {}) {
  const phone = await runApp(world, caller);
  const dialling = {
    kind: 'video',
    channelId: world.engine4.departmentId,
    channelName: 'Fire',
    ...changes,
  };
  const call = await act(async () => dial(phone.services, dialling));
  phone.onKill = () => act(async () => call.end());
  return { phone, call, webrtc: phone.device.webrtc };
}

/** Engine 4, on screen, has accepted Ladder 2's video call. */
export async function inVideoCall(world, route = '/more') {
  const phone = await openApp(world, world.engine4, route);
  const ladder = await dialFrom(world, world.ladder2);
  await tap('Accept');
  await screen.findByLabelText('Video of Ladder 2');
  return { phone, webrtc: phone.device.webrtc, ladder };
}
