import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../contexts/LocaleContext';
import { listPersonFacts, type PersonFact } from '../../domain/person/personFacts';
import type { IconName } from '../../theme/icons';
import type { Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

const FACT_ICONS: Record<PersonFact['kind'], IconName> = {
  anniversary: 'heart-outline',
  birthday: 'gift-outline',
  keepInTouch: 'repeat-outline',
};

interface FactsCardProps {
  journal: Journal;
  person: Person;
  onEdit: () => void;
}

/** The anniversary, the birthday and the meetup interval of a person. */
export function FactsCard({ journal, person, onEdit }: FactsCardProps): ReactNode {
  const facts = listPersonFacts(journal, person, useLocale(), useNow());
  return (
    facts.length > 0 && (
      <RowGroup>
        {facts.map(({ kind, title, detail }) => (
          <ListRow
            key={kind}
            icon={FACT_ICONS[kind]}
            title={title}
            subtitle={detail}
            onPress={kind === 'keepInTouch' ? onEdit : undefined}
          />
        ))}
      </RowGroup>
    )
  );
}
