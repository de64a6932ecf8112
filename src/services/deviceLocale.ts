import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../types/dependencies.types';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
};
