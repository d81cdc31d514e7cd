import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout';

/** Distance kept between the caret and the keyboard. It exceeds the height of an `ActionBar`. */
const CARET_CLEARANCE = 110;

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen's scrolling body. It spaces its children and keeps the caret above the keyboard. */
export function ScrollContent({ ref, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
