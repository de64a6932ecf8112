import { range } from 'd3-array';
import { createFakeMapSource } from '../../dev/fakes/fakeSources';
import { BUILT_IN_SOURCES } from '../../src/config/sources';
import { SourceError } from '../../src/domain/sources/SourceError';
import {
  clockTicked,
  connectivityChanged,
} from '../../src/store/slices/runtimeSlice';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { endVisit, startVisit } from '../../src/store/thunks/visitThunks';
import type { NewsRecord } from '../../src/types/source.types';
import { DAY_MS, HOUR_MS } from '../../src/utils/time';
import { buildNewsRecord, NOW } from '../builders';
import { createTestDependencies } from '../createTestDependencies';
import { startStore } from '../startStore';

const REPORTING_SOURCE_ID = 'france24';
const FEED_SIZE = 25;

/** Builds a severity 3 report from the Levant for every `intervalHours` from `firstHour` to `lastHour` after NOW. */
export const buildLevantReports = (
  firstHour: number,
  lastHour: number,
  intervalHours: number,
): NewsRecord[] =>
  range(firstHour, lastHour + 1, intervalHours).map(hour =>
    buildNewsRecord({
      title: `Drone strike damages warehouse W${hour} in Beirut`,
      publishedAt: NOW + hour * HOUR_MS,
    }),
  );

/** The newest items of a feed that publishes sport at its usual rate. */
const buildSportRecords = (itemsPerDay: number, now: number) =>
  range(FEED_SIZE).map(index =>
    buildNewsRecord({
      title: 'League results',
      sections: ['Sport'],
      publishedAt: now - (index * DAY_MS) / itemsPerDay,
    }),
  );

/**
 * Starts a store over every feed that gives coverage, each cut to its newest 25
 * items, and the hazard sources. One world feed carries `reports`.
 */
export const startSimulation = async (reports: NewsRecord[]) => {
  let workingSourceIds: string[] | undefined;
  const feeds = BUILT_IN_SOURCES.filter(source => source.givesCoverage).map(
    ({ id, itemsPerDay }) => ({
      kind: 'event',
      id,
      fetchEvents: async ({ now }) => {
        if (workingSourceIds && !workingSourceIds.includes(id)) {
          throw new SourceError('httpStatus', 'HTTP status 503', 503);
        }
        const records = [
          ...buildSportRecords(itemsPerDay, now),
          ...(id === REPORTING_SOURCE_ID ? reports : []),
        ]
          .filter(({ publishedAt }) => publishedAt <= now)
          .sort((a, b) => b.publishedAt - a.publishedAt);
        return { records: records.slice(0, FEED_SIZE), skipReasons: [] };
      },
    }),
  );
  const usgsBehavior = { hazards: [], status: 200 };
  const sources = [
    ...feeds,
    createFakeMapSource('usgs', usgsBehavior),
    createFakeMapSource('gdacs'),
  ];
  const { dispatch, getState } = await startStore(
    createTestDependencies({ sources }),
  );
  dispatch(connectivityChanged(true));

  /** Opens the app `hour` hours after NOW. Feeds outside `sourceIds` fail, if it is given. */
  const simulateVisit = async (hour: number, sourceIds?: string[]) => {
    workingSourceIds = sourceIds;
    dispatch(endVisit());
    jest.setSystemTime(NOW + hour * HOUR_MS);
    dispatch(clockTicked(Date.now()));
    dispatch(startVisit());
    const refresh = dispatch(refreshAllSources());
    await jest.advanceTimersByTimeAsync(1000);
    await refresh;
    return getState();
  };

  /** Visits every 8 hours for the 6 days up to NOW. */
  const collectHistory = async () => {
    for (const hour of range(-144, 1, 8)) {
      await simulateVisit(hour);
    }
    return getState();
  };

  return { dispatch, getState, usgsBehavior, simulateVisit, collectHistory };
};
