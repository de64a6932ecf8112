import { Touchable } from '../../components/common/Touchable';
import { MiniMap } from '../../components/maps/MiniMap';
import { getRadiusBounds } from '../../domain/locations/locationBounds';
import { useOpenMap } from '../../hooks/useOpenMap';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';

export const EventMiniMap = ({ event }: { event: WorldEvent }) => {
  const openMap = useOpenMap();
  const { id, lat, lon, category, locationName } = event;
  if (lat === null || lon === null) {
    return null;
  }
  const bounds = getRadiusBounds({ lat, lon }, 300);
  return (
    <Touchable onPress={() => openMap(bounds)}>
      <MiniMap
        bounds={bounds}
        markers={[{ id, lat, lon, symbol: CATEGORY_SYMBOLS[category] }]}
        height={150}
        label={locationName ?? ''}
      />
    </Touchable>
  );
};
