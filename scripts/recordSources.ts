import { createHttpClient } from '../src/api/httpClient';
import { recordSnapshot } from './sources/recordSnapshot';

const [outputDirectory] = process.argv.slice(2);

if (!outputDirectory || outputDirectory.startsWith('-')) {
  console.error('Usage: npm run sources:record -- DIR');
  process.exitCode = 1;
} else {
  recordSnapshot({
    httpClient: createHttpClient(),
    outputDirectory,
    now: Date.now(),
  }).then(console.table);
}
