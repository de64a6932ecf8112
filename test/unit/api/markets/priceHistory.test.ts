import {
  createMonthHistory,
  createPricePoints,
  createQuoteHistory,
} from '../../../../src/api/markets/priceHistory';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

/** Five days of 15-minute points that end at `NOW`. */
const POINTS = Array.from({ length: 5 * 96 + 1 }, (_, index) => ({
  t: NOW - 5 * DAY_MS + index * 15 * MINUTE_MS,
  v: index + 1,
}));

describe('createPricePoints', () => {
  it('drops a point without a numeric time or price', () => {
    const candidates = [
      { t: 1, v: null },
      { t: null, v: 2 },
      { t: 3, v: '4' },
      { t: 5, v: 6 },
    ];

    expect(createPricePoints(candidates)).toEqual([{ t: 5, v: 6 }]);
  });

  it('removes float32 noise', () => {
    expect(createPricePoints([{ t: 1, v: 4168.39990234375 }])).toEqual([
      { t: 1, v: 4168.4 },
    ]);
  });

  it('orders points oldest first', () => {
    expect(createPricePoints([...POINTS].reverse())).toEqual(POINTS);
  });
});

describe('createQuoteHistory', () => {
  it('keeps every point of the last day, and one an hour before it', () => {
    const history = createQuoteHistory(POINTS);

    expect(history.slice(4 * 24)).toEqual(POINTS.slice(4 * 96));
  });
});

describe('createMonthHistory', () => {
  it('keeps the last point of each 6 hours', () => {
    const history = createMonthHistory(POINTS);

    expect(history).toHaveLength(5 * 4 + 1);
    expect(history.slice(0, 2)).toEqual([POINTS[23], POINTS[47]]);
  });
});
