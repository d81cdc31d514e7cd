import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MomentType } from '../../types/entities';
import { MomentTypeBadge } from './MomentTypeBadge';

const MAX_BADGE_COUNT = 4;

/** Two badges share the width of one, so that the titles beside them stay aligned. More take a second column. */
export function MomentTypeBadges({ types }: { types: readonly MomentType[] }): ReactNode {
  return (
    <View style={[styles.badges, types.length > 2 && styles.twoColumns]}>
      {types.slice(0, MAX_BADGE_COUNT).map((type, index) => (
        <MomentTypeBadge key={index} type={type} size={types.length > 1 ? 22 : 32} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { width: 32, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  twoColumns: { width: 46 },
});
