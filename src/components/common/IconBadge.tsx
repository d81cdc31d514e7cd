import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorPair } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  /** Defaults to the accent colour on its tint. */
  colorPair?: ColorPair;
}

export function IconBadge({ icon, size = 36, colorPair }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colorPair?.tint ?? colors.accentTint;
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.29, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={colorPair?.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
