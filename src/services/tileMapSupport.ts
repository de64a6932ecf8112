import { Platform } from 'react-native';
import NativeMapsConfigAndroid from './specs/NativeMapsConfigAndroid';

/** Apple Maps needs no key. Google Maps crashes on mount in a build that has none. */
export const isTileMapSupported = (): boolean =>
  Platform.OS === 'ios' || NativeMapsConfigAndroid?.hasApiKey() === true;
