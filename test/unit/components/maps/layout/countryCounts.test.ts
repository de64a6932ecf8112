import { COUNTRIES } from '../../../../../src/domain/geo/countries';
import { filterByBox } from '../../../../../src/domain/map/featureGeometry';
import {
  createBox,
  intersectsBox,
} from '../../../../../src/domain/map/geometry';
import {
  getViewBox,
  toScreenPoint,
} from '../../../../../src/domain/map/projection';
import type { MapFeature } from '../../../../../src/types/map.types';
import {
  buildCountryLocation,
  buildEnglishOverlays,
  buildIncident,
  buildViewport,
} from '../../../../mapBuilders';

const buildMarkers = (incidents: MapFeature[], zoom = 3) =>
  buildEnglishOverlays({ incidents }, buildViewport([30, 25], zoom)).markers;

it('counts the stories that name only a country on its label', () => {
  const incidents = ['SD', 'SD'].map(code =>
    buildIncident(buildCountryLocation(code)),
  );

  expect(buildMarkers(incidents)).toMatchObject([
    { shape: 'countryLabel', name: 'Sudan', features: incidents },
  ]);
});

it.each([
  [2, 'MD'],
  [4, 'Moldova'],
] as const)(
  'labels a small country with a story of severity %i as %s',
  (severity, expectedName) => {
    const incident = buildIncident({ ...buildCountryLocation('MD'), severity });

    expect(buildMarkers([incident])[0].name).toBe(expectedName);
  },
);

it('gives neighbors one label at world zoom', () => {
  const incidents = ['IL', 'LB', 'SY'].map(code =>
    buildIncident(buildCountryLocation(code)),
  );

  expect(buildMarkers(incidents, 1)).toMatchObject([{ name: '3 countries' }]);
});

it('moves a label clear of a marker at the center of its country', () => {
  const country = buildCountryLocation('SD');
  const incidents = [
    buildIncident(country),
    buildIncident({ ...country, locationPrecision: 'city' }),
  ];

  const [labelBox, markerBox] = buildMarkers(incidents).map(marker =>
    createBox(
      toScreenPoint(marker, buildViewport([30, 25], 3)),
      marker.width,
      marker.height,
    ),
  );

  expect(intersectsBox(labelBox, markerBox)).toBe(false);
});

it.each([0.7, 2, 3, 4.5])(
  'omits no story when every country has one, at zoom %d',
  zoom => {
    const incidents = Array.from(COUNTRIES.keys(), code =>
      buildIncident(buildCountryLocation(code)),
    );

    expect(
      buildMarkers(incidents, zoom).flatMap(marker => marker.features),
    ).toHaveLength(
      filterByBox(incidents, getViewBox(buildViewport([30, 25], zoom))).length,
    );
  },
);
