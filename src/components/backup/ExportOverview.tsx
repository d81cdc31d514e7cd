import type { ReactNode } from 'react';

import type { JournalCounts } from '../../domain/backup/journalCounts';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { BackupIntroduction } from './BackupIntroduction';
import { JournalCountsCard } from './JournalCountsCard';

interface ExportOverviewProps {
  counts: JournalCounts;
  onExport: () => void;
}

export function ExportOverview({ counts, onExport }: ExportOverviewProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <BackupIntroduction
          icons={['images', 'archive', 'people']}
          title="Your whole journal in one file"
          message="Keep it somewhere other than this phone, and your memories will outlast it."
        />
        <JournalCountsCard counts={counts} />
        <RowGroup>
          <ListRow
            icon="book-outline"
            title="Readable without Fondly"
            subtitle="Unzip it and open index.html to read each year in a browser."
          />
          <ListRow
            icon="key-outline"
            title="Keep it private"
            subtitle="It has no password, so anyone with the file can read it."
          />
        </RowGroup>
      </ScrollContent>
      <ActionBar>
        <Button label="Create backup" icon="share-outline" onPress={onExport} />
      </ActionBar>
    </>
  );
}
