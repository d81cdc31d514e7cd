import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Section } from './Section';

interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  error?: string;
}

/** A framed input with its label above and its error below. */
export function TextField({ error, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border };
  return (
    <Section title={inputProps.label} error={error}>
      <AppTextInput {...inputProps} style={[styles.input, colorStyle]} />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.control, borderWidth: 1 },
});
