import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import type { ToastContent } from '../../contexts/ToastContext';
import { RADIUS, SHADOWS, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** Clears the hub bar and the round "+" above it. */
const BOTTOM_OFFSET = 156;

export function Toast({ message, actionLabel, onAction }: ToastContent): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <FadeInView style={[styles.toast, { backgroundColor: colors.accentTint, borderColor: colors.accentSoft }]}>
        <Icon name="checkmark-circle" size={20} color={colors.accent} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        <Button variant="text" isCompact label={actionLabel} onPress={onAction} />
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.raised,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
