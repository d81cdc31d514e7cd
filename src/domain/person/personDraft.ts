import { personSchema, type Person } from '../../types/entities';
import { getFieldErrors } from '../fieldErrors';
import { toCalendarDate } from '../time/calendar';
import { toTimestamp } from '../time/timestamps';
import { joinBirthday, splitBirthday, validateBirthday, type BirthdayParts } from './birthdays';

/** The values of the person form. The file of `photoUri` is already in the media directory. */
export interface PersonDraft {
  /** Assigned when the form opens, so saving a draft twice stores one person. */
  id: string;
  name: string;
  nickname: string;
  birthday: BirthdayParts;
  photoUri: string | undefined;
  meetupIntervalDays: number | undefined;
  alertsEnabled: boolean;
  birthdayAlertEnabled: boolean;
  isArchived: boolean;
}

export type PersonDraftErrors = Partial<Record<keyof PersonDraft, string>>;

/** A new `person` has only an id and a name, which can be empty. */
export function createPersonDraft(person: Pick<Person, 'id' | 'name'> & Partial<Person>): PersonDraft {
  return {
    id: person.id,
    name: person.name,
    nickname: person.nickname ?? '',
    birthday: splitBirthday(person.birthday),
    photoUri: person.photoUri,
    meetupIntervalDays: person.meetupIntervalDays,
    alertsEnabled: person.alertsEnabled ?? true,
    birthdayAlertEnabled: person.birthdayAlertEnabled ?? true,
    isArchived: person.archivedAt !== undefined,
  };
}

/** The fields that the form does not show come from `savedPerson`. The result is not validated. */
export function convertDraftToPerson(draft: PersonDraft, now: Date, savedPerson?: Person): Person {
  const { nickname, birthday, isArchived, ...unconvertedFields } = draft;
  return {
    ...(savedPerson ?? { notes: '', createdAt: toTimestamp(now) }),
    ...unconvertedFields,
    nickname: nickname.trim() || undefined,
    birthday: joinBirthday(birthday),
    archivedAt: isArchived ? (savedPerson?.archivedAt ?? toTimestamp(now)) : undefined,
  };
}

export function validatePersonDraft(draft: PersonDraft, now: Date): PersonDraftErrors {
  const errors = getFieldErrors(personSchema, convertDraftToPerson(draft, now));
  const birthdayError = validateBirthday(draft.birthday, toCalendarDate(now));
  return birthdayError ? { ...errors, birthday: birthdayError } : errors;
}
