import { createFakeAdvisorySource } from '../../../dev/fakes/fakeSources';
import { API_SOURCES } from '../../../src/config/sources';
import { cacheCleared } from '../../../src/store/actions';
import {
  selectAdvisoryChanges,
  selectCountryAdvisories,
} from '../../../src/store/selectors/advisorySelectors';
import { clockTicked } from '../../../src/store/slices/runtimeSlice';
import { fetchSource } from '../../../src/store/thunks/fetchSource';
import type { TravelAdvisory } from '../../../src/types/advisory.types';
import { DAY_MS } from '../../../src/utils/time';
import { NOW } from '../../builders';
import { createTestDependencies } from '../../createTestDependencies';
import { buildAdvisory } from '../../providerBuilders';
import { startStore } from '../../startStore';

const LEBANON = buildAdvisory();
const RAISED_LEBANON = buildAdvisory({ level: 4, issuedAt: NOW });
const PERU = buildAdvisory({ countryCode: 'PE' });

/** Each download is a list of advisories, or the status of a failed request. */
const startAfterDownloads = async (
  downloads: (TravelAdvisory[] | number)[],
  dependencies = createTestDependencies(),
) => {
  const store = await startStore(dependencies);
  const definition = API_SOURCES['us-advisories'];
  for (const download of downloads) {
    const source = createFakeAdvisorySource(
      definition.id,
      Array.isArray(download) ? { advisories: download } : { status: download },
    );
    await store.dispatch(fetchSource(definition, source));
  }
  return {
    ...store,
    getLebanon: () => selectCountryAdvisories(store.getState(), 'LB'),
    getChanges: () => selectAdvisoryChanges(store.getState()),
  };
};

describe('the advisories of a country', () => {
  it('lists both issuers, the highest level first', async () => {
    const canadian = buildAdvisory({ issuerCode: 'CA', level: 4 });

    const { getLebanon } = await startAfterDownloads([[LEBANON], [canadian]]);

    expect(getLebanon()).toEqual([canadian, LEBANON]);
  });

  it('are unknown once the issuer omits the country', async () => {
    const { getLebanon } = await startAfterDownloads([[LEBANON], [PERU]]);

    expect(getLebanon()).toEqual([]);
  });

  it('remain after a failed request', async () => {
    const { getLebanon } = await startAfterDownloads([[LEBANON], 503]);

    expect(getLebanon()).toEqual([LEBANON]);
  });
});

describe('a change of level', () => {
  it('has the previous level and the time of the download', async () => {
    const { getChanges } = await startAfterDownloads([
      [LEBANON],
      [RAISED_LEBANON],
    ]);

    expect(getChanges()).toMatchObject([
      { countryCode: 'LB', level: 4, previousLevel: 3, fetchedAt: NOW },
    ]);
  });

  it.each([
    ['the first download', [[RAISED_LEBANON]]],
    [
      'an edit at the same level',
      [[LEBANON], [buildAdvisory({ issuedAt: NOW })]],
    ],
    [
      'another issuer',
      [[LEBANON], [buildAdvisory({ issuerCode: 'CA', level: 1 })]],
    ],
    [
      'another area',
      [[LEBANON], [buildAdvisory({ areaName: 'South', level: 4 })]],
    ],
  ])('is not recorded for %s', async (_, downloads) => {
    expect((await startAfterDownloads(downloads)).getChanges()).toEqual([]);
  });

  it.each([
    ['a repeated download', [[LEBANON], [RAISED_LEBANON], [RAISED_LEBANON]]],
    ['a superseded page', [[LEBANON], [RAISED_LEBANON], [LEBANON]]],
    ['a download without the country', [[LEBANON], [PERU], [RAISED_LEBANON]]],
  ])('is recorded once despite %s', async (_, downloads) => {
    expect((await startAfterDownloads(downloads)).getChanges()).toHaveLength(1);
  });

  it.each([
    [30, 1],
    [31, 0],
  ])('after %i days is listed %i times', async (dayCount, expectedCount) => {
    const { dispatch, getChanges } = await startAfterDownloads([
      [LEBANON],
      [RAISED_LEBANON],
    ]);

    dispatch(clockTicked(NOW + dayCount * DAY_MS));

    expect(getChanges()).toHaveLength(expectedCount);
  });

  it('is found across a restart', async () => {
    const dependencies = createTestDependencies();
    await (await startAfterDownloads([[LEBANON]], dependencies)).flushStorage();

    const { getChanges } = await startAfterDownloads(
      [[RAISED_LEBANON]],
      dependencies,
    );

    expect(getChanges()).toHaveLength(1);
  });

  it('is removed with the cache', async () => {
    const { dispatch, getChanges } = await startAfterDownloads([
      [LEBANON],
      [RAISED_LEBANON],
    ]);

    dispatch(cacheCleared());

    expect(getChanges()).toEqual([]);
  });
});
