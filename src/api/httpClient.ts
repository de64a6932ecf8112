import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import { APP_NAME, APP_VERSION } from '../config/appInfo';
import { SourceError } from '../domain/sources/SourceError';
import type { HttpClient, HttpResponse } from '../types/http.types';
import { MAX_RESPONSE_LENGTH } from './limits';

const createSizeError = (): SourceError =>
  new SourceError(
    'responseTooLarge',
    `Response exceeds ${MAX_RESPONSE_LENGTH} characters`,
  );

// React Native on Android does not advance `loaded` while it reads a text body.
const getReceivedLength = ({ loaded, event }: AxiosProgressEvent): number =>
  event?.target?.responseText?.length ?? loaded;

const readResponse = ({
  status,
  headers,
  data,
}: AxiosResponse<string>): HttpResponse => {
  if (status >= 300 && status !== 304) {
    const code = status === 429 ? 'rateLimited' : 'httpStatus';
    throw new SourceError(code, `HTTP status ${status}`, status);
  }
  if (data.length > MAX_RESPONSE_LENGTH) {
    throw createSizeError();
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
    async fetchText({ url, signal, headers }) {
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      let isTooLarge = false;

      // axios enforces maxContentLength in Node, but not over XMLHttpRequest.
      const handleProgress = (progress: AxiosProgressEvent) => {
        if (getReceivedLength(progress) > MAX_RESPONSE_LENGTH) {
          isTooLarge = true;
          abortRequest();
        }
      };

      signal.addEventListener('abort', abortRequest);
      const response = await instance
        .get<string>(url, {
          headers,
          signal: signal.aborted ? signal : controller.signal,
          onDownloadProgress: handleProgress,
        })
        .catch((error: Error) => {
          throw isTooLarge
            ? createSizeError()
            : new SourceError('network', error.message);
        })
        .finally(() => signal.removeEventListener('abort', abortRequest));
      return readResponse(response);
    },
  };
};
