import {
  MAX_DOWNLOAD_MS,
  SLOT_COUNT,
  SLOW_REQUEST_MS,
} from '../../../src/store/requestQueue';
import {
  createRequestRunner,
  RequestCanceledError,
} from '../../../src/store/requestRunner';
import type { RequestPriority, Transfer } from '../../../src/types/http.types';
import { createDeferred } from '../../../src/utils/createDeferred';

const TIMEOUT_MS = 10_000;

let runner: ReturnType<typeof createRequestRunner>;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Queues a request that stays pending until `complete` is called. `transfer` is set once it is sent. */
const queueRequest = (priority: RequestPriority = 'normal', id = 'wire') => {
  const response = createDeferred<void>();
  const request = {
    transfer: null as Transfer | null,
    error: null as Error | null,
    complete: response.resolve,
  };
  runner
    .runRequest({ id, priority, timeoutMs: TIMEOUT_MS }, scheduleRequest =>
      scheduleRequest(transfer => {
        request.transfer = transfer;
        return response.promise;
      }),
    )
    .catch(error => {
      request.error = error;
    });
  return request;
};

const isSent = ({ transfer }: ReturnType<typeof queueRequest>) =>
  transfer !== null;

const occupyAllSlots = async () => {
  const requests = Array.from({ length: SLOT_COUNT }, () => queueRequest());
  await advanceTime();
  return requests;
};

beforeEach(() => {
  jest.useFakeTimers();
  runner = createRequestRunner();
});

describe('order', () => {
  it('gives a free slot to the highest priority', async () => {
    const [active] = await occupyAllSlots();
    const waiting = [queueRequest('low'), queueRequest('high')];

    active.complete();
    await advanceTime();

    expect(waiting.map(isSent)).toEqual([false, true]);
  });

  it('sends an interactive request without a free slot', async () => {
    await occupyAllSlots();

    const request = queueRequest('interactive');
    await advanceTime();

    expect(isSent(request)).toBe(true);
  });

  it('sends a bulk request last, although it was queued first', async () => {
    const requests = [queueRequest('bulk'), queueRequest('low')];

    await advanceTime();

    expect(requests.map(isSent)).toEqual([false, true]);
  });

  it('sends nothing beside a bulk request', async () => {
    queueRequest('bulk');
    await advanceTime();

    const request = queueRequest('high');
    await advanceTime();

    expect(isSent(request)).toBe(false);
  });
});

describe('a slow request', () => {
  it('frees its slot if it has received no data', async () => {
    await occupyAllSlots();
    const waiting = queueRequest();

    await advanceTime(SLOW_REQUEST_MS);

    expect(isSent(waiting)).toBe(true);
  });

  it('occupies every slot while it receives data', async () => {
    const [active] = await occupyAllSlots();
    const waiting = queueRequest();

    active.transfer.reportProgress();
    await advanceTime(SLOW_REQUEST_MS);

    expect(isSent(waiting)).toBe(false);
  });

  it('frees the slots when its data stops', async () => {
    const [active] = await occupyAllSlots();
    const waiting = queueRequest();

    active.transfer.reportProgress();
    await advanceTime(2 * SLOW_REQUEST_MS);

    expect(isSent(waiting)).toBe(true);
  });
});

describe('the timeout', () => {
  it('does not run while the request is queued', async () => {
    await occupyAllSlots();
    const request = queueRequest();

    await advanceTime(SLOW_REQUEST_MS + TIMEOUT_MS - 1);

    expect(request.error).toBeNull();
  });

  it.each([
    ['normal', TIMEOUT_MS],
    ['bulk', MAX_DOWNLOAD_MS],
  ] as const)(
    'of a %s request that is receiving data is %d ms',
    async (priority, expectedMs) => {
      const request = queueRequest(priority);
      setInterval(() => request.transfer.reportProgress(), 500);

      await advanceTime(expectedMs - 1);
      expect(request.error).toBeNull();

      await advanceTime(1);
      expect(request.error).toMatchObject({ code: 'timeout' });
    },
  );

  it.each(['normal', 'bulk'] as const)(
    'aborts a %s request that has received nothing',
    async priority => {
      const request = queueRequest(priority);

      await advanceTime(TIMEOUT_MS);

      expect(request.error).toMatchObject({ code: 'timeout' });
      expect(request.transfer.signal.aborted).toBe(true);
    },
  );
});

describe('cancellation', () => {
  it('aborts only the transfers of the named source', async () => {
    const requests = [queueRequest('low', 'a'), queueRequest('low', 'b')];
    await advanceTime();

    runner.cancelRequests('a');
    await advanceTime();

    expect(requests.map(({ transfer }) => transfer.signal.aborted)).toEqual([
      true,
      false,
    ]);
  });

  it('never sends a waiting request', async () => {
    await occupyAllSlots();
    const request = queueRequest();
    await advanceTime();

    runner.cancelRequests();
    await advanceTime(TIMEOUT_MS);

    expect(request).toMatchObject({
      transfer: null,
      error: expect.any(RequestCanceledError),
    });
  });

  it('never sends a request that was queued in the same task', async () => {
    const request = queueRequest();

    runner.cancelRequests();
    await advanceTime();

    expect(isSent(request)).toBe(false);
  });

  it('leaves no timer', async () => {
    await occupyAllSlots();

    runner.cancelRequests();
    await advanceTime();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('aborts the parallel request of a task that has failed', async () => {
    const sendPending = jest.fn((_transfer: Transfer) => new Promise(() => {}));

    const result = runner.runRequest(
      { id: 'wire', priority: 'normal', timeoutMs: TIMEOUT_MS },
      scheduleRequest =>
        Promise.all([
          scheduleRequest(sendPending),
          scheduleRequest(() => Promise.reject(new Error('Failed page'))),
        ]),
    );
    await expect(result).rejects.toThrow('Failed page');
    await advanceTime();

    expect(sendPending.mock.lastCall[0].signal.aborted).toBe(true);
  });
});
