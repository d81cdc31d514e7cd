import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';

import type { VideoPlayerProps } from '../../src/types/adapters/media';

export function BrowserVideoPlayer({ uri, accessibilityLabel, style }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} aria-label={accessibilityLabel} style={style} nativeControls />;
}
