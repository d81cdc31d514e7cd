import type { ReactNode } from 'react';

import { ChoiceChips } from './ChoiceChips';
import { ScrollingRow } from './ScrollingRow';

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
    <ScrollingRow>
      <ChoiceChips label="Year" options={options} value={selectedYear} onChange={onChange} />
    </ScrollingRow>
  );
}
