import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import type { YearReview } from '../../domain/review/yearReview';
import { getYear } from '../../domain/time/calendar';
import { RADIUS, SPACING } from '../../theme/layout';
import { POSTER_THEMES, PRINT_BORDER_COLOR, PRINT_SHADOW } from '../../theme/posterThemes';
import { COMPACT_FONT_SCALE, FONT_FAMILIES } from '../../theme/typography';
import type { Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { MediaImage } from '../common/MediaImage';

const [COVER_THEME] = POSTER_THEMES;

interface ReviewCoverProps {
  year: number;
  review: YearReview;
}

/** In the style of a story poster, so it looks the same in light and dark mode. */
export function ReviewCover({ year, review }: ReviewCoverProps): ReactNode {
  const { languageTag } = useLocale();
  const isCurrentYear = year === getYear(useToday());
  const statistics = [
    { count: review.momentCount, singular: 'moment', plural: 'moments' },
    { count: review.people.length, singular: 'person', plural: 'people' },
    { count: review.places.length, singular: 'place', plural: 'places' },
    { count: review.photoCount, singular: 'photo', plural: 'photos' },
  ].filter(({ count }) => count > 0);
  return (
    <LinearGradient colors={COVER_THEME.gradient} style={styles.cover}>
      <View accessible role="heading">
        <AppText variant="captionStrong" isCentered style={styles.overline}>
          {isCurrentYear ? 'My year so far' : 'My year'}
        </AppText>
        <AppText isCentered allowFontScaling={false} style={styles.year}>
          {year}
        </AppText>
      </View>
      {review.coverPhotos.length > 0 && <CoverPhotos photos={review.coverPhotos} />}
      <View style={styles.statistics}>
        {statistics.map(({ count, singular, plural }) => (
          <View key={singular} accessible style={styles.statistic}>
            <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
              {count.toLocaleString(languageTag)}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
              {count === 1 ? singular : plural}
            </AppText>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

function CoverPhotos({ photos }: { photos: readonly Photo[] }): ReactNode {
  return (
    <View aria-hidden style={styles.prints}>
      {photos.map((photo, photoIndex) => {
        const centerOffset = photoIndex - (photos.length - 1) / 2;
        const transform = [{ translateY: Math.abs(centerOffset) * 12 }, { rotate: `${centerOffset * 9}deg` }];
        return (
          <View key={photo.id} style={[styles.print, { transform, zIndex: centerOffset === 0 ? 1 : 0 }]}>
            <MediaImage hasFade mediaPath={photo.localUri} style={styles.image} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACING.md, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md, borderRadius: RADIUS.sheet },
  overline: { color: COVER_THEME.accent, letterSpacing: 2.5, textTransform: 'uppercase' },
  year: { color: COVER_THEME.text, fontFamily: FONT_FAMILIES.serif, fontSize: 60, lineHeight: 72 },
  text: { color: COVER_THEME.text },
  prints: { flexDirection: 'row', justifyContent: 'center', paddingBottom: SPACING.xl },
  print: {
    width: '36%',
    marginHorizontal: -SPACING.md,
    padding: 5,
    borderRadius: 4,
    backgroundColor: PRINT_BORDER_COLOR,
    boxShadow: PRINT_SHADOW,
  },
  image: { aspectRatio: 0.8 },
  statistics: { flexDirection: 'row' },
  statistic: { flexGrow: 1, alignItems: 'center' },
});
