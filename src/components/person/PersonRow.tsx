import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { isArchived } from '../../domain/person/people';
import { formatLastMeetup } from '../../domain/person/personWording';
import { joinDetails } from '../../domain/wording';
import type { Moment, Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';

interface PersonRowProps {
  person: Person;
  /** The moments shared with `person`, newest first. */
  moments: readonly Moment[];
  onPress: () => void;
}

export function PersonRow({ person, moments, onPress }: PersonRowProps): ReactNode {
  const now = useNow();
  return (
    <ListRow
      title={person.name}
      subtitle={joinDetails(isArchived(person) ? 'Archived' : undefined, formatLastMeetup(moments, now))}
      leading={<Avatar person={person} />}
      onPress={onPress}
    />
  );
}
