import { getBases } from '../../../../src/domain/map/bundledLayers';
import { sortByImportance } from '../../../../src/domain/map/featureImportance';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildEarthquake, buildIncident } from '../../../mapBuilders';

it.each([
  [
    'a higher severity',
    buildIncident({ severity: 4, deathCount: 9 }),
    buildIncident({ severity: 5 }),
  ],
  [
    'a higher death count',
    buildIncident({ severity: 5, deathCount: 12 }),
    buildIncident({ severity: 5, deathCount: 150 }),
  ],
  [
    'a higher magnitude',
    buildEarthquake([0, 0], { magnitude: 4.6 }),
    buildEarthquake([0, 0], { magnitude: 4.9 }),
  ],
  [
    'a later time',
    buildIncident({ publishedAt: NOW - HOUR_MS }),
    buildIncident(),
  ],
  ['live data', getBases()[0], buildIncident({ severity: 1 })],
])(
  'puts the feature with %s first',
  (_reason, lesserFeature, greaterFeature) => {
    expect(sortByImportance([lesserFeature, greaterFeature])[0]).toBe(
      greaterFeature,
    );
  },
);
