import { foldText } from '../textMatching';

// In this file, `terms` are non-empty and already folded.

/**
 * A flag, or a code point with its marks, skin tone, trailing Hangul jamo and joined emoji. A style change inside
 * one would break its glyph. Hermes lacks `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\u1160-\u11ff]|\u200d[^])*/gu;

/** In graphemes. The leading context is short so that the match stays visible in a narrow row. */
const LEADING_CONTEXT_LENGTH = 16;
const TRAILING_CONTEXT_LENGTH = 44;

/** Upper bound of the UTF-16 code units read on each side of a match. */
const EXCERPT_WINDOW_LENGTH = 256;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export function containsAnyTerm(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.some((term) => foldedText.includes(term));
}

/** Splits `text` into alternating matched and unmatched segments, at grapheme boundaries. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  const matchedOffsets = collectMatchedOffsets(foldText(text), terms);
  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  for (const grapheme of splitGraphemes(text)) {
    const foldedEnd = foldedOffset + foldText(grapheme).length;
    const isMatch = matchedOffsets.slice(foldedOffset, foldedEnd).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += grapheme;
    } else {
      segments.push({ text: grapheme, isMatch });
    }
    foldedOffset = foldedEnd;
  }
  return segments;
}

/** Returns one line around the first match, or else from the start of `text`, with an ellipsis at each cut. */
export function buildExcerpt(text: string, terms: readonly string[]): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const foldedLine = foldText(line);
  const matchOffsets = terms.map((term) => foldedLine.indexOf(term)).filter((offset) => offset >= 0);
  const matchIndex = matchOffsets.length === 0 ? 0 : toSourceIndex(line, Math.min(...matchOffsets));
  const leadingText = line.slice(Math.max(0, matchIndex - EXCERPT_WINDOW_LENGTH), matchIndex);
  const trailingText = line.slice(matchIndex, matchIndex + EXCERPT_WINDOW_LENGTH);
  return truncateStart(leadingText) + truncateEnd(trailingText);
}

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** Returns, for each offset in `foldedText`, whether an occurrence of a term covers it. */
function collectMatchedOffsets(foldedText: string, terms: readonly string[]): boolean[] {
  const matchedOffsets = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let offset = foldedText.indexOf(term); offset >= 0; offset = foldedText.indexOf(term, offset + 1)) {
      matchedOffsets.fill(true, offset, offset + term.length);
    }
  }
  return matchedOffsets;
}

/** Maps an offset in `foldText(text)` to an index in `text`, by binary search, because a note can be long. */
function toSourceIndex(text: string, foldedOffset: number): number {
  let lowIndex = 0;
  let highIndex = text.length;
  let remainingOffset = foldedOffset;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    const foldedLength = foldText(text.slice(lowIndex, middleIndex)).length;
    if (foldedLength <= remainingOffset) {
      lowIndex = middleIndex;
      remainingOffset -= foldedLength;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Cuts at a space where there is one. Chinese and Japanese have none. */
function truncateStart(text: string): string {
  const keptText = splitGraphemes(text).slice(-LEADING_CONTEXT_LENGTH).join('');
  return keptText === text ? text : `…${keptText.replace(/^\S* /, '')}`;
}

function truncateEnd(text: string): string {
  const keptText = splitGraphemes(text).slice(0, TRAILING_CONTEXT_LENGTH).join('');
  return keptText === text ? text : `${keptText.replace(/[.,;:]? \S*$/, '')}…`;
}
