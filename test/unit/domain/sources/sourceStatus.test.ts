import { API_SOURCES } from '../../../../src/config/sources';
import {
  applyFailure,
  applySuccess,
  createSourceStatus,
} from '../../../../src/domain/sources/sourceStatus';
import { MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const applyError = (sourceId, code, consecutiveErrorCount) =>
  applyFailure(
    API_SOURCES[sourceId],
    { ...createSourceStatus(sourceId), consecutiveErrorCount },
    { code, httpStatus: null },
    NOW,
  );

it.each([
  ['gdelt', 'rateLimited', [5, 5, 15, 30, 60, 60]],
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
  expect(applySuccess(applyError('usgs', 'timeout', 3), NOW)).toEqual({
    ...createSourceStatus('usgs'),
    lastSuccessAt: NOW,
  });
});
