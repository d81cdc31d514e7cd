import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { formatReelLength } from '../../domain/reel/reelWording';
import { RADIUS, SPACING } from '../../theme/layout';
import { POSTER_THEMES, REEL_COLORS } from '../../theme/posterThemes';
import { COMPACT_FONT_SCALE, FONT_FAMILIES } from '../../theme/typography';
import type { Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MediaImage } from '../common/MediaImage';
import { Touchable } from '../common/Touchable';

interface ReelCardProps {
  title: string;
  photoCount: number;
  /** `undefined` when every photo of the reel has been deleted. */
  coverPhoto: Photo | undefined;
  onPress: () => void;
}

export function ReelCard({ title, photoCount, coverPhoto, onPress }: ReelCardProps): ReactNode {
  const { colors } = useTheme();
  const lengthText = formatReelLength(photoCount);
  const fallbackCover = <LinearGradient colors={POSTER_THEMES[0].gradient} style={StyleSheet.absoluteFill} />;
  return (
    <Touchable
      label={`${title}, ${lengthText}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.border }]}
    >
      {coverPhoto ? (
        <MediaImage hasFade mediaPath={coverPhoto.localUri} fallback={fallbackCover} style={StyleSheet.absoluteFill} />
      ) : (
        fallbackCover
      )}
      <View style={[styles.playBadge, { backgroundColor: colors.scrim }]}>
        <Icon name="play" size={16} color={colors.onMedia} />
      </View>
      <LinearGradient colors={REEL_COLORS.scrim} style={styles.caption}>
        <AppText color="onMedia" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="captionStrong" color="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {lengthText}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 0.62, justifyContent: 'flex-end', borderRadius: RADIUS.card, overflow: 'hidden' },
  playBadge: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: RADIUS.round,
  },
  caption: { gap: 2, padding: SPACING.md, paddingTop: 88 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 26 },
});
