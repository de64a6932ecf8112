import type {
  Alert,
  AlertCandidate,
  AlertHistory,
  StoryAlert,
} from '../../types/alert.types';
import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';
import { isMajorEvent, MIN_MAJOR_DEATH_COUNT } from '../events/eventPredicates';
import { canShareStory } from '../stories/canShareStory';
import { countPublishers } from '../stories/publishers';
import { findMatches, type AlertInput, type ReportMatch } from './findMatches';

export const ALERT_RETENTION_MS = 30 * DAY_MS;

const SURGE_INTERVAL_MS = DAY_MS;

/** True if `event` justifies a second alert for a story whose first alert showed `firstEvent`. */
export const isUpdate = (event: WorldEvent, firstEvent: WorldEvent): boolean =>
  (isMajorEvent(event) && !isMajorEvent(firstEvent)) ||
  (event.deathCount ?? 0) >=
    Math.max(MIN_MAJOR_DEATH_COUNT, 2 * (firstEvent.deathCount ?? 0));

const describesStory = (
  { reportIds, event }: StoryAlert,
  { reports, lead }: Story,
): boolean =>
  reports.some(({ id }) => reportIds.includes(id)) ||
  // After Clear cache, another publisher's report can be all that is left of the story.
  (event.countryCode === lead.countryCode && canShareStory(event, lead));

const findStoryAlerts = (
  alerts: readonly Alert[],
  story: Story,
): StoryAlert[] =>
  alerts
    .filter(alert => alert.reason !== 'advisory')
    .filter(alert => describesStory(alert, story));

/** Orders the most severe first. The sort is stable, so the newest of equal reports leads. */
const compareMatches = (first: ReportMatch, second: ReportMatch): number =>
  second.severity - first.severity || second.deathCount - first.deathCount;

/** Returns the alerts that `input` gives and that `history` neither holds nor suppresses. */
export const findAlerts = (
  input: AlertInput,
  history: AlertHistory,
): Alert[] => {
  const { now } = input;
  const { reportMatches, surgeMatches, advisoryMatches } = findMatches(input);
  const suppressionsById = new Map(
    history.suppressions.map(suppression => [suppression.id, suppression]),
  );
  const alerts = [...history.items];

  const isEligible = ({
    id,
    severity,
    deathCount,
  }: AlertCandidate): boolean => {
    const suppression = suppressionsById.get(id);
    return (
      !suppression ||
      severity > suppression.severity ||
      deathCount > suppression.deathCount
    );
  };

  const addStoryAlert = (
    reason: StoryAlert['reason'],
    { rule, story, event }: ReportMatch,
    previousDeathCount: number | null = null,
  ) =>
    alerts.push({
      id: `${reason}:${event.id}`,
      reason,
      rule,
      createdAt: now,
      isRead: false,
      event,
      reportIds: story.reports.map(({ id }) => id),
      publisherCount: countPublishers(story),
      previousDeathCount,
    });

  const eligibleMatches = reportMatches.filter(isEligible).sort(compareMatches);
  groupBy(eligibleMatches, ({ story }) => story).forEach(([match], story) => {
    const storyAlerts = findStoryAlerts(alerts, story);
    const firstAlert = storyAlerts.find(({ reason }) => reason === 'incident');
    const hasUpdate = storyAlerts.some(({ reason }) => reason === 'update');
    if (!firstAlert) {
      addStoryAlert('incident', match);
    } else if (!hasUpdate && isUpdate(match.event, firstAlert.event)) {
      addStoryAlert('update', match, firstAlert.event.deathCount);
    }
  });

  const hasRecentSurge = ({ id, event }: ReportMatch): boolean =>
    [
      suppressionsById.get(id),
      alerts.find(
        alert =>
          alert.reason === 'surge' &&
          alert.event.countryCode === event.countryCode,
      ),
    ].some(record => record && now - record.createdAt < SURGE_INTERVAL_MS);

  // A surge whose main story has alerted would show the same news again.
  surgeMatches
    .filter(
      match =>
        !hasRecentSurge(match) &&
        findStoryAlerts(alerts, match.story).length === 0,
    )
    .forEach(match => addStoryAlert('surge', match));

  advisoryMatches
    .filter(
      match => isEligible(match) && !alerts.some(({ id }) => id === match.id),
    )
    .forEach(({ id, rule, change }) =>
      alerts.push({
        id,
        reason: 'advisory',
        rule,
        createdAt: now,
        isRead: false,
        change,
      }),
    );

  return alerts.slice(history.items.length);
};
