import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { CenteredMessage } from '../common/CenteredMessage';
import { FannedCards, type FannedIcons } from '../common/FannedCards';

interface BackupIntroductionProps {
  icons: FannedIcons;
  title: string;
  message: string;
}

/** The illustration and heading at the top of a step, above its cards. */
export function BackupIntroduction({ icons, title, message }: BackupIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <FannedCards icons={icons} />
      <CenteredMessage title={title} titleVariant="heading" message={message} style={styles.texts} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  texts: { gap: SPACING.xs, marginTop: SPACING.md },
});
