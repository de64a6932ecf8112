import { useTranslation } from 'react-i18next';
import { BUNDLED_LAYERS_MONTH } from '../../config/mapLayers';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  isBundledFeature,
  isCountryFeature,
} from '../../domain/map/featureKinds';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { MapFeature } from '../../types/map.types';

/** "As of Dec 2026", which dates every bundled feature. */
export const useAsOfLabel = (): string => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return t('map.asOf', { month: formatMonth(BUNDLED_LAYERS_MONTH) });
};

/** "Iran · 3 h ago · USGS" */
export const useFeatureByline = (feature: MapFeature): string => {
  const { formatCountry, formatTimeAgo } = useFormatters();
  const { countryCode, observedAt, source } = feature;
  const timeAgo = useTimeLabel(observedAt, formatTimeAgo);
  const asOfLabel = useAsOfLabel();
  return [
    // The title of a country feature names the country.
    countryCode !== null &&
      !isCountryFeature(feature) &&
      formatCountry(countryCode),
    isBundledFeature(feature) ? asOfLabel : timeAgo,
    source,
  ]
    .filter(Boolean)
    .join(' · ');
};
