const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Kana, Han and Hangul. Text in these scripts wraps anywhere, even inside a word.
const CJK_CLASS = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';
const SPACE_INSIDE_CJK = new RegExp(`(${CJK_CLASS}) (?=${CJK_CLASS})`, 'g');

/** Removes differences of case, accents, character width and white space. SQLite folds only ASCII. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
}

/** Returns the text in which search terms are looked up. No term matches across two `fields`. */
export function createSearchKey(fields: readonly string[]): string {
  return fields.map(field => foldText(field).replace(SPACE_INSIDE_CJK, '$1')).join('\n');
}

/** Splits `query` into folded words. An item matches if its search key contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(' ')
    .filter(term => term !== '');
}

export function matchesSearchTerms(text: string, terms: readonly string[]): boolean {
  const searchKey = createSearchKey([text]);
  return terms.every(term => searchKey.includes(term));
}
