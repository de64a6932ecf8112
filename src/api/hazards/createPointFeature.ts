import type { Coordinates } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';

type PointFields = Pick<
  MapFeature,
  | 'id'
  | 'layer'
  | 'name'
  | 'observedAt'
  | 'source'
  | 'url'
  | 'countryCode'
  | 'details'
> &
  Partial<Pick<MapFeature, 'magnitude' | 'eventId' | 'hazard'>>;

export const createPointFeature = (
  { lat, lon }: Coordinates,
  fields: PointFields,
): MapFeature => ({
  geometryType: 'point',
  coordinates: [[lon, lat]],
  magnitude: null,
  eventId: null,
  ...fields,
});
