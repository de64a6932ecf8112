import { memo, useMemo } from 'react';
import Svg, { Path, Rect, type PathProps } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import {
  filterByBox,
  getShapePath,
  projectFeature,
} from '../../domain/map/featureGeometry';
import { getLandPaths } from '../../domain/map/outlines';
import {
  getViewBox,
  getWorldSizePx,
  PATH_EXTENT,
} from '../../domain/map/projection';
import { getShapeStyle, type BaseMapColors } from '../../theme/mapColors';
import type { MapFeature } from '../../types/map.types';
import type { Viewport } from '../../types/mapView.types';

const BORDER_WIDTH_PX = 0.7;

interface MapDrawingProps {
  viewport: Viewport;
  colors: BaseMapColors;
  shapes?: readonly MapFeature[];
  selectedFeatureId?: string | null;
  /** The factor by which the parent enlarges the drawing. Strokes compensate for it. */
  magnification?: number;
}

/** Draws the sea, the countries and the shapes that are in `viewport`. */
export const MapDrawing = memo(
  ({
    viewport,
    colors,
    shapes = [],
    selectedFeatureId,
    magnification = 1,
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
        strokeWidth: strokeWidthPx / scale / magnification,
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

    return (
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={colors.sea} />
        {landPaths.map(({ worldIndex, path }) => (
          <Path
            key={worldIndex}
            d={path}
            fill={colors.land}
            stroke={colors.border}
            {...getPathProps(worldIndex, BORDER_WIDTH_PX)}
          />
        ))}
        {filterByBox(shapes, view).map(renderShape)}
      </Svg>
    );
  },
);
