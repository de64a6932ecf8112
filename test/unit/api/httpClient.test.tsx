import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { MAX_RESPONSE_LENGTH } from '../../../src/api/limits';

// axios selects its adapter on import, so React Native's class is installed first.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpClient }: typeof import('../../../src/api/httpClient') =
  jest.requireActual('../../../src/api/httpClient');

const { sendRequest, abortRequest } = NativeModules.Networking;

/** Android is given the request id. iOS returns one through a callback. */
const acceptNativeRequest = () => {
  const nativeArguments = sendRequest.mock.lastCall;
  if (Platform.OS === 'android') {
    return { id: nativeArguments[2], withCredentials: nativeArguments[8] };
  }
  const [{ withCredentials }, reportId] = nativeArguments;
  const id = sendRequest.mock.calls.length;
  reportId(id);
  return { id, withCredentials };
};

/** Starts a request, and delivers its status and `body` as the native module does. */
const startResponse = async (body: string) => {
  const result = createHttpClient().fetchText({
    url: 'https://wire.example/feed',
    signal: new AbortController().signal,
  });
  await new Promise(resolve => setImmediate(resolve));
  const { id, withCredentials } = acceptNativeRequest();
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    id,
    200,
    { ETag: '"v1"' },
  ]);
  // Android reports a progress of 0 throughout a text body.
  DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [
    id,
    body,
    0,
    -1,
  ]);
  const completeResponse = () => {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
    return result;
  };
  return { id, withCredentials, result, completeResponse };
};

describe("createHttpClient over React Native's XMLHttpRequest", () => {
  it('returns the status, headers and body', async () => {
    const { completeResponse } = await startResponse('<rss/>');

    expect(await completeResponse()).toEqual({
      status: 200,
      headers: { etag: '"v1"' },
      body: '<rss/>',
    });
  });

  it('disables cookies', async () => {
    const { withCredentials, completeResponse } = await startResponse('');
    await completeResponse();

    expect(withCredentials).toBe(false);
  });

  it('aborts an unfinished download that exceeds the size limit', async () => {
    const { id, result } = await startResponse(
      'x'.repeat(MAX_RESPONSE_LENGTH + 1),
    );

    await expect(result).rejects.toMatchObject({ code: 'responseTooLarge' });
    expect(abortRequest).toHaveBeenCalledWith(id);
  });
});
