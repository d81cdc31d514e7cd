import { useState, type ReactNode } from 'react';

import { getEventSourceId } from '../../domain/plan/calendarEvents';
import type { CalendarEvent } from '../../types/calendarEvent';
import type { Person } from '../../types/entities';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { EventRow } from './EventRow';

const COLLAPSED_ROW_COUNT = 3;

/** The list is not virtualised, so a long one expands in pages. */
const PAGE_SIZE = 30;

export interface EventListProps {
  events: readonly CalendarEvent[];
  /** The people whose avatars a plan or reminder can show. */
  people: readonly Person[];
  isDateHidden?: boolean;
  onOpenEvent: (event: CalendarEvent) => void;
}

/** A card of events that starts collapsed. Renders nothing without events. */
export function EventList({ events, people, isDateHidden, onOpenEvent }: EventListProps): ReactNode {
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const nextPageSize = Math.min(events.length - rowCount, PAGE_SIZE);
  const hasHiddenRows = nextPageSize > 0;

  if (events.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {events.slice(0, rowCount).map((event) => (
        <EventRow
          key={`${event.kind}:${getEventSourceId(event)}`}
          event={event}
          allPeople={people}
          isDateHidden={isDateHidden}
          onPress={() => onOpenEvent(event)}
        />
      ))}
      {events.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          isCompact
          label={hasHiddenRows ? `Show ${nextPageSize} more` : 'Show less'}
          onPress={() => setRowCount(hasHiddenRows ? rowCount + PAGE_SIZE : COLLAPSED_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
