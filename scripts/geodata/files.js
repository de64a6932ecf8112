import { readFileSync, writeFileSync } from 'node:fs';

/** `path` is relative to this directory. */
const readText = path => readFileSync(new URL(path, import.meta.url), 'utf8');

export const readJson = path => JSON.parse(readText(path));

export const readRows = (path, separator) =>
  readText(path)
    .trim()
    .split('\n')
    .map(line => line.split(separator));

/** Returns the rows after the header. No field may contain a comma. */
export const readCsv = path => readRows(path, ',').slice(1);

export const writeAsset = (fileName, value) =>
  writeFileSync(
    new URL(`../../src/assets/geo/${fileName}`, import.meta.url),
    `${JSON.stringify(value)}\n`,
  );
