import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsAppLocked } from '../../contexts/AppLockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';
import { HeaderTextButton } from './HeaderTextButton';
import { TopBar } from './TopBar';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** With it, "Done" confirms and "Cancel" closes. Without it, "Done" closes. */
  onConfirm?: () => void;
  /** Fills the screen's height, as a list needs. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Open while mounted. It adds no horizontal padding around `children`. */
export function BottomSheet({ title, onClose, onConfirm, isFullHeight, children }: BottomSheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // On Android the sheet is its own window, which can draw a frame before the lock screen does.
  const isAppLocked = useIsAppLocked();
  const isMotionReduced = useReducedMotion();
  const sizeStyle = isFullHeight ? styles.fullHeight : { paddingBottom: insets.bottom + SPACING.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isAppLocked}
        style={[styles.fullHeight, isAppLocked && styles.hidden, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[!isFullHeight && styles.fullHeight, { minHeight: insets.top + SPACING.xl }]}
        />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, sizeStyle, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <TopBar
            title={title}
            leading={onConfirm && <HeaderTextButton label="Cancel" onPress={onClose} />}
            trailing={<HeaderTextButton label="Done" onPress={onConfirm ?? onClose} />}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flex: 1 },
  hidden: { opacity: 0 },
  sheet: { flexShrink: 1, borderTopWidth: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
