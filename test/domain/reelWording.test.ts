import { formatReelPeriod, getReelTitle } from '../../src/domain/reel/reelWording';
import { buildPerson, buildReel } from '../support/builders';
import { buildFormatter } from '../support/formatter';

it.each([
  ['2026-03-03', '2026-03-03', 'March 3, 2026'],
  ['2026-03-03', '2026-11-09', 'Mar 3 – Nov 9, 2026'],
  ['2026-12-27', '2027-01-02', 'Dec 27, 2026 – Jan 2, 2027'],
])('formats the period from %s to %s as %s', (firstDate, lastDate, expectedText) => {
  const formatter = buildFormatter();

  expect(formatReelPeriod(firstDate, lastDate, formatter)).toBe(expectedText);
});

it.each([
  ['person', 'sam', 'With Sam'],
  ['person', 'deleted', 'Together'],
  ['recent', undefined, 'Last 4 weeks'],
  ['year', '2026', '2026'],
] as const)('names an untitled %s reel with scopeRef %s "%s"', (scope, scopeRef, expectedTitle) => {
  const people = [buildPerson({ id: 'sam', name: 'Sam Okafor' })];

  expect(getReelTitle(buildReel({ scope, scopeRef }), people)).toBe(expectedTitle);
});
