import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { EMPTY_BIRTHDAY_PARTS, joinBirthday, type BirthdayParts } from '../../domain/person/birthdays';
import { RADIUS, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { Button } from '../common/Button';
import { ChoiceChips } from '../common/ChoiceChips';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

const MONTHS = Array.from({ length: 12 }, (_, monthIndex) => String(monthIndex + 1));

interface BirthdayFieldProps {
  value: BirthdayParts;
  error: string | undefined;
  onChange: (value: BirthdayParts) => void;
}

/** Three separate parts, because neither platform's date picker can leave the year out. */
export function BirthdayField({ value, error, onChange }: BirthdayFieldProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const [areMonthsShown, setAreMonthsShown] = useState(false);
  const monthOptions = MONTHS.map((month) => ({
    value: month,
    label: locale.formatDateWithoutYear(`2000-${month.padStart(2, '0')}-01`, 'longMonth'),
  }));
  const monthName = monthOptions.find((option) => option.value === value.month)?.label;

  /** The parts wrap onto more lines when large text needs more than their `baseWidth`. */
  function getFrameStyle(baseWidth: number): TextStyle {
    const borderColor = error ? colors.danger : colors.border;
    return { ...styles.frame, width: baseWidth * fontScale, backgroundColor: colors.surface, borderColor };
  }

  function toggleMonths(): void {
    Keyboard.dismiss();
    setAreMonthsShown(!areMonthsShown);
  }

  function selectMonth(month: string): void {
    setAreMonthsShown(false);
    onChange({ ...value, month });
  }

  return (
    <Section title="Birthday (the year is optional)">
      <View style={styles.parts}>
        <AppTextInput
          label="Birthday day"
          placeholder="Day"
          inputMode="numeric"
          value={value.day}
          onChangeText={(day) => onChange({ ...value, day: day.trim() })}
          style={getFrameStyle(56)}
        />
        <Touchable
          label={`Birthday month, ${monthName ?? 'not set'}`}
          aria-expanded={areMonthsShown}
          onPress={toggleMonths}
          style={[getFrameStyle(130), styles.monthButton]}
        >
          <AppText color={monthName ? 'text' : 'textMuted'}>{monthName ?? 'Month'}</AppText>
          <Icon name={areMonthsShown ? 'chevron-up' : 'chevron-down'} size={16} color={colors.textMuted} />
        </Touchable>
        <AppTextInput
          label="Birthday year"
          placeholder="Year"
          inputMode="numeric"
          value={value.year}
          onChangeText={(year) => onChange({ ...value, year: year.trim() })}
          style={getFrameStyle(68)}
        />
      </View>
      <FieldError message={error} />
      {areMonthsShown && (
        <ChoiceChips label="Month" options={monthOptions} value={value.month} onChange={selectMonth} />
      )}
      {joinBirthday(value) !== undefined && (
        <Button
          variant="text"
          isCompact
          label="Remove birthday"
          onPress={() => onChange(EMPTY_BIRTHDAY_PARTS)}
          style={styles.removeButton}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  frame: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  monthButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
