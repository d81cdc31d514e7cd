import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { formatMomentSummary, formatMomentTitle } from '../../domain/moment/momentWording';
import { formatElapsedTime } from '../../domain/moment/onThisDay';
import { getYear } from '../../domain/time/calendar';
import { joinDetails } from '../../domain/wording';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { REEL_COLORS } from '../../theme/posterThemes';
import type { Photo } from '../../types/entities';
import type { MomentDetails } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MediaImage } from '../common/MediaImage';
import { Touchable } from '../common/Touchable';
import { YearChips } from '../common/YearChips';
import { MomentTypeBadge } from '../moment/MomentTypeBadge';

interface OnThisDayCardProps {
  /** At most one for each year, newest first. Without any, nothing is rendered. */
  moments: readonly MomentDetails[];
  onOpenMoment: (momentId: string) => void;
  onDismiss: () => void;
}

export function OnThisDayCard({ moments, onOpenMoment, onDismiss }: OnThisDayCardProps): ReactNode {
  const today = useToday();
  const [selectedYear, setSelectedYear] = useState<number>();
  const details =
    moments.find(({ moment }) => getYear(moment.startAt) === selectedYear) ??
    moments.find(({ photos }) => photos.length > 0) ??
    moments[0];
  if (!details) {
    return null;
  }

  const { moment } = details;
  const [photo] = details.photos;
  const elapsedTime = formatElapsedTime(moment, today);
  const title = formatMomentTitle(details);
  const summary = photo ? undefined : formatMomentSummary(details);
  const label = ['On this day', elapsedTime, title, summary].filter(Boolean).join(', ');
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <Touchable label={label} onPress={() => onOpenMoment(moment.id)}>
          {photo && <PhotoBackground photo={photo} />}
          <View style={[styles.caption, photo ? styles.captionOverPhoto : styles.captionWithoutPhoto]}>
            {!photo && <MomentTypeBadge type={moment.type} size={44} />}
            <View style={styles.texts}>
              <AppText variant="captionStrong" color={photo ? 'onMedia' : 'accent'}>
                {joinDetails('On this day', elapsedTime)}
              </AppText>
              <AppText variant={photo ? 'heading' : 'bodyStrong'} color={photo ? 'onMedia' : 'text'} numberOfLines={2}>
                {title}
              </AppText>
              {Boolean(summary) && (
                <AppText variant="label" color="textMuted" numberOfLines={2}>
                  {summary}
                </AppText>
              )}
            </View>
          </View>
        </Touchable>
        {moments.length > 1 && (
          <View style={styles.years}>
            <YearChips
              years={moments.map((candidate) => getYear(candidate.moment.startAt))}
              selectedYear={getYear(moment.startAt)}
              onChange={setSelectedYear}
            />
          </View>
        )}
      </View>
      <View style={styles.dismissButton}>
        <IconButton icon="close" label="Hide On this day for today" isOverMedia={Boolean(photo)} onPress={onDismiss} />
      </View>
    </Card>
  );
}

/** The scrim is anchored to the top, so the first line of text keeps its contrast when large text grows the card. */
function PhotoBackground({ photo }: { photo: Photo }): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <MediaImage hasFade mediaPath={photo.localUri} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={REEL_COLORS.scrim} style={styles.scrimGradient} />
      <View style={styles.scrimRemainder} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginTop: SPACING.lg },
  clip: { overflow: 'hidden', borderRadius: RADIUS.card - 1 },
  scrimGradient: { height: 132, marginTop: 48 },
  scrimRemainder: { flex: 1, backgroundColor: REEL_COLORS.scrim.at(-1) },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  captionOverPhoto: { paddingTop: 136 },
  captionWithoutPhoto: { paddingRight: MIN_TOUCH_SIZE },
  texts: { flex: 1, gap: 2 },
  years: { paddingLeft: SPACING.lg, paddingRight: SPACING.gutter, paddingVertical: SPACING.xs },
  dismissButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
