import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { MediaImage } from '../components/common/MediaImage';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { PhotoLibraryBanner } from '../components/story/PhotoLibraryBanner';
import { StoryActionBar } from '../components/story/StoryActionBar';
import { StoryFrame } from '../components/story/StoryFrame';
import { useDependencies } from '../contexts/DependenciesContext';
import { findById } from '../domain/records';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFileStatus } from '../hooks/useFileStatus';
import { useJournal } from '../hooks/useJournal';
import { usePhotoLibrary } from '../hooks/usePhotoLibrary';
import { useStoryDeletion } from '../hooks/useStoryDeletion';
import { getMediaFilePath } from '../services/mediaFiles';
import { deleteStoryPoster, POSTER_MIME_TYPE } from '../services/storyPosters';
import type { StoryPoster } from '../types/entities';
import type { ScreenProps } from '../types/navigation';

export function PosterDetailScreen({ route }: ScreenProps<'PosterDetail'>): ReactNode {
  const poster = findById(useJournal().storyPosters, route.params.posterId);
  // The record is absent between its deletion and the end of the closing transition.
  return poster ? <PosterDetail poster={poster} /> : <Screen exitButton="back" />;
}

function PosterDetail({ poster }: { poster: StoryPoster }): ReactNode {
  const dependencies = useDependencies();
  const path = getMediaFilePath(dependencies, poster.fileUri);
  const fileStatus = useFileStatus(path);
  const photoLibrary = usePhotoLibrary(poster.fileUri);
  const requestDeletion = useStoryDeletion('poster', () => deleteStoryPoster(dependencies, poster));
  const [sharePoster] = useAsyncAction('Couldn’t share this poster', () =>
    dependencies.sharing.shareFile(path, POSTER_MIME_TYPE),
  );

  if (fileStatus === 'missing') {
    return (
      <Screen title="Story poster" exitButton="back">
        <ScrollContent>
          <EmptyState
            icons={['image', 'help', 'images']}
            title="This poster’s picture is missing"
            message={`You can make “${poster.title}” again from its moment or person.`}
          >
            <Button variant="danger" label="Delete poster" onPress={requestDeletion} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title="Story poster"
      exitButton="back"
      trailing={<IconButton icon="trash-outline" label="Delete poster" onPress={requestDeletion} />}
    >
      <ScrollContent>
        <PhotoLibraryBanner outcome={photoLibrary.outcome} />
        <StoryFrame
          renderContent={() => (
            <View accessible role="img" aria-label={poster.title} style={styles.fill}>
              <MediaImage mediaPath={poster.fileUri} style={styles.fill} />
            </View>
          )}
        />
      </ScrollContent>
      <StoryActionBar photoLibrary={photoLibrary} onShare={sharePoster} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
