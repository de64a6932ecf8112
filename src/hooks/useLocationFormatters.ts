import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocationName } from '../domain/locations/locationNames';
import type { LocationRef } from '../types/location.types';
import type { Language } from '../types/user.types';

export const useLocationFormatters = () => {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;

  return useMemo(() => {
    /** "Sudan" or "Beirut" */
    const formatLocationName = (location: LocationRef): string =>
      getLocationName(location, language);

    /** "Sudan" or "Beirut · 50 km" */
    const formatLocationLabel = (location: LocationRef): string =>
      location.kind === 'city'
        ? t('locations.cityWithRadius', {
            name: formatLocationName(location),
            radiusKm: location.radiusKm,
          })
        : formatLocationName(location);

    return { language, formatLocationName, formatLocationLabel };
  }, [t, language]);
};
