import type { TFunction } from 'i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isStoryFeature } from '../../domain/map/featureKinds';
import type { Formatters } from '../../i18n/formatters';
import type { MapFeature } from '../../types/map.types';

export const formatZoneName = (
  { id, name }: Pick<MapFeature, 'id' | 'name'>,
  t: TFunction,
): string =>
  t(`map.zoneNames.${id.replace('zone:', '')}`, { defaultValue: name });

/** Returns a translated title where the app composes it, and otherwise the provider's name. */
export const formatFeatureTitle = (
  feature: MapFeature,
  t: TFunction,
  { formatCountry, formatEventTitle, formatHazardName }: Formatters,
): string => {
  if (isStoryFeature(feature)) {
    return formatEventTitle(feature.story.lead);
  }
  const { id, name, countryCode, details, hazard } = feature;
  const country = countryCode === null ? name : formatCountry(countryCode);
  switch (details.kind) {
    case 'conflictZone':
      return formatZoneName({ id, name }, t);
    case 'outage':
      return t('map.titles.outage', { country, value: details.dropPercent });
    case 'scanOrigin':
      return t('map.titles.scanOrigin', {
        country,
        count: details.networkCount,
      });
    default:
      return hazard ? formatHazardName(hazard) : name;
  }
};

export const useFeatureTitle = (feature: MapFeature): string =>
  formatFeatureTitle(feature, useTranslation().t, useFormatters());
