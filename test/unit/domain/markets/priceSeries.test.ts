import {
  createPriceSeries,
  getSparklineValues,
} from '../../../../src/domain/markets/priceSeries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildQuote, NOW } from '../../../builders';
import { buildPoints } from './buildPoints';

describe('createPriceSeries', () => {
  it('counts a day back from the last price, so that a weekend shows the last session', () => {
    const updatedAt = NOW - 2 * DAY_MS;
    const history = buildPoints(100, { endTime: updatedAt });

    const series = createPriceSeries(history, buildQuote({ updatedAt }), '1D');

    expect(series[0].t).toBe(updatedAt - DAY_MS);
  });

  it('replaces the bar that contains the quote', () => {
    const history = buildPoints(3, {
      stepMs: DAY_MS,
      endTime: NOW - 5 * HOUR_MS,
    });

    const series = createPriceSeries(history, buildQuote({ price: 99 }), '1M');

    expect(series.map(({ v }) => v)).toEqual([100, 101, 99]);
  });

  it('appends a quote that is later than the last bar', () => {
    const history = buildPoints(3, {
      stepMs: DAY_MS,
      endTime: NOW - 25 * HOUR_MS,
    });

    const series = createPriceSeries(history, buildQuote({ price: 99 }), '1M');

    expect(series.map(({ v }) => v)).toEqual([100, 101, 102, 99]);
  });

  it('ignores a quote that is older than the last bar', () => {
    const history = buildPoints(3);
    const quote = buildQuote({ updatedAt: NOW - MINUTE_MS });

    expect(createPriceSeries(history, quote, '1D')).toEqual(history);
  });

  it('returns the quote alone for an empty history', () => {
    expect(createPriceSeries([], buildQuote({ price: 99 }), '1D')).toEqual([
      { t: NOW, v: 99 },
    ]);
  });
});

describe('getSparklineValues', () => {
  it('reduces a day to 32 values that include its first and last price', () => {
    const history = buildPoints(97, { stepMs: 15 * MINUTE_MS });

    const values = getSparklineValues(buildQuote({ history, price: 196 }));

    expect([values.length, values[0], values[31]]).toEqual([32, 100, 196]);
  });

  it('keeps every price of a short series', () => {
    const quote = buildQuote({ history: buildPoints(3), price: 102 });

    expect(getSparklineValues(quote)).toEqual([100, 101, 102]);
  });
});
