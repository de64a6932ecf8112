import { memo } from 'react';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';
import { useAppTheme } from '../../contexts/ThemeContext';
import { getShapeStyle } from '../../theme/mapColors';
import type { Position } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';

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
