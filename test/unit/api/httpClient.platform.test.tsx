import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { trackNetworkErrors } from '../../../src/api/trackNetworkErrors';

// axios selects its adapter on import, so React Native's class is installed first.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpClient }: typeof import('../../../src/api/httpClient') =
  jest.requireActual('../../../src/api/httpClient');

const { sendRequest } = NativeModules.Networking;

const waitForNextTask = () => new Promise(resolve => setImmediate(resolve));

/** Android is given the request id. iOS returns one through a callback. */
const acceptNativeRequest = () => {
  const nativeArguments = sendRequest.mock.lastCall;
  if (Platform.OS === 'android') {
    const [, , id, , , , incrementalUpdates, , withCredentials] =
      nativeArguments;
    return { id, incrementalUpdates, withCredentials };
  }
  const [{ incrementalUpdates, withCredentials }, reportId] = nativeArguments;
  const id = sendRequest.mock.calls.length;
  reportId(id);
  return { id, incrementalUpdates, withCredentials };
};

/** Sends a request, and returns a function that emits its native events. */
const startRequest = async (
  httpClient = createHttpClient(trackNetworkErrors()),
) => {
  const reportProgress = jest.fn();
  const result = httpClient.fetchText({
    url: 'https://wire.example/feed',
    scheduleRequest: send =>
      send({ signal: new AbortController().signal, reportProgress }),
  });
  const outcome = result.catch(error => error);
  await waitForNextTask();
  const { id, ...nativeOptions } = acceptNativeRequest();
  const emitEvent = (name: string, ...values: unknown[]) => {
    DeviceEventEmitter.emit(name, [id, ...values]);
    return waitForNextTask();
  };
  return { outcome, nativeOptions, reportProgress, emitEvent };
};

describe("createHttpClient over React Native's XMLHttpRequest", () => {
  it('returns the status, headers, decoded body and final URL', async () => {
    const body = '<?xml version="1.0" encoding="ISO-8859-1"?><a>Bogotá</a>';
    const finalUrl = 'https://wire.example/rss';
    const { outcome, emitEvent } = await startRequest();

    await emitEvent(
      'didReceiveNetworkResponse',
      200,
      { ETag: '"v1"' },
      finalUrl,
    );
    await emitEvent(
      'didReceiveNetworkData',
      Buffer.from(body, 'latin1').toString('base64'),
    );
    await emitEvent('didCompleteNetworkResponse', '', false);

    expect(await outcome).toEqual({
      status: 200,
      headers: { etag: '"v1"' },
      body,
      finalUrl,
    });
  });

  it('disables cookies', async () => {
    const { nativeOptions } = await startRequest();

    expect(nativeOptions.withCredentials).toBe(false);
  });

  it('reports progress before the response is complete', async () => {
    const { nativeOptions, reportProgress, emitEvent } = await startRequest();

    await emitEvent('didReceiveNetworkDataProgress', 1400, -1);

    expect(nativeOptions.incrementalUpdates).toBe(true);
    expect(reportProgress).toHaveBeenCalled();
  });

  it('rejects each failed request with its own native message', async () => {
    const httpClient = createHttpClient(trackNetworkErrors());
    const first = await startRequest(httpClient);
    const second = await startRequest(httpClient);

    await second.emitEvent('didCompleteNetworkResponse', 'Certificate expired');
    await first.emitEvent(
      'didCompleteNetworkResponse',
      'Unable to resolve host',
    );

    expect([await first.outcome, await second.outcome]).toMatchObject([
      { code: 'network', message: 'Unable to resolve host' },
      { code: 'network', message: 'Certificate expired' },
    ]);
  });
});
