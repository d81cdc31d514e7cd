import type { ReactNode } from 'react';

import { useLocale } from '../../contexts/LocaleContext';
import { getCalendarDate } from '../../domain/time/timestamps';
import type { Timestamp } from '../../types/time';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useAnnouncement } from '../common/useAnnouncement';

interface PhotoDateSuggestionProps {
  takenAt: Timestamp;
  onAccept: () => void;
  onDismiss: () => void;
}

export function PhotoDateSuggestion({ takenAt, onAccept, onDismiss }: PhotoDateSuggestionProps): ReactNode {
  const dateText = useLocale().formatDate(getCalendarDate(takenAt), 'medium');
  const title = `Taken on ${dateText}`;
  useAnnouncement(title);
  return (
    <Banner icon="camera-outline" title={title} message="Did this moment happen then?">
      <Button label="Use that date" isCompact onPress={onAccept} />
      <Button label="Keep mine" variant="text" isCompact onPress={onDismiss} />
    </Banner>
  );
}
