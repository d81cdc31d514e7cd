import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listMomentsWithPerson } from '../../domain/moment/momentQueries';
import { formatCount, joinDetails } from '../../domain/wording';
import type { Person } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

const TITLE = 'Whose name and details do you keep?';

interface MergeTargetFieldProps {
  people: readonly Person[];
  months: MonthShards;
  targetId: string;
  onChange: (targetId: string) => void;
}

export function MergeTargetField({ people, months, targetId, onChange }: MergeTargetFieldProps): ReactNode {
  function renderOption(person: Person): ReactNode {
    const isSelected = person.id === targetId;
    const momentCountText = formatCount(listMomentsWithPerson(months, person.id).length, 'moment');
    return (
      <Touchable
        key={person.id}
        role="radio"
        label={`${person.name}, ${momentCountText}`}
        aria-checked={isSelected}
        onPress={() => onChange(person.id)}
      >
        <ListRow
          title={person.name}
          subtitle={joinDetails(person.nickname, momentCountText)}
          leading={<Avatar person={person} />}
          trailing={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} />}
        />
      </Touchable>
    );
  }

  return (
    <Section title={TITLE}>
      <View role="radiogroup" aria-label={TITLE}>
        <RowGroup>{people.map(renderOption)}</RowGroup>
      </View>
    </Section>
  );
}
