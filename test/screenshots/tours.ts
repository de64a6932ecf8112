import type { Driver } from './createDriver';
import { tourBookmarks, tourFeed } from './feedTours';
import {
  tourFailedLayers,
  tourFeatures,
  tourMap,
  tourTileFailure,
} from './mapTours';
import { tourMarkets, tourMissingQuote, tourMonthChart } from './marketTours';
import {
  tourBrief,
  tourOverview,
  tourPins,
  tourTabs,
  tourTheater,
} from './overviewTours';
import { tourSettings, tourSources } from './settingsTours';

type Tour = [
  name: string,
  runTour: (app: Driver, scenario: string) => Promise<void>,
  scenarios: string[],
];

export const TOURS: Tour[] = [
  ['overview', tourOverview, ['default']],
  ['pins', tourPins, ['default']],
  ['brief', tourBrief, ['first-launch', 'stale', 'offline']],
  ['theater', tourTheater, ['first-launch', 'stale', 'failing']],
  ['feed', tourFeed, ['default']],
  ['bookmarks', tourBookmarks, ['default']],
  ['map', tourMap, ['default']],
  ['features', tourFeatures, ['default']],
  ['failed layers', tourFailedLayers, ['degraded']],
  ['base map', tourTileFailure, ['tile-failure']],
  ['markets', tourMarkets, ['default']],
  ['month chart', tourMonthChart, ['stale', 'offline']],
  ['missing quote', tourMissingQuote, ['slow', 'failing']],
  ['settings', tourSettings, ['default']],
  ['sources', tourSources, ['degraded']],
  ['tabs with a device fault', tourTabs, ['disk-full', 'crash']],
  ['tabs with a cache', tourTabs, ['default', 'stale', 'offline']],
  [
    'tabs without a cache',
    tourTabs,
    ['first-launch', 'slow', 'offline-first-launch', 'failing'],
  ],
];
