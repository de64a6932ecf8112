import { useCallback, useMemo, useState } from 'react';
import { MAX_ZOOM, revealPoint } from '../../domain/map/camera';
import { findShapesAt } from '../../domain/map/featureGeometry';
import type { MapFeature, MapLayer } from '../../types/map.types';
import type {
  Camera,
  FeaturesByLayer,
  MapMarker,
  Point,
  Viewport,
} from '../../types/mapView.types';

/** Overshoots a cluster's integer zoom level, which a native map reaches only approximately. */
const EXPANSION_OVERSHOOT = 0.6;

interface Selection {
  /** Ids outlast a refresh, which replaces the feature objects. */
  featureIds: Set<string>;
  /** The tapped point, which the sheet must not cover. */
  anchor: Point;
}

interface MapSelectionOptions {
  featuresByLayer: FeaturesByLayer;
  activeLayers: readonly MapLayer[];
  shapes: readonly MapFeature[];
  viewport: Viewport;
  animateCamera(camera: Camera): void;
}

/** Turns taps into a selection, or into a zoom for a cluster that can split. */
export const useMapSelection = ({
  featuresByLayer,
  activeLayers,
  shapes,
  viewport,
  animateCamera,
}: MapSelectionOptions) => {
  const [selection, setSelection] = useState<Selection | 'view' | null>(null);

  const selectFeatures = useCallback(
    (features: readonly MapFeature[], { x, y }: Point) =>
      setSelection({
        featureIds: new Set(features.map(feature => feature.id)),
        anchor: { x, y },
      }),
    [],
  );

  const handleMarkerPress = useCallback(
    (marker: MapMarker) => {
      const { x, y, features, expansionZoom } = marker;
      if (expansionZoom !== null && expansionZoom <= MAX_ZOOM) {
        animateCamera({ x, y, zoom: expansionZoom + EXPANSION_OVERSHOOT });
      } else {
        selectFeatures(features, marker);
      }
    },
    [animateCamera, selectFeatures],
  );

  const handleMapPress = useCallback(
    (point: Point) =>
      selectFeatures(findShapesAt(shapes, point, viewport.zoom), point),
    [selectFeatures, shapes, viewport.zoom],
  );

  const tapSelection = selection === 'view' ? null : selection;

  const selectedFeatures = useMemo(
    () =>
      tapSelection
        ? activeLayers.flatMap(layer =>
            featuresByLayer[layer].filter(({ id }) =>
              tapSelection.featureIds.has(id),
            ),
          )
        : [],
    [tapSelection, activeLayers, featuresByLayer],
  );

  const revealSelection = (sheetHeight: number) => {
    const camera =
      tapSelection && revealPoint(tapSelection.anchor, viewport, sheetHeight);
    if (camera) {
      animateCamera(camera);
    }
  };

  return {
    selectedFeatures,
    isViewSelected: selection === 'view',
    selectView: () => setSelection('view'),
    clearSelection: useCallback(() => setSelection(null), []),
    revealSelection,
    handleMarkerPress,
    handleMapPress,
  };
};
