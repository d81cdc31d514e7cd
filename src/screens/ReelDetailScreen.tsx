import { useState, type ReactNode } from 'react';

import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { MissingReelState } from '../components/reel/MissingReelState';
import { ReelPlayer } from '../components/reel/ReelPlayer';
import { ReelProgress } from '../components/reel/ReelProgress';
import { PhotoLibraryBanner } from '../components/story/PhotoLibraryBanner';
import { SkippedPhotosBanner } from '../components/story/SkippedPhotosBanner';
import { StoryActionBar } from '../components/story/StoryActionBar';
import { MIN_REEL_PHOTO_COUNT } from '../constants/limits';
import { useDependencies } from '../contexts/DependenciesContext';
import { useLocale } from '../contexts/LocaleContext';
import { findById } from '../domain/records';
import { findCoverPhoto } from '../domain/reel/reelScopes';
import { countVideoPhotos, formatReelLength, getReelTitle } from '../domain/reel/reelWording';
import { getCalendarDate } from '../domain/time/timestamps';
import { joinDetails } from '../domain/wording';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFileStatus } from '../hooks/useFileStatus';
import { useJournal } from '../hooks/useJournal';
import { usePhotoLibrary } from '../hooks/usePhotoLibrary';
import { useReelRenderer } from '../hooks/useReelRenderer';
import { useStoryDeletion } from '../hooks/useStoryDeletion';
import { getMediaFilePath } from '../services/mediaFiles';
import { deleteReel, rebuildReel, REEL_MIME_TYPE } from '../services/reels';
import type { Reel } from '../types/entities';
import type { ScreenProps } from '../types/navigation';

export function ReelDetailScreen({ route }: ScreenProps<'ReelDetail'>): ReactNode {
  const reel = findById(useJournal().reels, route.params.reelId);
  // The record is absent between its deletion and the end of the closing transition.
  return reel ? <ReelDetail reel={reel} /> : <Screen exitButton="back" />;
}

function ReelDetail({ reel }: { reel: Reel }): ReactNode {
  const dependencies = useDependencies();
  const { months, people } = useJournal();
  const { formatDate } = useLocale();
  const title = getReelTitle(reel, people);
  const path = getMediaFilePath(dependencies, reel.fileUri);
  const fileStatus = useFileStatus(path);
  const photoLibrary = usePhotoLibrary(reel.fileUri);
  const { progress, overlay, overlayRef, runRender, cancelRender } = useReelRenderer();
  const [skippedCount, setSkippedCount] = useState(0);
  const requestDeletion = useStoryDeletion('reel', () => deleteReel(dependencies, reel));

  const [shareReel] = useAsyncAction('Couldn’t share this reel', () =>
    dependencies.sharing.shareFile(path, REEL_MIME_TYPE),
  );

  const [startRebuild] = useAsyncAction('Couldn’t rebuild this reel', async () => {
    const rebuiltReel = await runRender((options) => rebuildReel(dependencies, reel, options));
    setSkippedCount(countVideoPhotos(reel) - countVideoPhotos(rebuiltReel ?? reel));
  });

  if (progress !== undefined) {
    return (
      <Screen title={title} exitButton="back">
        <ReelProgress
          progress={progress}
          coverPhoto={findCoverPhoto(months, reel)}
          overlay={overlay}
          overlayRef={overlayRef}
          onCancel={cancelRender}
        />
      </Screen>
    );
  }

  const creationText = `Made ${formatDate(getCalendarDate(reel.createdAt), 'monthDay')}`;
  const details = joinDetails(formatReelLength(countVideoPhotos(reel)), creationText);
  return (
    <Screen
      title={title}
      exitButton="back"
      trailing={<IconButton icon="trash-outline" label="Delete reel" onPress={requestDeletion} />}
    >
      {fileStatus === 'missing' && (
        <MissingReelState
          canRebuild={reel.photoIds.length >= MIN_REEL_PHOTO_COUNT}
          onRebuild={startRebuild}
          onDelete={requestDeletion}
        />
      )}
      {fileStatus === 'present' && (
        <>
          <ScrollContent>
            <PhotoLibraryBanner outcome={photoLibrary.outcome} />
            <SkippedPhotosBanner skippedCount={skippedCount} />
            <ReelPlayer path={path} title={title} details={details} />
          </ScrollContent>
          <StoryActionBar photoLibrary={photoLibrary} onShare={shareReel} />
        </>
      )}
    </Screen>
  );
}
