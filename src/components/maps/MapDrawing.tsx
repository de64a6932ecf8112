import { memo, useMemo } from 'react';
import Svg, { Circle, Path, Rect, type PathProps } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import { getShapePath, projectFeature } from '../../domain/map/featureGeometry';
import { getLandPaths } from '../../domain/map/outlines';
import {
  getViewBox,
  getWorldSizeKm,
  getWorldSizePx,
  PATH_EXTENT,
  projectPosition,
  toScreenPoint,
} from '../../domain/map/projection';
import {
  getLocationStyle,
  getShapeStyle,
  type BaseMapColors,
} from '../../theme/mapColors';
import type { LocationRef } from '../../types/location.types';
import type { MapFeature } from '../../types/map.types';
import type { Viewport } from '../../types/mapView.types';

const BORDER_WIDTH_PX = 0.7;

interface MapDrawingProps {
  viewport: Viewport;
  colors: BaseMapColors;
  shapes?: readonly MapFeature[];
  selectedFeatureId?: string | null;
  selectedLocation?: LocationRef;
  /** The backdrop is magnified, so it has thinner borders. */
  borderWidth?: number;
}

/** Draws the sea, the countries in `viewport`, and `shapes`. */
export const MapDrawing = memo(
  ({
    viewport,
    colors,
    shapes = [],
    selectedFeatureId,
    selectedLocation,
    borderWidth = BORDER_WIDTH_PX,
  }: MapDrawingProps) => {
    const theme = useAppTheme();
    const landPaths = useMemo(() => getLandPaths(viewport), [viewport]);
    const { width, height, zoom } = viewport;
    const view = getViewBox(viewport);
    const worldSizePx = getWorldSizePx(zoom);
    const scale = worldSizePx / PATH_EXTENT;

    const getPathProps = (
      worldIndex: number,
      strokeWidthPx: number,
    ): PathProps => {
      const left = (worldIndex - view.minX) * worldSizePx;
      const top = -view.minY * worldSizePx;
      return {
        transform: [scale, 0, 0, scale, left, top],
        strokeWidth: strokeWidthPx / scale,
        strokeLinejoin: 'round',
        strokeLinecap: 'round',
      };
    };

    const renderShape = (shape: MapFeature) => {
      const style = getShapeStyle(theme, shape, shape.id === selectedFeatureId);
      const worldIndex = Math.round(
        viewport.x - projectFeature(shape).center.x,
      );
      return (
        <Path
          key={shape.id}
          d={getShapePath(shape)}
          fill={shape.geometryType === 'line' ? 'none' : style.fillColor}
          stroke={style.strokeColor}
          {...getPathProps(worldIndex, style.strokeWidth)}
        />
      );
    };

    const renderLocation = (location: LocationRef) => {
      const { fillColor, strokeColor, strokeWidth } = getLocationStyle(theme);
      const paint = { fill: fillColor, stroke: strokeColor };
      if (location.kind === 'country') {
        return getLandPaths(viewport, location.countryCode).map(
          ({ worldIndex, path }) => (
            <Path
              key={worldIndex}
              d={path}
              {...paint}
              {...getPathProps(worldIndex, strokeWidth)}
            />
          ),
        );
      }
      const { lat, lon, radiusKm } = location;
      const { x, y } = toScreenPoint(projectPosition([lon, lat]), viewport);
      const radiusPx = (radiusKm / getWorldSizeKm(lat)) * worldSizePx;
      return (
        <Circle
          cx={x}
          cy={y}
          r={radiusPx}
          strokeWidth={strokeWidth}
          {...paint}
        />
      );
    };

    return (
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={colors.sea} />
        {landPaths.map(({ worldIndex, path }) => (
          <Path
            key={worldIndex}
            d={path}
            fill={colors.land}
            stroke={colors.border}
            {...getPathProps(worldIndex, borderWidth)}
          />
        ))}
        {shapes.map(renderShape)}
        {selectedLocation && renderLocation(selectedLocation)}
      </Svg>
    );
  },
);
