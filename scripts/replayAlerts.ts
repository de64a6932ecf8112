import { replayRows } from './alerts/replayRows';
import { readJsonLines } from './readJsonLines';

const [inputPath] = process.argv.slice(2);
if (inputPath) {
  replayRows(readJsonLines(inputPath)).then(alerts =>
    alerts.forEach(alert => console.log(JSON.stringify(alert))),
  );
} else {
  console.error('Usage: npm run -s alerts:replay -- FILE.jsonl');
  process.exitCode = 2;
}
