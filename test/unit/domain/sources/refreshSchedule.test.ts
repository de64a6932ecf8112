import { findBuiltInSource } from '../../../../src/config/sources';
import {
  isBackgroundRefreshDue,
  isInBackoff,
  isManualRefreshDue,
  isRefreshDue,
} from '../../../../src/domain/sources/refreshSchedule';
import {
  createSourceStatus,
  recordFailure,
  recordSuccess,
} from '../../../../src/domain/sources/sourceStatus';
import type { SourceFailure } from '../../../../src/types/sourceStatus.types';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const HTTP_410_FAILURE: SourceFailure = { code: 'httpStatus', httpStatus: 410 };
const RATE_LIMITED: SourceFailure = { code: 'rateLimited', httpStatus: 429 };

const isForegroundRefreshDue: typeof isBackgroundRefreshDue = (
  source,
  status,
  now,
) => isRefreshDue(source, status, { now, refreshMinutes: 5 });

/** Returns the minutes of one day at which a source is requested. */
const listRequestMinutes = (
  sourceId: string,
  isDue: typeof isBackgroundRefreshDue,
  failure?: SourceFailure,
): number[] => {
  const source = findBuiltInSource(sourceId);
  let status = createSourceStatus(sourceId);
  const minutes: number[] = [];
  for (let now = NOW; now < NOW + DAY_MS; now += MINUTE_MS) {
    if (isDue(source, status, now) && !isInBackoff(status, now)) {
      minutes.push((now - NOW) / MINUTE_MS);
      const outcome = { source, now, requestedAt: now };
      status = failure
        ? recordFailure(status, { ...outcome, failure })
        : recordSuccess(status, { ...outcome, skipReasons: [] });
    }
  }
  return minutes;
};

it('retries an hourly feed twice, and then hourly', () => {
  const minutes = listRequestMinutes(
    'dvb',
    isForegroundRefreshDue,
    HTTP_410_FAILURE,
  );

  expect(minutes.slice(0, 5)).toEqual([0, 1, 6, 66, 126]);
});

describe.each([HTTP_410_FAILURE, RATE_LIMITED])(
  'status $httpStatus',
  failure => {
    it.each(['dw', 'dvb', 'gdelt', 'portwatch', 'us-advisories'])(
      'adds at most two requests a day for %s',
      sourceId => {
        const healthyCount = listRequestMinutes(
          sourceId,
          isForegroundRefreshDue,
        ).length;

        expect(
          listRequestMinutes(sourceId, isForegroundRefreshDue, failure).length,
        ).toBeLessThanOrEqual(healthyCount + 2);
      },
    );
  },
);

it.each([
  ['dw', 48],
  ['usgs', 24],
  ['dvb', 8],
  ['gdacs', 8],
  ['us-advisories', 2],
  ['gdelt', 0],
  ['yahoo', 0],
  ['portwatch', 0],
])(
  'refreshes %s %d times a day in the background',
  (sourceId, expectedCount) => {
    expect(listRequestMinutes(sourceId, isBackgroundRefreshDue)).toHaveLength(
      expectedCount,
    );
  },
);

it('observes a strict interval on a manual refresh', () => {
  expect(listRequestMinutes('us-advisories', isManualRefreshDue)).toEqual([
    0, 720,
  ]);
});

it('ignores a strict interval on a manual refresh after an error', () => {
  const minutes = listRequestMinutes(
    'us-advisories',
    isManualRefreshDue,
    HTTP_410_FAILURE,
  );

  expect(minutes.slice(0, 3)).toEqual([0, 1, 2]);
});
