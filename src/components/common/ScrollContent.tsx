import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout';
import { FormScrollView } from './FormScrollView';

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen's scrolling body. It spaces its children and keeps the caret above the keyboard. */
export function ScrollContent({ ref, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FormScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      // On iOS, neither a multiline input nor the number pad has a key that closes the keyboard.
      keyboardDismissMode="interactive"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
