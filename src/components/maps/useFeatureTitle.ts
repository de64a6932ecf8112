import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { MapFeature } from '../../types/map.types';
import type { MapMarker } from '../../types/mapView.types';

export const formatZoneName = (
  { id, name }: Pick<MapFeature, 'id' | 'name'>,
  t: TFunction,
): string =>
  t(`map.zoneNames.${id.replace('zone:', '')}`, { defaultValue: name });

/** Returns a translated title for a conflict zone or a figure about a country, and otherwise the provider's name. */
export const useFeatureTitle = ({
  id,
  name,
  countryCode,
  details,
}: MapFeature): string => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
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
      return name;
  }
};

/** Returns the label of a marker for screen readers. */
export const useMarkerLabel = ({ layer, features }: MapMarker): string => {
  const { t } = useTranslation();
  const title = useFeatureTitle(features[0]);
  const layerName = t(`common.layers.${layer}`);
  return features.length === 1
    ? t('map.marker.single', { layer: layerName, title })
    : t('map.marker.cluster', { layer: layerName, value: features.length });
};
