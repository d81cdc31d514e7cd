import { listPlaceSuggestions } from '../../src/domain/moment/placeSuggestions';
import { buildJournal, buildMoment } from '../support/builders';

const { months } = buildJournal({
  moments: [
    buildMoment({ startAt: '2026-11-01T10:00:00Z', placeName: 'cafe janela' }),
    buildMoment({ startAt: '2026-12-01T10:00:00Z', placeName: 'Café Janela' }),
    buildMoment({ startAt: '2027-01-01T10:00:00Z', placeName: 'Home' }),
  ],
});

it('suggests each place once, in its latest spelling, most recent first', () => {
  expect(listPlaceSuggestions(months, '')).toEqual(['Home', 'Café Janela']);
});

it('matches the query without case or accents', () => {
  expect(listPlaceSuggestions(months, 'CAFE')).toEqual(['Café Janela']);
});

it('omits the place that is already typed', () => {
  expect(listPlaceSuggestions(months, 'Home')).toEqual([]);
});
