import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/layout';

interface PhotoGridProps {
  columnCount: number;
  children: ReactNode;
}

/** Square, rounded cells that span the screen between its gutters. Each child must fill its cell. */
export function PhotoGrid({ columnCount, children }: PhotoGridProps): ReactNode {
  const contentWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  const cellSize = Math.floor((contentWidth - (columnCount - 1) * SPACING.sm) / columnCount);
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((cell) => (
          <View key={cell.key} style={[styles.cell, { width: cellSize, height: cellSize }]}>
            {cell}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { overflow: 'hidden', borderRadius: RADIUS.control },
});
