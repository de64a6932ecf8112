import { useRoute, type RouteProp } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { BaseMap } from '../../components/maps/BaseMap';
import { LayersButton } from '../../components/maps/LayersButton';
import { MapButtons } from '../../components/maps/MapButtons';
import { ScaleBar } from '../../components/maps/ScaleBar';
import { TimeWindowControl } from '../../components/maps/TimeWindowControl';
import { useOverlays } from '../../components/maps/useOverlays';
import { getLocationBounds } from '../../domain/locations/locationBounds';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLayerWarning } from '../../store/selectors/layerStatusSelectors';
import { selectFeaturesByLayer } from '../../store/selectors/mapSelectors';
import { spacing } from '../../theme/metrics';
import type { TimeWindow } from '../../types/event.types';
import type { Bounds } from '../../types/geo.types';
import type { LocationRef } from '../../types/location.types';
import type { Size } from '../../types/mapView.types';
import type { TabParamList } from '../../types/navigation.types';
import { DeferredContent } from '../common/DeferredContent';
import { LayerSheet } from './LayerSheet';
import { MapNotices } from './MapNotices';
import { MapSearch } from './MapSearch';
import { SelectionSheet } from './SelectionSheet';
import { useActiveLayers } from './useActiveLayers';
import { useBaseMap } from './useBaseMap';
import { useMapSelection } from './useMapSelection';
import { useViewport } from './useViewport';

const SHEET_HEIGHT_RATIO = 0.5;

export type MapPanel = 'layers' | 'search';

interface MapContentProps {
  size: Size;
  openPanel: MapPanel | null;
  onPanelChange(panel: MapPanel | null): void;
}

export const MapContent = ({
  size,
  openPanel,
  onPanelChange,
}: MapContentProps) => {
  const { params } = useRoute<RouteProp<TabParamList, 'Map'>>();
  const [timeWindow, setTimeWindow] = useState<TimeWindow>('72h');
  const { activeLayers, toggleLayer, resetLayers } = useActiveLayers();
  const { TileMap, ...baseMap } = useBaseMap();
  const view = useViewport(size, TileMap !== null);
  const { viewport } = view;
  const maxSheetHeight = Math.round(size.height * SHEET_HEIGHT_RATIO);

  const layerWarning = useAppSelector(state =>
    selectLayerWarning(state, activeLayers),
  );
  const featuresByLayer = useAppSelector(state =>
    selectFeaturesByLayer(state, timeWindow),
  );
  const activeFeatures = useMemo(
    () =>
      Object.fromEntries(
        activeLayers.map(layer => [layer, featuresByLayer[layer]]),
      ),
    [activeLayers, featuresByLayer],
  );
  const overlays = useOverlays(activeFeatures, viewport);
  const selection = useMapSelection(activeFeatures, overlays, view);

  const openLayerSheet = useCallback(
    () => onPanelChange('layers'),
    [onPanelChange],
  );
  const closePanel = () => onPanelChange(null);

  const showLocation = (location: LocationRef) => {
    closePanel();
    selection.selectLocation(location);
    view.showBounds(getLocationBounds(location), maxSheetHeight);
  };

  // A mini-map shows the whole week, and so does the map that it opens.
  const showMiniMapArea = useEffectEvent((bounds: Bounds) => {
    closePanel();
    selection.clearSelection();
    setTimeWindow('7d');
    view.showBounds(bounds);
  });

  useEffect(() => {
    if (params) {
      showMiniMapArea(params.focusBounds);
    }
  }, [params]);

  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={openPanel ? 'no-hide-descendants' : 'auto'}
        style={styles.body}
      >
        <BaseMap
          ref={view.mapRef}
          TileMap={TileMap}
          status={baseMap.status}
          viewport={viewport}
          overlays={overlays}
          selectedFeatureId={selection.selectedFeatures[0]?.id ?? null}
          selectedLocation={selection.selectedLocation}
          onCameraChange={view.handleCameraChange}
          onMarkerPress={selection.handleMarkerPress}
          onMapPress={selection.handleMapPress}
          onBaseMapLoad={baseMap.handleLoad}
        />
        <DeferredContent>
          <View style={[styles.overlay, styles.controls]}>
            <View style={styles.controlRow}>
              <TimeWindowControl
                timeWindow={timeWindow}
                onSelect={setTimeWindow}
              />
              <LayersButton
                activeLayerCount={activeLayers.length}
                warning={layerWarning}
                onPress={openLayerSheet}
              />
            </View>
            <View style={styles.controlRow}>
              <ScaleBar camera={viewport} />
              <MapButtons
                canZoomIn={view.canZoom(1)}
                canZoomOut={view.canZoom(-1)}
                onZoom={view.changeZoom}
                onShowList={selection.selectView}
              />
            </View>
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
        </DeferredContent>
        <SelectionSheet
          selection={selection}
          overlays={overlays}
          timeWindow={timeWindow}
          maxHeight={maxSheetHeight}
        />
      </View>
      {openPanel === 'layers' && (
        <LayerSheet
          featuresByLayer={featuresByLayer}
          viewport={viewport}
          timeWindow={timeWindow}
          activeLayers={activeLayers}
          onToggle={toggleLayer}
          onReset={resetLayers}
          onDismiss={closePanel}
        />
      )}
      {openPanel === 'search' && (
        <MapSearch onSelect={showLocation} onClose={closePanel} />
      )}
    </>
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
  notices: { bottom: spacing.md },
  // Apple's and Google's attribution must stay visible.
  tileNotices: { bottom: spacing.xxl + spacing.sm },
});
