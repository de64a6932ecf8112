import { collapseWhitespace, foldText } from '../../utils/text';

/** How much of the longer of a suffix and a domain label the shorter must cover. */
const MIN_NAME_COVERAGE = 0.6;
const MAX_LABEL_WORD_COUNT = 2;

// GDELT surrounds punctuation with spaces. Order matters: numbers and
// initialisms are joined before the general rule keeps the trailing space.
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\b(\d{1,3}) , (?=\d{3}\b)/g, '$1,'],
  [/(\d) \. (?=\d)/g, '$1.'],
  [/\b([A-Z]) \. (?=[A-Z] \.)/g, '$1.'],
  [/ ([,.:;!?%)\]])/g, '$1'],
  [/([([]) /g, '$1'],
  [/ - /g, '-'],
  [/\bunited kingdom\b/g, 'UK'],
];

const getLetters = (text: string): string =>
  foldText(text)
    .replace(/[^a-z\d]/g, '')
    .replace(/^the/, '');

const matchesDomainLabel = (suffix: string, domain: string): boolean => {
  const name = getLetters(suffix);
  return domain
    .split('.')
    .slice(0, -1)
    .map(getLetters)
    .some(label => {
      const [shorter, longer] =
        label.length < name.length ? [label, name] : [name, label];
      return (
        longer.includes(shorter) &&
        shorter.length >= MIN_NAME_COVERAGE * longer.length
      );
    });
};

// A hyphenated word also has " - ", so only the publisher's name is removed.
const removeDashSuffix = (title: string, domain: string): string => {
  const index = Math.max(title.lastIndexOf(' - '), title.lastIndexOf(' – '));
  return index > 0 && matchesDomainLabel(title.slice(index), domain)
    ? title.slice(0, index)
    : title;
};

// A short label can precede the headline, as in "Watch | Headline | Publisher".
const removePipeLabels = (title: string): string => {
  const segments = title.split('|').map(collapseWhitespace);
  return (
    segments.find(
      segment => segment.split(' ').length > MAX_LABEL_WORD_COUNT,
    ) ?? segments[0]
  );
};

/** Reverses GDELT's tokenization and removes the publisher's name. */
export const repairTitle = (title: string, domain: string): string =>
  REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    removeDashSuffix(removePipeLabels(title), domain),
  );
