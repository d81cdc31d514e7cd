import { useState, type ReactNode } from 'react';

import { findById } from '../../domain/records';
import type { ReelScope } from '../../domain/reel/reelScopes';
import type { Person } from '../../types/entities';
import { Avatar } from '../common/Avatar';
import { ChoiceChips } from '../common/ChoiceChips';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { YearChips } from '../common/YearChips';
import { PeoplePickerSheet } from '../person/PeoplePickerSheet';

const FIELD_TITLE = 'Photos from';

const SCOPE_OPTIONS = [
  { value: 'person', label: 'Person' },
  { value: 'recent', label: 'Last 4 weeks' },
  { value: 'year', label: 'Year' },
] as const;

interface ReelScopeFieldProps {
  value: ReelScope;
  people: readonly Person[];
  years: readonly number[];
  defaultYear: number;
  onChange: (scope: ReelScope) => void;
}

export function ReelScopeField({ value, people, years, defaultYear, onChange }: ReelScopeFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const person = findById(people, value.scopeRef);

  function selectScope(scope: ReelScope['scope']): void {
    if (scope !== value.scope) {
      onChange({ scope, scopeRef: scope === 'year' ? String(defaultYear) : undefined });
    }
    setIsPickerOpen(scope === 'person' && people.length > 0);
  }

  function selectPerson(personId: string): void {
    onChange({ scope: 'person', scopeRef: personId });
    setIsPickerOpen(false);
  }

  return (
    <Section title={FIELD_TITLE}>
      <ChoiceChips label={FIELD_TITLE} options={SCOPE_OPTIONS} value={value.scope} onChange={selectScope} />
      {value.scope === 'year' && (
        <YearChips
          years={years}
          selectedYear={Number(value.scopeRef)}
          onChange={(year) => onChange({ scope: 'year', scopeRef: String(year) })}
        />
      )}
      {value.scope === 'person' && people.length > 0 && (
        <RowGroup>
          <ListRow
            title={person?.name ?? 'Choose a person'}
            icon={person ? undefined : 'person-outline'}
            leading={person && <Avatar person={person} size={36} />}
            onPress={() => setIsPickerOpen(true)}
          />
        </RowGroup>
      )}
      {isPickerOpen && (
        <PeoplePickerSheet
          title="Who is it about?"
          people={people}
          selectedIds={person ? [person.id] : []}
          onToggle={selectPerson}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
