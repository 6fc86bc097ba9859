const FULL_WIDTH_OFFSET = 0xfee0;

/** Each run of circled numbers: the code point of its first character, its value and its length. */
const CIRCLED_NUMBER_RUNS = [
  {codePoint: 0x24ea, value: 0, length: 1}, // ⓪
  {codePoint: 0x2460, value: 1, length: 20}, // ①
  {codePoint: 0x2776, value: 1, length: 10}, // ❶
  {codePoint: 0x2780, value: 1, length: 10}, // ➀
];

function foldCircledNumber(character: string): string {
  for (const {codePoint, value, length} of CIRCLED_NUMBER_RUNS) {
    const offset = character.charCodeAt(0) - codePoint;
    if (offset >= 0 && offset < length) {
      return String(value + offset);
    }
  }
  return character;
}

function foldFullWidthForm(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
}

/** NFKC would do most of this, but it also turns `2³` into `23` and `1½` into `11⁄2`. */
function normalizeAnswer(answer: string): string {
  return (
    answer
      .normalize('NFC')
      .replace(/[！-～]/g, foldFullWidthForm)
      .replace(/[⓪①-⑳❶-➉]+/g, run => [...run].map(foldCircledNumber).join(' '))
      .replace(/[‘’‚‛′]/g, "'")
      .replace(/[“”„‟″]/g, '"')
      .replace(/[−‐‑‒–—﹣]/g, '-')
      // The round trip folds the letters that have no one-to-one mapping, such as ß and ς.
      .toLowerCase()
      .toUpperCase()
      .normalize('NFC')
      .replace(/\s+/g, ' ')
      .replace(/ ?([-+*/=<>^:×÷±·≤≥≠≈]) ?/g, '$1')
      .trim()
  );
}

/** Returns whether `typedAnswer` differs from `expectedAnswer` only in how it was typed. */
export function gradeShortAnswer(typedAnswer: string, expectedAnswer: string): boolean {
  return normalizeAnswer(typedAnswer) === normalizeAnswer(expectedAnswer);
}
