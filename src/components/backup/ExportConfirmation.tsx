import type { ReactNode } from 'react';

import { formatByteCount } from '../../domain/byteCounts';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { BackupIntroduction } from './BackupIntroduction';
import { MissingFilesBanner } from './MissingFilesBanner';

interface ExportConfirmationProps {
  archive: { fileName: string; byteCount: number; missingFileCount: number };
  onShare: () => void;
  onConfirm: () => void;
}

/** Asks whether the archive was saved, which the share sheet cannot report. */
export function ExportConfirmation({ archive, onShare, onConfirm }: ExportConfirmationProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <BackupIntroduction
          icons={['folder-open', 'archive', 'laptop']}
          title="Did you save the file?"
          message="Your backup is safe once it’s off this phone, on a computer or in a cloud drive."
        />
        <RowGroup>
          <ListRow icon="document-outline" title={archive.fileName} subtitle={formatByteCount(archive.byteCount)} />
        </RowGroup>
        <MissingFilesBanner missingFileCount={archive.missingFileCount} />
      </ScrollContent>
      <ActionBar>
        <Button label="Share again" variant="secondary" onPress={onShare} />
        <Button label="Yes, it’s saved" onPress={onConfirm} />
      </ActionBar>
    </>
  );
}
