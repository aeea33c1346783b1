import { render, screen } from '@testing-library/react-native';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

// The libraries' own JavaScript runs, over mocks of their native halves.
function mockModule(name, methods) {
  NativeModules[name] = Object.fromEntries(methods.map((method) => [method, jest.fn(() => true)]));
  return NativeModules[name];
}

const inCall = mockModule('InCallManager', [
  'start',
  'stop',
  'setKeepScreenOn',
  'setForceSpeakerphoneOn',
  'chooseAudioRoute',
  'startRingtone',
  'stopRingtone',
]);
const rtc = mockModule('WebRTCModule', [
  'addListener',
  'removeListeners',
  'requestPermission',
  'getUserMedia',
  'mediaStreamRemoveTrack',
  'mediaStreamTrackRelease',
  'mediaStreamRelease',
  'peerConnectionInit',
]);
const { nativeWebrtc } = jest.requireActual('@/device/webrtc/native');
const { nativeKeepAwake } = jest.requireActual('@/device/keepAwake/native');

function capture() {
  const tracks = [
    { id: 'microphone', kind: 'audio' },
    { id: 'camera', kind: 'video' },
  ];
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  rtc.requestPermission.mockResolvedValue(true);
  rtc.getUserMedia.mockImplementation((_constraints, succeed) => succeed('my stream', tracks));
  return nativeWebrtc.capture({ facingMode: 'user', width: 640, height: 480, frameRate: 24 });
}

beforeEach(() => jest.clearAllMocks());

test('releasing a capture frees the microphone and the camera', async () => {
  (await capture()).release();

  expect(rtc.mediaStreamTrackRelease.mock.calls).toEqual([['microphone'], ['camera']]);
});

test('a picture that lies over another is raised above it', async () => {
  const { stream } = await capture();

  render(<nativeWebrtc.StreamView stream={stream} fit="cover" isOnTop />);

  expect(screen.toJSON().props).toMatchObject({ streamURL: 'my stream', zOrder: 1 });
});

test('a connection uses no server that it was not given', () => {
  nativeWebrtc.connect([]);

  expect(rtc.peerConnectionInit).toHaveBeenCalledWith({ iceServers: [] }, expect.any(Number));
});

test('the ringtone sounds until it is stopped', () => {
  const stop = nativeWebrtc.ring('ringtone');
  expect(inCall.startRingtone).toHaveBeenCalled();

  stop();

  expect(inCall.stopRingtone).toHaveBeenCalled();
});

test('a call asks for Bluetooth on Android 12, where a headset needs it', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

  await capture();
  version.mockRestore();

  const asked = PermissionsAndroid.request.mock.calls.flat();
  expect(asked.includes('android.permission.BLUETOOTH_CONNECT')).toBe(Platform.OS === 'android');
});

test('switching the speaker off returns to a headset, which Android must be told', () => {
  nativeWebrtc.setSpeaker(false);

  const routes = Platform.select({ ios: [], android: ['WIRED_HEADSET', 'BLUETOOTH'] });
  expect(inCall.chooseAudioRoute.mock.calls.flat()).toEqual(routes);
});

test('closing a broadcast during a call leaves the call its sound', () => {
  const endCall = nativeWebrtc.routeSound('audio');
  const closeBroadcast = nativeWebrtc.routeSound('video');

  closeBroadcast();
  expect(inCall.stop).not.toHaveBeenCalled();

  endCall();
  expect(inCall.stop).toHaveBeenCalled();
});

test('the end of a call leaves the screen awake for an incident', async () => {
  await nativeKeepAwake.hold('incident');
  const endCall = nativeWebrtc.routeSound('audio');

  endCall();

  expect(inCall.setKeepScreenOn).toHaveBeenCalledWith(true);
});
