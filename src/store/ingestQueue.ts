import { assignStoryIds } from '../domain/stories/assignStoryIds';
import type { EventCache } from '../types/event.types';
import { runStepsInTasks, type Steps } from '../utils/steps';
import type { SourceUpdate } from './actions';

const DEBOUNCE_INTERVAL_MS = 400;
const MAX_DEBOUNCE_MS = 2400;

/** An update whose changed events have yet to be grouped into stories. */
export interface UngroupedUpdate extends SourceUpdate {
  eventCache: EventCache;
  changedEventIds: string[];
}

interface IngestJob {
  /** An aborted job resolves without storing anything. */
  signal: AbortSignal;
  createUpdate(cache: EventCache): Steps<UngroupedUpdate>;
  /** Must dispatch synchronously, since the update replaces the stored events. */
  storeUpdate(update: SourceUpdate): void;
}

interface QueuedJob extends IngestJob {
  resolve(): void;
  reject(error: unknown): void;
}

interface IngestEnvironment {
  getEventCache(): EventCache;
  yieldToEventLoop(delayMs?: number): Promise<void>;
}

const isActive = ({ signal }: QueuedJob): boolean => !signal.aborted;

/** Returns the update of each job that has not failed. They all hold the same events. */
function* createUpdates(
  jobs: readonly QueuedJob[],
  storedCache: EventCache,
): Steps<Map<QueuedJob, SourceUpdate>> {
  const updates = new Map<QueuedJob, SourceUpdate>();
  const changedIds = new Set<string>();
  let cache = storedCache;
  for (const job of jobs) {
    try {
      yield;
      const { eventCache, changedEventIds, ...update } =
        yield* job.createUpdate(cache);
      cache = eventCache;
      changedEventIds.forEach(id => changedIds.add(id));
      updates.set(job, update);
    } catch (error) {
      job.reject(error);
    }
  }
  const items = yield* assignStoryIds(cache.items, changedIds);
  const eventCache = { ...cache, items };
  updates.forEach((update, job) => updates.set(job, { ...update, eventCache }));
  // Storing the updates renders the screen, which needs a task of its own.
  yield;
  return updates;
}

const ingestBatch = async (
  queuedJobs: readonly QueuedJob[],
  environment: IngestEnvironment,
): Promise<void> => {
  const jobs = queuedJobs.filter(isActive);
  const cache = environment.getEventCache();
  const updates = await runStepsInTasks(
    createUpdates(jobs, cache),
    environment.yieldToEventLoop,
  );
  // The reader can delete events or switch a source off between two steps.
  if (environment.getEventCache() !== cache || !jobs.every(isActive)) {
    return ingestBatch(jobs, environment);
  }
  Array.from(updates).forEach(([job, update], index) => {
    try {
      job.storeUpdate({ ...update, isAutoBatched: index < updates.size - 1 });
    } catch (error) {
      job.reject(error);
    }
  });
};

/**
 * Ingests responses in consecutive batches, so that none overwrites another.
 * Those that arrive close together form one batch, which is grouped and rendered once.
 */
export const createIngestQueue = () => {
  const pendingJobs: QueuedJob[] = [];
  let isRunning = false;

  const waitForFurtherJobs = async ({
    yieldToEventLoop,
  }: IngestEnvironment): Promise<void> => {
    let jobCount = 0;
    for (
      let waitedMs = 0;
      waitedMs < MAX_DEBOUNCE_MS && pendingJobs.length > jobCount;
      waitedMs += DEBOUNCE_INTERVAL_MS
    ) {
      jobCount = pendingJobs.length;
      await yieldToEventLoop(DEBOUNCE_INTERVAL_MS);
    }
  };

  const drainQueue = async (environment: IngestEnvironment): Promise<void> => {
    isRunning = true;
    while (pendingJobs.length > 0) {
      // An empty screen gets its first response at once.
      if (environment.getEventCache().items.length > 0) {
        await waitForFurtherJobs(environment);
      }
      const jobs = pendingJobs.splice(0);
      await ingestBatch(jobs, environment).then(
        () => jobs.forEach(job => job.resolve()),
        error => jobs.forEach(job => job.reject(error)),
      );
    }
    isRunning = false;
  };

  return {
    enqueueIngest: (
      job: IngestJob,
      environment: IngestEnvironment,
    ): Promise<void> =>
      new Promise((resolve, reject) => {
        pendingJobs.push({ ...job, resolve, reject });
        if (!isRunning) {
          drainQueue(environment);
        }
      }),
  };
};
