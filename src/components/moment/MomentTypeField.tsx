import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MOMENT_TYPE_LABELS } from '../../domain/moment/momentWording';
import { MOMENT_TYPE_ICONS } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/layout';
import { MOMENT_TYPES, type MomentType } from '../../types/entities';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { SelectionScale } from '../common/SelectionScale';
import { Touchable } from '../common/Touchable';

const FIRST_LINE_OPTION_COUNT = 3;
/** Keeps the two longest labels on one line at 320 pt. */
const MAX_LABEL_FONT_SCALE = 1.6;

interface MomentTypeFieldProps {
  value: MomentType | undefined;
  error: string | undefined;
  onChange: (type: MomentType) => void;
}

export function MomentTypeField({ value, error, onChange }: MomentTypeFieldProps): ReactNode {
  const { colors, momentColors } = useTheme();
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label="Kind of moment" style={styles.options}>
        {MOMENT_TYPES.map((type, typeIndex) => {
          const isSelected = type === value;
          const { foreground, tint } = momentColors[type];
          const colorStyle = isSelected
            ? { backgroundColor: tint, borderColor: foreground }
            : { backgroundColor: colors.surface, borderColor: colors.border };
          return (
            <Touchable
              key={type}
              role="radio"
              label={MOMENT_TYPE_LABELS[type]}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.option, typeIndex < FIRST_LINE_OPTION_COUNT && styles.firstLineOption, colorStyle]}
            >
              <SelectionScale isSelected={isSelected} selectedScale={1.18}>
                <Icon name={MOMENT_TYPE_ICONS[type]} size={22} color={foreground} />
              </SelectionScale>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={isSelected && { color: foreground }}
              >
                {MOMENT_TYPE_LABELS[type]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    minWidth: '16%',
  },
  firstLineOption: { minWidth: '30%' },
});
