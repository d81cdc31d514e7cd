import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/layout';

/** One line of controls that scrolls horizontally. It extends over its parent's gutters to the screen's edges. */
export function ScrollingRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
