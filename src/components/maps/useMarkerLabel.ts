import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { findTopMagnitude } from '../../domain/map/featureImportance';
import { isStoryFeature } from '../../domain/map/featureKinds';
import type { MapMarker } from '../../types/mapView.types';
import { formatFeatureTitle } from './useFeatureTitle';

/** Returns the label of a marker for screen readers. It includes what the symbol's color and text encode. */
export const useMarkerLabel = ({
  lead,
  features,
  shape,
}: MapMarker): string => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatCountry, formatList, formatLocation, formatNumber } =
    formatters;
  const layer = t(`common.layers.${lead.layer}`);
  const count = features.length;

  const describeMembers = () => {
    if (shape === 'countryLabel') {
      const codes = new Set(features.map(feature => feature.countryCode ?? ''));
      const countries = formatList(Array.from(codes, formatCountry));
      return t('map.marker.country', { layer, countries, count });
    }
    return count === 1
      ? t('map.marker.single', {
          layer,
          title: formatFeatureTitle(lead, t, formatters),
        })
      : t('map.marker.cluster', { layer, value: count });
  };

  if (isStoryFeature(lead)) {
    const { severity } = lead.story;
    return [
      describeMembers(),
      shape !== 'countryLabel' && formatLocation(lead.report),
      t(count === 1 ? 'common.severity' : 'map.marker.topSeverity', {
        severity,
      }),
    ]
      .filter(Boolean)
      .join('. ');
  }
  const magnitude = count > 1 ? findTopMagnitude(features) : null;
  return magnitude === null
    ? describeMembers()
    : `${describeMembers()}. ${t('map.marker.topMagnitude', { value: formatNumber(magnitude, 1) })}`;
};
