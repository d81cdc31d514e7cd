import {
  convertDraftToMoment,
  createMomentDraft,
  getDefaultEnd,
  moveDraftStart,
  suggestStartFromPhotos,
  validateMomentDraft,
} from '../../src/domain/moment/momentDraft';
import { buildPhoto } from '../support/builders';

const NOW = new Date('2027-01-09T12:00:45Z');

const buildDraft = (overrides) => ({ ...createMomentDraft('moment', NOW), type: 'dinner', ...overrides });

it('starts a new draft at the current minute on the given date', () => {
  expect(createMomentDraft('moment', NOW, { date: '2027-01-02' }).startAt).toBe('2027-01-02T12:00:00Z');
});

it('puts the default end of a late start on the next day', () => {
  expect(getDefaultEnd('2027-01-09T23:00:00+09:00')).toBe('2027-01-10T01:00:00+09:00');
});

it('moves the end by as many days as the start', () => {
  const draft = moveDraftStart(buildDraft({ endAt: '2027-01-11T10:00:00Z' }), '2027-01-02T12:00:00Z');

  expect(draft.endAt).toBe('2027-01-04T10:00:00Z');
});

describe('validateMomentDraft', () => {
  it('accepts an end equal to the start', () => {
    expect(validateMomentDraft(buildDraft({ endAt: '2027-01-09T12:00:00Z' }))).toEqual({});
  });

  it.each([
    ['endAt', '2027-01-09T11:59:00Z', 'The end can’t be before the start'],
    ['placeName', 'a'.repeat(201), 'Keep it to 200 characters or fewer'],
    ['note', 'a'.repeat(20_001), 'Keep it to 20,000 characters or fewer'],
  ])('reports an invalid %s', (fieldName, value, expectedMessage) => {
    expect(validateMomentDraft(buildDraft({ [fieldName]: value }))).toEqual({ [fieldName]: expectedMessage });
  });
});

describe('convertDraftToMoment', () => {
  it('drops the people of a solo moment', () => {
    expect(convertDraftToMoment(buildDraft({ type: 'solo', personIds: ['sam'] }), NOW).personIds).toEqual([]);
  });

  it('drops the film of a moment that is not a movie night', () => {
    expect(convertDraftToMoment(buildDraft({ filmId: '348' }), NOW).filmId).toBeUndefined();
  });

  it('omits a blank note', () => {
    expect(convertDraftToMoment(buildDraft({ note: ' \n' }), NOW).note).toBeUndefined();
  });
});

describe('suggestStartFromPhotos', () => {
  it('suggests the earliest photo from another day', () => {
    const photos = [buildPhoto({ takenAt: '2027-01-03T20:00:00Z' }), buildPhoto({ takenAt: '2027-01-03T19:00:00Z' })];

    expect(suggestStartFromPhotos(buildDraft(), photos)).toBe('2027-01-03T19:00:00Z');
  });

  it('suggests nothing for a photo taken during a multi-day trip', () => {
    const photos = [buildPhoto({ takenAt: '2027-01-10T20:00:00Z' })];

    expect(suggestStartFromPhotos(buildDraft({ endAt: '2027-01-11T10:00:00Z' }), photos)).toBeUndefined();
  });
});
