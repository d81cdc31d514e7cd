import * as fc from 'fast-check';
import type { View } from 'react-native';

import {
  convertMomentToDraft,
  createMomentDraft,
  moveDraftStart,
  validateMomentDraft,
} from '../../src/domain/moment/momentDraft';
import { listMomentPhotos, listMoments, listPhotos } from '../../src/domain/moment/momentQueries';
import { splitBirthday } from '../../src/domain/person/birthdays';
import { createPersonDraft, validatePersonDraft } from '../../src/domain/person/personDraft';
import { previewMerge } from '../../src/domain/person/personMerge';
import { updatePersonNotes } from '../../src/domain/person/personUpdates';
import { createPlanDraft, findPlanDraft, validatePlanDraft } from '../../src/domain/plan/planDraft';
import { findMomentPhotos } from '../../src/domain/reel/reelScopes';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { moveTimestamp } from '../../src/domain/time/timestamps';
import { storeSearchResult } from '../../src/services/films';
import { deleteMoment, discardMomentDraft, saveMoment } from '../../src/services/moments';
import { deletePerson, mergePeople, pickAvatar, savePerson } from '../../src/services/people';
import { importPhotos } from '../../src/services/photos';
import { cancelPlanAfterConfirmation, markPlanHappened, savePlanDraft } from '../../src/services/plans';
import { renderReel } from '../../src/services/reelRendering';
import { rebuildReel, saveReel } from '../../src/services/reels';
import type { RenderOptions } from '../../src/services/reelSlideshow';
import { saveStoryPoster } from '../../src/services/storyPosters';
import type { Photo } from '../../src/types/entities';
import type { Journal } from '../../src/types/journal';
import { TASK_OPTIONS } from './backup';
import type { TestDependencies } from './device';
import { setTimeZone } from './timeZone';

const POSTER_URL = `data:image/jpeg;base64,${btoa('poster')}`;

/** The values that an action may use. Each is ordinary or at a boundary. */
export const actionInputArbitrary = fc.record({
  index: fc.nat(20),
  otherIndex: fc.nat(20),
  isNew: fc.boolean(),
  isEnabled: fc.boolean(),
  text: fc.constantFrom('Sam', ' Zoë\r\n', '\ud83d', 'a\0', 'x'.repeat(60), 'x'.repeat(200), `x${'😀'.repeat(150)}`),
  notesLength: fc.constantFrom(0, 2499, 5000, 5001),
  date: fc.constantFrom('0001-01-01', '0998-12-31', '1880-06-01', '2026-10-25', '2027-03-28', '2028-02-29'),
  time: fc.constantFrom('00:00', '02:30', '23:59'),
  type: fc.constantFrom('dinner', 'movie_night', 'solo'),
  timeZone: fc.constantFrom('UTC', 'Europe/Madrid', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Kiritimati'),
});

type ActionInput = typeof actionInputArbitrary extends fc.Arbitrary<infer Input> ? Input : never;
type JournalAction = (dependencies: TestDependencies, journal: Journal, input: ActionInput) => Promise<unknown>;

function selectRecord<Entity>(records: readonly Entity[], index: number): Entity | undefined {
  return records[index % records.length];
}

function selectPersonIds({ people }: Journal, { otherIndex }: ActionInput): string[] {
  return people.slice(otherIndex % 3).map((person) => person.id);
}

function buildRenderOptions({ files, system }: TestDependencies): RenderOptions {
  return {
    ...TASK_OPTIONS,
    formatter: createDateFormatter(system.locale, 2027),
    captureOverlay: (_overlay, targetPath) => files.writeFile(targetPath, 'png'),
  };
}

/** Each action calls the services as its screen does, and does nothing where the screen would refuse. */
export const JOURNAL_ACTIONS: Record<string, JournalAction> = {
  async changeTimeZone(_dependencies, _journal, { timeZone }) {
    setTimeZone(timeZone);
  },
  async editPerson(dependencies, { people }, { index, isNew, isEnabled, text, date }) {
    const person = (!isNew && selectRecord(people, index)) || { id: dependencies.system.createId(), name: text };
    dependencies.photoPicker.selectedImages = [{}];
    const draft = {
      ...createPersonDraft(person),
      birthday: splitBirthday(`--${date.slice(5)}`),
      photoUri: await pickAvatar(dependencies),
      isArchived: isEnabled,
    };
    return isValid(validatePersonDraft(draft, new Date())) && savePerson(dependencies, draft);
  },
  async editNotes({ journalStore }, { people }, { index, text, notesLength }) {
    const person = selectRecord(people, index);
    const notes = ''.padEnd(notesLength, text);
    return person && journalStore.commitChanges((journal) => updatePersonNotes(journal, person.id, notes));
  },
  async deletePerson(dependencies, { people }, { index }) {
    const person = selectRecord(people, index);
    return person && deletePerson(dependencies, person.id);
  },
  async mergePeople(dependencies, journal, { index }) {
    const target = selectRecord(journal.people, index);
    const source = selectRecord(journal.people, index + 1);
    if (target && source && target !== source && previewMerge(journal, target, source).excessNotesLength === 0) {
      await mergePeople(dependencies, target.id, source.id);
    }
  },
  async editMoment(dependencies, journal, input) {
    const { index, otherIndex, isNew, text, date, time, type } = input;
    const { photoPicker, system } = dependencies;
    const moment = isNew ? undefined : selectRecord(listMoments(journal.months), index);
    const initialDraft = moment
      ? convertMomentToDraft(moment, listMomentPhotos(journal.months, moment))
      : createMomentDraft(system.createId(), new Date());
    let addedPhotos: readonly Photo[] = [];
    photoPicker.selectedImages = [{}, { exifDateTime: `${date.replaceAll('-', ':')} ${time}:00` }];
    await importPhotos(dependencies, await photoPicker.pickImages(2), initialDraft.momentId, (photos) => {
      addedPhotos = photos;
    });
    const film = await storeSearchResult(dependencies, { id: String(index % 3), title: text, posterUrl: POSTER_URL });
    const draft = {
      ...moveDraftStart(initialDraft, moveTimestamp(initialDraft.startAt, date, time)),
      type,
      note: text,
      placeName: text,
      personIds: selectPersonIds(journal, input),
      photos: [...initialDraft.photos.slice(otherIndex % 3), ...addedPhotos],
      filmId: film.id,
    };
    return isValid(validateMomentDraft(draft))
      ? saveMoment(dependencies, draft)
      : discardMomentDraft(dependencies, draft);
  },
  async deleteMoment(dependencies, { months }, { index }) {
    const moment = selectRecord(listMoments(months), index);
    return moment && deleteMoment(dependencies, moment.id);
  },
  async editPlan(dependencies, journal, input) {
    const { index, isNew, isEnabled, text, date, time } = input;
    const kind = index % 3 === 0 ? 'reminder' : 'plan';
    const savedDraft = findPlanDraft(journal, kind, selectRecord([...journal.plans, ...journal.reminders], index)?.id);
    const initialDraft =
      (!isNew && savedDraft) || createPlanDraft(dependencies.system.createId(), { kind }, new Date());
    const personIds = selectPersonIds(journal, input);
    const draft = { ...initialDraft, title: text, date, time, personIds, repeatYearly: isEnabled };
    return isValid(validatePlanDraft(draft)) && savePlanDraft(dependencies, draft);
  },
  async answerPlan(dependencies, { plans }, { index, isEnabled }) {
    const plan = selectRecord(plans, index);
    return plan && (isEnabled ? markPlanHappened(dependencies, plan) : cancelPlanAfterConfirmation(dependencies, plan));
  },
  async createReel(dependencies, { months, people }, { index, text }) {
    const photoIds = listPhotos(months).map((photo) => photo.id);
    const photos = findMomentPhotos(months, photoIds.slice(0, 5));
    if (photos.length >= 2) {
      const content = { title: text.slice(0, 200), showCaptions: true, photos };
      const renderedReel = await renderReel(dependencies, content, buildRenderOptions(dependencies));
      await saveReel(dependencies, renderedReel, { scope: 'person', scopeRef: selectRecord(people, index)?.id });
    }
  },
  async rebuildReel(dependencies, { reels }, { index }) {
    const reel = selectRecord(reels, index);
    return reel && reel.photoIds.length >= 2 && rebuildReel(dependencies, reel, buildRenderOptions(dependencies));
  },
  async createPoster(dependencies, _journal, { text }) {
    return saveStoryPoster(dependencies, {} as View, text);
  },
};

function isValid(fieldErrors: object): boolean {
  return Object.keys(fieldErrors).length === 0;
}
