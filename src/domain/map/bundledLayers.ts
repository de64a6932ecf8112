import type { Position } from '../../types/geo.types';
import type {
  ConflictZone,
  FeatureDetails,
  MapFeature,
} from '../../types/map.types';
import { createLazyGetter } from '../../utils/createLazyGetter';

/** The members of a generated GeoJSON file that the app reads. */
interface LayerFile<Kind, Geometry, ExtraProperties = unknown> {
  features: {
    id: string;
    properties: Omit<Extract<FeatureDetails, { kind: Kind }>, 'kind'> &
      ExtraProperties & { name: string };
    geometry: { coordinates: Geometry };
  }[];
}

const SHARED_FIELDS = {
  magnitude: null,
  observedAt: null,
  source: 'Terrabrief',
  url: null,
  countryCode: null,
  eventId: null,
};

export const getBases = createLazyGetter((): MapFeature[] => {
  const file: LayerFile<
    'base',
    Position,
    Pick<MapFeature, 'countryCode'>
  > = require('../../assets/geo/bases.json');
  return file.features.map(
    ({ id, properties: { name, countryCode, ...details }, geometry }) => ({
      ...SHARED_FIELDS,
      id: `base:${id}`,
      layer: 'bases',
      geometryType: 'point',
      coordinates: [geometry.coordinates],
      name,
      countryCode,
      details: { kind: 'base', ...details },
    }),
  );
});

export const getPipelines = createLazyGetter((): MapFeature[] => {
  const file: LayerFile<
    'pipeline',
    Position[]
  > = require('../../assets/geo/pipelines.json');
  return file.features.map(
    ({ id, properties: { name, ...details }, geometry }) => ({
      ...SHARED_FIELDS,
      id: `pipeline:${id}`,
      layer: 'pipelines',
      geometryType: 'line',
      coordinates: geometry.coordinates,
      name,
      details: { kind: 'pipeline', ...details },
    }),
  );
});

export const getConflictZones = createLazyGetter((): ConflictZone[] => {
  const file: LayerFile<
    'conflictZone',
    Position[][][]
  > = require('../../assets/geo/conflictZones.json');
  return file.features.map(
    ({ id, properties: { name, ...details }, geometry }) => ({
      ...SHARED_FIELDS,
      id: `zone:${id}`,
      layer: 'conflictZones',
      geometryType: 'polygon',
      // The generator sorts a zone's polygons by descending area.
      coordinates: geometry.coordinates[0][0],
      polygons: geometry.coordinates,
      name,
      details: { kind: 'conflictZone', ...details },
    }),
  );
});
