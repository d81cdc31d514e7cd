import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { formatNameAndNickname } from '../../domain/search/searchWording';
import { RADIUS, SPACING } from '../../theme/layout';
import type { Person } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ScrollingRow } from '../common/ScrollingRow';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { HighlightedText } from './HighlightedText';

const MAX_PERSON_COUNT = 8;

interface PersonResultsProps {
  people: readonly Person[];
  terms: readonly string[];
  onOpenPerson: (personId: string) => void;
}

export function PersonResults({ people, terms, onOpenPerson }: PersonResultsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Section title="People">
      <ScrollingRow>
        {people.slice(0, MAX_PERSON_COUNT).map((person) => (
          <Touchable
            key={person.id}
            label={`${formatNameAndNickname(person)}, profile`}
            onPress={() => onOpenPerson(person.id)}
          >
            <View style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}>
              <Avatar person={person} size={36} />
              <AppText variant="labelStrong">
                <HighlightedText text={formatNameAndNickname(person)} terms={terms} />
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollingRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 5,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
