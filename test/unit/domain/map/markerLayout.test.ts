import { mergeMarkers } from '../../../../src/domain/map/markerLayout';
import { projectPosition } from '../../../../src/domain/map/projection';
import { buildViewport } from '../../../mapBuilders';

const viewport = buildViewport([30, 10], 4);

const buildMarker = (lon: number, count: number, symbol = 'conflict') => ({
  ...projectPosition([lon, 10]),
  count,
  symbol,
});

it('merges overlapping markers into the largest', () => {
  expect(
    mergeMarkers([buildMarker(30, 1), buildMarker(31, 4)], viewport),
  ).toMatchObject([buildMarker(31, 5)]);
});

it('keeps distant markers apart', () => {
  expect(
    mergeMarkers([buildMarker(30, 1), buildMarker(40, 4)], viewport),
  ).toHaveLength(2);
});

it.each([
  [1, 'conflict'],
  [2, undefined],
  [3, 'cyber'],
])(
  'merges 4 conflict reports and twice %i cyber reports into the symbol %s',
  (cyberCount, expectedSymbol) => {
    const markers = [
      buildMarker(30, 4),
      buildMarker(31, cyberCount, 'cyber'),
      buildMarker(29, cyberCount, 'cyber'),
    ];

    expect(mergeMarkers(markers, viewport)[0].majoritySymbol).toBe(
      expectedSymbol,
    );
  },
);
