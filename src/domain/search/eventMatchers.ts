import type { WorldEvent } from '../../types/event.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { foldText } from '../../utils/text';
import type { TextMatcher } from './textMatchers';

export type EventMatcher = (event: WorldEvent) => boolean;

/** Folding costs more than matching, so each event is folded once. */
const getSearchText = memoizeByObject(
  ({ title, summary, locationName, locationPrecision }: WorldEvent) => {
    // With the country's name, "state" would match every event in the United States.
    const toponym = locationPrecision === 'country' ? null : locationName;
    return foldText([title, summary, toponym].join(' | '));
  },
);

/** Applies `matchesText` to an event's folded title, summary and toponym. */
export const createTextMatcher =
  (matchesText: TextMatcher): EventMatcher =>
  event =>
    matchesText(getSearchText(event));

export const matchAny =
  (matchers: readonly EventMatcher[]): EventMatcher =>
  event =>
    matchers.some(matches => matches(event));
