import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ASSET_DIRECTORY = join(__dirname, '../../src/assets/geo');

/** `path` is relative to this directory. */
const readText = (path: string): string =>
  readFileSync(join(__dirname, path), 'utf8');

export const readJson = <Value>(path: string): Value =>
  JSON.parse(readText(path));

export const readRows = (path: string, separator: string): string[][] =>
  readText(path)
    .trim()
    .split('\n')
    .map(line => line.split(separator));

/** Returns the rows after the header. No field may contain a comma. */
export const readCsv = (path: string): string[][] =>
  readRows(path, ',').slice(1);

export const writeAsset = (fileName: string, value: unknown): void =>
  writeFileSync(join(ASSET_DIRECTORY, fileName), `${JSON.stringify(value)}\n`);
