import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { isArchived } from '../../domain/person/people';
import { joinDetails } from '../../domain/wording';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface PersonOptionRowProps {
  person: Person;
  isSelected: boolean;
  onPress: () => void;
}

export function PersonOptionRow({ person, isSelected, onPress }: PersonOptionRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="checkbox" label={person.name} aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={person.name}
        subtitle={joinDetails(person.nickname, isArchived(person) ? 'Archived' : undefined)}
        leading={<Avatar person={person} size={40} />}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? colors.accent : colors.accentSoft}
          />
        }
      />
    </Touchable>
  );
}
