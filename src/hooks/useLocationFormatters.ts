import { useMemo } from 'react';
import { useFormatters } from '../contexts/FormattersContext';
import { useTranslation } from '../contexts/TranslationContext';
import { getCountryName } from '../domain/geo/countries';
import { hasLargerNamesake } from '../domain/locations/cities';
import { getSubregionId } from '../domain/locations/countryProfiles';
import { getLocationName } from '../domain/locations/locationNames';
import type { LocationRef } from '../types/location.types';

export const useLocationFormatters = () => {
  const { t, language } = useTranslation();
  const { formatLocation } = useFormatters();

  return useMemo(() => {
    /** "Sudan" or "Beirut" */
    const formatLocationName = (location: LocationRef): string =>
      getLocationName(location, language);

    /** "Sudan" or "Beirut, Lebanon" */
    const formatQualifiedName = (location: LocationRef): string =>
      formatLocation({
        locationName: location.kind === 'city' ? location.name : null,
        countryCode: location.countryCode,
      }) ?? formatLocationName(location);

    /** "Sudan", "Beirut · 50 km", or "Tripoli, Lebanon · 50 km" for a name that suggests another city. */
    const formatLocationLabel = (location: LocationRef): string =>
      location.kind === 'city'
        ? t('locations.cityWithRadius', {
            name: hasLargerNamesake(location)
              ? formatQualifiedName(location)
              : formatLocationName(location),
            radiusKm: location.radiusKm,
          })
        : formatLocationName(location);

    /** A city's country, or a country's part of the world. */
    const formatParentArea = ({ kind, countryCode }: LocationRef): string => {
      if (kind === 'city') {
        return getCountryName(countryCode, language);
      }
      const subregionId = getSubregionId(countryCode);
      return subregionId ? t(`locations.subregions.${subregionId}`) : '';
    };

    return {
      formatParentArea,
      formatLocationName,
      formatQualifiedName,
      formatLocationLabel,
    };
  }, [t, language, formatLocation]);
};
