import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/layout';
import { ChoiceChips } from '../common/ChoiceChips';

interface YearChipsProps {
  years: readonly number[];
  selectedYear: number;
  onChange: (year: number) => void;
}

/** One scrolling line, because a journal can span decades. */
export function YearChips({ years, selectedYear, onChange }: YearChipsProps): ReactNode {
  const options = [...new Set([...years, selectedYear])]
    .sort((first, second) => second - first)
    .map((year) => ({ value: year, label: String(year) }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips label="Year" options={options} value={selectedYear} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
