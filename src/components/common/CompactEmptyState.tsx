import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { CenteredMessage } from './CenteredMessage';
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
      <CenteredMessage title={title} titleVariant="heading" message={message} style={styles.texts} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  texts: { width: '100%', maxWidth: 330, gap: SPACING.xs },
});
