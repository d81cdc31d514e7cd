import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { MomentType, Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { PhotoThumbnail } from '../common/PhotoThumbnail';
import { Touchable } from '../common/Touchable';
import { MomentTypeBadge } from './MomentTypeBadge';

/** Below this window width, in units of the text size, two badges side by side would crowd out the title. */
const MIN_WIDTH_FOR_TWO_BADGES = 360;
const MAX_BADGE_COUNT = 4;

interface DatedRowProps {
  /** What a screen reader says for the whole row. It must spell out the date. */
  label: string;
  /** The weekday or month above the day of the month. */
  dateCaption: string;
  dayOfMonth: number;
  /** Shown below the day, in a list that mixes years. */
  year?: number;
  isToday?: boolean;
  types: readonly MomentType[];
  title: ReactNode;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  photo?: Photo;
  onPress: () => void;
}

/** The row for a day on the Timeline and for a moment in any other list. */
export function DatedRow(props: DatedRowProps): ReactNode {
  const { label, dateCaption, dayOfMonth, year, isToday, types, title, subtitle, subtitleLineCount, photo, onPress } =
    props;
  const { width, fontScale } = useWindowDimensions();
  const fullSizeBadgeCount = width / fontScale >= MIN_WIDTH_FOR_TWO_BADGES ? 2 : 1;
  const hasSmallBadges = types.length > fullSizeBadgeCount;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <View aria-hidden style={styles.date}>
        <AppText
          variant={isToday ? 'captionStrong' : 'caption'}
          color={isToday ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {dateCaption}
        </AppText>
        <AppText variant="heading" color={isToday ? 'accent' : 'text'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {dayOfMonth}
        </AppText>
        {year !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {year}
          </AppText>
        )}
      </View>
      <View style={[styles.badges, hasSmallBadges && styles.smallBadges]}>
        {types.slice(0, MAX_BADGE_COUNT).map((type, index) => (
          <MomentTypeBadge key={index} type={type} size={hasSmallBadges ? 21 : 32} />
        ))}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color="textMuted" numberOfLines={subtitleLineCount ?? 1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {photo && <PhotoThumbnail photo={photo} style={styles.thumbnail} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  date: { minWidth: 36, alignItems: 'center' },
  badges: { flexDirection: 'row', gap: SPACING.xs },
  smallBadges: { width: 44, flexWrap: 'wrap', gap: 2 },
  texts: { flex: 1 },
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.small },
});
