import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { listMomentsWithPerson } from '../../domain/moment/momentQueries';
import { RADIUS, SPACING } from '../../theme/layout';
import type { Person } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { useAnnouncement } from '../common/useAnnouncement';
import { PersonRow } from './PersonRow';

const TITLE = 'Already in your journal';

interface NamesakeNoticeProps {
  namesakes: readonly Person[];
  months: MonthShards;
  onOpen: (personId: string) => void;
}

export function NamesakeNotice({ namesakes, months, onOpen }: NamesakeNoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
  return (
    <View style={[styles.notice, { backgroundColor: colors.accentTint }]}>
      <AppText variant="labelStrong">{TITLE}</AppText>
      <RowGroup>
        {namesakes.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            moments={listMomentsWithPerson(months, person.id)}
            onPress={() => onOpen(person.id)}
          />
        ))}
      </RowGroup>
      <AppText variant="label" color="textMuted">
        Someone else with the same name? Just save.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
});
