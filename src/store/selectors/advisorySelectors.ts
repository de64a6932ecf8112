import { pruneAdvisoryChanges } from '../../domain/advisories/mergeAdvisories';
import type { TravelAdvisory } from '../../types/advisory.types';
import { groupBy } from '../../utils/collections';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectNow } from './runtimeSelectors';

const NO_ADVISORIES: TravelAdvisory[] = [];

export const selectAllAdvisories = (state: RootState) => state.advisories.items;

/** Each country's advisories, with the highest level first and then the US before Canada. */
const selectAdvisoriesByCountry = createAppSelector(
  [selectAllAdvisories],
  advisories =>
    groupBy(
      [...advisories].sort(
        (a, b) =>
          b.level - a.level ||
          Number(b.issuerCode === 'US') - Number(a.issuerCode === 'US'),
      ),
      advisory => advisory.countryCode,
    ),
);

/** An empty list means that the advice is unknown. It never stands for level 1. */
export const selectCountryAdvisories = (
  state: RootState,
  countryCode: string,
): TravelAdvisory[] =>
  selectAdvisoriesByCountry(state).get(countryCode) ?? NO_ADVISORIES;

/** The changes of the last 30 days in all countries, newest first. */
export const selectAdvisoryChanges = createAppSelector(
  [state => state.advisories.changes, selectNow],
  pruneAdvisoryChanges,
);
