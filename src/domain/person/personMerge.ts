import { MAX_PERSON_NOTES_LENGTH } from '../../constants/limits';
import type { Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { listMomentsWithPerson } from '../moment/momentQueries';
import { findById, removeRecord } from '../records';
import { foldText } from '../textMatching';
import { getLatestNotes, replacePerson, updatePerson } from './personUpdates';

// A merge moves everything from the `source` person to the `target` person, then removes `source`.

const SINGLE_VALUE_FIELDS = ['name', 'nickname', 'birthday', 'photoUri', 'meetupIntervalDays'] as const;

export type ConflictField = (typeof SINGLE_VALUE_FIELDS)[number];

export interface MergePreview {
  mergedPerson: Person;
  source: Person;
  /** The fields in which the value of `source` is lost, because `target` has another. */
  conflictFields: ConflictField[];
  momentCount: number;
  planCount: number;
  reminderCount: number;
  /** By how many characters the joined notes exceed their limit. The merge is refused unless it is 0. */
  excessNotesLength: number;
}

/** Returns everyone but `person` in the order of `people`, except that those with the same first name lead. */
export function listMergeCandidates(people: readonly Person[], person: Person): Person[] {
  const otherPeople = removeRecord(people, person.id);
  const firstName = getFoldedFirstName(person);
  const likelyDuplicates = otherPeople.filter((otherPerson) => getFoldedFirstName(otherPerson) === firstName);
  return [...new Set([...likelyDuplicates, ...otherPeople])];
}

/** Throws when an id is unknown, the ids are equal or the joined notes exceed their limit. */
export function applyMerge(journal: Journal, targetId: string, sourceId: string): Journal {
  const target = findById(journal.people, targetId);
  const source = findById(journal.people, sourceId);
  if (!target || !source || target === source) {
    throw new Error(`targetId and sourceId must identify two people, got ${targetId} and ${sourceId}`);
  }
  return replacePerson(updatePerson(journal, targetId, combinePeople(target, source)), sourceId, targetId);
}

export function previewMerge({ months, plans, reminders }: Journal, target: Person, source: Person): MergePreview {
  const mergedPerson = combinePeople(target, source);
  const isEitherPerson = (personId: string | undefined): boolean => personId === target.id || personId === source.id;
  const moments = new Set([...listMomentsWithPerson(months, target.id), ...listMomentsWithPerson(months, source.id)]);
  return {
    mergedPerson,
    source,
    conflictFields: SINGLE_VALUE_FIELDS.filter((field) => isValueLost(field, source, mergedPerson)),
    momentCount: moments.size,
    planCount: plans.filter((plan) => plan.personIds.some(isEitherPerson)).length,
    reminderCount: reminders.filter((reminder) => isEitherPerson(reminder.personId)).length,
    excessNotesLength: Math.max(0, mergedPerson.notes.length - MAX_PERSON_NOTES_LENGTH),
  };
}

function combinePeople(target: Person, source: Person): Person {
  return {
    id: target.id,
    name: target.name,
    nickname: target.nickname || source.nickname,
    birthday: includesBirthday(source, target) ? source.birthday : target.birthday,
    photoUri: target.photoUri ?? source.photoUri,
    meetupIntervalDays: target.meetupIntervalDays ?? source.meetupIntervalDays,
    notes: [...new Set([getLatestNotes(target).trim(), getLatestNotes(source).trim()])].filter(Boolean).join('\n\n'),
    createdAt: Date.parse(source.createdAt) < Date.parse(target.createdAt) ? source.createdAt : target.createdAt,
    // A merge never resumes prompts that the user stopped on either record.
    archivedAt: target.archivedAt ?? source.archivedAt,
    alertsEnabled: target.alertsEnabled && source.alertsEnabled,
    birthdayAlertEnabled: target.birthdayAlertEnabled && source.birthdayAlertEnabled,
  };
}

function isValueLost(field: ConflictField, source: Person, mergedPerson: Person): boolean {
  return field === 'birthday'
    ? !includesBirthday(mergedPerson, source)
    : Boolean(source[field]) && source[field] !== mergedPerson[field];
}

/** Whether the birthday of `otherPerson` is absent, equals that of `person`, or is the same day without a year. */
function includesBirthday(person: Person, otherPerson: Person): boolean {
  const birthdayWithoutYear = person.birthday && `--${person.birthday.slice(-5)}`;
  return [undefined, person.birthday, birthdayWithoutYear].includes(otherPerson.birthday);
}

function getFoldedFirstName({ name }: Person): string | undefined {
  return foldText(name).split(/\s+/)[0];
}
