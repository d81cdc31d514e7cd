import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { countDaysBetween, getDayOfMonth } from '../../domain/time/calendar';
import { getCalendarDate, getClockTime } from '../../domain/time/timestamps';
import { formatDayOffset, joinDetails } from '../../domain/wording';
import { RADIUS, SHADOWS, SPACING } from '../../theme/layout';
import type { Plan } from '../../types/entities';
import { AppText } from '../common/AppText';

/** A longer title takes the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 50;

/** The plan's date as a calendar page, above its title and time. */
export function PlanHeader({ plan }: { plan: Plan }): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const date = getCalendarDate(plan.startAt);
  const timeText = joinDetails(
    locale.formatTime(getClockTime(plan.startAt)),
    formatDayOffset(countDaysBetween(today, date)),
  );
  return (
    <View style={styles.header}>
      <View aria-hidden style={[styles.page, { backgroundColor: colors.surface }]}>
        <View style={[styles.month, { backgroundColor: colors.accent }]}>
          <AppText variant="labelStrong" color="onAccent" isCentered allowFontScaling={false}>
            {locale.formatDateWithoutYear(date, 'month')}
          </AppText>
        </View>
        <AppText variant="title" isCentered allowFontScaling={false} style={styles.day}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <AppText role="heading" variant={plan.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} isCentered>
        {plan.title}
      </AppText>
      <View>
        <AppText variant="bodyStrong" isCentered>
          {locale.formatDate(date, 'long')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {timeText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  page: {
    width: 84,
    alignSelf: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
  month: { paddingVertical: SPACING.xs, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  day: { fontSize: 36, lineHeight: 58 },
});
