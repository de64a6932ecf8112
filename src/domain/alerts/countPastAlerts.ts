import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { isMajorEvent, isSerious } from '../events/eventPredicates';
import { isUpdate } from './findAlerts';

/** Counts the first alerts and the updates that a rule for serious or major events would have sent for `stories`. */
export const countPastAlerts = (
  stories: readonly Story[],
  matchesRule: (event: WorldEvent) => boolean,
): number =>
  stories
    .filter(story => isSerious(story) || isMajorEvent(story))
    .map(({ reports }) => reports.filter(matchesRule).reverse())
    .filter(reports => reports.length > 0)
    .reduce(
      (count, [firstReport, ...laterReports]) =>
        count +
        (laterReports.some(report => isUpdate(report, firstReport)) ? 2 : 1),
      0,
    );
