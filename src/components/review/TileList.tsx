import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TILE_WIDTH = 68;

interface Tile {
  id: string;
  /** What a screen reader says for the whole tile. */
  label: string;
  image: ReactNode;
  title: string;
  subtitle?: string;
}

interface TileListProps {
  tiles: readonly Tile[];
  onPress: (id: string) => void;
}

/** A virtualised line of captioned images that scrolls to the edges of its card. */
export function TileList({ tiles, onPress }: TileListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = TILE_WIDTH * Math.max(1, fontScale);
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={tiles}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: tile }) => (
        <Touchable label={tile.label} onPress={() => onPress(tile.id)} style={[styles.tile, { width }]}>
          {tile.image}
          <AppText variant="captionStrong" isCentered numberOfLines={2} style={styles.title}>
            {tile.title}
          </AppText>
          {Boolean(tile.subtitle) && (
            <AppText variant="caption" color="textMuted" isCentered>
              {tile.subtitle}
            </AppText>
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  content: { gap: 6, paddingHorizontal: 10 },
  tile: { alignItems: 'center' },
  title: { marginTop: 6 },
});
