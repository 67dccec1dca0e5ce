const NON_ASCII = /[^ -~]/;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const DIACRITICS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case without diacritics. Punctuation is kept. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns the comparison key of `text`: folded, with punctuation reduced to single spaces. */
export function normalizeText(text: string): string {
  const folded = foldText(text).replace(APOSTROPHES, '').replaceAll('&', ' and ');
  const words = folded.replace(NON_ASCII.test(folded) ? SEPARATORS : ASCII_SEPARATORS, ' ').trim();
  // A title such as "÷" has no letter or digit and must not equal every other such title.
  return words || folded.trim();
}
