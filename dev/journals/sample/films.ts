import { buildMediaPath } from '../../../src/domain/mediaPaths';
import type { Film } from '../../../src/types/entities';
import type { Timestamp } from '../../../src/types/time';

/** Each has a poster with its id in `illustrations/film-posters`. */
const FILMS_WITH_POSTERS = [
  { id: 'arrival', title: 'Arrival', year: 2016 },
  { id: 'dune', title: 'Dune', year: 2021 },
  { id: 'grand-budapest', title: 'The Grand Budapest Hotel', year: 2014 },
  { id: 'jaws', title: 'Jaws', year: 1975 },
  { id: 'rear-window', title: 'Rear Window', year: 1954 },
  { id: 'spirited-away', title: 'Spirited Away', year: 2001 },
];

const TYPED_FILMS = [
  { id: 'amelie', title: 'Amélie' },
  { id: 'cinema-paradiso', title: 'Cinema Paradiso' },
  { id: 'home-movies', title: 'Tomás’s family films, 1994' },
  { id: 'paddington', title: 'Paddington 2' },
  { id: 'tampopo', title: 'Tampopo' },
];

export function buildSampleFilms(fetchedAt: Timestamp): Film[] {
  return [
    ...FILMS_WITH_POSTERS.map((film) => ({
      ...film,
      posterLocalUri: buildMediaPath('film-posters', film.id),
      fetchedAt,
    })),
    ...TYPED_FILMS.map((film) => ({ ...film, fetchedAt })),
  ];
}
