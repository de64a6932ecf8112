import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { version } from '../../../package.json';
import { createHttpClient } from '../../../src/api/httpClient';
import { MAX_RESPONSE_BYTES } from '../../../src/api/limits';
import type { HttpRequest, Transfer } from '../../../src/types/http.types';
import {
  startLoopbackServer,
  type LoopbackServer,
} from './startLoopbackServer';

const OVERSIZED_BODY = 'x'.repeat(MAX_RESPONSE_BYTES + 1);

let server: LoopbackServer;

const fetchFromServer = async (
  handleRequest: RequestListener,
  { headers, ...transfer }: Partial<HttpRequest & Transfer> = {},
) => {
  server = await startLoopbackServer(handleRequest);
  return createHttpClient().fetchText({
    url: server.origin,
    headers,
    scheduleRequest: send =>
      send({
        signal: new AbortController().signal,
        reportProgress: () => {},
        ...transfer,
      }),
  });
};

const echoHeaders: RequestListener = (request, response) =>
  response.end(JSON.stringify(request.headers));

afterEach(() => server.stopServer());

describe('createHttpClient', () => {
  it('names the app and its package version in the User-Agent', async () => {
    const { body } = await fetchFromServer(echoHeaders);

    expect(JSON.parse(body)['user-agent']).toBe(`Terrabrief/${version}`);
  });

  it('asks the HTTP cache not to store the response', async () => {
    const { body } = await fetchFromServer(echoHeaders);

    expect(JSON.parse(body)['cache-control']).toBe('no-store');
  });

  it('sends the headers of the request', async () => {
    const { body } = await fetchFromServer(echoHeaders, {
      headers: { 'If-None-Match': '"v1"' },
    });

    expect(JSON.parse(body)['if-none-match']).toBe('"v1"');
  });

  it('returns a JSON body as text, with lower-case header names', async () => {
    const result = await fetchFromServer((_, response) =>
      response
        .writeHead(200, { 'Content-Type': 'application/json', ETag: '"v2"' })
        .end('{"city":"São Paulo"}'),
    );

    expect(result).toMatchObject({
      status: 200,
      headers: { etag: '"v2"' },
      body: '{"city":"São Paulo"}',
    });
  });

  it.each([204, 304])('resolves status %i with an empty body', async status => {
    const result = await fetchFromServer((_, response) =>
      response.writeHead(status).end(),
    );

    expect(result).toMatchObject({ status, body: '' });
  });

  it.each([
    [400, 'httpStatus'],
    [429, 'rateLimited'],
    [503, 'httpStatus'],
  ])('rejects status %i as %s', async (httpStatus, code) => {
    const result = fetchFromServer((_, response) =>
      response.writeHead(httpStatus).end('{"error":"unknown option"}'),
    );

    await expect(result).rejects.toMatchObject({ code, httpStatus });
  });

  it('rejects a dropped connection as a network error', async () => {
    const result = fetchFromServer(request => request.destroy());

    await expect(result).rejects.toMatchObject({ code: 'network' });
  });

  it('rejects when the signal aborts a pending request', async () => {
    const controller = new AbortController();

    const result = fetchFromServer(() => controller.abort(), {
      signal: controller.signal,
    });

    await expect(result).rejects.toMatchObject({ code: 'network' });
  });

  it('sends nothing if the signal is already aborted', async () => {
    const handleRequest = jest.fn(echoHeaders);

    const result = fetchFromServer(handleRequest, {
      signal: AbortSignal.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'network' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('applies the size limit to the decompressed body', async () => {
    const result = fetchFromServer((_, response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(OVERSIZED_BODY)),
    );

    await expect(result).rejects.toMatchObject({ code: 'responseTooLarge' });
  });
});
