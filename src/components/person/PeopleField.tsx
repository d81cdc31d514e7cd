import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getDistinctName } from '../../domain/person/personNames';
import { findByIds } from '../../domain/records';
import { RADIUS, SPACING } from '../../theme/layout';
import type { Person } from '../../types/entities';
import { Icon } from '../common/Icon';
import { ROUND_OPTION_SIZE, RoundOption } from '../common/RoundOption';
import { Section } from '../common/Section';
import { PeoplePickerSheet } from './PeoplePickerSheet';
import { PersonToggle } from './PersonToggle';

const MIN_WIDTH_FOR_SIX_COLUMNS = 375;

export interface PeopleSelection {
  people: readonly Person[];
  recentPeople: readonly Person[];
  selectedIds: readonly string[];
  togglePerson: (personId: string) => void;
  /** Saves a new person and selects them. */
  addPerson: (name: string) => void;
}

interface PeopleFieldProps {
  title: string;
  selection: PeopleSelection;
}

/** One line of recent people, any others who are selected, and a button that opens the full list. */
export function PeopleField({ title, selection }: PeopleFieldProps): ReactNode {
  const { people, recentPeople, selectedIds, togglePerson, addPerson } = selection;
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [initialIds] = useState(selectedIds);
  const columnCount = useWindowDimensions().width >= MIN_WIDTH_FOR_SIX_COLUMNS ? 6 : 5;
  const columnStyle = columnCount === 6 ? styles.sixthColumn : styles.fifthColumn;
  const firstLinePeople = [...new Set([...findByIds(people, initialIds), ...recentPeople])].slice(0, columnCount - 1);
  const shownPeople = new Set([...firstLinePeople, ...findByIds(people, selectedIds)]);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Section title={title}>
      <View style={styles.options}>
        {[...shownPeople].map((person) => (
          <View key={person.id} style={columnStyle}>
            <PersonToggle
              person={person}
              caption={getDistinctName(person, people)}
              isSelected={selectedIds.includes(person.id)}
              onPress={() => togglePerson(person.id)}
            />
          </View>
        ))}
        <View style={columnStyle}>
          <RoundOption role="button" label="Add people" caption="Add" onPress={openSheet}>
            <View style={[styles.addCircle, { borderColor: colors.accentSoft }]}>
              <Icon name="add" size={22} />
            </View>
          </RoundOption>
        </View>
      </View>
      {isSheetOpen && (
        <PeoplePickerSheet
          title={title}
          people={people}
          selectedIds={selectedIds}
          onToggle={togglePerson}
          onCreate={addPerson}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -SPACING.xs },
  fifthColumn: { width: '20%', alignItems: 'center' },
  sixthColumn: { width: '16.6%', alignItems: 'center' },
  addCircle: {
    width: ROUND_OPTION_SIZE,
    height: ROUND_OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
