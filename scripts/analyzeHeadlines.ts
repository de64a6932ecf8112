import { decodeEntities } from '../src/api/feeds/markup';
import { EMPTY_EVENT_CACHE } from '../src/domain/events/eventCache';
import { ingestNews } from '../src/domain/events/ingestNews';
import { analyzeHeadline } from '../src/domain/headlines/analyzeHeadline';
import type { IngestContext } from '../src/types/ingest.types';
import type { NewsRecord } from '../src/types/source.types';
import { readJsonLines } from './readJsonLines';

interface InputRow {
  id: string;
  title: string;
  summary?: string | null;
  url: string;
  publishedAt: string;
}

const SOURCE: IngestContext['source'] = {
  id: 'headlines',
  suppliesBreaking: true,
};

/** Ingests each record at its own time. A later record can regroup earlier ones, so the last stored id counts. */
const findStoryIds = (
  records: (NewsRecord & { id: string; publishedAt: number })[],
): Map<string, string | undefined> => {
  const storyIdsByEventId = new Map<string, string>();
  let cache = EMPTY_EVENT_CACHE;
  const eventIds = records.map(record => {
    const context = { source: SOURCE, now: record.publishedAt };
    const result = ingestNews(cache, { records: [record] }, context);
    cache = result.cache;
    cache.items.forEach(({ id, storyId }) =>
      storyIdsByEventId.set(id, storyId),
    );
    return result.keptEventIds[0];
  });
  return new Map(
    records.map(({ id }, index) => [
      id,
      storyIdsByEventId.get(eventIds[index]),
    ]),
  );
};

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

  const storyIdsByRowId = findStoryIds(records);
  for (const { id, ...record } of records) {
    // Ingest keeps a deployment only inside a theater, so the analysis is read directly.
    const {
      category,
      location,
      severity,
      severityReason,
      deathCount,
      deployment,
    } = analyzeHeadline(record);
    console.log(
      JSON.stringify({
        id,
        category,
        countryCode: location?.countryCode ?? null,
        severity,
        severityReason,
        deathCount,
        isDeployment: deployment !== null,
        operatorCode: deployment?.operatorCode ?? null,
        storyId: storyIdsByRowId.get(id) ?? null,
      }),
    );
  }
};

const [inputPath] = process.argv.slice(2);
if (inputPath) {
  analyzeRows(readJsonLines(inputPath));
} else {
  console.error('Usage: npm run -s headlines:analyze -- FILE.jsonl');
  process.exitCode = 2;
}
