import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { STORY_SIZE } from '../../constants/storyFormat';
import type { PosterContent } from '../../domain/poster/posterContent';
import type { TextBox } from '../../domain/textFitting';
import type { PosterTheme } from '../../theme/posterThemes';
import { CanvasText } from '../story/CanvasText';
import { CaptureCanvas } from '../story/CaptureCanvas';
import { MomentPosterDetails } from './MomentPosterDetails';
import { PosterCollage, type PosterPhotos } from './PosterCollage';
import { PosterEmblem } from './PosterEmblem';
import { PosterMonthGrid } from './PosterMonthGrid';
import { PosterStatistics } from './PosterStatistics';

const OVERLINE_BOX: TextBox = { width: 480, height: 22, minFontSize: 12, maxFontSize: 16 };
const TITLE_BOX: TextBox = { width: 468, height: 120, minFontSize: 22, maxFontSize: 64 };
const SUBTITLE_BOX: TextBox = { width: 468, height: 70, minFontSize: 18, maxFontSize: 30 };
const WORDMARK_BOX: TextBox = { width: 200, height: 28, minFontSize: 21, maxFontSize: 21 };

/** With every text box at its full height, the sections still fit the canvas. */
const ARTWORK_SIZE = 490;
const ARTWORK_SIZE_WITH_NOTE = 390;

interface PosterCanvasProps {
  ref: Ref<View>;
  content: PosterContent;
  posterPhotos: PosterPhotos;
  theme: PosterTheme;
  displayWidth: number;
}

export function PosterCanvas({ ref, content, posterPhotos, theme, displayWidth }: PosterCanvasProps): ReactNode {
  const artworkSize = content.kind === 'moment' && content.note ? ARTWORK_SIZE_WITH_NOTE : ARTWORK_SIZE;

  function renderArtwork(): ReactNode {
    if (posterPhotos.photos.length > 0) {
      return <PosterCollage {...posterPhotos} size={artworkSize} />;
    }
    return content.kind === 'moment' ? (
      <PosterEmblem momentType={content.momentType} theme={theme} size={artworkSize} />
    ) : (
      <PosterMonthGrid months={content.months} theme={theme} />
    );
  }

  return (
    <CaptureCanvas ref={ref} pixelSize={STORY_SIZE} displayWidth={displayWidth}>
      <LinearGradient colors={theme.gradient} start={{ x: 0.3, y: 0 }} end={{ x: 0.7, y: 1 }} style={styles.poster}>
        <View style={styles.sections}>
          <View style={styles.heading}>
            <CanvasText
              text={content.overline}
              box={OVERLINE_BOX}
              font="semibold"
              color={theme.accent}
              style={styles.overline}
            />
            <CanvasText text={content.title} box={TITLE_BOX} font="serif" color={theme.text} />
            {content.subtitle !== undefined && (
              <CanvasText text={content.subtitle} box={SUBTITLE_BOX} font="serif" color={theme.text} />
            )}
          </View>
          {renderArtwork()}
          {content.kind === 'moment' ? (
            <MomentPosterDetails content={content} theme={theme} />
          ) : (
            <PosterStatistics statistics={content.statistics} theme={theme} />
          )}
        </View>
        <CanvasText text="Fondly" box={WORDMARK_BOX} font="serif" color={theme.accent} />
      </LinearGradient>
    </CaptureCanvas>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', paddingTop: 44, paddingBottom: 48 },
  sections: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 24 },
  heading: { alignSelf: 'stretch', alignItems: 'center' },
  overline: { marginBottom: 4, letterSpacing: 3.5, textTransform: 'uppercase' },
});
