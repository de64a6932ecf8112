export interface HttpRequest {
  url: string;
  signal: AbortSignal;
  headers?: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string | undefined>;
  body: string;
}

export interface HttpClient {
  /** Resolves for 2xx and 304, and otherwise rejects with a `SourceError`. */
  fetchText(request: HttpRequest): Promise<HttpResponse>;
}
