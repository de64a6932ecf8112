import { DEFAULT_MAP_LAYERS } from '../../src/config/mapLayers';
import type { Driver, Flow } from './createDriver';

/** Uses the keyboard, because another marker can lie on top. */
const activateMarker = (app: Driver, labelPattern: string) =>
  app.page
    .getByRole('button', { name: new RegExp(labelPattern) })
    .first()
    .press('Enter');

const searchMap = async (app: Driver, text: string) => {
  await app.pressKey('map.search.open');
  await app.fillField('map.search.placeholder', text);
};

const screenshotIncidents = async (app: Driver) => {
  await app.openTab('Map');
  await activateMarker(app, app.t('map.marker.topSeverity', { severity: 5 }));
  await app.takeScreenshot('map-incident-sheet');
  await searchMap(app, '');
  await app.takeScreenshot('map-search-initial');
  await searchMap(app, 'Qqqq');
  await app.takeScreenshot('map-search-no-match');
  await searchMap(app, 'Uk');
  await app.takeScreenshot('map-search-results');
  await app.pressLabel(/^Ukraine/);
  await app.takeScreenshot('map-country');
  await searchMap(app, 'Lhasa');
  await app.pressLabel(/^Lhasa/);
  await app.takeScreenshot('map-city-without-reports');
};

const screenshotMap = async (app: Driver) => {
  await app.openTab('Map');
  await app.takeScreenshot('map');
  await app.pressKey('map.layers.title');
  for (const layer of ['bases', 'pipelines', 'cyber']) {
    await app.pressKey(`common.layers.${layer}`, 'switch');
  }
  await app.takeScreenshot('map-layer-sheet');
  await app.pressKey('common.close');
  await app.takeScreenshot('map-all-layers');
  // Outages are a country apart, so they form no cluster at any screen width.
  await activateMarker(app, `^${app.t('common.layers.outages')}`);
  await app.takeScreenshot('map-marker-card');
  await app.pressKey('map.viewDetails');
  await app.takeScreenshot('feature-detail');
  await app.goBack();
  await app.pressKey('common.close');
  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await app.pressKey('map.zoomOut');
  }
  await app.takeScreenshot('map-world');
};

/** Opens the details of the first feature of each layer, with only that layer on. */
const screenshotFeatures = async (app: Driver) => {
  const toggleLayers = async (layers: readonly string[]) => {
    await app.pressKey('map.layers.title');
    for (const layer of layers) {
      await app.pressKey(`common.layers.${layer}`, 'switch');
    }
    await app.pressKey('common.close');
  };

  await app.openTab('Map');
  await app.pressKey('map.listInView');
  await app.takeScreenshot('map-feature-list');
  await app.pressKey('common.close');
  await toggleLayers(DEFAULT_MAP_LAYERS);
  await app.pressKey('map.listInView');
  await app.takeScreenshot('map-feature-list-empty');
  await app.pressKey('common.close');

  for (const layer of ['bases', 'conflictZones', 'pipelines', 'wildfires']) {
    await toggleLayers([layer]);
    await app.pressKey('map.listInView');
    await app.pressLabel(/ · (Terrabrief|GDACS)/);
    await app.takeScreenshot(`feature-detail-${layer}`);
    await app.goBack();
    await app.pressKey('common.close');
    await toggleLayers([layer]);
  }
};

const screenshotFailedLayers = async (app: Driver) => {
  await app.openTab('Map');
  await app.pressKey('map.layers.title');
  await app.takeScreenshot('map-layer-sheet-degraded');
};

const screenshotTileFailure = async (app: Driver) => {
  await app.openTab('Map');
  await app.takeScreenshot('map-base-loading');
  await app.page.getByText(app.t('map.notices.baseMapUnavailable')).waitFor();
  await app.takeScreenshot('map-base-unavailable');
};

const screenshotNotice = async (app: Driver, scenario: string) => {
  await app.openTab('Map');
  await app.takeScreenshot(`map-${scenario}`);
};

export const MAP_FLOWS: Flow[] = [
  ['map incidents', screenshotIncidents, ['default']],
  ['map notice', screenshotNotice, ['stale', 'failing', 'slow', 'offline']],
  ['map', screenshotMap, ['default']],
  ['features', screenshotFeatures, ['default']],
  ['failed layers', screenshotFailedLayers, ['degraded']],
  ['base map', screenshotTileFailure, ['tile-failure']],
];
