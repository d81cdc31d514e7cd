import type { ReactNode } from 'react';

import { HeaderTextButton } from '../components/common/HeaderTextButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { ReelForm } from '../components/reel/ReelForm';
import { ReelPlayer } from '../components/reel/ReelPlayer';
import { ReelProgress } from '../components/reel/ReelProgress';
import { PhotoLibraryBanner } from '../components/story/PhotoLibraryBanner';
import { SkippedPhotosBanner } from '../components/story/SkippedPhotosBanner';
import { StoryActionBar } from '../components/story/StoryActionBar';
import { useDependencies } from '../contexts/DependenciesContext';
import { formatReelLength } from '../domain/reel/reelWording';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useReelForm } from '../hooks/useReelForm';
import { useReelPreview } from '../hooks/useReelPreview';
import { useReelRenderer } from '../hooks/useReelRenderer';
import { renderReel } from '../services/reelRendering';
import type { ScreenProps } from '../types/navigation';

export function ReelCreateScreen({ navigation, route }: ScreenProps<'ReelCreate'>): ReactNode {
  const dependencies = useDependencies();
  const { form, content, hasChanges } = useReelForm(route.params);
  const { progress, overlay, overlayRef, runRender, cancelRender } = useReelRenderer();
  const preview = useReelPreview(form.scope);
  const { renderedReel, setRenderedReel, isSaved, isSaving, photoLibrary } = preview;
  useDiscardGuard(!isSaved && (hasChanges || progress !== undefined || renderedReel !== undefined));

  const [renderPreview] = useAsyncAction('Couldn’t make this reel', async () => {
    setRenderedReel(await runRender((options) => renderReel(dependencies, content, options)));
  });

  if (renderedReel) {
    const headerButton = isSaved ? (
      <HeaderTextButton label="Done" onPress={navigation.goBack} />
    ) : (
      !isSaving && <HeaderTextButton label="Edit" onPress={() => setRenderedReel(undefined)} />
    );
    const photoCount = renderedReel.photoIds.length;
    return (
      <Screen title="Your reel" exitButton="close" trailing={headerButton}>
        <ScrollContent>
          <PhotoLibraryBanner outcome={photoLibrary.outcome} isNewlySaved={isSaved} />
          <SkippedPhotosBanner skippedCount={content.photos.length - photoCount} />
          <ReelPlayer path={renderedReel.path} title={renderedReel.title} details={formatReelLength(photoCount)} />
        </ScrollContent>
        <StoryActionBar
          onSave={isSaved ? undefined : () => preview.savePreview(renderedReel)}
          isSaving={isSaving}
          photoLibrary={photoLibrary}
          onShare={() => preview.sharePreview(renderedReel)}
        />
      </Screen>
    );
  }

  return (
    <Screen title="New reel" exitButton="close">
      {progress === undefined ? (
        <ReelForm form={form} onSubmit={renderPreview} />
      ) : (
        <ReelProgress
          progress={progress}
          coverPhoto={content.photos[0]?.photo}
          overlay={overlay}
          overlayRef={overlayRef}
          onCancel={cancelRender}
        />
      )}
    </Screen>
  );
}
