import { toBackupDocument } from '../../../src/domain/backup/backupDocument';
import { assertEntryCount } from '../../../src/domain/backup/backupLimits';
import { parseBackupDocument } from '../../../src/domain/backup/documentParsing';
import { FULL_JOURNAL } from '../../support/backup';
import { buildJournal } from '../../support/builders';

const DOCUMENT = toBackupDocument(buildJournal(FULL_JOURNAL), '2027-01-09T12:00:00Z');

function parseText(text: string) {
  return parseBackupDocument(new TextEncoder().encode(text));
}

/** Parses `DOCUMENT` with `changes` applied to the first record of one collection. */
function parseWithChanges(collectionName: string, changes: object) {
  const [firstRecord, ...otherRecords] = DOCUMENT[collectionName];
  return parseText(
    JSON.stringify({ ...DOCUMENT, [collectionName]: [{ ...firstRecord, ...changes }, ...otherRecords] }),
  );
}

it.each([
  ['indentation and CRLF', JSON.stringify(DOCUMENT, null, '\t').replaceAll('\n', '\r\n')],
  ['a byte order mark', `\ufeff${JSON.stringify(DOCUMENT)}`],
  ['an unknown collection', JSON.stringify({ ...DOCUMENT, tags: [] })],
])('reads a document with %s', (_description, text) => {
  expect(parseText(text)).toEqual(DOCUMENT);
});

it('drops an unknown field of a record', () => {
  expect(parseWithChanges('plans', { notificationId: 'n1' })).toEqual(DOCUMENT);
});

it('reads null as an absent optional field', () => {
  expect(parseWithChanges('people', { nickname: null, notes: null })).toEqual(DOCUMENT);
});

it('refuses text that is not UTF-8, instead of changing a name', () => {
  expect(() => parseBackupDocument(Buffer.from(JSON.stringify(DOCUMENT), 'latin1'))).toThrow('can’t be read');
});

it('names the record and the field of a schema error', () => {
  expect(() => parseWithChanges('moments', { startAt: '8 Jan 2027' })).toThrow(
    'Something in this journal isn’t as Fondly expects. See moments › no. 1 › startAt in data.json.',
  );
});

it.each([
  ['people', { name: null }, 'invalidRecord'],
  ['people', { birthday: '2027-02-29' }, 'invalidRecord'],
  ['moments', { mood: 6 }, 'invalidRecord'],
  ['moments', { personIds: [null] }, 'invalidRecord'],
  ['moments', { endAt: '2020-01-01T00:00:00Z' }, 'invalidRecord'],
  ['photos', { localUri: 'data.json' }, 'invalidRecord'],
  ['photos', { localUri: 'index.html' }, 'invalidRecord'],
  ['photos', { localUri: '../outside.jpg' }, 'unsafePath'],
  ['people', { photoUri: 'avatars\\..\\..\\outside.jpg' }, 'unsafePath'],
  ['reels', { fileUri: '/outside.mp4' }, 'unsafePath'],
  ['storyPosters', { fileUri: 'file:///outside.jpg' }, 'unsafePath'],
  ['films', { posterLocalUri: 'https://example.invalid/alien.jpg' }, 'remotePath'],
  ['people', { id: 'zoe' }, 'duplicateId'],
  ['moments', { personIds: ['sam', 'sam'] }, 'duplicateId'],
  ['moments', { personIds: ['unknown'] }, 'brokenReference'],
  ['moments', { photoIds: ['a', 'b', 'unknown'] }, 'brokenReference'],
  ['moments', { photoIds: ['a'] }, 'brokenReference'],
  ['moments', { filmId: 'unknown' }, 'brokenReference'],
  ['photos', { momentId: 'coffee' }, 'brokenReference'],
  ['plans', { personIds: ['unknown'] }, 'brokenReference'],
  ['plans', { momentId: 'unknown' }, 'brokenReference'],
  ['reminders', { personId: 'unknown' }, 'brokenReference'],
  ['reels', { photoIds: ['unknown'] }, 'brokenReference'],
])('refuses %s with %j as %s', (collectionName, changes, problem) => {
  expect(() => parseWithChanges(collectionName, changes)).toThrow(expect.objectContaining({ problem }));
});

it('refuses a note over the limit, and states the limit', () => {
  expect(() => parseWithChanges('moments', { note: 'a'.repeat(20_001) })).toThrow(
    'Something in this journal is over one of Fondly’s limits. The limit is 20,000 characters. See moments › no. 1 › note in data.json.',
  );
});

it('allows at most 200,000 archive entries', () => {
  expect(() => assertEntryCount(200_000)).not.toThrow();
  expect(() => assertEntryCount(200_001)).toThrow('The limit is 200,000 files.');
});
