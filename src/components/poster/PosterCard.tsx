import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STORY_ASPECT_RATIO } from '../../constants/storyFormat';
import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import type { StoryPoster } from '../../types/entities';
import { MediaImage } from '../common/MediaImage';
import { Touchable } from '../common/Touchable';

interface PosterCardProps {
  poster: StoryPoster;
  onPress: () => void;
}

export function PosterCard({ poster, onPress }: PosterCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={`Story poster: ${poster.title}`} onPress={onPress}>
      <MediaImage hasFade mediaPath={poster.fileUri} style={[styles.image, { backgroundColor: colors.border }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: STORY_ASPECT_RATIO, borderRadius: RADIUS.card },
});
