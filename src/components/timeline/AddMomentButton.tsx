import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS, SHADOWS, SPACING } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const ADD_BUTTON_SIZE = 60;

/** The round "+" that floats over the bottom right corner of its parent. */
export function AddMomentButton({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label="New moment" onPress={onPress} style={[styles.button, { backgroundColor: colors.accent }]}>
      <Icon name="add" size={30} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.raised,
  },
});
