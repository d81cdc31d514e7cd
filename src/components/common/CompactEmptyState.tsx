import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface CompactEmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Shorter than an `EmptyState`, so that it stays in view above the keyboard. */
export function CompactEmptyState({ icon, title, message, children }: CompactEmptyStateProps): ReactNode {
  return (
    <View style={styles.emptyState}>
      <IconBadge icon={icon} size={56} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  texts: { width: '100%', maxWidth: 330, gap: SPACING.xs },
});
