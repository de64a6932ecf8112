import { readFileSync } from 'node:fs';
import path from 'node:path';
import { analyzeTitle } from './analyzeTitle';

const CORPUS_PATH = path.join(
  __dirname,
  '../../../fixtures/headlines/corpus.tsv',
);

const rows = readFileSync(CORPUS_PATH, 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(line => {
    const [severity, categories, countryCodes, title] = line.split('\t');
    return {
      title,
      severity: Number(severity),
      categories: categories.split(','),
      countryCodes: countryCodes.split(','),
      actual: analyzeTitle(title),
    };
  });

type Row = (typeof rows)[number];

const categorizedRows = rows.filter(row => row.categories[0] !== 'breaking');

/** Returns the titles with an error if their share exceeds `maxPercent`, so that a failure lists them. */
const listExcessErrors = (
  sample: Row[],
  maxPercent: number,
  hasError: (row: Row) => boolean,
) => {
  const titles = sample.filter(hasError).map(row => row.title);
  return (100 * titles.length) / sample.length > maxPercent ? titles : [];
};

it('has at least 400 headlines', () => {
  expect(rows.length).toBeGreaterThanOrEqual(400);
});

it('misses at most 3% of the serious reports', () => {
  const seriousRows = rows.filter(row => row.severity >= 4);

  expect(
    listExcessErrors(seriousRows, 3, ({ actual }) => actual.severity < 4),
  ).toEqual([]);
});

it('rates at most 3% of the other reports as serious', () => {
  const otherRows = rows.filter(row => row.severity < 4);

  expect(
    listExcessErrors(otherRows, 3, ({ actual }) => actual.severity >= 4),
  ).toEqual([]);
});

it('is more than one severity level off for at most 3%', () => {
  expect(
    listExcessErrors(
      categorizedRows,
      3,
      ({ actual, severity }) => Math.abs(actual.severity - severity) > 1,
    ),
  ).toEqual([]);
});

it('gives a wrong category to at most 6%', () => {
  expect(
    listExcessErrors(
      rows,
      6,
      ({ actual, categories }) => !categories.includes(actual.category),
    ),
  ).toEqual([]);
});

it('gives a wrong country to at most 4%', () => {
  expect(
    listExcessErrors(
      categorizedRows,
      4,
      ({ actual, countryCodes }) =>
        !countryCodes.includes(actual.location?.countryCode ?? '-'),
    ),
  ).toEqual([]);
});
