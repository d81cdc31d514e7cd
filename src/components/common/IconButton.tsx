import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws a white icon on a dark disc, which stays legible over any photo. */
  isOverMedia?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isOverMedia, isDisabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <View style={[styles.disc, isOverMedia && { backgroundColor: colors.scrim }]}>
        <Icon name={icon} size={isOverMedia ? 20 : 24} color={isOverMedia ? colors.onMedia : colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
