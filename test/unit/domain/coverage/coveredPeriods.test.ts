import { createCoverageUpdate } from '../../../../src/domain/coverage/coveredPeriods';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';

type Response = [receivedHour: number, itemHours: number[] | 304];

const toTime = (hour: number) => NOW + hour * HOUR_MS;
const toHour = (time: number) => (time - NOW) / HOUR_MS;

/** Applies the responses of one feed. Times are in hours after NOW. */
const applyResponses = (...responses: Response[]) => {
  const state = { coverage: { dw: undefined }, evaluatedAt: null };
  for (const [receivedHour, itemHours] of responses) {
    const isNotModified = itemHours === 304;
    const records = (isNotModified ? [] : itemHours).map(hour =>
      buildNewsRecord({ publishedAt: toTime(hour) }),
    );
    const update = createCoverageUpdate(
      state,
      { records, isNotModified, skipReasons: [] },
      { source: { id: 'dw' }, now: toTime(receivedHour) },
    );
    state.coverage.dw = update.feedCoverage ?? state.coverage.dw;
    state.evaluatedAt = update.evaluatedAt ?? state.evaluatedAt;
  }
  return {
    periods: (state.coverage.dw?.periods ?? []).map(
      ({ startedAt, endedAt }) => [toHour(startedAt), toHour(endedAt)],
    ),
    evaluatedHour: state.evaluatedAt && toHour(state.evaluatedAt),
  };
};

// prettier-ignore
it.each<[string, Response[], number[][]]>([
  ['runs from 1.75 hours after the oldest item until now', [[0, [-1, -3, -5]]], [[-3.25, 0]]],
  ['ignores an outlier among the item times', [[0, [-1, -2, -3, -4, -5, -140]]], [[-3.25, 0]]],
  ['joins the previous period if the items overlap it', [[0, [0, -2, -4]], [3, [3, 1, -1]]], [[-2.25, 3]]],
  ['leaves a gap if the items do not overlap', [[0, [0, -2, -4]], [9, [9, 7, 5]]], [[-2.25, 0], [6.75, 9]]],
  ['ends at its newest item once a gap follows it', [[0, [-1, -2, -4]], [9, [9, 7, 5]]], [[-2.25, -1], [6.75, 9]]],
  ['is not joined to the previous period by an outlier', [[0, [0, -2, -4]], [50, [50, 49, 48, 47, -2]]], [[-2.25, 0], [48.75, 50]]],
  ['is extended by HTTP 304', [[0, [0, -2, -4]], [6, 304]], [[-2.25, 6]]],
  ['is not extended by an empty response', [[0, [0, -2, -4]], [6, []]], [[-2.25, 0]]],
  ['ends 24 hours after the newest item', [[0, [0, -2, -4]], [60, 304]], [[-2.25, 24]]],
  ['does not exist if the clock is days behind', [[0, [72, 70, -1]]], []],
  ['loses the future part that a fast clock added', [[72, [0, -2, -4]], [1, [0, -2, -4]]], [[-4, 1]]],
  ['replaces periods that are over 8 days old', [[0, [0]], [200, [200, 199, 198]]], [[199.75, 200]]],
])('the covered period %s', (_description, responses, expectedPeriods) => {
  expect(applyResponses(...responses).periods).toEqual(expectedPeriods);
});

// prettier-ignore
it.each<[string, Response[], number | null]>([
  ['advances with current news', [[0, [0]], [5, [4]]], 5],
  ['advances with HTTP 304', [[0, [0]], [5, 304]], 5],
  ['does not advance with an empty response', [[0, [0]], [5, []]], 0],
  ['is not moved by a clock that is three days ahead', [[0, [0, -1, -84]], [72, [0, -1, -84]]], 0],
  ['is not moved by a clock that is three days behind', [[0, [0, -1, -84]], [-72, [0, -1, -84]]], 0],
  ['is first set by a slow feed', [[0, [-60]]], 0],
  ['is not set by a feed that stopped a month ago', [[0, [-720]]], null],
])('the evaluation time %s', (_description, responses, expectedHour) => {
  expect(applyResponses(...responses).evaluatedHour).toBe(expectedHour);
});
