import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { CompactEmptyState } from '../components/common/CompactEmptyState';
import { HeaderTextButton } from '../components/common/HeaderTextButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { useAnnouncement } from '../components/common/useAnnouncement';
import { SearchFilterBar } from '../components/search/SearchFilterBar';
import { SearchIntroduction } from '../components/search/SearchIntroduction';
import { SearchResultList } from '../components/search/SearchResultList';
import { listMomentYears } from '../domain/moment/momentCounts';
import { listPlaceSuggestions } from '../domain/moment/placeSuggestions';
import { EMPTY_FILTERS } from '../domain/search/search';
import { useJournal } from '../hooks/useJournal';
import { useSearch } from '../hooks/useSearch';
import { SPACING } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';

const NO_RESULTS_TITLE = 'No moments found';

export function SearchScreen({ navigation, route: { params } }: ScreenProps<'Search'>): ReactNode {
  const journal = useJournal();
  const { criteria, hasCriteria, isFiltered, moments, people, isIndexing, setQuery, setFilters } = useSearch(params);
  const recentPlaceNames = listPlaceSuggestions(journal.months, '');
  const hasNoResults = hasCriteria && moments.length === 0 && people.length === 0 && !isIndexing;
  useAnnouncement(hasNoResults ? NO_RESULTS_TITLE : undefined);

  const clearFilters = (): void => setFilters(EMPTY_FILTERS);

  function openPerson(personId: string): void {
    Keyboard.dismiss();
    navigation.navigate('PersonProfile', { personId });
  }

  function openMoment(momentId: string): void {
    Keyboard.dismiss();
    navigation.navigate('MomentDetail', { momentId });
  }

  function renderBody(): ReactNode {
    if (!hasCriteria) {
      return (
        <ScrollContent>
          <SearchIntroduction recentPlaceNames={recentPlaceNames} onSelectPlace={setQuery} />
        </ScrollContent>
      );
    }
    if (hasNoResults) {
      const message = isFiltered ? 'Nothing matches with these filters.' : 'Check the spelling, or try fewer words.';
      return (
        <ScrollContent>
          <CompactEmptyState icon="search-outline" title={NO_RESULTS_TITLE} message={message}>
            {isFiltered && <Button label="Clear filters" variant="secondary" isCompact onPress={clearFilters} />}
          </CompactEmptyState>
        </ScrollContent>
      );
    }
    return (
      <SearchResultList
        journal={journal}
        criteria={criteria}
        people={people}
        moments={moments}
        isIndexing={isIndexing}
        onOpenPerson={openPerson}
        onOpenMoment={openMoment}
      />
    );
  }

  return (
    <Screen
      title="Search"
      exitButton="back"
      trailing={isFiltered && <HeaderTextButton label="Reset" onPress={clearFilters} />}
    >
      <View style={styles.controls}>
        <SearchField
          label="Search your journal"
          autoFocus={!params}
          autoCapitalize="none"
          value={criteria.query}
          onChangeText={setQuery}
        />
        <SearchFilterBar
          filters={criteria.filters}
          people={journal.people}
          years={listMomentYears(journal.months)}
          onChange={setFilters}
        />
      </View>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
