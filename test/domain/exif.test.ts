import { parseTakenAt } from '../../src/domain/moment/exif';
import { setTimeZone } from '../support/timeZone';

beforeEach(() => setTimeZone('Europe/Madrid'));

describe('parseTakenAt', () => {
  it('uses the EXIF offset', () => {
    expect(parseTakenAt({ exifDateTime: '2026:03:14 08:30:00', exifUtcOffset: '+09:00' })).toBe(
      '2026-03-14T08:30:00+09:00',
    );
  });

  it('uses the device zone without an EXIF offset', () => {
    expect(parseTakenAt({ exifDateTime: '2026:03:14 08:30:00' })).toBe('2026-03-14T08:30:00+01:00');
  });

  it.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  '])('ignores the EXIF date %p', (exifDateTime) => {
    expect(parseTakenAt({ exifDateTime })).toBeUndefined();
  });
});
