import { API_SOURCES } from '../../../../src/config/sources';
import { computeLayerStatus } from '../../../../src/domain/map/layerStatus';
import {
  computeSourceState,
  createSourceStatus,
} from '../../../../src/domain/sources/sourceStatus';
import type {
  SourceDefinition,
  SourceStatus,
} from '../../../../src/types/sourceStatus.types';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const { gdacs, eonet } = API_SOURCES;
const FAILURE: Partial<SourceStatus> = {
  lastError: { code: 'timeout', httpStatus: null },
  consecutiveErrorCount: 1,
};

const buildSource = (
  definition: SourceDefinition,
  overrides: Partial<SourceStatus> = {},
) => {
  const status = { ...createSourceStatus(definition.id), ...overrides };
  const state = computeSourceState(definition, status, {
    now: NOW,
    refreshMinutes: 5,
  });
  return { definition, status, state, isEnabled: true };
};

const currentEonet = buildSource(eonet, { lastSuccessAt: NOW });

it('dates a layer by its oldest source', () => {
  const sources = [
    buildSource(gdacs, { lastSuccessAt: NOW - HOUR_MS }),
    currentEonet,
  ];

  expect(computeLayerStatus(sources, [])).toMatchObject({
    state: 'ok',
    updatedAt: NOW - HOUR_MS,
  });
});

it('names the failed source when another one works', () => {
  expect(
    computeLayerStatus([buildSource(gdacs, FAILURE), currentEonet], []),
  ).toMatchObject({
    state: 'failed',
    sources: [gdacs],
    isPartial: true,
    isCurrent: true,
  });
});

it('ignores the failure of a disabled source', () => {
  const disabledSource = { ...buildSource(gdacs, FAILURE), isEnabled: false };

  expect(computeLayerStatus([disabledSource, currentEonet], []).state).toBe(
    'ok',
  );
});

it('is stale by age without any error', () => {
  const sources = [buildSource(gdacs, { lastSuccessAt: NOW - DAY_MS })];

  expect(computeLayerStatus(sources, []).state).toBe('stale');
});

it.each([
  { state: 'loading', pendingSourceIds: ['gdacs'] },
  { state: 'empty', pendingSourceIds: [] },
])(
  'is $state before the first response with pending sources $pendingSourceIds',
  ({ state, pendingSourceIds }) => {
    expect(
      computeLayerStatus([buildSource(gdacs)], pendingSourceIds),
    ).toMatchObject({ state, isCurrent: false });
  },
);

it('ends the data of a layer at its last success once most sources fail', () => {
  const sources = [
    buildSource(gdacs, { ...FAILURE, lastSuccessAt: NOW - 2 * DAY_MS }),
    buildSource(eonet, { ...FAILURE, lastSuccessAt: NOW - DAY_MS }),
  ];

  expect(computeLayerStatus(sources, []).dataEndedAt).toBe(NOW - DAY_MS);
});

it('stays failed during a retry', () => {
  expect(
    computeLayerStatus([buildSource(gdacs, FAILURE)], ['gdacs']).state,
  ).toBe('failed');
});

it('counts a partial response as a failure', () => {
  const source = buildSource(gdacs, {
    lastSuccessAt: NOW,
    partialError: FAILURE.lastError,
  });

  expect(computeLayerStatus([source], []).state).toBe('failed');
});
