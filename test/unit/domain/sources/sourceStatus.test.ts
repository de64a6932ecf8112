import { API_SOURCES } from '../../../../src/config/sources';
import {
  createSourceStatus,
  recordFailure,
  recordSuccess,
} from '../../../../src/domain/sources/sourceStatus';
import { MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const buildOutcome = sourceId => ({
  source: API_SOURCES[sourceId],
  requestedAt: NOW,
  now: NOW,
});

const applyError = (sourceId, code, consecutiveErrorCount) =>
  recordFailure(
    { ...createSourceStatus(sourceId), consecutiveErrorCount },
    { ...buildOutcome(sourceId), failure: { code, httpStatus: null } },
  );

it.each([
  ['usgs', 'rateLimited', [5, 5, 15, 30, 60, 60]],
  ['gdelt', 'rateLimited', [5, 5, 15, 15, 15]],
  ['yahoo', 'rateLimited', [15, 30, 60, 60]],
  ['usgs', 'timeout', [0, 0, 1, 2, 5, 15, 15]],
])(
  'backs off %s after successive %s errors for %j minutes',
  (sourceId, code, expectedMinutes) => {
    const backoffMinutes = expectedMinutes.map((_, errorCount) => {
      const { backoffUntil } = applyError(sourceId, code, errorCount);
      return ((backoffUntil ?? NOW) - NOW) / MINUTE_MS;
    });

    expect(backoffMinutes).toEqual(expectedMinutes);
  },
);

it('clears the errors and the backoff on success', () => {
  const status = applyError('usgs', 'timeout', 3);

  expect(
    recordSuccess(status, { ...buildOutcome('usgs'), skipReasons: [] }),
  ).toEqual({
    ...createSourceStatus('usgs'),
    lastAttemptAt: NOW,
    lastSuccessAt: NOW,
  });
});
