import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, type MapPressEvent } from 'react-native-maps';
import { useAppTheme } from '../../contexts/ThemeContext';
import { projectPosition } from '../../domain/map/projection';
import { getLocationStyle } from '../../theme/mapColors';
import type { MapViewProps } from '../../types/mapView.types';
import { containsFeature } from './layout/markers';
import { TileMarker } from './TileMarker';
import { toCamera, toRegion } from './tileRegion';
import { TileShape } from './TileShape';

const MOVE_DURATION_MS = 280;
const METERS_PER_KM = 1000;

const NativeMap = ({
  ref,
  viewport,
  overlays,
  selectedFeatureId,
  selectedLocation,
  onCameraChange,
  onMarkerPress,
  onMapPress,
  onBaseMapLoad,
}: MapViewProps) => {
  const theme = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(viewport));

  useImperativeHandle(ref, () => ({
    animateCamera: camera =>
      mapRef.current?.animateToRegion(
        toRegion({ ...viewport, ...camera }),
        MOVE_DURATION_MS,
      ),
  }));

  // The reader can move the outline map that covers this one until it has loaded.
  const handleLoad = () => {
    mapRef.current?.animateToRegion(toRegion(viewport), 0);
    onBaseMapLoad();
  };

  const handlePress = ({ nativeEvent: { coordinate } }: MapPressEvent) =>
    onMapPress(projectPosition([coordinate.longitude, coordinate.latitude]));

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      initialRegion={initialRegion}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      // The overlays are computed for a flat view with north up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      // Apple Maps never emits `onMapLoaded`.
      onMapReady={Platform.OS === 'ios' ? handleLoad : undefined}
      onMapLoaded={handleLoad}
      onRegionChangeComplete={region =>
        onCameraChange(toCamera(region, viewport.width))
      }
      onPress={handlePress}
    >
      {overlays.shapes.map(shape => (
        <TileShape
          key={shape.id}
          shape={shape}
          isSelected={shape.id === selectedFeatureId}
        />
      ))}
      {selectedLocation?.kind === 'city' && (
        <Circle
          center={{
            latitude: selectedLocation.lat,
            longitude: selectedLocation.lon,
          }}
          radius={selectedLocation.radiusKm * METERS_PER_KM}
          {...getLocationStyle(theme)}
        />
      )}
      {overlays.markers.map(marker => (
        <TileMarker
          key={marker.lead.id}
          marker={marker}
          isSelected={containsFeature(marker, selectedFeatureId)}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
};

/**
 * Apple Maps on iOS and Google Maps on Android. Only `createDependencies` may
 * import it, because Google Maps crashes in a build without an API key.
 */
export const TileMap = (props: MapViewProps) => {
  const { isDark } = useAppTheme();
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <NativeMap key={String(isDark)} {...props} />;
};

const styles = StyleSheet.create({ map: { flex: 1 } });
