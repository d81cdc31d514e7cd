import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PosterStatistic } from '../../domain/poster/posterContent';
import type { TextBox } from '../../domain/textFitting';
import type { PosterTheme } from '../../theme/posterThemes';
import { CanvasText } from '../story/CanvasText';

const COUNT_BOX: TextBox = { width: 140, height: 58, minFontSize: 28, maxFontSize: 44 };
const LABEL_BOX: TextBox = { width: 140, height: 25, minFontSize: 14, maxFontSize: 19 };

interface PosterStatisticsProps {
  statistics: readonly PosterStatistic[];
  theme: PosterTheme;
}

export function PosterStatistics({ statistics, theme }: PosterStatisticsProps): ReactNode {
  return (
    <View style={styles.row}>
      {statistics.map(({ count, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.column, index > 0 && styles.divided, { borderColor: theme.outline }]}
        >
          <CanvasText text={String(count)} box={COUNT_BOX} font="serif" color={theme.text} />
          <CanvasText text={label} box={LABEL_BOX} font="regular" color={theme.text} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: 8 },
  column: { width: 156, alignItems: 'center' },
  divided: { borderLeftWidth: 1 },
});
