import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText } from './AppText';

interface ListHeadingProps {
  title: string;
  /** Muted text directly after the title. */
  detail?: string;
  trailing?: ReactNode;
}

/** The large heading above a card, such as "Coming up" or a week. */
export function ListHeading({ title, detail, trailing }: ListHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.heading, isLargeText && styles.padded]}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="label" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  padded: { paddingVertical: SPACING.sm },
  texts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
