import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../types/mapView.types';
import { OutlineMap } from './OutlineMap';

export type BaseMapStatus = 'loading' | 'ready' | 'unavailable';

/** The covered map must neither receive nor report camera moves. */
const COVERED_MAP_PROPS = { ref: null, onCameraChange: () => {} };

interface BaseMapProps extends MapViewProps {
  /** Null in a build without tiles, and after the tiles have failed. */
  TileMap: ComponentType<MapViewProps> | null;
  status: BaseMapStatus;
}

/**
 * Shows the outline map until the tiles have loaded. It covers the tile map
 * rather than hiding it, because a hidden native map loads no tiles.
 */
export const BaseMap = ({ TileMap, status, ...mapProps }: BaseMapProps) => {
  const showsOutline = TileMap === null || status === 'loading';
  return (
    <>
      {TileMap && (
        <View
          aria-hidden={showsOutline}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <TileMap {...mapProps} {...(showsOutline && COVERED_MAP_PROPS)} />
        </View>
      )}
      {showsOutline && (
        <OutlineMap {...mapProps} isGray={status === 'unavailable'} />
      )}
    </>
  );
};
