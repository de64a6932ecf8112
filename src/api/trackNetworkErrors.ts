import { DeviceEventEmitter } from 'react-native';

/**
 * Returns a getter for the native error message of the request that ended last.
 * React Native's XMLHttpRequest keeps that message only if the response type is text.
 * Each native event is a task of its own, so a rejection handler runs before the next.
 */
export const trackNetworkErrors = (): (() => string | null) => {
  let lastMessage: string | null = null;
  DeviceEventEmitter.addListener(
    'didCompleteNetworkResponse',
    ([, message]: [requestId: number, message: string | null]) => {
      lastMessage = message || null;
    },
  );
  return () => lastMessage;
};
