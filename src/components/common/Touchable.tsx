import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '../../theme/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It shows a pressed state, and a `radio` or `checkbox` also plays a haptic. */
export function Touchable({ label, role = 'button', onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  function handlePress(): void {
    if (role === 'radio' || role === 'checkbox') {
      playSelectionHaptic();
    }
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, (pressed || pressableProps.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
