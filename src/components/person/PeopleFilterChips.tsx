import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { ChoiceChips } from '../common/ChoiceChips';

export type PeopleFilter = 'active' | 'overdue' | 'archived';

const FILTER_LABELS: [PeopleFilter, string][] = [
  ['active', 'All'],
  ['overdue', 'Due'],
  ['archived', 'Archived'],
];

interface PeopleFilterChipsProps {
  groups: Record<PeopleFilter, readonly unknown[]>;
  value: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
}

/** Offers the groups that have people. Renders nothing when that leaves no choice. */
export function PeopleFilterChips({ groups, value, onChange }: PeopleFilterChipsProps): ReactNode {
  const options = FILTER_LABELS.filter(([filter]) => groups[filter].length > 0).map(([filter, label]) => ({
    value: filter,
    label: filter === 'active' ? label : `${label} · ${groups[filter].length}`,
  }));
  return (
    options.length > 1 && (
      <View style={styles.chips}>
        <ChoiceChips label="Show" options={options} value={value} onChange={onChange} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
