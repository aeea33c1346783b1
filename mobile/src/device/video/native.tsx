import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerProps, VideoAdapter } from './types';

function playSilently(player: VideoPlayer): void {
  player.muted = true;
  // By default even a muted player stops other apps' sound on iOS, a radio app's included.
  player.audioMixingMode = 'mixWithOthers';
  player.play();
}

function Player({ url, fit, onPlayingChange, onStop }: PlayerProps): ReactElement {
  // Left to itself, the player recognises HLS only by an address that ends in .m3u8.
  const contentType = /\.mp4($|\?)/i.test(url) ? 'progressive' : 'hls';
  const player = useVideoPlayer({ uri: url, contentType }, playSilently);
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
  useEventListener(player, 'playToEnd', onStop);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onStop();
  });

  return (
    <VideoView
      player={player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners, and spills over its neighbours.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeVideo: VideoAdapter = { Player };
