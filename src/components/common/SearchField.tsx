import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="search-outline" color={colors.textMuted} />
      <AppTextInput
        placeholder={inputProps.label}
        autoCorrect={false}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <Touchable label="Clear search" onPress={() => inputProps.onChangeText('')} style={styles.clearButton}>
          <Icon name="close-circle" size={18} color={colors.textMuted} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: { flex: 1, minHeight: 46 },
  clearButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
