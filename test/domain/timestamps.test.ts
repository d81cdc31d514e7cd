import { moveTimestamp } from '../../src/domain/time/timestamps';
import { setTimeZone } from '../support/timeZone';

beforeEach(() => setTimeZone('Europe/Madrid'));

describe('moveTimestamp', () => {
  it('uses the offset in force on the new date', () => {
    expect(moveTimestamp('2027-01-09T19:00:00+01:00', '2026-07-01', '19:00')).toBe('2026-07-01T19:00:00+02:00');
  });

  it.each(['2027-01-09T19:00:00Z', '2027-01-09T19:00:00.123456Z', '2027-01-09T19:00:00+00:00'])(
    'reads the imported timestamp %s as local time in London',
    (timestamp) => {
      setTimeZone('Europe/London');

      expect(moveTimestamp(timestamp, '2027-07-01', '19:00')).toBe('2027-07-01T19:00:00+01:00');
    },
  );

  it('reads the repeated hour at the end of daylight saving as local time', () => {
    expect(moveTimestamp('2026-10-25T02:30:00+01:00', '2026-07-01', '19:00')).toBe('2026-07-01T19:00:00+02:00');
  });

  it('keeps the offset of a timestamp from another zone', () => {
    expect(moveTimestamp('2026-03-14T08:30:00+09:00', '2026-03-14', '09:00')).toBe('2026-03-14T09:00:00+09:00');
  });
});
