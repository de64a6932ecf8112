import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BaseMap } from '../../components/maps/BaseMap';
import { LayersButton } from '../../components/maps/LayersButton';
import { MapButtons } from '../../components/maps/MapButtons';
import { TimeWindowControl } from '../../components/maps/TimeWindowControl';
import { buildOverlays } from '../../domain/map/buildOverlays';
import { canZoomCamera } from '../../domain/map/camera';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectFeaturesByLayer,
  selectLayerWarning,
} from '../../store/selectors/mapSelectors';
import { spacing } from '../../theme/metrics';
import type { TimeWindow } from '../../types/event.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { LayerSheet } from './LayerSheet';
import { MapNotices } from './MapNotices';
import { SelectionSheet } from './SelectionSheet';
import { useActiveLayers } from './useActiveLayers';
import { useBaseMap } from './useBaseMap';
import { useMapSelection } from './useMapSelection';
import { useViewport } from './useViewport';

export const MapScreen = () => {
  const { t } = useTranslation();
  const [timeWindow, setTimeWindow] = useState<TimeWindow>('72h');
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const { activeLayers, toggleLayer, resetLayers } = useActiveLayers();
  const { TileMap, ...baseMap } = useBaseMap();
  const { mapRef, viewport, animateCamera, handleLayout, handleCameraChange } =
    useViewport();

  const featuresByLayer = useAppSelector(state =>
    selectFeaturesByLayer(state, timeWindow),
  );
  const layerWarning = useAppSelector(state =>
    selectLayerWarning(state, activeLayers),
  );
  const overlays = useMemo(
    () => buildOverlays(featuresByLayer, activeLayers, viewport),
    [featuresByLayer, activeLayers, viewport],
  );
  const selection = useMapSelection({
    featuresByLayer,
    activeLayers,
    shapes: overlays.shapes,
    viewport,
    animateCamera,
  });

  return (
    <ScreenLayout title={t('common.tabs.Map')}>
      <View
        collapsable={false}
        importantForAccessibility={
          isLayerSheetOpen ? 'no-hide-descendants' : 'auto'
        }
        onLayout={handleLayout}
        style={styles.body}
      >
        <BaseMap
          ref={mapRef}
          TileMap={TileMap}
          status={baseMap.status}
          viewport={viewport}
          overlays={overlays}
          selectedFeatureId={selection.selectedFeatures[0]?.id ?? null}
          onCameraChange={handleCameraChange}
          onMarkerPress={selection.handleMarkerPress}
          onMapPress={selection.handleMapPress}
          onBaseMapLoad={baseMap.handleLoad}
        />
        <View style={[styles.overlay, styles.controls]}>
          <View style={styles.controlRow}>
            <TimeWindowControl
              timeWindow={timeWindow}
              onSelect={setTimeWindow}
            />
            <LayersButton
              activeLayerCount={activeLayers.length}
              warning={layerWarning}
              onPress={() => setIsLayerSheetOpen(true)}
            />
          </View>
          <MapButtons
            canZoom={zoomDelta =>
              TileMap !== null || canZoomCamera(viewport, zoomDelta)
            }
            onZoom={zoomDelta =>
              animateCamera({ ...viewport, zoom: viewport.zoom + zoomDelta })
            }
            onShowList={selection.selectView}
          />
        </View>
        <View
          style={[
            styles.overlay,
            TileMap ? styles.tileNotices : styles.notices,
          ]}
        >
          <MapNotices
            activeLayers={activeLayers}
            baseMapStatus={baseMap.status}
            onRetryBaseMap={baseMap.retryLoad}
          />
        </View>
        <SelectionSheet
          selection={selection}
          overlays={overlays}
          mapHeight={viewport.height}
        />
      </View>
      {isLayerSheetOpen && (
        <LayerSheet
          featuresByLayer={featuresByLayer}
          viewport={viewport}
          activeLayers={activeLayers}
          onToggle={toggleLayer}
          onReset={resetLayers}
          onDismiss={() => setIsLayerSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: { top: spacing.md },
  controlRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  notices: { bottom: spacing.lg },
  // Apple's and Google's attribution must stay visible.
  tileNotices: { bottom: spacing.xxl + spacing.sm },
});
