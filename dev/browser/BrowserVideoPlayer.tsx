import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceVideoPlayer } from '../../src/adapters/DeviceVideoPlayer';
import type { VideoPlayerProps } from '../../src/types/adapters/media';

/** Adds the label that expo-video's browser view drops. Playback starts from the controls, not automatically. */
export function BrowserVideoPlayer({ uri, accessibilityLabel, style }: VideoPlayerProps): ReactElement {
  return (
    <View role="figure" aria-label={accessibilityLabel} style={[styles.container, style]}>
      <DeviceVideoPlayer uri={uri} accessibilityLabel={accessibilityLabel} style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
