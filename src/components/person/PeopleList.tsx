import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMomentsWithPerson } from '../../domain/moment/momentQueries';
import { filterPeople, isArchived } from '../../domain/person/people';
import { getDistinctName } from '../../domain/person/personNames';
import { SPACING } from '../../theme/layout';
import type { Person } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import { Button } from '../common/Button';
import { CardSegment } from '../common/CardSegment';
import { CompactEmptyState } from '../common/CompactEmptyState';
import { FormScrollView } from '../common/FormScrollView';
import { ScreenList } from '../common/ScreenList';
import { SearchField } from '../common/SearchField';
import { OverdueCard } from './OverdueCard';
import { PeopleFilterChips, type PeopleFilter } from './PeopleFilterChips';
import { PersonRow } from './PersonRow';

interface PeopleListProps {
  listRef: RefObject<FlashListRef<Person> | null>;
  /** Sorted by name, archived people included. */
  people: readonly Person[];
  /** Most overdue first. */
  overduePeople: readonly Person[];
  months: MonthShards;
  onOpen: (personId: string) => void;
  onPlan: (person: Person) => void;
  onAdd: (name: string) => void;
}

/** A search covers every person, whichever filter is selected. */
export function PeopleList({
  listRef,
  people,
  overduePeople,
  months,
  onOpen,
  onPlan,
  onAdd,
}: PeopleListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<PeopleFilter>('active');
  const groups = {
    active: people.filter((person) => !isArchived(person)),
    overdue: overduePeople,
    archived: people.filter(isArchived),
  };
  // The selected group can lose its last person while another screen is open.
  const defaultFilter = groups.active.length > 0 ? 'active' : 'archived';
  const filter = groups[selectedFilter].length > 0 ? selectedFilter : defaultFilter;
  const typedName = query.trim();
  const isSearching = typedName !== '';
  const listedPeople = isSearching ? filterPeople(people, typedName) : groups[filter];
  const [mostOverduePerson] = overduePeople;

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  function renderOverdueCard(person: Person): ReactElement {
    return (
      <OverdueCard
        person={person}
        displayName={getDistinctName(person, people)}
        onOpen={() => onOpen(person.id)}
        onPlan={() => onPlan(person)}
      />
    );
  }

  function renderPerson({ item: person, index }: { item: Person; index: number }): ReactElement {
    return filter === 'overdue' && !isSearching ? (
      renderOverdueCard(person)
    ) : (
      <CardSegment isFirst={index === 0} isLast={index === listedPeople.length - 1}>
        <PersonRow
          person={person}
          moments={listMomentsWithPerson(months, person.id)}
          onPress={() => onOpen(person.id)}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search people" autoCapitalize="words" value={query} onChangeText={changeQuery} />
      </View>
      <ScreenList
        ref={listRef}
        data={listedPeople}
        keyExtractor={(person) => person.id}
        keyboardDismissMode="on-drag"
        renderScrollComponent={FormScrollView}
        renderItem={renderPerson}
        ListHeaderComponent={
          <View>
            {!isSearching && <PeopleFilterChips groups={groups} value={filter} onChange={setSelectedFilter} />}
            {!isSearching && filter === 'active' && mostOverduePerson && renderOverdueCard(mostOverduePerson)}
          </View>
        }
        ListEmptyComponent={
          <CompactEmptyState
            icon="search-outline"
            title="No one by that name"
            message="Check the spelling, or add them now."
          >
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={`Add “${typedName}”`}
              onPress={() => onAdd(typedName)}
            />
          </CompactEmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
