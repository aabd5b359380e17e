import { normalizeDigits } from './digits';

const NON_ASCII = /[^\0-\x7f]/;

// Accents of Latin, Greek and Cyrillic, Hebrew points, Arabic vowel marks and the tatweel. Kana voicing marks and
// Indic and Thai vowel signs are absent, because they distinguish words.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670]/g;

// The soft hyphen, zero-width and direction controls, and variation selectors.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f]/g;

// NFKD would put a space before these, which detaches them from their kana.
const SPACING_VOICING_MARKS = /[\u309b\u309c]/g;
const SPACING_TO_COMBINING_OFFSET = -2;

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

// Variants that have no Unicode decomposition.
const BASE_FORMS: Record<string, string> = {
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
  ς: 'σ',
  '\u0629': '\u0647', // Teh marbuta to heh.
  '\u0649': '\u064a', // Alef maksura to yeh.
  '\u06cc': '\u064a', // Persian yeh to Arabic yeh.
  '\u06a9': '\u0643', // Persian kaf to Arabic kaf.
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};
const VARIANTS = new RegExp(`[${Object.keys(BASE_FORMS).join('')}]`, 'g');

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/**
 * Folds case, accents, character width, kana script and digit script. Stored text and queries are compared in
 * this form, so a change here needs a migration that recomputes `entries.memoSearchKey`.
 */
export function createSearchKey(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .replace(SPACING_VOICING_MARKS, (mark) => shiftCharacter(mark, SPACING_TO_COMBINING_OFFSET))
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(VARIANTS, (variant) => BASE_FORMS[variant] ?? variant)
    .replace(KATAKANA, (kana) => shiftCharacter(kana, KATAKANA_TO_HIRAGANA_OFFSET))
    .normalize('NFC');
}
