/** Letters that Unicode decomposition does not reduce to ASCII. */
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
};

/** Combining marks, whitespace, and ASCII and typographic punctuation. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s!-/:-@[-`{-~´ʻʼ\u2010-\u2027]/g;

/** Reduces `text` to a form that ignores case, accents, spaces and punctuation. */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^a-z0-9]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
