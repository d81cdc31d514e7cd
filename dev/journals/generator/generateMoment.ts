import { addHours } from 'date-fns';

import { buildMediaPath } from '../../../src/domain/mediaPaths';
import { toTimestamp } from '../../../src/domain/time/timestamps';
import { MOMENT_TYPES, MOODS, type Film, type Moment, type Photo } from '../../../src/types/entities';
import { SCENE_NAMES, SCENE_SIZES } from '../scenes';
import type { Random } from './random';
import vocabulary from './vocabulary.json';

const SHARED_MOMENT_TYPES = MOMENT_TYPES.filter((type) => type !== 'solo');

interface MomentOptions {
  startInstant: Date;
  /** Empty for a solo moment. */
  personIds: string[];
  photoCount: number;
  films: readonly Film[];
}

export function generateMoment(random: Random, { startInstant, personIds, photoCount, films }: MomentOptions): Moment {
  const type = personIds.length === 0 ? 'solo' : random.pickItem(SHARED_MOMENT_TYPES);
  const startAt = toTimestamp(startInstant);
  const maxDurationHours = type === 'trip' ? 96 : 4;
  return {
    id: random.createId(),
    type,
    startAt,
    endAt: random.pickBoolean(0.15)
      ? toTimestamp(addHours(startInstant, random.pickInteger(1, maxDurationHours)))
      : undefined,
    placeName: random.pickBoolean(0.8) ? generatePlaceName(random) : undefined,
    mood: random.pickBoolean(0.8) ? random.pickItem(MOODS) : undefined,
    note: random.pickBoolean(0.85) ? generateNote(random) : undefined,
    personIds,
    photoIds: Array.from({ length: photoCount }, () => random.createId()),
    filmId: type === 'movie_night' ? random.pickItem(films).id : undefined,
    createdAt: startAt,
    updatedAt: startAt,
  };
}

/** Photos of the same scene share one file, so deleting one of them in the app leaves the others without it. */
export function generatePhotos(random: Random, moment: Moment): Photo[] {
  return moment.photoIds.map((id) => {
    const sceneName = random.pickItem(SCENE_NAMES);
    return {
      id,
      momentId: moment.id,
      localUri: buildMediaPath('photos', sceneName),
      ...SCENE_SIZES[sceneName],
      takenAt: moment.startAt,
    };
  });
}

/** Mixes a few frequent places with many rare ones. */
function generatePlaceName(random: Random): string {
  return random.pickBoolean(0.8)
    ? random.pickItem(vocabulary.placeNames)
    : `${random.pickInteger(1, 60)} ${random.pickItem(vocabulary.familyNames)} Street`;
}

function generateNote(random: Random): string {
  const sentenceCount = random.pickBoolean(0.02) ? random.pickInteger(20, 80) : random.pickInteger(1, 4);
  return Array.from({ length: sentenceCount }, () => random.pickItem(vocabulary.sentences)).join(' ');
}
