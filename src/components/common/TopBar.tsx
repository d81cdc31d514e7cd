import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export const TOP_BAR_HEIGHT = 56;

/** Upper bound of the system text scale in the header. Above it, "Cancel" is wider than its side and wraps. */
export const HEADER_FONT_SCALE = 1.15;

interface TopBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Gives the title the space that is otherwise reserved for "Cancel". */
  hasNarrowSides?: boolean;
}

export function TopBar({ title, leading, trailing, hasNarrowSides }: TopBarProps): ReactNode {
  const sideStyle = [styles.side, hasNarrowSides && styles.narrowSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>{leading}</View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 82, flexDirection: 'row', alignItems: 'center' },
  narrowSide: { flexBasis: 58 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginHorizontal: 2, fontSize: 17 },
});
