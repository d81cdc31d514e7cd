import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { CenteredMessage } from './CenteredMessage';
import { FadeInView } from './FadeInView';
import { FannedCards, type FannedIcons } from './FannedCards';

interface EmptyStateProps {
  icons: FannedIcons;
  title: string;
  message: string;
  /** The main button first, then any secondary content. */
  children?: ReactNode;
}

/** The illustration, sentence and action of an empty or error state. */
export function EmptyState({ icons, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <FadeInView style={styles.emptyState}>
      <FannedCards icons={icons} />
      <CenteredMessage title={title} titleVariant="title" message={message} style={styles.texts} />
      <View style={styles.actions}>{children}</View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.sm },
});
