import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { formatMeetupInterval } from '../../domain/person/personWording';
import { RADIUS, SPACING } from '../../theme/layout';
import { useScaledWidth } from '../../theme/textSize';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

/** Below this window width, in units of the text size, the button moves under the text. */
const MIN_WIDTH_FOR_ONE_ROW = 280;

interface OverdueCardProps {
  person: Person;
  displayName: string;
  onOpen: () => void;
  onPlan: () => void;
}

export function OverdueCard({ person, displayName, onOpen, onPlan }: OverdueCardProps): ReactNode {
  const { colors } = useTheme();
  const isOneRow = useScaledWidth() >= MIN_WIDTH_FOR_ONE_ROW;
  const { meetupIntervalDays } = person;
  return (
    <View style={[styles.card, isOneRow ? styles.oneRow : styles.stacked, { backgroundColor: colors.accentTint }]}>
      <View style={isOneRow && styles.fill}>
        <ListRow
          title={`Time to see ${displayName}?`}
          subtitle={meetupIntervalDays ? `You like to meet ${formatMeetupInterval(meetupIntervalDays)}` : undefined}
          leading={
            <View style={[styles.avatarRing, { backgroundColor: colors.surface }]}>
              <Avatar person={person} size={40} />
            </View>
          }
          isChevronHidden
          onPress={onOpen}
        />
      </View>
      <Button label="Plan" accessibilityLabel={`Plan hangout with ${person.name}`} isCompact onPress={onPlan} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  oneRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { paddingBottom: SPACING.lg },
  fill: { flex: 1 },
  avatarRing: { padding: 2, borderRadius: RADIUS.round },
});
