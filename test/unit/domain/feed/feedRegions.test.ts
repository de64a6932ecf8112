import {
  createRegionMatcher,
  isFeedRegionId,
} from '../../../../src/domain/feed/feedRegions';
import {
  createCityRef,
  createCountryRef,
} from '../../../../src/domain/locations/locationRefs';
import { buildEvent } from '../../../builders';

const EVENTS = [
  buildEvent({ title: 'Odesa' }),
  buildEvent({
    title: 'Sidon',
    countryCode: 'LB',
    regionId: 'levant',
    lat: 33.56,
    lon: 35.37,
  }),
  buildEvent({
    title: 'Tyre',
    countryCode: 'LB',
    regionId: 'levant',
    lat: 33.27,
    lon: 35.2,
  }),
];

const WATCHLIST = [
  createCountryRef('UA'),
  createCityRef({ name: 'Beirut', countryCode: 'LB', lat: 33.89, lon: 35.5 }),
];

it.each([
  [null, ['Odesa', 'Sidon', 'Tyre']],
  ['eastern-europe', ['Odesa']],
  ['country:LB', ['Sidon', 'Tyre']],
  ['watchlist', ['Odesa', 'Sidon']],
])('the region %s has %j', (regionId, expectedTitles) => {
  const matches = EVENTS.filter(createRegionMatcher(regionId, WATCHLIST));

  expect(matches.map(({ title }) => title)).toEqual(expectedTitles);
});

it('an empty watchlist matches no event', () => {
  expect(EVENTS.filter(createRegionMatcher('watchlist', []))).toEqual([]);
});

it.each([
  ['levant', true],
  ['watchlist', true],
  ['country:LB', true],
  ['country:ZZ', false],
  ['LB', false],
  [7, false],
])('isFeedRegionId(%j) is %s', (value, isExpectedValid) => {
  expect(isFeedRegionId(value)).toBe(isExpectedValid);
});
