import { Surface } from '../../components/common/Surface';
import { Touchable } from '../../components/common/Touchable';
import { MiniMap } from '../../components/maps/MiniMap';
import { getLocationBounds } from '../../domain/locations/locationBounds';
import { getConflictZones } from '../../domain/map/bundledLayers';
import { useOpenMap } from '../../hooks/useOpenMap';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { Bounds } from '../../types/geo.types';
import type { LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';

interface StoryMiniMapProps {
  stories: readonly Story[];
  area: LocationRef | Bounds;
  name: string;
  height?: number;
}

export const StoryMiniMap = ({
  stories,
  area,
  name,
  height = 210,
}: StoryMiniMapProps) => {
  const openMap = useOpenMap();
  const bounds = 'kind' in area ? getLocationBounds(area) : area;
  const markers = stories.flatMap(({ id, lead: { lat, lon, category } }) =>
    lat === null || lon === null
      ? []
      : { id, lat, lon, symbol: CATEGORY_SYMBOLS[category] },
  );
  return (
    <Surface>
      <Touchable onPress={() => openMap(bounds)}>
        <MiniMap
          bounds={bounds}
          markers={markers}
          shapes={getConflictZones()}
          height={height}
          label={name}
        />
      </Touchable>
    </Surface>
  );
};
