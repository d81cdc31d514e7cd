import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { DOCUMENT_FILE_NAME, toBackupDocument } from '../../src/domain/backup/backupDocument';
import type { Journal } from '../../src/types/journal';
import { buildFilm, buildJournal, buildMoment, buildPerson, buildPlan, buildReel } from '../../test/support/builders';
import { chooseBackup } from './chooseBackup';
import { pressButtons } from './controls';

/** 60 characters, the maximum. */
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen de Albuquerque-Cardosos';

const LONG_TITLE = 'The long-promised weekend of walking, swimming and eating our way along the whole south coast';
const LONG_NOTE = 'We talked until the candles burned down and the waiter began to stack the chairs. '.repeat(8);

/** Six moments on 9 January 2027, with long text in every field. */
function buildLongTextJournal(): Journal {
  const person = buildPerson({ name: LONG_NAME, notes: LONG_NOTE, birthday: '1990-09-28' });
  const film = buildFilm({ title: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb', year: 1964 });
  const types = ['movie_night', 'coffee', 'dinner', 'trip', 'game_night', 'other'] as const;
  const moments = types.map((type, index) =>
    buildMoment({
      type,
      startAt: `2027-01-09T0${index + 1}:00:00Z`,
      personIds: [person.id],
      placeName: 'The little restaurant behind the station in Llanfairpwllgwyngyllgogerychwyrndrobwll',
      mood: 4,
      note: LONG_NOTE,
      photoIds: [`photo-${type}`],
      filmId: type === 'movie_night' ? film.id : undefined,
    }),
  );

  return buildJournal({
    people: [person],
    moments,
    films: [film],
    plans: [buildPlan({ title: LONG_TITLE, personIds: [person.id] })],
    reels: [buildReel({ title: LONG_TITLE, photoIds: ['photo-coffee', 'photo-dinner'] })],
    storyPosters: [
      { id: 'poster', title: LONG_NAME, fileUri: 'story-posters/poster.jpg', createdAt: person.createdAt },
    ],
  });
}

/** Goes from the empty Timeline to the review of a backup that has long text and none of its media files. */
export async function chooseLongTextBackup(page: Page): Promise<void> {
  const backup = toBackupDocument(buildLongTextJournal(), '2027-01-09T11:00:00Z');
  const archive = new JSZip().file(DOCUMENT_FILE_NAME, JSON.stringify(backup));
  await pressButtons(page, 'Import backup');
  await chooseBackup(page, await archive.generateAsync({ type: 'nodebuffer' }));
}
