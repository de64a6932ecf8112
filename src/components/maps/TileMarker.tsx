import { memo, useEffect, useRef, type ComponentRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../types/mapView.types';
import { areMarkersEqual, getZIndex } from './layout/markers';
import { MarkerSymbol, SELECTED_HALO_WIDTH } from './MarkerSymbol';
import { toLatLng } from './tileRegion';
import { useMarkerLabel } from './useMarkerLabel';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface TileMarkerProps {
  marker: MapMarker;
  isSelected: boolean;
  onPress(marker: MapMarker): void;
}

/** Includes the halo of a selected marker, so a selection changes no layout. */
const getFrameSize = ({ width, height }: MapMarker) => ({
  width: width + 2 * SELECTED_HALO_WIDTH,
  height: height + 2 * SELECTED_HALO_WIDTH,
});

/**
 * An annotation starts at 0 × 0 and can only grow, which offsets its content
 * (react-native-maps#5965). This one stays 0 × 0 with the symbol centered on it.
 * It therefore receives no touch, and the map's hit test finds the marker.
 */
const AppleMarker = ({ marker, isSelected, onPress }: TileMarkerProps) => {
  const label = useMarkerLabel(marker);
  const { width, height } = getFrameSize(marker);
  const frame = { width, height, left: -width / 2, top: -height / 2 };
  return (
    <Marker coordinate={toLatLng(marker)} zIndex={getZIndex(marker)}>
      <View collapsable={false} style={styles.origin}>
        <View
          accessible
          role="button"
          aria-label={label}
          onAccessibilityTap={() => onPress(marker)}
          style={[styles.frame, styles.floatingFrame, frame]}
        >
          <MarkerSymbol marker={marker} isSelected={isSelected} />
        </View>
      </View>
    </Marker>
  );
};

const GoogleMarker = ({ marker, isSelected, onPress }: TileMarkerProps) => {
  const label = useMarkerLabel(marker);
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);

  // Android draws the view into a bitmap, which it renews by itself only after a layout change.
  useEffect(() => markerRef.current?.redraw(), [marker, isSelected, label]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={getZIndex(marker)}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      <View collapsable={false} style={[styles.frame, getFrameSize(marker)]}>
        <MarkerSymbol marker={marker} isSelected={isSelected} />
      </View>
    </Marker>
  );
};

/**
 * A selection must change neither the key nor `zIndex`: either inserts the marker
 * again, which blanks the others on Apple Maps (react-native-maps#6004).
 */
export const TileMarker = memo(
  Platform.OS === 'ios' ? AppleMarker : GoogleMarker,
  (a, b) =>
    a.isSelected === b.isSelected &&
    a.onPress === b.onPress &&
    areMarkersEqual(a.marker, b.marker),
);

const styles = StyleSheet.create({
  origin: { width: 0, height: 0, pointerEvents: 'none' },
  frame: { alignItems: 'center', justifyContent: 'center' },
  floatingFrame: { position: 'absolute' },
});
