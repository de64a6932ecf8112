import { memo } from 'react';
import { View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';
import { useAppTheme } from '../../contexts/ThemeContext';
import { getShapeStyle } from '../../theme/mapColors';
import type { Position } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';
import type { MapMarker } from '../../types/mapView.types';
import { LayerMarkerSymbol } from './LayerMarkerSymbol';
import { toLatLng } from './tileRegion';
import { useMarkerLabel } from './useFeatureTitle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface TileMarkerProps {
  marker: MapMarker;
  isSelected: boolean;
  onPress(marker: MapMarker): void;
}

export const TileMarker = memo(
  ({ marker, isSelected, onPress }: TileMarkerProps) => {
    const label = useMarkerLabel(marker);
    return (
      <Marker
        // Android draws the view into a bitmap, and redraws it only after a layout change.
        key={`${marker.features.length}:${isSelected}`}
        accessibilityLabel={label}
        coordinate={toLatLng(marker)}
        anchor={CENTER_ANCHOR}
        zIndex={isSelected ? 1 : 0}
        stopPropagation
        onPress={() => onPress(marker)}
      >
        {/* Apple Maps ignores the marker's own label. */}
        <View accessible role="button" aria-label={label}>
          <LayerMarkerSymbol marker={marker} isSelected={isSelected} />
        </View>
      </Marker>
    );
  },
);

const toPath = (positions: Position[]): LatLng[] =>
  positions.map(([longitude, latitude]) => ({ latitude, longitude }));

interface TileShapeProps {
  shape: MapFeature;
  isSelected: boolean;
}

/** Shapes are not tappable, so that a tap reaches the map and the shared hit test. */
export const TileShape = memo(({ shape, isSelected }: TileShapeProps) => {
  const { fillColor, ...stroke } = getShapeStyle(
    useAppTheme(),
    shape,
    isSelected,
  );
  if (shape.geometryType === 'line') {
    return <Polyline coordinates={toPath(shape.coordinates)} {...stroke} />;
  }
  return (shape.polygons ?? [[shape.coordinates]]).map(
    ([outerRing, ...holes], index) => (
      <Polygon
        key={index}
        coordinates={toPath(outerRing)}
        holes={holes.map(toPath)}
        fillColor={fillColor}
        {...stroke}
      />
    ),
  );
});
