import fc from 'fast-check';

// A JSON scalar, or the text of an XML element.
const VALUE_PATTERN = /"[^"]*"|-?\d[\d.]*|null|(?<=>)[^<>\n]+(?=<)/g;
// An innermost JSON array or object, an XML tag, or a column separator.
const STRUCTURE_PATTERN = /\[[^[\]]*\]|\{[^{}]*\}|<[^<>]*>|\t/g;

// prettier-ignore
const REPLACEMENTS = [
  '', 'null', 'false', '0', '-1', '1e15', '1e999', '""', '" "', '"text"', '[]',
  '[null]', '{}', '"2999-01-01T00:00:00Z"', '2999-01-01T00:00:00Z', '<b>', '&#0;',
];

const replaceMatch = (body: string, pattern: RegExp) =>
  fc
    .tuple(
      fc.constantFrom(...Array.from(body.matchAll(pattern))),
      fc.constantFrom(...REPLACEMENTS),
    )
    .map(
      ([match, replacement]) =>
        body.slice(0, match.index) +
        replacement +
        body.slice(match.index + match[0].length),
    );

/** Generates `body` with one value replaced, with text inserted, or truncated. */
export const mutateBody = (body: string): fc.Arbitrary<string> =>
  fc.oneof(
    { arbitrary: replaceMatch(body, VALUE_PATTERN), weight: 5 },
    { arbitrary: replaceMatch(body, STRUCTURE_PATTERN), weight: 2 },
    fc.nat(body.length).map(length => body.slice(0, length)),
    fc
      .tuple(fc.nat(body.length), fc.string())
      .map(([index, text]) => body.slice(0, index) + text + body.slice(index)),
  );
