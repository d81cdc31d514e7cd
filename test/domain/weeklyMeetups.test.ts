import { countWeeklyMeetups } from '../../src/domain/person/weeklyMeetups';
import { buildMoment } from '../support/builders';

const NOW = new Date('2027-01-09T12:00:00Z');

function listMeetupWeeks(dates, weekStartsOn) {
  const moments = dates.map((date) => buildMoment({ startAt: `${date}T19:00:00Z` }));
  return countWeeklyMeetups(moments, weekStartsOn, NOW).filter((week) => week.meetupCount > 0);
}

it.each([
  [0, '2027-01-03'],
  [1, '2026-12-28'],
])('with weekStartsOn %i counts Sunday 3 January in the week of %s', (weekStartsOn, weekStart) => {
  expect(listMeetupWeeks(['2027-01-03', '2027-01-03'], weekStartsOn)).toEqual([{ weekStart, meetupCount: 2 }]);
});

it('omits the 53rd week', () => {
  expect(listMeetupWeeks(['2026-01-11', '2026-01-10'], 0)).toEqual([{ weekStart: '2026-01-11', meetupCount: 1 }]);
});

it('omits a moment that has not started', () => {
  expect(listMeetupWeeks(['2027-01-09'], 0)).toEqual([]);
});
