import { listLayerNotices } from '../../../../src/domain/map/layerNotices';
import type { LayerStatus } from '../../../../src/domain/map/layerStatus';
import { NOW } from '../../../builders';

const buildStatus = (state: LayerStatus['state'], overrides = {}) => ({
  state,
  isCurrent: false,
  dataEndedAt: null,
  ...overrides,
});

const listCauses = (statuses, isOnline = true) =>
  listLayerNotices(statuses, Object.keys(statuses), isOnline).map(
    notice => notice.cause,
  );

it('has no notice for a failure in a layer that is still current', () => {
  expect(
    listCauses({ incidents: buildStatus('failed', { isCurrent: true }) }),
  ).toEqual([]);
});

it('puts old data before missing data', () => {
  const statuses = {
    outages: buildStatus('failed'),
    incidents: buildStatus('failed', { dataEndedAt: NOW }),
  };

  expect(listCauses(statuses)).toEqual(['outdated']);
});

it('leaves old data to the banner while offline', () => {
  expect(
    listCauses(
      { incidents: buildStatus('stale', { dataEndedAt: NOW }) },
      false,
    ),
  ).toEqual([]);
});

it('reports disabled sources beside a failure', () => {
  const statuses = {
    outages: buildStatus('failed'),
    wildfires: buildStatus('disabled'),
  };

  expect(listCauses(statuses)).toEqual(['failed', 'disabled']);
});
