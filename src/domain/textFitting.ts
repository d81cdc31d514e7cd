/** Leaves room for the stacked marks of scripts such as Thai, Vietnamese and Devanagari. */
const LINE_HEIGHT_RATIO = 1.3;

/** From this code point on, most characters are a full em wide or more: symbols, CJK, Hangul and emoji. */
const FIRST_WIDE_CODE_POINT = 0x2190;

export interface TextBox {
  width: number;
  height: number;
  minFontSize: number;
  maxFontSize: number;
}

interface TextFit {
  fontSize: number;
  lineHeight: number;
  maxLineCount: number;
}

/**
 * Returns the largest font size at which `text` is estimated to fit `box`. `adjustsFontSizeToFit` is not used,
 * because it does not scale `lineHeight` and gives different sizes on iOS and Android.
 */
export function fitText(text: string, box: TextBox): TextFit {
  const wordWidthsEm = text.split(/\s+/).map(estimateWidthEm);
  const longestWordWidthEm = Math.max(...wordWidthsEm);
  for (let fontSize = box.maxFontSize; fontSize > box.minFontSize; fontSize -= 1) {
    const fit = buildTextFit(fontSize, box);
    const lineWidthEm = box.width / fontSize;
    // A word is split only when it would not fit on one line at `minFontSize` either.
    const hasAvoidableSplit = longestWordWidthEm > lineWidthEm && longestWordWidthEm <= box.width / box.minFontSize;
    if (!hasAvoidableSplit && countLines(wordWidthsEm, lineWidthEm) <= fit.maxLineCount) {
      return fit;
    }
  }
  return buildTextFit(box.minFontSize, box);
}

function buildTextFit(fontSize: number, box: TextBox): TextFit {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return { fontSize, lineHeight, maxLineCount: Math.max(1, Math.floor(box.height / lineHeight)) };
}

function countLines(wordWidthsEm: readonly number[], lineWidthEm: number): number {
  const spaceWidthEm = estimateCharacterWidthEm(' ');
  let lineCount = 0;
  let remainingWidthEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > remainingWidthEm) {
      // Each line of a split word can leave up to one character unused.
      const usableWidthEm = wordWidthEm > lineWidthEm ? lineWidthEm - 1 : lineWidthEm;
      const addedLineCount = Math.ceil(wordWidthEm / usableWidthEm);
      lineCount += addedLineCount;
      remainingWidthEm = addedLineCount * usableWidthEm;
    }
    remainingWidthEm -= wordWidthEm + spaceWidthEm;
  }
  return lineCount;
}

function estimateWidthEm(word: string): number {
  return [...word].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

/** The values are slightly above the mean advance widths of Noto Serif SemiBold. */
function estimateCharacterWidthEm(character: string): number {
  if (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT || /[mwMW]/.test(character)) {
    return 1.05;
  }
  if (/[ ijl.,'’]/.test(character)) {
    return 0.34;
  }
  return character === character.toLowerCase() ? 0.62 : 0.78;
}
