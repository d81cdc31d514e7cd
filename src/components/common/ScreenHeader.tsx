import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type TextColor } from './AppText';

export const HEADER_HEIGHT = 56;

/** Upper bound of the system text scale in the header. Above it, "Cancel" is wider than its side and wraps. */
export const HEADER_FONT_SCALE = 1.15;

interface ScreenHeaderProps {
  title?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, titleColor, leading, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 82, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginHorizontal: 2, fontSize: 17 },
});
