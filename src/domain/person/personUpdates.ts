import { MAX_PERSON_NOTES_LENGTH } from '../../constants/limits';
import { personSchema, type Person } from '../../types/entities';
import type { Journal, MonthShards } from '../../types/journal';
import { createMonthShard } from '../moment/monthShard';
import { removeRecord, updateRecords } from '../records';

/** Throws when the result is invalid. Changes nothing when `personId` is unknown. */
export function updatePerson(journal: Journal, personId: string, changes: Partial<Person>): Journal {
  const people = updateRecords(
    journal.people,
    (person) => person.id === personId,
    (person) => personSchema.parse({ ...person, ...changes }),
  );
  return { ...journal, people };
}

/** Stores `text` as `notes`, or as `notesDraft` while it exceeds their limit. */
export function updatePersonNotes(journal: Journal, personId: string, text: string): Journal {
  const changes = text.length > MAX_PERSON_NOTES_LENGTH ? { notesDraft: text } : { notes: text, notesDraft: undefined };
  return updatePerson(journal, personId, changes);
}

/** Returns the notes as the user last typed them. */
export function getLatestNotes({ notes, notesDraft }: Person): string {
  return notesDraft ?? notes;
}

/** Removes the person and the reminders about them. Their moments, plans and reels stay, without them. */
export function removePerson(journal: Journal, personId: string): Journal {
  const reminders = journal.reminders.filter((reminder) => reminder.personId !== personId);
  return replacePerson({ ...journal, reminders }, personId, undefined);
}

/** Removes the person `personId`. Each reference to them becomes `replacementId`, or is dropped without one. */
export function replacePerson(journal: Journal, personId: string, replacementId: string | undefined): Journal {
  return {
    ...journal,
    people: removeRecord(journal.people, personId),
    months: replaceInMonths(journal.months, personId, replacementId),
    plans: replaceInPersonIds(journal.plans, personId, replacementId),
    reminders: updateRecords(
      journal.reminders,
      (reminder) => reminder.personId === personId,
      (reminder) => ({ ...reminder, personId: replacementId }),
    ),
    reels: updateRecords(
      journal.reels,
      (reel) => reel.scope === 'person' && reel.scopeRef === personId,
      (reel) => ({ ...reel, scopeRef: replacementId }),
    ),
  };
}

/** A month without the person keeps its identity, so it is not written again. */
function replaceInMonths(months: MonthShards, personId: string, replacementId: string | undefined): MonthShards {
  return Object.fromEntries(
    Object.entries(months).map(([yearMonth, month]) => {
      const moments = replaceInPersonIds(month.moments, personId, replacementId);
      return [yearMonth, moments === month.moments ? month : createMonthShard(moments, month.photos)];
    }),
  );
}

function replaceInPersonIds<Entity extends { personIds: string[] }>(
  records: readonly Entity[],
  personId: string,
  replacementId: string | undefined,
): readonly Entity[] {
  return updateRecords(
    records,
    (record) => record.personIds.includes(personId),
    (record) => ({
      ...record,
      personIds:
        replacementId === undefined || record.personIds.includes(replacementId)
          ? record.personIds.filter((id) => id !== personId)
          : record.personIds.map((id) => (id === personId ? replacementId : id)),
    }),
  );
}
