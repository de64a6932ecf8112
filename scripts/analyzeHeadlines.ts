import { readFileSync } from 'node:fs';
import { decodeEntities } from '../src/api/feeds/markup';
import {
  createNewsEvent,
  type IngestContext,
} from '../src/domain/events/createNewsEvent';
import { EMPTY_EVENT_CACHE } from '../src/domain/events/eventCache';
import { ingestNews } from '../src/domain/events/ingestNews';
import { createTitleIndex } from '../src/domain/events/titleIndex';
import { analyzeHeadline } from '../src/domain/headlines/analyzeHeadline';
import type { WorldEvent } from '../src/types/event.types';

interface InputRow {
  id: string;
  title: string;
  summary?: string | null;
  url: string;
  publishedAt: string;
}

const SOURCE: IngestContext['source'] = { id: 'headlines', group: 'world' };

const readRows = (path: string): InputRow[] =>
  readFileSync(path, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => JSON.parse(line));

/** Returns the stored form of `event`, or the event that ingest merged it into. */
const findStoredEvent = (
  event: WorldEvent,
  storedEvents: WorldEvent[],
): WorldEvent | undefined =>
  storedEvents.find(({ id }) => id === event.id) ??
  createTitleIndex(storedEvents, event.publishedAt).findDuplicate(event);

/** Prints a line for each row, oldest first. A row that ingest drops has a null `storyId`. */
const analyzeRows = (rows: InputRow[]): void => {
  const records = rows
    .map(row => ({
      id: row.id,
      url: row.url,
      title: decodeEntities(row.title),
      summary: decodeEntities(row.summary ?? ''),
      publishedAt: Date.parse(row.publishedAt),
    }))
    .sort((first, second) => first.publishedAt - second.publishedAt);

  let cache = EMPTY_EVENT_CACHE;
  for (const { id, ...record } of records) {
    const context = { source: SOURCE, now: record.publishedAt };
    cache = ingestNews(cache, { records: [record] }, context).cache;
    const event = createNewsEvent(record, context)?.event;
    const storedEvent = event && findStoredEvent(event, cache.items);
    // Ingest keeps a deployment only inside a theater, so the analysis is read directly.
    const { category, location, severity, deployment } =
      analyzeHeadline(record);
    console.log(
      JSON.stringify({
        id,
        category,
        countryCode: location?.countryCode ?? null,
        severity,
        isDeployment: deployment !== null,
        storyId: storedEvent?.storyId ?? null,
      }),
    );
  }
};

const [inputPath] = process.argv.slice(2);
if (inputPath) {
  analyzeRows(readRows(inputPath));
} else {
  console.error('Usage: npm run -s headlines:analyze -- FILE.jsonl');
  process.exitCode = 2;
}
