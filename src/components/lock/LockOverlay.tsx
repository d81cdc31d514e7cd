import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../../contexts/ThemeContext';

/** Shows `children` above every screen and modal, and confines touches and screen readers to them. */
export function LockOverlay({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();

  if (Platform.OS === 'ios') {
    // A `Modal` is not presented while another modal is open. This view stays the window's front subview.
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <>
      {/* A `Modal` is a separate window, which can draw its first frame after the activity does. */}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label="App lock"
        onRequestClose={() => BackHandler.exitApp()}
      >
        {children}
      </Modal>
    </>
  );
}
