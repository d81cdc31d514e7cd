import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the accent colour. */
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.accent} />;
}
