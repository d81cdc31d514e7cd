import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme/layout';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { FadeInView } from '../common/FadeInView';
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
        <FadeInView style={[styles.checkmark, { backgroundColor: colors.accent }]}>
          <Icon name="checkmark" size={13} color={colors.onAccent} />
        </FadeInView>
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
