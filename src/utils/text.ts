const NON_ASCII_PATTERN = /[^ -~]/;
// A single space is not matched, since each match is slow on Hermes.
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;
// Control characters other than whitespace, direction marks and overrides, and
// zero-width characters other than the joiners that scripts and emoji need.
const CONTROL_CHARACTER_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Letters and punctuation that Unicode normalization does not decompose.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

export const isAscii = (text: string): boolean => !NON_ASCII_PATTERN.test(text);

/** Returns `text` in lower case, without diacritics or typographic punctuation. */
export const foldText = (text: string): string => {
  if (isAscii(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[\u0300-\u036f]|[ßæœøđłı‘’“”‐–—]/g,
      character => ASCII_EQUIVALENTS[character] ?? '',
    );
};

export const collapseWhitespace = (text: string): string =>
  text.replace(IRREGULAR_WHITESPACE_PATTERN, ' ').trim();

export const removeControlCharacters = (text: string): string =>
  text.replace(CONTROL_CHARACTER_PATTERN, '');

/** Prepares outside text for display and analysis: one line, with composed accents and no control characters. */
export const cleanText = (text: string): string =>
  collapseWhitespace(
    isAscii(text) ? text : removeControlCharacters(text).normalize(),
  );

/** Returns `index`, or the index before it when `index` would split a surrogate pair. */
export const alignToCodePoint = (text: string, index: number): number =>
  (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;

/** Shortens `text` to at most `maxLength` UTF-16 code units, the ellipsis included. */
export const truncateText = (text: string, maxLength: number): string =>
  text.length <= maxLength
    ? text
    : `${text.slice(0, alignToCodePoint(text, maxLength - 1)).trimEnd()}…`;
