import type { ReactNode } from 'react';

import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { BackupIntroduction } from './BackupIntroduction';
import { BackupProgress } from './BackupProgress';
import { ImportReview, type ImportReviewProps } from './ImportReview';

export interface ImportStepsProps {
  /** Set once the chosen file has passed inspection. */
  review: ImportReviewProps | undefined;
  /** 0 to 1 while a file is inspected or imported. */
  progress: number | undefined;
  isChoosing: boolean;
  onChoose: () => void;
  onCancel: () => void;
}

/** The body of the import, on its own screen and on the recovery screen. */
export function ImportSteps({ review, progress, isChoosing, onChoose, onCancel }: ImportStepsProps): ReactNode {
  if (progress !== undefined) {
    return review ? (
      <BackupProgress title="Bringing it all back" label="Importing" progress={progress} onCancel={onCancel} />
    ) : (
      <BackupProgress title="Opening your backup" label="Checking" progress={progress} onCancel={onCancel} />
    );
  }
  if (review) {
    return <ImportReview {...review} />;
  }
  return (
    <>
      <ScrollContent>
        <BackupIntroduction
          icons={['archive', 'heart', 'phone-portrait']}
          title="Bring your memories back"
          message="Choose a .zip file that you exported from Fondly, on this phone or any other."
        />
        <RowGroup>
          <ListRow icon="eye-outline" title="Look first" subtitle="You’ll see what’s inside before anything changes." />
          <ListRow
            icon="shield-checkmark-outline"
            title="All or nothing"
            subtitle="If the import stops partway, your journal stays as it was."
          />
        </RowGroup>
      </ScrollContent>
      <ActionBar>
        <Button label="Choose backup file" icon="folder-open-outline" isLoading={isChoosing} onPress={onChoose} />
      </ActionBar>
    </>
  );
}
