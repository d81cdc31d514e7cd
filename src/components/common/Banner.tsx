import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** Compact buttons. */
  children?: ReactNode;
}

/** An inline notice, such as a refused permission. */
export function Banner({ icon, title, message, isError, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <FadeInView style={[styles.banner, { backgroundColor: isError ? colors.dangerTint : colors.accentTint }]}>
      {!isLargeText && <Icon name={icon} size={22} color={isError ? colors.danger : colors.accent} />}
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="label" color="textMuted">
            {message}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
