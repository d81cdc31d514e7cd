import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { formatMomentTitle, MOOD_LABELS } from '../../domain/moment/momentWording';
import { getClockTime } from '../../domain/time/timestamps';
import { joinDetails } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import type { MomentDetails } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { FilmCard } from '../film/FilmCard';
import { MomentTypeBadge } from './MomentTypeBadge';
import { MoodFace } from './MoodFace';
import { PhotoCollage } from './PhotoCollage';

/** About as much of the note as the card shows. */
const MAX_HINT_LENGTH = 150;

interface MomentCardProps {
  details: MomentDetails;
  onPress: () => void;
}

export function MomentCard({ details, onPress }: MomentCardProps): ReactNode {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const { moment, photos, film } = details;
  const title = formatMomentTitle(details);
  const timeAndPlace = joinDetails(locale.formatTime(getClockTime(moment.startAt)), moment.placeName);
  const label = joinDetails(
    title,
    timeAndPlace,
    film?.title,
    film?.year?.toString(),
    moment.mood && MOOD_LABELS[moment.mood],
  );
  return (
    <Touchable
      label={label}
      accessibilityHint={moment.note?.slice(0, MAX_HINT_LENGTH)}
      onPress={onPress}
      style={styles.touchArea}
    >
      <Card style={styles.card}>
        <PhotoCollage photos={photos} />
        <View style={styles.content}>
          <View style={styles.headline}>
            {!isLargeText && <MomentTypeBadge type={moment.type} size={40} />}
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="label" color="textMuted" numberOfLines={2}>
                {timeAndPlace}
              </AppText>
            </View>
            {moment.mood !== undefined && <MoodFace mood={moment.mood} />}
          </View>
          {Boolean(moment.note) && (
            <AppText aria-hidden variant="label" color="textMuted" numberOfLines={3}>
              {moment.note}
            </AppText>
          )}
          {film && <FilmCard film={film} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { marginBottom: SPACING.md },
  card: { padding: 0 },
  content: { gap: 10, padding: SPACING.lg },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
