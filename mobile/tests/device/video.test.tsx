import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { nativeVideo } from '@/device/video/native';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function play(url = 'https://video.test/1.m3u8') {
  const listeners = {};
  const player = {
    play: jest.fn(),
    addListener(name, listener) {
      listeners[name] = listener;
      return { remove() {} };
    },
  };
  jest.mocked(useVideoPlayer).mockImplementation((source, setUp) => {
    setUp(player);
    return Object.assign(player, { source });
  });
  const handlers = { onPlayingChange: jest.fn(), onStop: jest.fn() };
  render(<nativeVideo.Player url={url} fit="cover" {...handlers} />);
  return { player, listeners, ...handlers };
}

test('a stream starts by itself, and leaves other sound alone', () => {
  const { player } = play();
  expect(player.play).toHaveBeenCalled();
  expect(player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
});

test.each([
  ['https://video.test/live?camera=1', 'hls'],
  ['https://video.test/1.mp4?key=2', 'progressive'],
])('%s is played as %s', (uri, contentType) => {
  expect(play(uri).player.source).toEqual({ uri, contentType });
});

test('a stall is reported, and does not stop the stream', () => {
  const { listeners, onPlayingChange, onStop } = play();
  listeners.statusChange({ status: 'loading' });
  listeners.playingChange({ isPlaying: false });

  expect(onPlayingChange).toHaveBeenCalledWith(false);
  expect(onStop).not.toHaveBeenCalled();
});

test('an error stops the stream', () => {
  const { listeners, onStop } = play();
  listeners.statusChange({ status: 'error' });
  expect(onStop).toHaveBeenCalled();
});
