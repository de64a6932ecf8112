import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getRecordingFileName } from '../../dev/scenarios/recordings';
import { BUILT_IN_SOURCES } from '../../src/config/sources';
import type { HttpClient } from '../../src/types/http.types';
import type { SourceDefinition } from '../../src/types/sourceStatus.types';
import { mergeJson } from './mergeJson';
import { runSource } from './runSource';

interface RecordOptions {
  httpClient: HttpClient;
  outputDirectory: string;
  now: number;
}

const DEFAULT_SOURCES = BUILT_IN_SOURCES.filter(
  source => source.isEnabledByDefault,
);

/** Stands for GDACS's 204, since a recording is replayed with status 200. */
const EMPTY_COLLECTION = '{"features":[]}';

/** One file is replayed for every request of a source, so it must hold all pages and batches. */
const combineBodies = (bodies: string[]): string => {
  const values = bodies.flatMap(body => {
    try {
      return [JSON.parse(body)];
    } catch {
      return [];
    }
  });
  return bodies.length > 1 && values.length > 0
    ? JSON.stringify(values.reduce(mergeJson))
    : bodies[0];
};

/** The file is in UTF-8, whatever the response's XML declaration names. */
const declareUtf8 = (body: string): string =>
  body.replace(/^(<\?xml[^>]*encoding=["'])[^"']+/, '$1UTF-8');

const recordSource = async (
  source: SourceDefinition,
  { httpClient, outputDirectory, now }: RecordOptions,
) => {
  const bodies: string[] = [];
  const recordingClient: HttpClient = {
    async fetchText(request) {
      const response = await httpClient.fetchText(request);
      bodies.push(response.status === 204 ? EMPTY_COLLECTION : response.body);
      return response;
    },
  };
  const startTime = performance.now();
  const { recordCount, skippedCount, error } = await runSource(
    source,
    recordingClient,
    now,
  );
  const durationMs = Math.round(performance.now() - startTime);

  // Without a response, an older file would be replayed at the new time.
  const filePath = join(outputDirectory, getRecordingFileName(source));
  await (bodies.length > 0
    ? writeFile(filePath, declareUtf8(combineBodies(bodies)))
    : rm(filePath, { force: true }));
  return {
    sourceId: source.id,
    status: error ?? 'ok',
    durationMs,
    byteCount: Buffer.byteLength(bodies.join('')),
    recordCount,
    skippedCount,
  };
};

/** Refreshes each default source once, saves its responses, and returns a summary of each. */
export const recordSnapshot = async (options: RecordOptions) => {
  const { outputDirectory, now } = options;
  await mkdir(outputDirectory, { recursive: true });
  const summaries = await Promise.all(
    DEFAULT_SOURCES.map(source => recordSource(source, options)),
  );
  await writeFile(
    join(outputDirectory, 'snapshot.json'),
    JSON.stringify({ recordedAt: new Date(now).toISOString() }),
  );
  return summaries;
};
