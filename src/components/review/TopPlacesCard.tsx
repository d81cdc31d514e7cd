import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceCount } from '../../domain/review/yearReview';
import { formatCount } from '../../domain/wording';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { useIsLargeText } from '../../theme/textSize';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';
import { ReviewCard } from './ReviewCard';

const MAX_ROW_COUNT = 5;

interface TopPlacesCardProps {
  places: readonly PlaceCount[];
  onOpenPlace: (placeName: string) => void;
}

export function TopPlacesCard({ places, onOpenPlace }: TopPlacesCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (places.length === 0) {
    return null;
  }
  return (
    <ReviewCard title="Favourite places" summary={`The year took you to ${formatCount(places.length, 'place')}.`}>
      <View>
        {places.slice(0, MAX_ROW_COUNT).map(({ placeName, count }, placeIndex) => (
          <Touchable
            key={placeName}
            label={`${placeName}, ${formatCount(count, 'time')}`}
            onPress={() => onOpenPlace(placeName)}
            style={styles.row}
          >
            {!isLargeText && <IconBadge icon={placeIndex === 0 ? 'heart-outline' : 'location-outline'} size={32} />}
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {placeName}
            </AppText>
            <AppText variant="labelStrong" color="textMuted">
              {count}×
            </AppText>
          </Touchable>
        ))}
      </View>
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
