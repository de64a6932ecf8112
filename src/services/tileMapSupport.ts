import { Platform } from 'react-native';
import NativeAppConfigAndroid from './specs/NativeAppConfigAndroid';

/** Apple Maps needs no key. Google Maps crashes on mount in a build that has none. */
export const isTileMapSupported = (): boolean =>
  Platform.OS === 'ios' || NativeAppConfigAndroid?.hasMapsApiKey() === true;
