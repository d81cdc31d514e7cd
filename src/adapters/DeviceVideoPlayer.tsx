import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';

import type { VideoPlayerProps } from '../types/adapters/media';

function startPlayback(player: VideoPlayer): void {
  // A reel is silent, and the iOS default would stop the user's music.
  player.audioMixingMode = 'mixWithOthers';
  player.play();
}

export function DeviceVideoPlayer({ uri, accessibilityLabel, style }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, startPlayback);

  return (
    <VideoView
      player={player}
      accessibilityLabel={accessibilityLabel}
      style={style}
      contentFit="contain"
      nativeControls
      // Android's full screen is a second activity, which the app lock and its app switcher protection do not cover.
      fullscreenOptions={{ enable: false }}
      // Keeps Live Text and Visual Look Up from analysing private photos.
      allowsVideoFrameAnalysis={false}
      // The default SurfaceView ignores rounded corners and screen transitions.
      surfaceType="textureView"
    />
  );
}
