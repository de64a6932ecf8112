import { getCountryName, getCountryPoint } from '../../domain/geo/countries';
import type { MapFeature } from '../../types/map.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { createPointFeature } from './createPointFeature';

/** Creates a marker at a country's label point. Returns null for an unknown code. */
export const createCountryFeature = (
  source: SourceDefinition,
  countryCode: string,
  fields: Pick<MapFeature, 'layer' | 'observedAt' | 'url' | 'details'>,
): MapFeature | null => {
  const point = getCountryPoint(countryCode);
  return (
    point &&
    createPointFeature(point, {
      id: `${source.id}:${countryCode}`,
      name: getCountryName(countryCode, 'en'),
      source: source.name,
      countryCode,
      ...fields,
    })
  );
};
