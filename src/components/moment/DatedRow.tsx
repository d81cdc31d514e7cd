import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { MomentType, Photo } from '../../types/entities';
import { AppText } from '../common/AppText';
import { PhotoThumbnail } from '../common/PhotoThumbnail';
import { Touchable } from '../common/Touchable';
import { MomentTypeBadges } from './MomentTypeBadges';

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
  /** A string is spoken after `label`. Any other subtitle must be part of `label`. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  photo?: Photo;
  onPress: () => void;
}

/** The row for a day on the Timeline and for a moment in any other list. */
export function DatedRow(props: DatedRowProps): ReactNode {
  const { label, dateCaption, dayOfMonth, year, isToday, types, title, subtitle, subtitleLineCount, photo, onPress } =
    props;
  const isLargeText = useIsLargeText();

  const hint = typeof subtitle === 'string' ? subtitle : undefined;
  const thumbnail = photo && <PhotoThumbnail photo={photo} style={styles.thumbnail} />;
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.wrappingRow]}
    >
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
      <MomentTypeBadges types={types} />
      {isLargeText && thumbnail}
      <View style={isLargeText ? styles.fullWidthTexts : styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            aria-hidden={hint !== undefined}
            variant="label"
            color="textMuted"
            numberOfLines={subtitleLineCount ?? 1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {!isLargeText && thumbnail}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 10 },
  date: { minWidth: 36, alignItems: 'center' },

  texts: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xs },
  fullWidthTexts: { width: '100%' },
  thumbnail: { width: 44, height: 44, marginLeft: 'auto', borderRadius: RADIUS.small },
});
