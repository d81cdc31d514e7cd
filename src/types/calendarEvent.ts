import type { Person, Plan, Reminder } from './entities';
import type { CalendarDate } from './time';

/** A birthday or a friendship anniversary. */
export interface PersonEvent {
  kind: 'birthday' | 'anniversary';
  date: CalendarDate;
  person: Person;
  /** Full years on `date`. `undefined` for a birthday without a year. */
  years: number | undefined;
}

/** One occurrence of anything that falls on a date, other than a moment. Derived, never stored. */
export type CalendarEvent =
  | { kind: 'plan'; date: CalendarDate; plan: Plan }
  | { kind: 'reminder'; date: CalendarDate; reminder: Reminder }
  | PersonEvent;
