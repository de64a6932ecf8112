import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// axios selects its adapter on import, so React Native's class is installed first.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpClient }: typeof import('../../../src/api/httpClient') =
  jest.requireActual('../../../src/api/httpClient');

const { sendRequest } = NativeModules.Networking;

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

/** Sends a request, and answers it as the native module does. */
const fetchFeed = async () => {
  const result = createHttpClient().fetchText({
    url: 'https://wire.example/feed',
    signal: new AbortController().signal,
  });
  await new Promise(resolve => setImmediate(resolve));
  const { id, ...nativeOptions } = acceptNativeRequest();
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    id,
    200,
    { ETag: '"v1"' },
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, '<rss/>']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
  return { nativeOptions, response: await result };
};

describe("createHttpClient over React Native's XMLHttpRequest", () => {
  it('returns the status, headers and body', async () => {
    const { response } = await fetchFeed();

    expect(response).toEqual({
      status: 200,
      headers: { etag: '"v1"' },
      body: '<rss/>',
    });
  });

  it('disables cookies', async () => {
    const { nativeOptions } = await fetchFeed();

    expect(nativeOptions.withCredentials).toBe(false);
  });

  it('disables incremental decoding, which drops text around an invalid byte', async () => {
    const { nativeOptions } = await fetchFeed();

    expect(nativeOptions.incrementalUpdates).toBe(false);
  });
});
