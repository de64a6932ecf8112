import { SourceError } from '../domain/sources/SourceError';
import type { RequestPolicy, RequestScheduler } from '../types/http.types';
import { createDeferred } from '../utils/createDeferred';
import { createRequestQueue } from './requestQueue';

/** The app canceled the request, which is not an error of the source. */
export class RequestCanceledError extends Error {}

/** `signal` is aborted on cancellation, so that a task can stop after its last request too. */
type RequestTask<Result> = (
  scheduleRequest: RequestScheduler,
  signal: AbortSignal,
) => Promise<Result>;

/** Passes the requests of each task through one queue, and tracks tasks so that they can be canceled. */
export const createRequestRunner = () => {
  const { enqueueRequest } = createRequestQueue();
  const activeTasks = new Set<{
    sourceId: string;
    cancel(): void;
    expire(): void;
  }>();

  return {
    /** Rejects with a `RequestCanceledError` as soon as the task is canceled. */
    runRequest: async <Result>(
      policy: RequestPolicy,
      runTask: RequestTask<Result>,
    ): Promise<Result> => {
      const controller = new AbortController();
      const cancellation = createDeferred<never>();
      const deadline = createDeferred<void>();
      const task = {
        sourceId: policy.id,
        expire: deadline.resolve,
        cancel: () => {
          controller.abort();
          cancellation.reject(
            new RequestCanceledError(
              `The request to "${policy.id}" was canceled`,
            ),
          );
        },
      };
      const scheduleRequest: RequestScheduler = send => {
        let isSent = false;
        const expiry = deadline.promise.then(() => {
          throw isSent
            ? new SourceError('timeout', 'No response before the deadline')
            : new RequestCanceledError(
                `The request to "${policy.id}" was not sent before the deadline`,
              );
        });
        return enqueueRequest(
          policy,
          transfer => {
            if (controller.signal.aborted) {
              return cancellation.promise;
            }
            isSent = true;
            return send(transfer);
          },
          Promise.race([cancellation.promise, expiry]),
        );
      };

      activeTasks.add(task);
      try {
        return await Promise.race([
          cancellation.promise,
          runTask(scheduleRequest, controller.signal),
        ]);
      } finally {
        activeTasks.delete(task);
        // A task that has failed can still have parallel requests in the queue.
        task.cancel();
      }
    },

    /** Ends every transfer, and lets the tasks store what they have received. */
    expireRequests: (): void => activeTasks.forEach(task => task.expire()),

    /** Cancels the requests of one source, or of every source if `sourceId` is omitted. */
    cancelRequests: (sourceId?: string): void =>
      activeTasks.forEach(task => {
        if (sourceId === undefined || task.sourceId === sourceId) {
          task.cancel();
        }
      }),
  };
};
