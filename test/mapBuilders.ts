import { buildOverlays } from '../src/components/maps/layout/buildOverlays';
import { getCountryName, getCountryPoint } from '../src/domain/geo/countries';
import { projectPosition } from '../src/domain/map/projection';
import { buildStoryFeatures } from '../src/domain/map/storyFeatures';
import type { WorldEvent } from '../src/types/event.types';
import type { Position } from '../src/types/geo.types';
import type { MapFeature } from '../src/types/map.types';
import type { FeaturesByLayer, Viewport } from '../src/types/mapView.types';
import { buildMapFeature, buildStory, NOW } from './builders';

export const buildViewport = (center: Position, zoom: number): Viewport => ({
  ...projectPosition(center),
  zoom,
  width: 400,
  height: 700,
});

export const formatCountry = (countryCode: string) =>
  getCountryName(countryCode, 'en');

export const buildEnglishOverlays = (
  featuresByLayer: Partial<FeaturesByLayer>,
  viewport: Viewport,
) =>
  buildOverlays(featuresByLayer, viewport, {
    formatCountry,
    formatCountryCount: count => `${count} countries`,
  });

export const EL_OBEID = {
  lat: 13.18,
  lon: 30.22,
  locationName: 'El Obeid',
  locationPrecision: 'city',
  countryCode: 'SD',
  regionId: 'sudan',
} as const;

/** Returns the location fields of a report that names only the country. */
export const buildCountryLocation = (countryCode: string) => ({
  ...getCountryPoint(countryCode),
  locationName: formatCountry(countryCode),
  locationPrecision: 'country' as const,
  countryCode,
});

export const buildIncident = (overrides: Partial<WorldEvent> = {}) =>
  buildStoryFeatures([buildStory(overrides)])[0];

export const buildEarthquake = (
  position: Position,
  overrides: Partial<MapFeature> = {},
) => buildMapFeature({ coordinates: [position], ...overrides });

export const buildWildfire = (
  position: Position,
  overrides: Partial<MapFeature> = {},
) =>
  buildMapFeature({
    layer: 'wildfires',
    coordinates: [position],
    name: 'Forest fire in Chad',
    magnitude: null,
    source: 'GDACS',
    url: 'https://fires.example/chad',
    countryCode: 'TD',
    details: {
      kind: 'wildfire',
      areaHectares: 5200,
      alertLevel: 'green',
      startedAt: NOW,
    },
    ...overrides,
  });

export const buildOutage = (overrides: Partial<MapFeature> = {}) =>
  buildMapFeature({
    layer: 'outages',
    coordinates: [[30, 15]],
    name: 'Sudan',
    magnitude: null,
    source: 'IODA',
    countryCode: 'SD',
    details: {
      kind: 'outage',
      dropPercent: 71,
      startedAt: NOW,
      isOngoing: true,
    },
    ...overrides,
  });

export const buildPipeline = (coordinates: Position[]) =>
  buildMapFeature({ layer: 'pipelines', geometryType: 'line', coordinates });

export const buildZone = (...polygons: Position[][][]) =>
  buildMapFeature({
    layer: 'conflictZones',
    geometryType: 'polygon',
    coordinates: polygons[0][0],
    polygons,
  });

/** Builds the closed ring of a square from its south-west corner. */
export const buildSquare = (
  lon: number,
  lat: number,
  sideDegrees: number,
): Position[] => [
  [lon, lat],
  [lon + sideDegrees, lat],
  [lon + sideDegrees, lat + sideDegrees],
  [lon, lat + sideDegrees],
  [lon, lat],
];
