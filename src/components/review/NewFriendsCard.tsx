import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { getShortName } from '../../domain/person/personNames';
import type { NewFriend } from '../../domain/review/yearReview';
import { formatCount } from '../../domain/wording';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { ReviewCard } from './ReviewCard';
import { TileList } from './TileList';

/** Fewer tiles than this would leave most of their line empty. */
const MIN_TILE_COUNT = 4;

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
    label: `${getShortName(person)}, ${locale.formatDateWithoutYear(firstMomentDate, 'monthDay')}, your first moment together`,
    image: <Avatar person={person} size={56} />,
    title: getShortName(person),
    subtitle: locale.formatDateWithoutYear(firstMomentDate, 'monthDay'),
  }));
  return (
    <ReviewCard
      title="New friends"
      summary={`${formatCount(newFriends.length, 'person', 'people')} joined your journal.`}
    >
      {newFriends.length >= MIN_TILE_COUNT ? (
        <TileList tiles={tiles} onPress={onOpenPerson} />
      ) : (
        <View>
          {newFriends.map(({ person, firstMomentDate }) => (
            <ListRow
              key={person.id}
              title={person.name}
              subtitle={`Since ${locale.formatDateWithoutYear(firstMomentDate, 'longMonthDay')}`}
              leading={<Avatar person={person} />}
              onPress={() => onOpenPerson(person.id)}
            />
          ))}
        </View>
      )}
    </ReviewCard>
  );
}
