import { toBackupDocument } from '../../../src/domain/backup/backupDocument';
import { assertEntryCount } from '../../../src/domain/backup/backupLimits';
import { parseBackupDocument, validateBackupDocument } from '../../../src/domain/backup/documentParsing';
import { FULL_JOURNAL } from '../../support/backup';
import { buildJournal } from '../../support/builders';

const DOCUMENT = toBackupDocument(buildJournal(FULL_JOURNAL), '2027-01-09T12:00:00Z');

function parseText(text: string) {
  return parseBackupDocument(new TextEncoder().encode(text), async () => {});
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
])('reads a document with %s', async (_description, text) => {
  expect(await parseText(text)).toEqual(DOCUMENT);
});

it('drops an unknown field of a record', async () => {
  expect(await parseWithChanges('plans', { notificationId: 'n1' })).toEqual(DOCUMENT);
});

it('reads null as an absent optional field', async () => {
  expect(await parseWithChanges('people', { nickname: null, notes: null })).toEqual(DOCUMENT);
});

it('refuses text that is not UTF-8, instead of changing a name', async () => {
  await expect(parseBackupDocument(Buffer.from(JSON.stringify(DOCUMENT), 'latin1'), async () => {})).rejects.toThrow(
    'can’t be read',
  );
});

it('names the record and the field of a schema error', async () => {
  await expect(parseWithChanges('moments', { startAt: '8 Jan 2027' })).rejects.toThrow(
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
])('refuses %s with %j as %s', async (collectionName, changes, problem) => {
  await expect(parseWithChanges(collectionName, changes)).rejects.toThrow(expect.objectContaining({ problem }));
});

it('refuses a note over the limit, and states the limit', async () => {
  await expect(parseWithChanges('moments', { note: 'a'.repeat(20_001) })).rejects.toThrow(
    'Something in this journal is over one of Fondly’s limits. The limit is 20,000 characters. See moments › no. 1 › note in data.json.',
  );
});

it('numbers an invalid record from the start of a long collection', async () => {
  const photos = [...Array(600).fill(DOCUMENT.photos[0]), { ...DOCUMENT.photos[0], width: 0 }];

  await expect(parseText(JSON.stringify({ ...DOCUMENT, photos }))).rejects.toThrow('photos › no. 601 › width');
});

it('keeps multi-byte characters whole in a document of several chunks', async () => {
  const moments = DOCUMENT.moments.map((moment) => ({ ...moment, note: '海'.repeat(20_000) }));

  expect(await parseText(JSON.stringify({ ...DOCUMENT, moments }))).toEqual({ ...DOCUMENT, moments });
});

it('stops validating when a checkpoint rejects', async () => {
  const checkpoint = () => Promise.reject(new Error('Task aborted'));

  await expect(validateBackupDocument(DOCUMENT, checkpoint)).rejects.toThrow('Task aborted');
});

it('allows at most 200,000 archive entries', () => {
  expect(() => assertEntryCount(200_000)).not.toThrow();
  expect(() => assertEntryCount(200_001)).toThrow('The limit is 200,000 files.');
});
