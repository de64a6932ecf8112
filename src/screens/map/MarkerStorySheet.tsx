import { useMemo } from 'react';
import { Footnote } from '../../components/common/Footnote';
import { TextButton } from '../../components/common/TextButton';
import { SheetFooter, type SheetProps } from '../../components/maps/sheetParts';
import { useTranslation } from '../../contexts/TranslationContext';
import { toLocationRef } from '../../domain/locations/locationRefs';
import { isStoryFeature } from '../../domain/map/featureKinds';
import { buildSites } from '../../domain/map/sites';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import type { TimeWindow } from '../../types/event.types';
import type { MapFeature } from '../../types/map.types';
import { StorySheet } from './StorySheet';

interface MarkerStorySheetProps extends SheetProps {
  /** Includes at least one story. */
  features: readonly MapFeature[];
  timeWindow: TimeWindow;
  onZoom(): void;
}

/** The stories of a marker or of a country's count. */
export const MarkerStorySheet = ({
  onZoom,
  ...sheetProps
}: MarkerStorySheetProps) => {
  const { t } = useTranslation();
  const { formatLocationName } = useLocationFormatters();
  const { features } = sheetProps;
  const sites = useMemo(
    () =>
      buildSites(features.filter(isStoryFeature)).sort(
        (a, b) => b.features.length - a.features.length,
      ),
    [features],
  );
  const siteCount = sites.length;
  // The location with the most stories names the sheet.
  const { lead } = sites[0];
  const { locationName, locationPrecision } = lead.report;
  const location = toLocationRef(lead.report);
  const layerName = t(`common.layers.${lead.layer}`);
  const precisionNote = t(
    `map.stories.precision.${locationPrecision ?? 'exact'}`,
  );
  const name =
    location && locationPrecision !== 'region'
      ? formatLocationName(location)
      : (locationName ?? layerName);

  return (
    <StorySheet
      {...sheetProps}
      title={siteCount > 1 ? t('map.stories.andNearby', { name }) : name}
      location={location}
      toolbar={
        siteCount > 1 ? (
          <TextButton
            icon="magnify-plus-outline"
            label={t('map.stories.zoomToSites', { value: siteCount })}
            onPress={onZoom}
          />
        ) : undefined
      }
      footer={
        <SheetFooter>
          <Footnote
            icon="information-outline"
            text={`${layerName} · ${precisionNote}`}
          />
        </SheetFooter>
      }
    />
  );
};
