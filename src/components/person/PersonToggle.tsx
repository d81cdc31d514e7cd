import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import { ZOOM_IN } from '../../theme/motion';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ROUND_OPTION_SIZE, RoundOption } from '../common/RoundOption';

interface PersonToggleProps {
  person: Person;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PersonToggle({ person, caption, isSelected, onPress }: PersonToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RoundOption role="checkbox" label={person.name} caption={caption} isSelected={isSelected} onPress={onPress}>
      <Avatar person={person} size={ROUND_OPTION_SIZE} />
      {isSelected && (
        <Animated.View entering={ZOOM_IN} style={[styles.checkmark, { backgroundColor: colors.accent }]}>
          <Icon name="checkmark" size={13} color={colors.onAccent} />
        </Animated.View>
      )}
    </RoundOption>
  );
}

const styles = StyleSheet.create({
  checkmark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
