import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { STORY_ASPECT_RATIO } from '../../constants/storyFormat';
import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SHADOWS } from '../../theme/layout';
import { FadeInView } from '../common/FadeInView';

const MIN_HEIGHT = 240;

interface StoryFrameProps {
  renderContent: (width: number) => ReactNode;
}

/** The largest 9:16 card that fits the space that its siblings leave. */
export function StoryFrame({ renderContent }: StoryFrameProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(MIN_HEIGHT * STORY_ASPECT_RATIO);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.floor(Math.min(layout.width, layout.height * STORY_ASPECT_RATIO)));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <FadeInView style={[styles.card, { width, height: width / STORY_ASPECT_RATIO, backgroundColor: colors.border }]}>
        <View style={styles.content}>{renderContent(width)}</View>
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the card's size does not feed back into the measured area.
  card: { position: 'absolute', borderRadius: RADIUS.card, boxShadow: SHADOWS.raised },
  content: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
