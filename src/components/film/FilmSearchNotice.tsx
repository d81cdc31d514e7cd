import type { ReactNode } from 'react';

import type { IconName } from '../../theme/icons';
import type { FilmSearchFailure } from '../../types/filmSearch';
import { Button } from '../common/Button';
import { CompactEmptyState } from '../common/CompactEmptyState';
import { useAnnouncement } from '../common/useAnnouncement';

type NoticeKind = FilmSearchFailure | 'noResults';

const NOTICES: Record<NoticeKind, { icon: IconName; title: string; message: string }> = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Film search needs a connection',
    message: 'You can still type the title above and add it without a poster.',
  },
  timeout: {
    icon: 'hourglass-outline',
    title: 'The search took too long',
    message: 'Try again, or use the title as you typed it.',
  },
  refused: {
    icon: 'alert-circle-outline',
    title: 'Film search isn’t available',
    message: 'Try again in a moment, or use the title as you typed it.',
  },
  noResults: {
    icon: 'search-outline',
    title: 'No films found',
    message: 'Check the spelling, or use the title as you typed it.',
  },
};

interface FilmSearchNoticeProps {
  kind: NoticeKind;
  onRetry?: () => void;
}

export function FilmSearchNotice({ kind, onRetry }: FilmSearchNoticeProps): ReactNode {
  useAnnouncement(NOTICES[kind].title);
  return (
    <CompactEmptyState {...NOTICES[kind]}>
      {onRetry && <Button label="Try again" icon="refresh" variant="secondary" isCompact onPress={onRetry} />}
    </CompactEmptyState>
  );
}
