import { buildHtmlPages } from '../../../src/domain/backup/htmlPages';
import { FULL_JOURNAL } from '../../support/backup';
import { buildFilm, buildJournal, buildMoment, buildPerson, type JournalContent } from '../../support/builders';
import { buildFormatter } from '../../support/formatter';

async function renderPages(content: JournalContent) {
  const formatter = buildFormatter({ uses24HourClock: true });
  const pages = await buildHtmlPages(buildJournal(content), formatter, async () => {});
  return Object.fromEntries(pages.map((page) => [page.fileName, page.html]));
}

it('lists the moments of a year by month, earliest first', async () => {
  const headings = (await renderPages(FULL_JOURNAL))['2026.html'].match(/[^>]+(?=<\/h[123]>)/g);

  expect(headings).toEqual(['2026', 'March', 'Coffee', 'December', 'Movie night']);
});

it.each([
  ['2027.html', 'Dinner · Osteria'],
  ['2027.html', 'Friday, January 8, 19:00 · Mood: Good'],
  ['2027.html', 'With Sam, Zoë'],
  ['2026.html', 'Saturday, March 14, 08:30'],
  ['2026.html', 'Film: Alien · 1979'],
  ['index.html', 'Birthday: February 29'],
  ['index.html', 'No mushrooms 🍄'],
])('shows in %s: %s', async (fileName, text) => {
  expect((await renderPages(FULL_JOURNAL))[fileName]).toContain(`>${text}<`);
});

it('links only to files in the archive', async () => {
  const urls = (await renderPages(FULL_JOURNAL))['2027.html'].match(/(?<=(href|src)=")[^"]+/g);

  expect([...new Set(urls)]).toEqual(['index.html', '2026.html', '2027.html', 'photos/a.jpg', 'photos/b.jpg']);
});

it('escapes every text that the user typed', async () => {
  const markup = '<b class="x">Tom & Jerry</b>';

  const pages = await renderPages({
    people: [buildPerson({ id: 'tom', name: markup, nickname: markup, notes: markup })],
    films: [buildFilm({ title: markup })],
    moments: [buildMoment({ personIds: ['tom'], placeName: markup, note: markup, filmId: '348' })],
  });

  expect(Object.values(pages).join()).not.toContain('<b class');
  expect(pages['2027.html']).toContain('&#60;b class=&#34;x&#34;&#62;Tom &#38; Jerry&#60;/b&#62;');
});
