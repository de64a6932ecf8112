import { SourceError } from '../domain/sources/SourceError';

/** The app withdrew the request, which says nothing about the source. */
export class RequestCanceledError extends Error {}

interface ActiveRequest {
  sourceId: string;
  abort(reason: Error): void;
}

/** Applies timeouts to requests, and tracks them so that they can be canceled. */
export const createRequestRunner = () => {
  const activeRequests = new Set<ActiveRequest>();

  return {
    /** Rejects on timeout or cancellation, even if `sendRequest` ignores its signal. */
    runRequest: <Response>(
      { id, timeoutMs }: { id: string; timeoutMs: number },
      sendRequest: (signal: AbortSignal) => Promise<Response>,
    ): Promise<Response> =>
      new Promise((resolve, reject) => {
        const controller = new AbortController();
        const releaseRequest = () => {
          clearTimeout(timer);
          activeRequests.delete(request);
        };
        const request: ActiveRequest = {
          sourceId: id,
          abort: reason => {
            releaseRequest();
            reject(reason);
            controller.abort();
          },
        };
        const timer = setTimeout(
          () =>
            request.abort(
              new SourceError('timeout', `No response within ${timeoutMs} ms`),
            ),
          timeoutMs,
        );
        activeRequests.add(request);
        // An adapter that has failed can still have parallel requests in flight.
        sendRequest(controller.signal)
          .then(resolve, request.abort)
          .finally(releaseRequest);
      }),

    /** Cancels the requests of one source, or of every source if `sourceId` is omitted. */
    cancelRequests: (sourceId?: string): void =>
      activeRequests.forEach(request => {
        if (sourceId === undefined || request.sourceId === sourceId) {
          request.abort(
            new RequestCanceledError(
              `The request to "${request.sourceId}" was canceled`,
            ),
          );
        }
      }),
  };
};
