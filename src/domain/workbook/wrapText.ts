import type {TextStyle} from './pageElements';

type Font = Pick<TextStyle, 'fontSize' | 'isBold'>;

/**
 * Upper bounds on a character's advance in a sans-serif font, in ems; the first match applies.
 * The layout cannot measure text, and the fonts differ between the preview and each platform's PDF.
 */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ ijlI.,:;'!]/, 0.31],
  [/[frt()[\]/\\|]/, 0.41],
  [/[mwMW@%æœ]/, 1.02],
  [/[A-Z&]/, 0.79],
  [/[a-zß-ÿ]/, 0.62],
  [/[!-~]/, 0.67],
  [/[\p{Mn}\u200D]/u, 0],
  // Hangul, kana, Han and their full-width punctuation.
  [/[\u3000-\u9FFF\uAC00-\uD7A3\uFF00-\uFFEF]/, 1],
  // The rest of Latin, Greek and Cyrillic.
  [/[\u00A0-\u052F]/, 1.05],
];
/** Emoji, symbols and the remaining scripts. */
const OTHER_CHARACTER_WIDTH = 1.4;
const BOLD_WIDTH_FACTOR = 1.08;

/** A character with its combining marks and emoji modifiers, which a line break must not split. */
const CLUSTER_PATTERN = /\p{RI}{2}|.(?:[\p{M}\p{Emoji_Modifier}]|\u200D.){0,8}/gu;

const ELLIPSIS = '…';

function estimateTextWidth(text: string, {fontSize, isBold}: Font): number {
  let ems = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    ems += match ? match[1] : OTHER_CHARACTER_WIDTH;
  }
  return ems * fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Breaks `text` into lines within `maxWidth`: at spaces, or inside a word longer than a line. */
export function wrapText(text: string, maxWidth: number, font: Font): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendPiece(piece: string, separator: string) {
    const addedWidth = estimateTextWidth(separator + piece, font);
    if (line !== '' && lineWidth + addedWidth <= maxWidth) {
      line += separator + piece;
      lineWidth += addedWidth;
    } else {
      lines.push(line);
      line = piece;
      lineWidth = estimateTextWidth(piece, font);
    }
  }

  for (const word of text.match(/[^\s\p{Cc}]+/gu) ?? []) {
    const isTooLong = estimateTextWidth(word, font) > maxWidth;
    const pieces = isTooLong ? (word.match(CLUSTER_PATTERN) ?? []) : [word];
    pieces.forEach((piece, index) => appendPiece(piece, index === 0 ? ' ' : ''));
  }
  return [...lines, line].filter(finishedLine => finishedLine !== '');
}

/** Wraps `text` into at most `maxLineCount` lines, and ends it with an ellipsis if it was cut. */
export function truncateText(
  text: string,
  maxWidth: number,
  maxLineCount: number,
  font: Font,
): string[] {
  const lines = wrapText(text, maxWidth - estimateTextWidth(ELLIPSIS, font), font);
  const isCut = lines.length > maxLineCount;
  return lines
    .slice(0, maxLineCount)
    .map((line, index) => (isCut && index === maxLineCount - 1 ? line + ELLIPSIS : line));
}
