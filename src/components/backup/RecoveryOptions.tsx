import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getCalendarDate, getClockTime } from '../../domain/time/timestamps';
import { formatCount, joinDetails } from '../../domain/wording';
import type { Timestamp } from '../../types/time';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { BackupIntroduction } from './BackupIntroduction';

interface SnapshotSummary {
  savedAt: Timestamp;
  momentCount: number;
}

export interface Recovery {
  /** The journal is intact then, so nothing that would replace it is offered. */
  isUpdateRequired: boolean;
  snapshot: SnapshotSummary | undefined;
  /** True while the snapshot is read or an action runs. */
  isBusy: boolean;
  onRetry: () => void;
  onRestore: () => void;
  onErase: () => void;
}

interface RecoveryOptionsProps extends Recovery {
  onImport: () => void;
}

export function RecoveryOptions({
  isUpdateRequired,
  snapshot,
  isBusy,
  onRetry,
  onRestore,
  onImport,
  onErase,
}: RecoveryOptionsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <ScrollContent>
        {isUpdateRequired ? (
          <BackupIntroduction
            icons={['book', 'arrow-up-circle', 'sparkles']}
            title="Update Fondly to continue"
            message="Your journal is safe. It was saved by a newer version of the app."
          />
        ) : (
          <BackupIntroduction
            icons={['book', 'help-buoy', 'images']}
            title="Your journal didn’t open"
            message="Fondly couldn’t read it just now, and has changed nothing. Trying again often works."
          />
        )}
        {isBusy && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
        {!isBusy && !isUpdateRequired && (
          <Section title="If it still won’t open">
            <RowGroup>
              {snapshot && <SnapshotRow {...snapshot} onPress={onRestore} />}
              <ListRow
                icon="download-outline"
                title="Import backup"
                subtitle="Use a file you exported"
                onPress={onImport}
              />
              <ListRow icon="trash-outline" title="Erase everything" subtitle="Start a new journal" onPress={onErase} />
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Try again" icon="refresh" isDisabled={isBusy} onPress={onRetry} />
      </ActionBar>
    </>
  );
}

function SnapshotRow({ savedAt, momentCount, onPress }: SnapshotSummary & { onPress: () => void }): ReactNode {
  const { formatDate, formatTime } = useLocale();
  const savedAtText = `${formatDate(getCalendarDate(savedAt), 'monthDay')}, ${formatTime(getClockTime(savedAt))}`;
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Restore safety copy"
      subtitle={joinDetails(savedAtText, formatCount(momentCount, 'moment'))}
      onPress={onPress}
    />
  );
}
