import { Platform } from 'react-native';

/** Loads the service with the native module that a build for this platform has. */
const checkTileMapSupport = (hasMapsApiKey: boolean): boolean => {
  jest.resetModules();
  if (Platform.OS === 'android') {
    require('react-native').NativeModules.AppConfigAndroid = {
      hasMapsApiKey: () => hasMapsApiKey,
    };
  }
  return require('../../../src/services/tileMapSupport').isTileMapSupported();
};

describe('isTileMapSupported', () => {
  it('is true in a build with a Google Maps key', () => {
    expect(checkTileMapSupport(true)).toBe(true);
  });

  it('is true only on iOS in a build without a Google Maps key', () => {
    expect(checkTileMapSupport(false)).toBe(Platform.OS === 'ios');
  });
});
