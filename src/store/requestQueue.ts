import { SourceError } from '../domain/sources/SourceError';
import type {
  RequestPolicy,
  RequestPriority,
  Transfer,
} from '../types/http.types';
import { createDeferred } from '../utils/createDeferred';
import { SECOND_MS } from '../utils/time';

const PRIORITY_ORDER: readonly RequestPriority[] = [
  'interactive',
  'high',
  'normal',
  'low',
  'bulk',
];

/** Four responses of 30 KB pass a 128 kbit/s link within the default timeout. */
export const SLOT_COUNT = 4;

/** On a good connection, a request is complete after this time. */
export const SLOW_REQUEST_MS = 2 * SECOND_MS;

/** For a bulk request that is still receiving data at its timeout. 118 KB take over 7 s at 128 kbit/s. */
export const MAX_DOWNLOAD_MS = 30 * SECOND_MS;

interface QueuedRequest {
  priority: RequestPriority;
  /** The slots that the request needs to be sent, and then occupies. */
  slotCount: number;
  start(): void;
}

/** Aborts the signal of `run` if it rejects or times out. If `canExtend` holds after `timeoutMs`, the limit is `MAX_DOWNLOAD_MS`. */
const runWithTimeout = async <Result>(
  timeoutMs: number,
  canExtend: () => boolean,
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  const timeout = createDeferred<never>();
  const rejectRequest = (elapsedMs: number) =>
    timeout.reject(
      new SourceError('timeout', `No response within ${elapsedMs} ms`),
    );
  let timer = setTimeout(() => {
    if (canExtend()) {
      timer = setTimeout(
        () => rejectRequest(MAX_DOWNLOAD_MS),
        MAX_DOWNLOAD_MS - timeoutMs,
      );
    } else {
      rejectRequest(timeoutMs);
    }
  }, timeoutMs);
  try {
    return await Promise.race([timeout.promise, run(controller.signal)]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
};

/**
 * Sends requests in priority order, a few at a time, so that they do not all
 * time out by sharing a slow link. After `SLOW_REQUEST_MS`, a request that is
 * receiving data occupies every slot, because the link is saturated. One that
 * is receiving none occupies no slot, because it is waiting for its server.
 */
export const createRequestQueue = () => {
  let waitingRequests: QueuedRequest[] = [];
  const activeRequests = new Set<QueuedRequest>();

  const canStart = ({ priority, slotCount }: QueuedRequest): boolean => {
    const occupiedSlotCount = Array.from(activeRequests).reduce(
      (sum, request) => sum + request.slotCount,
      0,
    );
    return (
      priority === 'interactive' || occupiedSlotCount + slotCount <= SLOT_COUNT
    );
  };

  const startWaitingRequests = async () => {
    // The requests of one refresh are all queued before the first is sent.
    await Promise.resolve();
    waitingRequests.sort(
      (a, b) =>
        PRIORITY_ORDER.indexOf(a.priority) - PRIORITY_ORDER.indexOf(b.priority),
    );
    while (waitingRequests.length > 0 && canStart(waitingRequests[0])) {
      const [request] = waitingRequests.splice(0, 1);
      activeRequests.add(request);
      request.start();
    }
  };

  /** Adjusts the slots of `request` to its progress. */
  const monitorProgress = (request: QueuedRequest) => {
    let isSlow = false;
    let hasProgress = false;
    const timer = setInterval(() => {
      isSlow = true;
      request.slotCount = hasProgress ? SLOT_COUNT : 0;
      hasProgress = false;
      startWaitingRequests();
    }, SLOW_REQUEST_MS);
    return {
      reportProgress: () => {
        hasProgress = true;
        if (isSlow) {
          request.slotCount = SLOT_COUNT;
        }
      },
      stopMonitoring: () => clearInterval(timer),
    };
  };

  /** Calls `send` when the queue admits the request. Rejects on timeout, and when `cancellation` rejects. */
  const enqueueRequest = async <Result>(
    { priority, timeoutMs }: RequestPolicy,
    send: (transfer: Transfer) => Promise<Result>,
    cancellation: Promise<never>,
  ): Promise<Result> => {
    const admission = createDeferred<void>();
    const request: QueuedRequest = {
      priority,
      slotCount: priority === 'bulk' ? SLOT_COUNT : 1,
      start: admission.resolve,
    };
    waitingRequests.push(request);
    startWaitingRequests();
    try {
      await Promise.race([cancellation, admission.promise]);
      const { reportProgress, stopMonitoring } = monitorProgress(request);
      const isBulkDownload = () => priority === 'bulk' && request.slotCount > 0;
      return await runWithTimeout(timeoutMs, isBulkDownload, signal =>
        Promise.race([cancellation, send({ signal, reportProgress })]),
      ).finally(stopMonitoring);
    } finally {
      waitingRequests = waitingRequests.filter(other => other !== request);
      activeRequests.delete(request);
      startWaitingRequests();
    }
  };

  return { enqueueRequest };
};
