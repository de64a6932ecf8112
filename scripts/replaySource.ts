import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseDate } from '../src/api/parsing/parseDate';
import { getErrorMessage } from '../src/utils/errors';
import { replayResponse } from './sources/replayResponse';

const USAGE = 'Usage: npm run -s sources:replay -- SOURCE_ID FILE [--now ISO]';

const formatTimeField = (key: string, value: unknown): unknown =>
  typeof value === 'number' && (key === 't' || key.endsWith('At'))
    ? new Date(value).toISOString()
    : value;

const runCommand = async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string' } },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const now = values.now === undefined ? Date.now() : parseDate(values.now);
  if (now === null) {
    throw new Error(`--now "${values.now}" is not an ISO 8601 date`);
  }
  const [sourceId, filePath] = positionals;
  const body = await readFile(filePath, 'utf8');
  const result = await replayResponse(sourceId, body, now);
  console.log(JSON.stringify(result, formatTimeField, 2));
};

runCommand().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
