import axios, { type AxiosResponse } from 'axios';
import { APP_NAME, APP_VERSION } from '../config/appInfo';
import { SourceError } from '../domain/sources/SourceError';
import type { HttpClient, HttpResponse } from '../types/http.types';
import { MAX_RESPONSE_LENGTH } from './limits';

const readResponse = ({
  status,
  headers,
  data,
}: AxiosResponse<string>): HttpResponse => {
  if (status >= 300 && status !== 304) {
    const code = status === 429 ? 'rateLimited' : 'httpStatus';
    throw new SourceError(code, `HTTP status ${status}`, status);
  }
  // A progress listener could abort earlier, but with one React Native silently
  // drops each chunk of text that holds an invalid byte.
  if (data.length > MAX_RESPONSE_LENGTH) {
    throw new SourceError(
      'responseTooLarge',
      `Response exceeds ${MAX_RESPONSE_LENGTH} characters`,
    );
  }
  return {
    status,
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]),
    ),
    body: data,
  };
};

export const createHttpClient = (): HttpClient => {
  const instance = axios.create({
    headers: {
      // Several providers refuse a default or browser-like User-Agent.
      'User-Agent': `${APP_NAME}/${APP_VERSION}`,
      Accept: '*/*',
      // Android's HTTP cache would keep responses after "Delete all my data".
      'Cache-Control': 'no-store',
    },
    // React Native stores and sends cookies by default.
    withCredentials: false,
    // Providers mislabel their Content-Type, so adapters parse the body.
    responseType: 'text',
    validateStatus: null,
  });

  return {
    fetchText: ({ url, scheduleRequest, headers }) =>
      scheduleRequest(({ signal }) =>
        instance
          .get<string>(url, { headers, signal })
          .then(readResponse, (error: Error) => {
            throw new SourceError('network', error.message);
          }),
      ),
  };
};
