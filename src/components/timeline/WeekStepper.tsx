import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { addCalendarDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from '../../domain/time/calendar';
import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { CalendarDate } from '../../types/time';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface WeekStepperProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** Names the week of `selectedDate`. Each button selects the same weekday of the adjacent week. */
export function WeekStepper({ selectedDate, onSelect }: WeekStepperProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const weekStart = getWeekStart(selectedDate, locale.weekStartsOn);

  const renderButton = (label: string, icon: IconName, dayCount: number): ReactNode => (
    <Touchable label={label} onPress={() => onSelect(addCalendarDays(selectedDate, dayCount))} style={styles.button}>
      <Icon name={icon} size={18} color={colors.textMuted} />
    </Touchable>
  );

  return (
    <View style={styles.stepper}>
      {renderButton('Previous week', 'chevron-back', -DAYS_PER_WEEK)}
      <View style={styles.range}>
        <AppText variant="labelStrong" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {locale.formatDateRange(weekStart, getWeekEnd(weekStart))}
        </AppText>
      </View>
      {renderButton('Next week', 'chevron-forward', DAYS_PER_WEEK)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The minimum width keeps the buttons still while the length of the range changes.
  range: { minWidth: 112, alignItems: 'center' },
});
