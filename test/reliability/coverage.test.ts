import { range } from 'd3-array';
import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import {
  formatPosture,
  getPostureHue,
} from '../../src/components/theaters/formatPosture';
import { createI18n } from '../../src/i18n/createI18n';
import {
  formatPostureChange,
  formatStoryCounts,
} from '../../src/screens/brief/formatSummary';
import { selectIsBriefComplete } from '../../src/store/selectors/briefPeriodSelectors';
import {
  selectBrief,
  selectPostureChanges,
} from '../../src/store/selectors/briefSelectors';
import {
  selectCountryCoverage,
  selectWorldCoverage,
} from '../../src/store/selectors/coverageSelectors';
import { selectSourceProgress } from '../../src/store/selectors/overviewSelectors';
import {
  selectGlobalThreat,
  selectTheater,
  selectTheaters,
} from '../../src/store/selectors/theaterSelectors';
import { preferencesSlice } from '../../src/store/slices/preferencesSlice';
import {
  clockTicked,
  connectivityChanged,
} from '../../src/store/slices/runtimeSlice';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { toggleSource } from '../../src/store/thunks/toggleSource';
import { DAY_MS, HOUR_MS } from '../../src/utils/time';
import { buildHazardRecord, buildNewsRecord, NOW } from '../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../createTestDependencies';
import { startStore } from '../startStore';
import { buildEvents } from '../theaterBuilders';
import { buildLevantReports, startSimulation } from './coverageSimulation';

const { t } = createI18n('en');

/** They keep the Levant at a score of about 42. */
const STEADY_REPORTS = buildLevantReports(-200, 200, 6);

const selectLevant = state => selectTheater(state, 'levant');

const formatChanges = state =>
  selectPostureChanges(state, 'lastVisit').map(change =>
    formatPostureChange(change, t),
  );

const formatCounts = state =>
  formatStoryCounts(
    selectBrief(state, 'lastVisit'),
    selectIsBriefComplete(state, 'lastVisit'),
    t,
  );

describe('on a first launch at which only DW succeeds', () => {
  const launchApp = async () =>
    (await startSimulation(STEADY_REPORTS)).simulateVisit(0, ['dw']);

  it('labels the global level "Too little data"', async () => {
    const threat = selectGlobalThreat(await launchApp());

    expect(formatPosture(threat, t)).toBe('Too little data');
  });

  it('shows no theater in green', async () => {
    const theaters = selectTheaters(await launchApp());

    expect(new Set(theaters.map(getPostureHue))).toEqual(new Set(['slate']));
  });

  it('names the failing sources as the cause', async () => {
    expect(selectWorldCoverage(await launchApp()).cause).toBe('sourcesFailing');
  });

  it('marks the source indicator as failing', async () => {
    expect(selectSourceProgress(await launchApp()).status).toBe('failing');
  });
});

it('labels the level "Too little data" while most feeds are loading', async () => {
  const { dispatch, getState } = await startStore(
    createTestDependencies({
      sources: [
        createFakeEventSource('npr', { records: [buildNewsRecord()] }),
        createFakeEventSource('france24', { delayMs: 6000 }),
      ],
    }),
  );

  dispatch(refreshAllSources());
  await jest.advanceTimersByTimeAsync(1000);

  expect(formatPosture(selectGlobalThreat(getState()), t)).toBe(
    'Too little data',
  );
});

describe('on a new install with feeds of 25 items', () => {
  it.each([
    ['At least Guarded', buildLevantReports(-200, 0, 1)],
    ['Low so far · ongoing war', STEADY_REPORTS],
  ])('labels the level "%s"', async (expectedLabel, reports) => {
    const state = await (await startSimulation(reports)).simulateVisit(0);

    expect(formatPosture(selectGlobalThreat(state), t)).toBe(expectedLabel);
  });

  it('names the new install as the cause', async () => {
    const state = await (await startSimulation([])).simulateVisit(0);

    expect(selectWorldCoverage(state).cause).toBe('newInstall');
  });

  it('reports no rise in six days of steady news', async () => {
    const { simulateVisit } = await startSimulation(STEADY_REPORTS);
    const trends = [];

    for (const hour of range(0, 145, 8)) {
      trends.push(selectLevant(await simulateVisit(hour)).trend);
    }

    expect(trends).not.toContain('up');
  });

  it('has complete figures after six days of visits every 8 hours', async () => {
    const state = await (
      await startSimulation(STEADY_REPORTS)
    ).collectHistory();

    expect(formatPosture(selectLevant(state), t)).toBe('Elevated');
  });
});

describe.each(['africanews', 'yonhap'])(
  'when only %s succeeds for a day',
  sourceId => {
    let state;

    beforeAll(async () => {
      const { collectHistory, simulateVisit } =
        await startSimulation(STEADY_REPORTS);
      await collectHistory();
      state = await simulateVisit(24, [sourceId]);
    });

    it('has no trend for the Levant, whose score has decayed', () => {
      expect(selectLevant(state)).toMatchObject({
        posture: 'Guarded',
        trend: null,
      });
    });

    it('reports no fall in the brief', () => {
      expect(formatChanges(state)).toEqual([]);
    });
  },
);

describe('on a return after 52 hours, in which the Levant escalated', () => {
  let state;

  beforeAll(async () => {
    const { collectHistory, simulateVisit } = await startSimulation([
      ...buildLevantReports(-144, 0, 36),
      ...buildLevantReports(30, 52, 0.25),
    ]);
    await collectHistory();
    state = await simulateVisit(52);
  });

  it('reports the rise in the brief', () => {
    expect(formatChanges(state)).toEqual(['Levant rose to Elevated or above.']);
  });

  it('names the gap as the cause', () => {
    expect(selectWorldCoverage(state).cause).toBe('gap');
  });
});

describe('the brief, 5 hours after the previous visit', () => {
  const earthquake = buildHazardRecord({
    severity: 1,
    publishedAt: NOW + 4 * HOUR_MS,
  });

  const simulateSecondVisit = async (
    sourceIds?: string[],
    usgsOverrides = {},
  ) => {
    const { simulateVisit, usgsBehavior } = await startSimulation([]);
    await simulateVisit(0);
    Object.assign(usgsBehavior, usgsOverrides);
    return simulateVisit(5, sourceIds);
  };

  it('states "nothing serious" if every source succeeds', async () => {
    const state = await simulateSecondVisit(undefined, {
      hazards: [earthquake],
    });

    expect(formatCounts(state)).toBe('1 story, nothing serious.');
  });

  it('states that news is missing if only the hazard sources succeed', async () => {
    const state = await simulateSecondVisit([], { hazards: [earthquake] });

    expect(formatCounts(state)).toBe('1 story so far, but news is missing.');
  });

  it('is incomplete if only UN News succeeds', async () => {
    const state = await simulateSecondVisit(['un-news']);

    expect(selectIsBriefComplete(state, 'lastVisit')).toBe(false);
  });

  it('is incomplete if USGS fails', async () => {
    const state = await simulateSecondVisit(undefined, { status: 503 });

    expect(selectIsBriefComplete(state, 'lastVisit')).toBe(false);
  });
});

it('makes cached scores provisional after a day in which every feed fails', async () => {
  const { collectHistory, simulateVisit } =
    await startSimulation(STEADY_REPORTS);
  await collectHistory();

  const state = await simulateVisit(24, []);

  expect(formatPosture(selectLevant(state), t)).toBe('At least Elevated');
});

describe('with Yonhap disabled', () => {
  it.each([
    ['KR', 'sourcesDisabled'],
    ['LB', null],
  ])('gives %s the coverage cause %s', async (countryCode, expectedCause) => {
    const dependencies = createTestDependencies();
    await storeEvents(dependencies, {});
    const { dispatch, getState } = await startStore(dependencies);

    dispatch(toggleSource('yonhap'));

    const coverage = selectCountryCoverage(getState(), countryCode, {
      startedAt: NOW - DAY_MS,
      endedAt: NOW,
    });
    expect(coverage.cause).toBe(expectedCause);
  });
});

describe('when only a custom feed succeeds, 8 days after the last news', () => {
  const refreshCustomFeed = async () => {
    const dependencies = createTestDependencies({
      createFeedSource: ({ id }) =>
        createFakeEventSource(id, { records: [buildNewsRecord()] }),
    });
    await storeEvents(dependencies, {
      items: buildEvents(4, { ageHours: 192 }),
      evaluatedAt: NOW - 8 * DAY_MS,
    });
    await storeSlice(dependencies.userStorage, preferencesSlice, {
      customFeeds: [
        { id: 'custom-1', name: 'Notes', url: 'https://notes.example/feed' },
      ],
    });
    const { dispatch, getState } = await startStore(dependencies);
    dispatch(refreshAllSources());
    await jest.advanceTimersByTimeAsync(1000);
    return getState();
  };

  it('scores its news', async () => {
    const theater = selectTheater(await refreshCustomFeed(), 'eastern-europe');

    expect(theater.riskScore).toBe(3);
  });

  it('prunes the cache', async () => {
    expect((await refreshCustomFeed()).events.items).toHaveLength(1);
  });
});

describe('after 52 hours offline', () => {
  let state;
  beforeEach(async () => {
    const { dispatch, getState, collectHistory } =
      await startSimulation(STEADY_REPORTS);
    await collectHistory();
    dispatch(connectivityChanged(false));
    dispatch(clockTicked(NOW + 52 * HOUR_MS));
    state = getState();
  });

  it('shows no theater in green', () => {
    expect(selectTheaters(state).map(getPostureHue)).not.toContain('green');
  });

  it('knows no trend', () => {
    expect(selectLevant(state).trend).toBeNull();
  });

  it('lists no older story in the brief of the last 24 hours', () => {
    expect(selectBrief(state, '24h').storyCount).toBe(0);
  });
});
