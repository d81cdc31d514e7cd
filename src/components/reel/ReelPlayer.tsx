import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { FilePath } from '../../types/adapters/fileStore';
import { AppText } from '../common/AppText';
import { StoryFrame } from '../story/StoryFrame';

interface ReelPlayerProps {
  path: FilePath;
  title: string;
  /** Shown below the video. */
  details: string;
}

export function ReelPlayer({ path, title, details }: ReelPlayerProps): ReactNode {
  const { files, VideoPlayer } = useDependencies();
  return (
    <>
      <StoryFrame
        renderContent={() => (
          <VideoPlayer uri={files.getUri(path)} accessibilityLabel={`Reel: ${title}`} style={styles.video} />
        )}
      />
      <AppText variant="label" color="textMuted" isCentered>
        {details}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
