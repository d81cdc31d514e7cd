import { fitText } from '../../src/domain/textFitting';

const BOX = { width: 468, height: 120, minFontSize: 22, maxFontSize: 64 };

it('uses maxFontSize for a short text', () => {
  expect(fitText('Sam & me', BOX)).toEqual({ fontSize: 64, lineHeight: 83, maxLineCount: 1 });
});

it('wraps a long text over several lines', () => {
  expect(fitText('The summer that we spent by the sea', BOX).maxLineCount).toBe(2);
});

it('shrinks full-width characters to one line rather than splitting the word', () => {
  const tenCharacterName = '長谷川さくら子ちゃん';

  expect(fitText(tenCharacterName, BOX).fontSize).toBe(44);
});

it('stops at minFontSize', () => {
  expect(fitText('word '.repeat(100), BOX)).toEqual({ fontSize: 22, lineHeight: 29, maxLineCount: 4 });
});
