import { readFileSync } from 'node:fs';
import { replayRows } from './alerts/replayRows';

const [inputPath] = process.argv.slice(2);
if (inputPath) {
  const rows = readFileSync(inputPath, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => JSON.parse(line));
  replayRows(rows).then(alerts =>
    alerts.forEach(alert => console.log(JSON.stringify(alert))),
  );
} else {
  console.error('Usage: npm run -s alerts:replay -- FILE.jsonl');
  process.exitCode = 2;
}
