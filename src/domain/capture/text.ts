/** Replaces line breaks and control characters, which a single-line field cannot hold. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Trims `text` and removes one pair of quotation marks that encloses all of it. */
export function stripQuotes(text: string): string {
  return text
    .trim()
    .replace(/^["“]([^"“”]+)["”]$/, '$1')
    .trim();
}

const MINOR_WORDS = new Set('a an and at for from in of on or the to with'.split(' '));

/** Converts all-lowercase `text` to title case. Text that has a capital letter is unchanged. */
export function capitalizeWords(text: string): string {
  if (text !== text.toLowerCase()) return text;
  return text.replace(/\S+/g, (word, index: number) =>
    index > 0 && MINOR_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
  );
}
