import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SwitchRow } from '../components/common/SwitchRow';
import { YearChips } from '../components/common/YearChips';
import { PosterCanvas } from '../components/poster/PosterCanvas';
import { PosterPhotoPicker } from '../components/poster/PosterPhotoPicker';
import { PosterThemePicker } from '../components/poster/PosterThemePicker';
import { PhotoLibraryBanner } from '../components/story/PhotoLibraryBanner';
import { SkippedPhotosBanner } from '../components/story/SkippedPhotosBanner';
import { StoryActionBar } from '../components/story/StoryActionBar';
import { StoryFrame } from '../components/story/StoryFrame';
import { usePosterCapture } from '../hooks/usePosterCapture';
import { usePosterPhotos } from '../hooks/usePosterPhotos';
import { usePosterSubject } from '../hooks/usePosterSubject';
import { SPACING } from '../theme/layout';
import { POSTER_THEMES } from '../theme/posterThemes';
import type { ScreenProps } from '../types/navigation';

const SCREEN_TITLE = 'Story poster';

export function PosterCreateScreen({ navigation, route }: ScreenProps<'PosterCreate'>): ReactNode {
  const subject = usePosterSubject(route.params);
  const { content, selection } = subject;
  const [theme, setTheme] = useState(POSTER_THEMES[0]);
  const posterPhotos = usePosterPhotos(selection.selectedPhotos.map(({ photo }) => photo));
  const { posterRef, isSaved, isSaving, isSharing, photoLibrary, savePoster, sharePoster } = usePosterCapture(
    JSON.stringify([content, theme.name, posterPhotos.photos]),
  );

  if (!content) {
    return (
      <Screen title={SCREEN_TITLE} exitButton="close">
        <ScrollContent>
          <EmptyState
            icons={['cafe', 'image', 'airplane']}
            title="No moments together yet"
            message="Log one, and your year together becomes a poster."
          >
            <Button label="Log a moment" onPress={() => navigation.replace('MomentEdit', route.params)} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const canvasProps = { content, posterPhotos, theme };
  return (
    <Screen title={SCREEN_TITLE} exitButton="close">
      <ScrollContent>
        <PhotoLibraryBanner outcome={photoLibrary.outcome} isNewlySaved={isSaved} />
        <SkippedPhotosBanner skippedCount={posterPhotos.skippedCount} />
        {subject.years.length > 1 && (
          <YearChips years={subject.years} selectedYear={subject.year} onChange={subject.setYear} />
        )}
        <StoryFrame renderContent={(width) => <PosterCanvas {...canvasProps} ref={posterRef} displayWidth={width} />} />
        <View style={styles.options}>
          <PosterThemePicker selectedTheme={theme} onChange={setTheme} />
          {selection.references.length > 0 && <PosterPhotoPicker selection={selection} />}
        </View>
        {subject.hasNote && (
          <RowGroup>
            <SwitchRow title="Show my note" value={subject.isNoteShown} onChange={subject.setIsNoteShown} />
          </RowGroup>
        )}
      </ScrollContent>
      <StoryActionBar
        onSave={isSaved ? undefined : () => savePoster(content.recordTitle)}
        isSaving={isSaving}
        photoLibrary={photoLibrary}
        onShare={sharePoster}
        isDisabled={!posterPhotos.isReady || isSharing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    rowGap: SPACING.sm,
  },
});
