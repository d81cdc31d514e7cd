import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { PersonCount } from '../../domain/review/yearReview';
import { formatCount } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';
import { ReviewCard } from './ReviewCard';

const MAX_ROW_COUNT = 5;
const BAR_HEIGHT = 8;

interface TopPeopleCardProps {
  people: readonly PersonCount[];
  onOpenPerson: (personId: string) => void;
}

export function TopPeopleCard({ people, onOpenPerson }: TopPeopleCardProps): ReactNode {
  const { colors } = useTheme();
  const maxCount = people[0]?.count;
  if (maxCount === undefined) {
    return null;
  }
  return (
    <ReviewCard
      title="Who you saw most"
      summary={`You spent time with ${formatCount(people.length, 'person', 'people')}.`}
    >
      {people.slice(0, MAX_ROW_COUNT).map(({ person, count }) => (
        <Touchable
          key={person.id}
          label={`${person.name}, ${formatCount(count, 'moment')}`}
          onPress={() => onOpenPerson(person.id)}
          style={styles.row}
        >
          <Avatar person={person} />
          <View style={styles.details}>
            <View style={styles.row}>
              <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {person.name}
              </AppText>
              <AppText variant="labelStrong" color="textMuted">
                {count}
              </AppText>
            </View>
            <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
              <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.accentTint} />
              <Rect
                width={`${(count / maxCount) * 100}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={count === maxCount ? colors.accent : colors.accentSoft}
              />
            </Svg>
          </View>
        </Touchable>
      ))}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs, pointerEvents: 'none' },
  name: { flex: 1 },
});
