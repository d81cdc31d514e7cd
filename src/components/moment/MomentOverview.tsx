import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatMomentPeriod, formatMomentTitle, MOOD_LABELS } from '../../domain/moment/momentWording';
import { getDistinctName } from '../../domain/person/personNames';
import { formatNameAndNickname } from '../../domain/search/searchWording';
import { formatCount } from '../../domain/wording';
import { SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import type { MomentDetails } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { PhotoThumbnail } from '../common/PhotoThumbnail';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { FilmCard } from '../film/FilmCard';
import { MomentTypeBadge } from './MomentTypeBadge';
import { MoodFace } from './MoodFace';
import { PhotoGrid } from './PhotoGrid';

interface MomentOverviewProps {
  details: MomentDetails;
  onOpenPerson: (personId: string) => void;
  onOpenPhoto: (photoIndex: number) => void;
}

/** Every field of a moment. */
export function MomentOverview({ details, onOpenPerson, onOpenPhoto }: MomentOverviewProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const { moment, people, allPeople, photos, film } = details;
  const { mood, placeName, note } = moment;
  return (
    <View style={styles.overview}>
      <View style={styles.headline}>
        {!isLargeText && <MomentTypeBadge type={moment.type} size={48} />}
        <View style={styles.fill}>
          <AppText role="heading" variant="heading">
            {formatMomentTitle(details)}
          </AppText>
          <AppText variant="label" color="textMuted">
            {formatMomentPeriod(moment, locale)}
          </AppText>
        </View>
      </View>
      <ChipRow>
        {people.map((person) => (
          <Chip
            key={person.id}
            label={getDistinctName(person, allPeople)}
            accessibilityLabel={formatNameAndNickname(person)}
            leading={<Avatar person={person} size={24} />}
            onPress={() => onOpenPerson(person.id)}
          />
        ))}
        {mood !== undefined && <Chip label={MOOD_LABELS[mood]} leading={<MoodFace mood={mood} size={24} />} />}
      </ChipRow>
      {Boolean(placeName || note || film) && (
        <Card style={styles.card}>
          {Boolean(placeName) && (
            <View style={styles.place}>
              <Icon name="location-outline" size={17} color={colors.textMuted} />
              <AppText variant="label" color="textMuted" selectable style={styles.fill}>
                {placeName}
              </AppText>
            </View>
          )}
          {Boolean(note) && (
            <AppText selectable style={styles.note}>
              {note}
            </AppText>
          )}
          {film && <FilmCard film={film} />}
        </Card>
      )}
      {photos.length > 1 && (
        <View style={styles.photos}>
          <Section title={formatCount(photos.length, 'photo')}>
            <PhotoGrid columnCount={3}>
              {photos.map((photo, photoIndex) => (
                <Touchable
                  key={photo.id}
                  label={`Photo ${photoIndex + 1} of ${photos.length}`}
                  onPress={() => onOpenPhoto(photoIndex)}
                  style={styles.fill}
                >
                  <PhotoThumbnail photo={photo} style={styles.fill} />
                </Touchable>
              ))}
            </PhotoGrid>
          </Section>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm },
  fill: { flex: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  card: { gap: SPACING.sm },
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  note: { lineHeight: 25 },
  photos: { marginTop: SPACING.sm },
});
