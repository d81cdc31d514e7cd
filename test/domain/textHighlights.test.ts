import { parseSearchTerms } from '../../src/domain/search/search';
import { buildExcerpt, splitAtMatches } from '../../src/domain/search/textHighlights';

function bracketMatches(text: string, query: string) {
  const segments = splitAtMatches(text, parseSearchTerms(query));
  return segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('');
}

describe('splitAtMatches', () => {
  it.each([
    ['every occurrence', 'Tea, more tea', 'tea', '[Tea], more [tea]'],
    ['overlapping terms as one segment', 'sunset', 'suns set', '[sunset]'],
    ['nothing without a query', 'Ramen', '', 'Ramen'],
    ['accented letters', 'Crème brûlée', 'brulee', 'Crème [brûlée]'],
    ['a decomposed accent with its letter', 'cafe\u0301 bar', 'cafe', '[cafe\u0301] bar'],
    ['a match after letters that fold to two', 'Große Straße… Köln', 'koln', 'Große Straße… [Köln]'],
    ['a whole letter when half of its folding matches', 'Straße', 'stras', '[Straß]e'],
    ['Turkish', 'İstanbul Kadıköy', 'kadi', 'İstanbul [Kadı]köy'],
    ['a Greek final sigma', 'ΚΑΦΕΣ στην Πλάκα', 'καφές', '[ΚΑΦΕΣ] στην Πλάκα'],
    ['Korean', '오랜만에 정말 웃었다', '정말', '오랜만에 [정말] 웃었다'],
    ['a whole Korean syllable for a partial one', '한강에서', '한가', '[한강]에서'],
    ['Japanese after voiced kana', 'ひさしぶりでゲーム', 'ゲー', 'ひさしぶりで[ゲー]ム'],
    ['a Devanagari consonant with its vowel sign', 'चाय', 'च', '[चा]य'],
    ['a match after emoji', '🌅🇵🇹 beach', 'beach', '🌅🇵🇹 [beach]'],
    ['a whole joined emoji', 'us 👨‍👩‍👧!', '👩', 'us [👨‍👩‍👧]!'],
    ['an emoji with its skin tone', 'ok 👍🏽', '👍', 'ok [👍🏽]'],
  ])('marks %s', (_description, text, query, expectedText) => {
    expect(bracketMatches(text, query)).toBe(expectedText);
  });
});

describe('buildExcerpt', () => {
  it('keeps a short note whole, on one line', () => {
    expect(buildExcerpt('Good\n\nramen', ['ramen'])).toBe('Good ramen');
  });

  it('cuts at spaces on both sides of the match', () => {
    const note = 'We queued for an hour and the ramen was worth it, although the broth could have been hotter.';

    expect(buildExcerpt(note, ['ramen'])).toBe('…hour and the ramen was worth it, although the broth…');
  });

  it('starts at the beginning when nothing matches', () => {
    expect(buildExcerpt('word '.repeat(50), ['ramen'])).toBe('word word word word word word word word…');
  });

  it('locates a match after text that grows when folded', () => {
    expect(buildExcerpt(`${'정말 '.repeat(3000)}ramen`, ['ramen'])).toBe('…정말 정말 정말 정말 정말 ramen');
  });

  it('cuts text without spaces between graphemes', () => {
    expect(buildExcerpt(`${'👍🏽'.repeat(100)}寿司`, ['寿司'])).toBe(`…${'👍🏽'.repeat(16)}寿司`);
  });
});
