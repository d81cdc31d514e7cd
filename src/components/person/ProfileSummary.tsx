import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatLastMeetup } from '../../domain/person/personWording';
import { countMeetups } from '../../domain/person/relationship';
import { formatCount, joinDetails } from '../../domain/wording';
import { RADIUS, SHADOWS, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { Moment, Person } from '../../types/entities';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface ProfileSummaryProps {
  person: Person;
  /** The moments shared with `person`, newest first. */
  moments: readonly Moment[];
}

export function ProfileSummary({ person, moments }: ProfileSummaryProps): ReactNode {
  const { colors } = useTheme();
  const now = useNow();
  const totalText = `${formatCount(countMeetups(moments, now), 'moment')} together`;
  return (
    <View style={styles.summary}>
      <View style={[styles.avatarRing, { backgroundColor: colors.surface }]}>
        <Avatar person={person} size={84} />
      </View>
      <AppText role="heading" variant="title" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {person.name}
      </AppText>
      {Boolean(person.nickname) && <AppText isCentered>“{person.nickname}”</AppText>}
      <AppText variant="label" color="textMuted" isCentered>
        {joinDetails(formatLastMeetup(moments, now), totalText)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  avatarRing: {
    alignSelf: 'center',
    marginBottom: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.card,
  },
});
