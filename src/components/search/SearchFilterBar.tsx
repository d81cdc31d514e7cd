import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { MOMENT_TYPE_LABELS, MOOD_LABELS } from '../../domain/moment/momentWording';
import { getShortName } from '../../domain/person/personNames';
import { findByIds, toggleValue } from '../../domain/records';
import type { SearchFilters } from '../../domain/search/search';
import { MOMENT_TYPES, MOODS, type Person } from '../../types/entities';
import { Chip } from '../common/Chip';
import { ScrollingRow } from '../common/ScrollingRow';
import { MomentTypeBadge } from '../moment/MomentTypeBadge';
import { MoodFace } from '../moment/MoodFace';
import { PeoplePickerSheet } from '../person/PeoplePickerSheet';
import { FilterSheet } from './FilterSheet';

type FilterName = 'Type' | 'Person' | 'Mood' | 'Year';

const TYPE_OPTIONS = MOMENT_TYPES.map((type) => ({
  value: type,
  label: MOMENT_TYPE_LABELS[type],
  leading: <MomentTypeBadge type={type} size={24} />,
}));

const MOOD_OPTIONS = MOODS.map((mood) => ({
  value: mood,
  label: MOOD_LABELS[mood],
  leading: <MoodFace mood={mood} size={24} />,
}));

interface SearchFilterBarProps {
  filters: SearchFilters;
  people: readonly Person[];
  years: readonly number[];
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterBar({ filters, people, years, onChange }: SearchFilterBarProps): ReactNode {
  const [openFilterName, setOpenFilterName] = useState<FilterName>();
  const closeSheet = (): void => setOpenFilterName(undefined);

  function openSheet(filterName: FilterName): void {
    Keyboard.dismiss();
    setOpenFilterName(filterName);
  }

  function renderChip(filterName: FilterName, selectedLabels: readonly string[]): ReactNode {
    const [firstLabel = filterName, ...otherLabels] = selectedLabels;
    return (
      <Chip
        label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
        accessibilityLabel={[`${filterName} filter`, ...selectedLabels].join(', ')}
        hasChevron
        isSelected={selectedLabels.length > 0}
        onPress={() => openSheet(filterName)}
      />
    );
  }

  const typeLabels = filters.types.map((type) => MOMENT_TYPE_LABELS[type]);
  const moodLabels = filters.moods.map((mood) => MOOD_LABELS[mood]);
  return (
    <>
      <ScrollingRow>
        {renderChip('Type', typeLabels)}
        {renderChip('Person', findByIds(people, filters.personIds).map(getShortName))}
        {renderChip('Mood', moodLabels)}
        {renderChip('Year', filters.years.map(String))}
      </ScrollingRow>
      {openFilterName === 'Type' && (
        <FilterSheet
          title="What kind?"
          options={TYPE_OPTIONS}
          selectedValues={filters.types}
          onChange={(types) => onChange({ ...filters, types })}
          onClose={closeSheet}
        />
      )}
      {openFilterName === 'Person' && (
        <PeoplePickerSheet
          title="Who was there?"
          people={people}
          selectedIds={filters.personIds}
          onToggle={(personId) => onChange({ ...filters, personIds: toggleValue(filters.personIds, personId) })}
          onClose={closeSheet}
        />
      )}
      {openFilterName === 'Mood' && (
        <FilterSheet
          title="How was it?"
          options={MOOD_OPTIONS}
          selectedValues={filters.moods}
          onChange={(moods) => onChange({ ...filters, moods })}
          onClose={closeSheet}
        />
      )}
      {openFilterName === 'Year' && (
        <FilterSheet
          title="Which year?"
          options={years.map((year) => ({ value: year, label: String(year) }))}
          selectedValues={filters.years}
          onChange={(selectedYears) => onChange({ ...filters, years: selectedYears })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
