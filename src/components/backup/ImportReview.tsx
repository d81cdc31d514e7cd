import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import type { JournalCounts } from '../../domain/backup/journalCounts';
import { getCalendarDate, getClockTime } from '../../domain/time/timestamps';
import type { Timestamp } from '../../types/time';
import { ActionBar } from '../common/ActionBar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { CountComparison } from './CountComparison';
import { MissingFilesBanner } from './MissingFilesBanner';

export interface ImportReviewProps {
  exportedAt: Timestamp;
  backupCounts: JournalCounts;
  /** `undefined` when the current journal cannot be read. */
  currentCounts: JournalCounts | undefined;
  missingFileCount: number;
  /** False when the current journal is known to be empty. */
  isReplacing: boolean;
  onChooseAnother: () => void;
  onImport: () => void;
}

export function ImportReview({
  exportedAt,
  backupCounts,
  currentCounts,
  missingFileCount,
  isReplacing,
  onChooseAnother,
  onImport,
}: ImportReviewProps): ReactNode {
  const { formatDateWithYear, formatTime } = useLocale();
  return (
    <>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="archive-outline"
            title={`Backup from ${formatDateWithYear(getCalendarDate(exportedAt), 'monthDay')}`}
            subtitle={`Exported at ${formatTime(getClockTime(exportedAt))}`}
          />
        </RowGroup>
        <CountComparison backupCounts={backupCounts} currentCounts={currentCounts} />
        <MissingFilesBanner missingFileCount={missingFileCount} />
        {isReplacing && (
          <Banner
            icon="swap-horizontal"
            title="This replaces your journal"
            message="Anything on this phone that isn’t in the backup will be gone."
            isError
          />
        )}
        <Button label="Choose another file" variant="text" onPress={onChooseAnother} />
      </ScrollContent>
      <ActionBar>
        <Button label="Import" onPress={onImport} />
      </ActionBar>
    </>
  );
}
