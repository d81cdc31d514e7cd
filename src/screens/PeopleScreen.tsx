import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { HubBar } from '../components/common/HubBar';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { PeopleList } from '../components/person/PeopleList';
import { useNow } from '../contexts/ClockContext';
import { useLocale } from '../contexts/LocaleContext';
import { listOverduePeople } from '../domain/person/keepInTouch';
import { sortPeopleByName } from '../domain/person/people';
import { getDistinctName } from '../domain/person/personNames';
import { useJournal } from '../hooks/useJournal';
import type { Person } from '../types/entities';
import type { ScreenProps } from '../types/navigation';

export function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactNode {
  const journal = useJournal();
  const { languageTag } = useLocale();
  const now = useNow();
  const listRef = useRef<FlashListRef<Person>>(null);
  const sortedPeople = sortPeopleByName(journal.people, languageTag);
  const overduePeople = listOverduePeople(journal, now);

  const addPerson = (name?: string): void => navigation.navigate('PersonEdit', { name });

  function openProfile(personId: string): void {
    Keyboard.dismiss();
    navigation.navigate('PersonProfile', { personId });
  }

  function planHangout(person: Person): void {
    navigation.navigate('PlanEdit', {
      kind: 'plan',
      personId: person.id,
      title: `Catch up with ${getDistinctName(person, journal.people)}`,
    });
  }

  return (
    <Screen title="People" trailing={<IconButton icon="add" label="New person" onPress={addPerson} />}>
      {sortedPeople.length > 0 ? (
        <PeopleList
          listRef={listRef}
          people={sortedPeople}
          overduePeople={overduePeople}
          months={journal.months}
          onOpen={openProfile}
          onPlan={planHangout}
          onAdd={addPerson}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icons={['happy', 'people', 'heart']}
            title="Add someone who matters"
            message="See when you last met, keep private notes and remember their big days."
          >
            <Button label="Add a person" onPress={addPerson} />
          </EmptyState>
        </ScrollContent>
      )}
      <HubBar onScrollToTop={() => listRef.current?.scrollToTop({ animated: true })} />
    </Screen>
  );
}
