import { locateText } from '../../domain/headlines/locateText';
import type { Coordinates } from '../../types/geo.types';
import { findCountryCode } from '../parsing/findCountryCode';

interface LocationLabel {
  countryCode: string | null;
  /** The label without its country. Null when the label is only a country. */
  locationName: string | null;
}

const findCountry = (suffix: string, { lon }: Coordinates) => {
  // US networks abbreviate their states, and Mexico.
  if (suffix === 'MX') {
    return { countryCode: 'MX', isCountryName: true };
  }
  if (/^[A-Z]{2}$/.test(suffix) || (suffix === 'Georgia' && lon < 0)) {
    return { countryCode: 'US', isCountryName: false };
  }
  const countryCode = findCountryCode(suffix);
  if (countryCode) {
    return { countryCode, isCountryName: true };
  }
  // "south of Panama" and "West Chile Rise" are in the open ocean.
  if (/^[a-z]+ of |\b(?:Ridge|Rise|Sea|Ocean)\b/.test(suffix)) {
    return { countryCode: null, isCountryName: false };
  }
  const location = locateText(suffix);
  return {
    countryCode: location?.countryCode ?? null,
    isCountryName: location?.precision === 'country',
  };
};

/** Parses a provider's label, which ends in a country, a US state or a sea area. */
export const parseLocationLabel = (
  label: string,
  coordinates: Coordinates,
): LocationLabel => {
  const parts = label.split(', ');
  const { countryCode, isCountryName } = findCountry(
    parts[parts.length - 1],
    coordinates,
  );
  const locationName = isCountryName ? parts.slice(0, -1).join(', ') : label;
  return { countryCode, locationName: locationName || null };
};
