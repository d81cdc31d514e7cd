import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import type { JournalCounts } from '../../domain/backup/journalCounts';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';

const ROWS: readonly { countName: keyof JournalCounts; label: string }[] = [
  { countName: 'moments', label: 'Moments' },
  { countName: 'people', label: 'People' },
  { countName: 'photos', label: 'Photos' },
  { countName: 'plansAndReminders', label: 'Plans, reminders' },
  { countName: 'reelsAndPosters', label: 'Reels, posters' },
];

interface CountComparisonProps {
  backupCounts: JournalCounts;
  /** `undefined` when the current journal cannot be read. */
  currentCounts: JournalCounts | undefined;
}

export function CountComparison({ backupCounts, currentCounts }: CountComparisonProps): ReactNode {
  const { languageTag } = useLocale();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <Cells label="" currentText={currentCounts && 'Now'} backupText="Backup" />
      </View>
      {ROWS.map(({ countName, label }) => {
        const backupText = backupCounts[countName].toLocaleString(languageTag);
        const currentText = currentCounts?.[countName].toLocaleString(languageTag);
        const accessibilityLabel = `${label}: ${backupText} in the backup${currentText ? `, ${currentText} on this phone` : ''}`;
        return (
          <View key={countName} accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
            <Cells label={label} currentText={currentText} backupText={backupText} />
          </View>
        );
      })}
    </RowGroup>
  );
}

interface CellsProps {
  label: string;
  currentText: string | undefined;
  backupText: string;
}

function Cells({ label, currentText, backupText }: CellsProps): ReactNode {
  return (
    <>
      <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      {currentText !== undefined && (
        <AppText
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.currentCount}
        >
          {currentText}
        </AppText>
      )}
      <AppText
        variant="labelStrong"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.backupCount}
      >
        {backupText}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  label: { flex: 2 },
  currentCount: { flex: 1.2, textAlign: 'right' },
  backupCount: { flex: 1.5, textAlign: 'right' },
});
