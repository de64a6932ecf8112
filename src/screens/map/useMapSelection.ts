import { useCallback, useMemo, useRef, useState } from 'react';
import {
  canSplitCluster,
  findMarkerAt,
} from '../../components/maps/layout/markers';
import { revealPoint } from '../../domain/map/camera';
import {
  computeFeatureBounds,
  findShapesAt,
} from '../../domain/map/featureGeometry';
import { getSiteKey, type SiteKey } from '../../domain/map/sites';
import type { LocationRef } from '../../types/location.types';
import type { MapFeature } from '../../types/map.types';
import type {
  FeaturesByLayer,
  MapMarker,
  MapOverlays,
  Point,
} from '../../types/mapView.types';
import type { useViewport } from './useViewport';

interface FeatureSelection {
  kind: 'features';
  /** Ids outlast a refresh, which replaces the feature objects. */
  featureIds: Set<string>;
  /** Adds the markers that lie beneath, and the stories that a refresh or a longer window brings. */
  siteKeys: Set<SiteKey>;
}

type Selection =
  | FeatureSelection
  | { kind: 'location'; location: LocationRef }
  | { kind: 'view' };

/** The tapped features come first. Returns none once all of those have left the map. */
const findSelectedFeatures = (
  featuresByLayer: Partial<FeaturesByLayer>,
  { featureIds, siteKeys }: FeatureSelection,
): MapFeature[] => {
  const features = Object.values(featuresByLayer).flat();
  const tappedFeatures = features.filter(({ id }) => featureIds.has(id));
  const colocatedFeatures = features.filter(
    feature =>
      feature.geometryType === 'point' &&
      siteKeys.has(getSiteKey(feature)) &&
      !featureIds.has(feature.id),
  );
  return tappedFeatures.length > 0
    ? tappedFeatures.concat(colocatedFeatures)
    : [];
};

/** Turns taps into a selection, or into a zoom for a cluster that can split. */
export const useMapSelection = (
  activeFeatures: Partial<FeaturesByLayer>,
  overlays: MapOverlays,
  { viewport, animateCamera, showBounds }: ReturnType<typeof useViewport>,
) => {
  const [selection, setSelection] = useState<Selection | null>(null);
  /** The tapped point, until it has been moved clear of the sheet. */
  const pendingAnchor = useRef<Point | null>(null);

  const selectFeatures = useCallback(
    (features: readonly MapFeature[], anchor: Point) => {
      pendingAnchor.current = features.length > 0 ? anchor : null;
      setSelection({
        kind: 'features',
        featureIds: new Set(features.map(feature => feature.id)),
        siteKeys: new Set(
          features
            .filter(feature => feature.geometryType === 'point')
            .map(getSiteKey),
        ),
      });
    },
    [],
  );

  const clearSelection = useCallback(() => setSelection(null), []);

  const zoomToFeatures = useCallback(
    (features: readonly MapFeature[]) => {
      clearSelection();
      showBounds(computeFeatureBounds(features));
    },
    [clearSelection, showBounds],
  );

  const handleMarkerPress = useCallback(
    (marker: MapMarker) => {
      if (marker.lead.layer !== 'incidents' && canSplitCluster(marker)) {
        zoomToFeatures(marker.features);
      } else {
        selectFeatures(marker.features, marker);
      }
    },
    [zoomToFeatures, selectFeatures],
  );

  const handleMapPress = useCallback(
    (point: Point) => {
      const marker = findMarkerAt(overlays.markers, point, viewport);
      if (marker) {
        handleMarkerPress(marker);
      } else {
        selectFeatures(
          findShapesAt(overlays.shapes, point, viewport.zoom),
          point,
        );
      }
    },
    [overlays, viewport, handleMarkerPress, selectFeatures],
  );

  const selectedFeatures = useMemo(
    () =>
      selection?.kind === 'features'
        ? findSelectedFeatures(activeFeatures, selection)
        : [],
    [selection, activeFeatures],
  );

  // A selection ends with its features, so it does not return with their layer or window.
  if (selection?.kind === 'features' && selectedFeatures.length === 0) {
    setSelection(null);
  }

  const revealSelection = (sheetHeight: number) => {
    const anchor = selection?.kind === 'features' && pendingAnchor.current;
    const camera = anchor && revealPoint(anchor, viewport, sheetHeight);
    pendingAnchor.current = null;
    if (camera) {
      animateCamera(camera);
    }
  };

  return {
    selectedFeatures,
    selectedLocation:
      selection?.kind === 'location' ? selection.location : undefined,
    isViewSelected: selection?.kind === 'view',
    selectView: useCallback(() => setSelection({ kind: 'view' }), []),
    selectLocation: (location: LocationRef) =>
      setSelection({ kind: 'location', location }),
    clearSelection,
    revealSelection,
    zoomToFeatures,
    handleMarkerPress,
    handleMapPress,
  };
};
