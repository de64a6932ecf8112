import { pairs } from 'd3-array';
import fc from 'fast-check';
import {
  computeChartLayout,
  createValueAxis,
  MARK_SIZE,
  PLOT_HEIGHT,
} from '../../../../src/components/markets/chartLayout';
import { HOUR_MS } from '../../../../src/utils/time';

describe('createValueAxis', () => {
  it('chooses round tick values', () => {
    expect(createValueAxis([79.2, 86.9], 0).tickValues).toEqual([
      80, 82, 84, 86,
    ]);
  });

  it('has enough fraction digits to distinguish its ticks', () => {
    expect(createValueAxis([1.381, 1.389], 0).fractionDigits).toBe(3);
  });

  it('centers a constant price', () => {
    expect(createValueAxis([50, 50], 0).getY(50)).toBeCloseTo(PLOT_HEIGHT / 2);
  });
});

describe('computeChartLayout', () => {
  const width = 180;
  const series = [
    { t: 0, v: 100 },
    { t: HOUR_MS, v: 200 },
  ];
  const layOutMarks = (markTimes: number[]) =>
    computeChartLayout(series, markTimes, { width, getY: price => price })
      .marks;
  const arbitraryLabelXs = fc
    .array(fc.nat(HOUR_MS), { minLength: 2, maxLength: 5 })
    .map(times =>
      layOutMarks(times.sort((a, b) => b - a)).map(({ labelX }) => labelX),
    );

  it('positions a mark on the line, at its time', () => {
    expect(layOutMarks([HOUR_MS / 2])).toEqual([{ x: 90, y: 150, labelX: 90 }]);
  });

  it('never overlaps two numbers', () => {
    fc.assert(
      fc.property(arbitraryLabelXs, labelXs => {
        const distances = pairs(labelXs, (newer, older) => newer - older);
        expect(Math.min(...distances)).toBeGreaterThan(MARK_SIZE);
      }),
      { seed: 1 },
    );
  });

  it('keeps every number within the plot', () => {
    fc.assert(
      fc.property(arbitraryLabelXs, labelXs => {
        expect(labelXs.filter(x => x < 0 || x > width)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
