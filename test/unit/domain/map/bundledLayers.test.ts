import bases from '../../../../src/assets/geo/bases.json';
import conflictZones from '../../../../src/assets/geo/conflictZones.json';
import pipelines from '../../../../src/assets/geo/pipelines.json';
import { BUNDLED_LAYERS_MONTH } from '../../../../src/config/mapLayers';
import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { parseCoordinates } from '../../../../src/domain/geo/parseCoordinates';
import {
  getBases,
  getConflictZones,
  getPipelines,
} from '../../../../src/domain/map/bundledLayers';
import { projectFeature } from '../../../../src/domain/map/featureGeometry';

const layers = [getBases(), getPipelines(), getConflictZones()];
const features = layers.flat();

it('has 279 bases, 91 pipelines and 30 conflict zones', () => {
  expect(layers.map(layer => layer.length)).toEqual([279, 91, 30]);
});

it('has unique ids', () => {
  expect(new Set(features.map(({ id }) => id)).size).toBe(features.length);
});

it('has valid coordinates', () => {
  const positions = features.flatMap(feature => feature.coordinates);

  expect(positions.filter(([lon, lat]) => !parseCoordinates(lon, lat))).toEqual(
    [],
  );
});

it('has no shape across the antimeridian, which neither map splits', () => {
  const boxes = features.map(feature => projectFeature(feature).box);

  expect(boxes.filter(box => box.maxX - box.minX > 0.5)).toEqual([]);
});

it('uses only country codes that have a name', () => {
  const countryCodes = features.flatMap(({ countryCode, details }) => [
    countryCode,
    ...('countryCodes' in details ? details.countryCodes : []),
    ...('operatorCode' in details ? [details.operatorCode] : []),
  ]);

  expect(
    new Set(countryCodes.filter(code => code && !COUNTRIES.has(code))),
  ).toEqual(new Set(['NATO']));
});

it.each(Object.entries({ bases, pipelines, conflictZones }))(
  'shows the as-of month of the %s file',
  (_name, { asOf }) => {
    expect(new Date(BUNDLED_LAYERS_MONTH).toISOString().slice(0, 7)).toBe(
      asOf.slice(0, 7),
    );
  },
);
