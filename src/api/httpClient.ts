import axios, { type AxiosResponse } from 'axios';
import { APP_NAME, APP_VERSION } from '../config/appInfo';
import { SourceError } from '../domain/sources/SourceError';
import type { HttpClient, HttpResponse } from '../types/http.types';
import { decodeBody } from './decodeBody';

const readResponse = (response: AxiosResponse<ArrayBuffer>): HttpResponse => {
  const { status, data, request } = response;
  if (status >= 300 && status !== 304) {
    const code = status === 429 ? 'rateLimited' : 'httpStatus';
    throw new SourceError(code, `HTTP status ${status}`, status);
  }
  const headers = Object.fromEntries(
    Object.entries(response.headers).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]),
  );
  return {
    status,
    headers,
    body: decodeBody(new Uint8Array(data), headers['content-type']),
    finalUrl: request.responseURL || undefined,
  };
};

/** `getNetworkErrorMessage` returns the platform's message for the request that has just failed. */
export const createHttpClient = (
  getNetworkErrorMessage?: () => string | null,
): HttpClient => {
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
    // The platforms' own decoding ignores the encoding in an XML declaration.
    responseType: 'arraybuffer',
    validateStatus: null,
  });

  return {
    fetchText: ({ url, scheduleRequest, headers }) =>
      scheduleRequest(({ signal, reportProgress }) =>
        instance
          .get<ArrayBuffer>(url, {
            headers,
            signal,
            onDownloadProgress: reportProgress,
          })
          .catch((error: Error) => {
            const message = getNetworkErrorMessage?.() ?? error.message;
            throw new SourceError('network', message);
          }),
      ).then(readResponse),
  };
};
