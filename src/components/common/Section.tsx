import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface SectionProps {
  title: string;
  /** Shown below the children when they are a form field. */
  error?: string;
  children: ReactNode;
}

/** A small title above a group of rows or a form field. */
export function Section({ title, error, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="labelStrong" color="textMuted">
        {title}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
