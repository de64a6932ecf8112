import { useMemo } from 'react';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type {
  FeaturesByLayer,
  MapOverlays,
  Viewport,
} from '../../types/mapView.types';
import { buildOverlays } from './layout/buildOverlays';

export const useOverlays = (
  featuresByLayer: Partial<FeaturesByLayer>,
  viewport: Viewport,
): MapOverlays => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  return useMemo(
    () =>
      buildOverlays(featuresByLayer, viewport, {
        formatCountry,
        formatCountryCount: value => t('map.marker.countryCount', { value }),
      }),
    [featuresByLayer, viewport, formatCountry, t],
  );
};
