import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type {
  HttpClient,
  HttpRequest,
  HttpResponse,
} from '../../../src/types/http.types';

type StubResponse = string | Partial<HttpResponse> | Error;

export const getFixturePath = (fileName: string): string =>
  join(__dirname, '../../fixtures/sources', fileName);

export const readFixture = (fileName: string): string =>
  readFileSync(getFixturePath(fileName), 'utf8');

export const readJsonFixture = (fileName: string) =>
  JSON.parse(readFixture(fileName));

/** Responds to each request with `stub`, where a string is the body of a 200 response. */
export const createStubClient = (
  stub: StubResponse | ((url: URL) => StubResponse),
) => {
  const requests: HttpRequest[] = [];
  const httpClient: HttpClient = {
    async fetchText(request) {
      requests.push(request);
      const response =
        typeof stub === 'function' ? stub(new URL(request.url)) : stub;
      if (response instanceof Error) {
        throw response;
      }
      const fields =
        typeof response === 'string' ? { body: response } : response;
      return { status: 200, headers: {}, body: '', ...fields };
    },
  };
  const getQueries = () =>
    requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams));
  return { ...httpClient, requests, getQueries };
};
