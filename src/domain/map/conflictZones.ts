import type { ConflictZone } from '../../types/map.types';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { getConflictZones } from './bundledLayers';
import { computeBox, getBoxCenter } from './geometry';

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

/** Returns the zones that are wars, each with the center of its largest polygon's bounds. */
export const listWars = createLazyGetter(() =>
  getConflictZones()
    .filter(zone => zone.details.isWar)
    .map(zone => {
      const { x: lon, y: lat } = getBoxCenter(
        computeBox(
          zone.coordinates.map(position => ({
            x: position[0],
            y: position[1],
          })),
        ),
      );
      return { zone, center: { lat, lon } };
    }),
);
