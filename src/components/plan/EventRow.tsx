import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatPeople } from '../../domain/person/personNames';
import { listEventPeople } from '../../domain/plan/calendarEvents';
import { formatEventDate, formatEventDetail, formatEventTitle } from '../../domain/plan/eventWording';
import { getPlanStatus } from '../../domain/plan/plans';
import { joinDetails } from '../../domain/wording';
import type { IconName } from '../../theme/icons';
import { useIsLargeText, useScaledWidth } from '../../theme/textSize';
import type { CalendarEvent } from '../../types/calendarEvent';
import type { Person } from '../../types/entities';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { LIST_ROW_STYLE } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { AvatarStack } from './AvatarStack';

/** Below this window width, in units of the text size, the avatars would crowd out the text. */
const MIN_WIDTH_FOR_AVATARS = 360;

const EVENT_ICONS: Record<CalendarEvent['kind'], IconName> = {
  plan: 'time-outline',
  reminder: 'notifications-outline',
  birthday: 'gift-outline',
  anniversary: 'heart-outline',
};

interface EventRowProps {
  event: CalendarEvent;
  allPeople: readonly Person[];
  isDateHidden?: boolean;
  onPress: () => void;
}

export function EventRow({ event, allPeople, isDateHidden, onPress }: EventRowProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const scaledWidth = useScaledWidth();
  const isUnanswered = event.kind === 'plan' && getPlanStatus(event.plan, now) === 'unanswered';
  const people = listEventPeople(allPeople, event);
  const title = formatEventTitle(event, allPeople);
  const dateText = isDateHidden ? undefined : formatEventDate(event.date, locale, now);
  const detail = formatEventDetail(event, locale);
  const subtitle = isUnanswered ? joinDetails(dateText ?? detail, 'Did this happen?') : joinDetails(dateText, detail);
  const peopleLabel = event.kind === 'plan' && people.length > 0 && `with ${formatPeople(people)}`;
  const badge = isUnanswered ? (
    <IconBadge icon="help" colorPair={{ foreground: colors.onAccent, tint: colors.accent }} />
  ) : (
    <IconBadge icon={EVENT_ICONS[event.kind]} />
  );
  return (
    <Touchable label={[title, subtitle, peopleLabel].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      {!isLargeText && badge}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText variant={isUnanswered ? 'labelStrong' : 'label'} color={isUnanswered ? 'accent' : 'textMuted'}>
            {subtitle}
          </AppText>
        )}
      </View>
      {people.length > 0 && scaledWidth >= MIN_WIDTH_FOR_AVATARS && <AvatarStack people={people} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW_STYLE,
  texts: { flex: 1 },
});
