import type { ConflictZone } from '../../types/map.types';
import { getConflictZones } from './bundledLayers';

/** Includes the conflicts that only reach into the country, or to which it is a party. */
export const listCountryZones = (countryCode: string): ConflictZone[] =>
  getConflictZones().filter(({ details }) =>
    details.countryCodes.includes(countryCode),
  );

export const hasOngoingWar = (countryCode: string): boolean =>
  getConflictZones().some(
    ({ details }) =>
      details.isWar && details.mainCountryCodes.includes(countryCode),
  );
