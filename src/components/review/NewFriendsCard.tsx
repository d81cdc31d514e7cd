import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import { formatCount, getShortName } from '../../domain/wording';
import type { NewFriend } from '../../domain/yearReview';
import { Avatar } from '../common/Avatar';
import { ReviewCard } from './ReviewCard';
import { TileList } from './TileList';

interface NewFriendsCardProps {
  newFriends: readonly NewFriend[];
  onOpenPerson: (personId: string) => void;
}

export function NewFriendsCard({ newFriends, onOpenPerson }: NewFriendsCardProps): ReactNode {
  const locale = useLocale();
  if (newFriends.length === 0) {
    return null;
  }
  const tiles = newFriends.map(({ person, firstMomentDate }) => ({
    id: person.id,
    label: `${person.name}, ${locale.formatDateWithoutYear(firstMomentDate, 'monthDay')}, your first moment together`,
    image: <Avatar person={person} size={56} />,
    title: getShortName(person),
    subtitle: locale.formatDateWithoutYear(firstMomentDate, 'monthDay'),
  }));
  return (
    <ReviewCard
      title="New friends"
      summary={`${formatCount(newFriends.length, 'person', 'people')} joined your journal.`}
    >
      <TileList tiles={tiles} onPress={onOpenPerson} />
    </ReviewCard>
  );
}
