import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PosterMonth } from '../../domain/poster/posterContent';
import type { TextBox } from '../../domain/textFitting';
import { MOMENT_TYPE_ICONS } from '../../theme/icons';
import type { PosterTheme } from '../../theme/posterThemes';
import { Icon } from '../common/Icon';
import { CanvasText } from '../story/CanvasText';

const LABEL_BOX: TextBox = { width: 96, height: 22, minFontSize: 11, maxFontSize: 16 };

interface PosterMonthGridProps {
  months: readonly PosterMonth[];
  theme: PosterTheme;
}

/** The artwork of a year without photos: one square a month, with its most frequent kind of moment. */
export function PosterMonthGrid({ months, theme }: PosterMonthGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {months.map(({ label, momentType }, monthIndex) => (
        <View key={monthIndex} style={styles.month}>
          {momentType ? (
            <View style={[styles.square, { backgroundColor: theme.accent }]}>
              <Icon name={MOMENT_TYPE_ICONS[momentType]} size={44} color={theme.onAccent} />
            </View>
          ) : (
            <View style={[styles.square, styles.outlined, { borderColor: theme.outline }]} />
          )}
          <CanvasText text={label} box={LABEL_BOX} font="regular" color={theme.text} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: 450, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 18, paddingVertical: 24 },
  month: { width: 96, alignItems: 'center', gap: 8 },
  square: { width: 96, height: 96, alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
  outlined: { borderWidth: 2 },
});
