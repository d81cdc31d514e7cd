import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { listMomentsWithPerson } from '../../domain/moment/momentQueries';
import { filterPeople, sortPeopleByName } from '../../domain/person/people';
import { listMergeCandidates } from '../../domain/person/personMerge';
import { SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { AppText } from '../common/AppText';
import { CardSegment } from '../common/CardSegment';
import { FormScrollView } from '../common/FormScrollView';
import { ScreenList } from '../common/ScreenList';
import { SearchField } from '../common/SearchField';
import { PersonRow } from './PersonRow';

interface MergeCandidateListProps {
  journal: Journal;
  person: Person;
  onSelect: (candidateId: string) => void;
}

export function MergeCandidateList({ journal, person, onSelect }: MergeCandidateListProps): ReactNode {
  const { languageTag } = useLocale();
  const [query, setQuery] = useState('');
  const candidates = listMergeCandidates(sortPeopleByName(journal.people, languageTag), person);
  const listedPeople = filterPeople(candidates, query);
  return (
    <>
      <View style={styles.header}>
        <AppText color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Is {person.name} in your journal twice? Choose the other entry.
        </AppText>
        <SearchField label="Search people" value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        data={listedPeople}
        keyExtractor={(candidate) => candidate.id}
        renderScrollComponent={FormScrollView}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <AppText color="textMuted" isCentered>
            No one found.
          </AppText>
        }
        renderItem={({ item: candidate, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === listedPeople.length - 1}>
            <PersonRow
              person={candidate}
              moments={listMomentsWithPerson(journal.months, candidate.id)}
              onPress={() => onSelect(candidate.id)}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
