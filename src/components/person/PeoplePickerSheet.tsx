import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { getFieldError } from '../../domain/fieldErrors';
import { filterPeople, isArchived, listNamesakes, sortPeopleByName } from '../../domain/person/people';
import { SPACING } from '../../theme/layout';
import { personSchema, type Person } from '../../types/entities';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CardSegment } from '../common/CardSegment';
import { FieldError } from '../common/FieldError';
import { ScreenList } from '../common/ScreenList';
import { SearchField } from '../common/SearchField';
import { PersonOptionRow } from './PersonOptionRow';

interface PeoplePickerSheetProps {
  title: string;
  people: readonly Person[];
  selectedIds: readonly string[];
  onToggle: (personId: string) => void;
  /** With it, the sheet offers to add the typed name as a new person. */
  onCreate?: (name: string) => void;
  onClose: () => void;
}

/** A searchable list of people. An archived person is listed only when selected or typed by their exact name. */
export function PeoplePickerSheet(props: PeoplePickerSheetProps): ReactNode {
  const { title, people, selectedIds, onToggle, onCreate, onClose } = props;
  const { languageTag } = useLocale();
  const [query, setQuery] = useState('');
  const sortedPeople = sortPeopleByName(people, languageTag);
  const typedName = query.trim();
  const namesakes = listNamesakes(people, typedName);
  const listedPeople = filterPeople(sortedPeople, typedName).filter(
    (person) => !isArchived(person) || selectedIds.includes(person.id) || namesakes.includes(person),
  );
  const nameError = getFieldError(personSchema.shape.name, typedName);

  function createTypedPerson(): void {
    onCreate?.(typedName);
    setQuery('');
  }

  function renderFooter(): ReactNode {
    if (onCreate && typedName !== '') {
      const label = namesakes.length > 0 ? `Add another “${typedName}”` : `Add “${typedName}”`;
      return nameError ? (
        <FieldError message={nameError} />
      ) : (
        <Button variant="secondary" icon="person-add-outline" label={label} onPress={createTypedPerson} />
      );
    }
    return (
      listedPeople.length === 0 && (
        <AppText color="textMuted" isCentered>
          {onCreate ? 'Type a name to add someone.' : 'No one found.'}
        </AppText>
      )
    );
  }

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={onCreate ? 'Search or add a name' : 'Search people'}
          autoCapitalize="words"
          autoFocus={people.length === 0}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScreenList
        data={listedPeople}
        keyExtractor={(person) => person.id}
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
        renderItem={({ item: person, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === listedPeople.length - 1}>
            <PersonOptionRow
              person={person}
              isSelected={selectedIds.includes(person.id)}
              onPress={() => onToggle(person.id)}
            />
          </CardSegment>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
