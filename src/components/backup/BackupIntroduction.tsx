import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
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
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.md },
});
