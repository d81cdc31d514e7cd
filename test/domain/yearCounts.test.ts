import { chooseDefaultYear } from '../../src/domain/moment/yearCounts';

function buildYearCounts(currentYearCount: number, previousYearCount: number) {
  return [
    { year: 2027, count: currentYearCount },
    { year: 2026, count: previousYearCount },
  ];
}

describe('chooseDefaultYear', () => {
  const JANUARY = new Date('2027-01-09T12:00:00Z');
  const MARCH = new Date('2027-03-09T12:00:00Z');

  it('prefers the previous year in January when it has more', () => {
    expect(chooseDefaultYear(buildYearCounts(3, 80), 2, JANUARY)).toBe(2026);
  });

  it('keeps the current year in January when it has more', () => {
    expect(chooseDefaultYear(buildYearCounts(9, 2), 2, JANUARY)).toBe(2027);
  });

  it('prefers the current year after January', () => {
    expect(chooseDefaultYear(buildYearCounts(3, 80), 2, MARCH)).toBe(2027);
  });

  it('skips a year below minCount', () => {
    expect(chooseDefaultYear(buildYearCounts(1, 80), 2, MARCH)).toBe(2026);
  });

  it('returns the current year for an empty journal', () => {
    expect(chooseDefaultYear([], 2, JANUARY)).toBe(2027);
  });
});
