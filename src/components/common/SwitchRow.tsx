import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/icons';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      canTrailingWrap
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.accent, false: colors.switchTrack }}
          thumbColor={colors.switchThumb}
          // React Native's iOS Switch defaults to `alignSelf: 'flex-start'`.
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
