import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { Chip } from '../common/Chip';
import { CompactEmptyState } from '../common/CompactEmptyState';
import { Icon } from '../common/Icon';

interface SearchIntroductionProps {
  recentPlaceNames: readonly string[];
  onSelectPlace: (placeName: string) => void;
}

export function SearchIntroduction({ recentPlaceNames, onSelectPlace }: SearchIntroductionProps): ReactNode {
  return (
    <CompactEmptyState
      icon="search-outline"
      title="Find any moment"
      message="Type a name, a place, a film or a few words from a note."
    >
      <View style={styles.suggestions}>
        {recentPlaceNames.map((placeName) => (
          <Chip
            key={placeName}
            label={placeName}
            accessibilityLabel={`Search for ${placeName}`}
            leading={<Icon name="location-outline" size={18} />}
            onPress={() => onSelectPlace(placeName)}
          />
        ))}
      </View>
    </CompactEmptyState>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
