import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme/layout';

/** A screen's main buttons, side by side at the bottom. It moves up with the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const buttons = Children.toArray(children).filter(isValidElement);
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, colorStyle, { paddingBottom: insets.bottom + SPACING.md }]}>
        <View style={styles.row}>
          {buttons.map((button) => (
            <View key={button.key} style={styles.slot}>
              {button}
            </View>
          ))}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, borderTopWidth: 1 },
  // Must have no padding: Yoga resolves a slot's percentage limits against the parent of this row.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  slot: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
