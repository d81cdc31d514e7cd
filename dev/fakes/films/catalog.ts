import type { FilmSearchResult } from '../../../src/types/adapters/filmSource';
import type { PosterDesign } from './drawPoster';

export interface CatalogFilm extends Omit<FilmSearchResult, 'posterUrl'> {
  poster?: PosterDesign;
}

/** As in the real database, some films have no poster or no year, and some share a title. */
export const FILM_CATALOG: CatalogFilm[] = [
  { id: '348', title: 'Alien', year: 1979, poster: ['egg', 'green'] },
  { id: '679', title: 'Aliens', year: 1986, poster: ['figure', 'blue'] },
  { id: '945961', title: 'Alien: Romulus', year: 2024, poster: ['planet', 'red'] },
  { id: '8078', title: 'Alien Resurrection', year: 1997, poster: ['eye', 'teal'] },
  { id: '10128', title: 'Alien Nation', year: 1988 },
  { id: '9000001', title: 'The Alien Who Came to Tea' },
  { id: '194', title: 'Amélie', year: 2001, poster: ['figure', 'red'] },
  { id: '329865', title: 'Arrival', year: 2016, poster: ['egg', 'teal'] },
  { id: '105', title: 'Back to the Future', year: 1985, poster: ['figure', 'orange'] },
  { id: '76', title: 'Before Sunrise', year: 1995, poster: ['couple', 'pink'] },
  { id: '80', title: 'Before Sunset', year: 2004, poster: ['couple', 'orange'] },
  { id: '132344', title: 'Before Midnight', year: 2013, poster: ['couple', 'blue'] },
  { id: '78', title: 'Blade Runner', year: 1982, poster: ['eye', 'purple'] },
  { id: '289', title: 'Casablanca', year: 1942, poster: ['couple', 'red'] },
  { id: '11216', title: 'Cinema Paradiso', year: 1988, poster: ['sea', 'orange'] },
  { id: '354912', title: 'Coco', year: 2017, poster: ['figure', 'purple'] },
  {
    id: '935',
    title: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb',
    year: 1964,
    poster: ['hills', 'red'],
  },
  { id: '438631', title: 'Dune', year: 2021, poster: ['hills', 'orange'] },
  { id: '841', title: 'Dune', year: 1984, poster: ['hills', 'purple'] },
  { id: '601', title: 'E.T. the Extra-Terrestrial', year: 1982, poster: ['hills', 'blue'] },
  { id: '12', title: 'Finding Nemo', year: 2003, poster: ['sea', 'teal'] },
  { id: '120467', title: 'The Grand Budapest Hotel', year: 2014, poster: ['hills', 'pink'] },
  { id: '157336', title: 'Interstellar', year: 2014, poster: ['planet', 'blue'] },
  { id: '578', title: 'Jaws', year: 1975, poster: ['sea', 'red'] },
  { id: '329', title: 'Jurassic Park', year: 1993, poster: ['egg', 'orange'] },
  { id: '313369', title: 'La La Land', year: 2016, poster: ['couple', 'purple'] },
  { id: '603', title: 'The Matrix', year: 1999, poster: ['figure', 'green'] },
  { id: '376867', title: 'Moonlight', year: 2016, poster: ['sea', 'blue'] },
  { id: '8392', title: 'My Neighbor Totoro', year: 1988, poster: ['hills', 'green'] },
  { id: '346648', title: 'Paddington 2', year: 2017, poster: ['figure', 'teal'] },
  { id: '496243', title: 'Parasite', year: 2019, poster: ['eye', 'green'] },
  { id: '666277', title: 'Past Lives', year: 2023, poster: ['couple', 'teal'] },
  { id: '567', title: 'Rear Window', year: 1954, poster: ['eye', 'red'] },
  { id: '129', title: 'Spirited Away', year: 2001, poster: ['sea', 'pink'] },
  { id: '11', title: 'Star Wars', year: 1977, poster: ['planet', 'purple'] },
  { id: '1541', title: 'Thelma & Louise', year: 1991, poster: ['hills', 'teal'] },
  { id: '10681', title: 'WALL·E', year: 2008, poster: ['planet', 'orange'] },
];
