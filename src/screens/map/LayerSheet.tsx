import { Fragment, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Divider } from '../../components/common/Divider';
import { TextButton } from '../../components/common/TextButton';
import { formatCoverage } from '../../components/coverage/formatCoverage';
import { LayerRow } from '../../components/maps/LayerRow';
import { MapKey } from '../../components/maps/MapKey';
import { ModalSheet } from '../common/ModalSheet';
import { SheetHeader } from '../../components/maps/sheetParts';
import { TIME_WINDOW_MS } from '../../config/events';
import { MAP_LAYERS } from '../../config/mapLayers';
import { useTranslation } from '../../contexts/TranslationContext';
import { filterByBox } from '../../domain/map/featureGeometry';
import { getViewBox } from '../../domain/map/projection';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWindowCoverage } from '../../store/selectors/coverageSelectors';
import { selectLayerStatuses } from '../../store/selectors/layerStatusSelectors';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import type { TimeWindow } from '../../types/event.types';
import type { MapLayer } from '../../types/map.types';
import type { FeaturesByLayer, Viewport } from '../../types/mapView.types';

interface LayerSheetProps {
  featuresByLayer: FeaturesByLayer;
  viewport: Viewport;
  timeWindow: TimeWindow;
  activeLayers: readonly MapLayer[];
  onToggle(layer: MapLayer): void;
  onReset(): void;
  onDismiss(): void;
}

/** Opens when it mounts. */
export const LayerSheet = ({
  featuresByLayer,
  viewport,
  timeWindow,
  activeLayers,
  onToggle,
  onReset,
  onDismiss,
}: LayerSheetProps) => {
  const { t } = useTranslation();
  const statuses = useAppSelector(selectLayerStatuses);
  const now = useAppSelector(selectNow);
  const featureCounts = useMemo(
    () =>
      new Map(
        MAP_LAYERS.map(layer => [
          layer,
          filterByBox(featuresByLayer[layer], getViewBox(viewport)).length,
        ]),
      ),
    [featuresByLayer, viewport],
  );
  const coverage = useAppSelector(
    state => selectWindowCoverage(state, TIME_WINDOW_MS[timeWindow]),
    shallowEqual,
  );

  /** Returns null if a count of 0 could be due to missing data. */
  const countFeatures = (layer: MapLayer): number | null => {
    const count = featureCounts.get(layer) ?? 0;
    const isComplete =
      statuses[layer].isCurrent &&
      !(layer === 'incidents' && coverage.isProvisional);
    return count > 0 || isComplete ? count : null;
  };

  const renderContent = (closeSheet: () => void) => (
    <>
      <SheetHeader
        title={t('map.layers.title')}
        subtitle={t('map.layers.subtitle')}
        action={<TextButton label={t('map.layers.reset')} onPress={onReset} />}
        onClose={closeSheet}
      />
      {MAP_LAYERS.map((layer, index) => (
        <Fragment key={layer}>
          {index > 0 && <Divider />}
          <LayerRow
            layer={layer}
            status={statuses[layer]}
            featureCount={countFeatures(layer)}
            isActive={activeLayers.includes(layer)}
            now={now}
            onToggle={() => onToggle(layer)}
          />
        </Fragment>
      ))}
      <Divider />
      <MapKey caveat={formatCoverage(coverage, t)} />
    </>
  );

  return <ModalSheet renderContent={renderContent} onDismiss={onDismiss} />;
};
