import { BUNDLED_LAYERS_MONTH } from '../../config/mapLayers';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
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

const useFeatureTime = (feature: MapFeature): string => {
  const { t } = useTranslation();
  const { details, observedAt } = feature;
  // The `observedAt` of an ongoing outage is only the time of the last check.
  const isOngoing = details.kind === 'outage' && details.isOngoing;
  const time = useTimeLabel(
    isOngoing ? details.startedAt : observedAt,
    useFormatters().formatTimeAgo,
  );
  const asOfLabel = useAsOfLabel();

  if (details.kind === 'outage') {
    return t(isOngoing ? 'map.started' : 'map.ended', { time });
  }
  return isBundledFeature(feature) ? asOfLabel : time;
};

/** "Iran · 3 h ago · USGS" */
export const useFeatureByline = (feature: MapFeature): string => {
  const { formatCountry } = useFormatters();
  const { countryCode, source } = feature;
  const time = useFeatureTime(feature);
  return [
    // The title of a country feature names the country.
    countryCode !== null &&
      !isCountryFeature(feature) &&
      formatCountry(countryCode),
    time,
    source,
  ]
    .filter(Boolean)
    .join(' · ');
};
