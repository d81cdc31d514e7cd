import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { MOMENT_TYPE_ICONS } from '../../theme/icons';
import type { MomentType } from '../../types/entities';
import { IconBadge } from '../common/IconBadge';

interface MomentTypeBadgeProps {
  type: MomentType;
  size?: number;
}

export function MomentTypeBadge({ type, size = 32 }: MomentTypeBadgeProps): ReactNode {
  const { momentColors } = useTheme();
  return <IconBadge icon={MOMENT_TYPE_ICONS[type]} size={size} colorPair={momentColors[type]} />;
}
