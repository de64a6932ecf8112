import { ingestFeatures } from '../../../../src/domain/map/ingestFeatures';
import { DAY_MS } from '../../../../src/utils/time';
import { buildMapFeature, NOW } from '../../../builders';

const ingestDay = (storedFeatures, features) =>
  ingestFeatures(
    storedFeatures,
    { features, completeSince: NOW - DAY_MS },
    NOW,
  );

it('replaces only the features in the period of the response', () => {
  const earlier = buildMapFeature({
    id: 'earlier',
    observedAt: NOW - 2 * DAY_MS,
  });
  const renumbered = buildMapFeature({ id: 'renumbered' });

  expect(
    ingestDay([earlier, buildMapFeature()], [renumbered]).features,
  ).toEqual([earlier, renumbered]);
});

it('removes a feature after 7 days', () => {
  expect(
    ingestDay([buildMapFeature({ observedAt: NOW - 8 * DAY_MS })], []).features,
  ).toEqual([]);
});

it('returns the stored list when a response changes only the order', () => {
  const [first, second] = [buildMapFeature(), buildMapFeature()];
  const { features } = ingestDay([], [first, second]);

  expect(ingestDay(features, [second, first]).features).toBe(features);
});

it('skips a feature whose latitude is out of range', () => {
  expect(
    ingestDay([], [buildMapFeature({ coordinates: [[20, 140]] })]),
  ).toMatchObject({
    features: [],
    skipReasons: [expect.stringContaining('coordinates')],
  });
});

it('removes a link that is not http or https', () => {
  expect(
    ingestDay([], [buildMapFeature({ url: 'file:///notes' })]).features[0].url,
  ).toBeNull();
});
