/** Characters that Unicode does not decompose into a letter and an accent. */
const PLAIN_SPELLINGS: Partial<Record<string, string>> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NON_ASCII_PATTERN = /[^\t\n -~]/g;

/** Removes case and accents, which SQLite cannot do beyond ASCII. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, (character) => {
    const baseText = character
      .normalize('NFKD')
      .toLowerCase()
      .replace(COMBINING_MARK_PATTERN, '');
    return PLAIN_SPELLINGS[baseText] ?? baseText;
  });
}
