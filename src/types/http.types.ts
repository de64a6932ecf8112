/** In the order of sending. A `bulk` request has a large response, and is sent alone. */
export type RequestPriority =
  'interactive' | 'high' | 'normal' | 'low' | 'bulk';

export interface RequestPolicy {
  /** The source id, by which requests are canceled. */
  id: string;
  priority: RequestPriority;
  /** For each request, from the time that it is sent. */
  timeoutMs: number;
}

export interface Transfer {
  /** Aborted on timeout and on cancellation. */
  signal: AbortSignal;
  /** Tells the queue that response data has arrived. */
  reportProgress(): void;
}

/** Calls `send` when the queue admits the request. Rejects on timeout or cancellation, even if `send` ignores its signal. */
export type RequestScheduler = <Result>(
  send: (transfer: Transfer) => Promise<Result>,
) => Promise<Result>;

export interface HttpRequest {
  url: string;
  scheduleRequest: RequestScheduler;
  headers?: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string | undefined>;
  body: string;
  /** The URL after redirects, if the platform reports it. */
  finalUrl?: string;
}

export interface HttpClient {
  /** Resolves for 2xx and 304. Rejects with a `SourceError`, unless the request is canceled. */
  fetchText(request: HttpRequest): Promise<HttpResponse>;
}
