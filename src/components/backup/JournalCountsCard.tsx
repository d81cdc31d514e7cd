import type { ReactNode } from 'react';

import type { JournalCounts } from '../../domain/backup/journalCounts';
import { StatisticsCard } from '../common/StatisticsCard';

export function JournalCountsCard({ counts }: { counts: JournalCounts }): ReactNode {
  const statistics = [
    { label: 'Moments', count: counts.moments },
    { label: 'People', count: counts.people },
    { label: 'Photos', count: counts.photos },
  ];
  return <StatisticsCard statistics={statistics} />;
}
