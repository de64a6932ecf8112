import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseDate } from '../src/api/parsing/parseDate';
import { getErrorMessage } from '../src/utils/errors';
import { replayResponse } from './sources/replayResponse';

const USAGE =
  'Usage: npm run -s sources:replay -- SOURCE_ID FILE [--now ISO] [--query TEXT]';

const formatTimeField = (key: string, value: unknown): unknown =>
  typeof value === 'number' && /^t$|At$|Date$/.test(key)
    ? new Date(value).toISOString()
    : value;

/** A query can start with `-`, which `parseArgs` accepts only as `--query=TEXT`. */
const attachQueryValue = (args: string[]): string[] => {
  const index = args.slice(0, -1).indexOf('--query');
  return index === -1
    ? args
    : [
        ...args.slice(0, index),
        `--query=${args[index + 1]}`,
        ...args.slice(index + 2),
      ];
};

const runCommand = async () => {
  const { positionals, values } = parseArgs({
    args: attachQueryValue(process.argv.slice(2)),
    allowPositionals: true,
    options: { now: { type: 'string' }, query: { type: 'string' } },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const now = values.now === undefined ? Date.now() : parseDate(values.now);
  if (now === null) {
    throw new Error(`--now "${values.now}" is not an ISO 8601 date`);
  }
  const [sourceId, filePath] = positionals;
  const bytes = await readFile(filePath);
  const result = await replayResponse(sourceId, bytes, now, values.query);
  console.log(JSON.stringify(result, formatTimeField, 2));
};

runCommand().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
