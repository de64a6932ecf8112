import type { AdvisoryChange } from '../../types/advisory.types';
import type { AlertCandidate, AlertRule } from '../../types/alert.types';
import type { WorldEvent } from '../../types/event.types';
import type { WatchedLocation } from '../../types/location.types';
import type { Story, Surge } from '../../types/story.types';
import { HOUR_MS } from '../../utils/time';
import {
  createRuleFinder,
  findAdvisoryRule,
  findSurgeRule,
} from './matchRules';

const MAX_AGE_MS = 12 * HOUR_MS;

export interface AlertInput {
  rules: readonly AlertRule[];
  watchlist: readonly WatchedLocation[];
  stories: readonly Story[];
  surges: readonly Surge[];
  advisoryChanges: readonly AdvisoryChange[];
  now: number;
}

export interface ReportMatch extends AlertCandidate {
  rule: AlertRule;
  story: Story;
  event: WorldEvent;
}

export const toCandidate = ({
  id,
  severity,
  deathCount,
}: WorldEvent): AlertCandidate => ({
  id,
  severity,
  deathCount: deathCount ?? 0,
});

/** Returns what is recent enough to alert and matches a rule, whether or not it has alerted. */
export const findMatches = ({
  rules,
  watchlist,
  stories,
  surges,
  advisoryChanges,
  now,
}: AlertInput) => {
  const findRule = createRuleFinder(rules, watchlist);
  const isRecent = (time: number) => now - time <= MAX_AGE_MS;

  const reportMatches: ReportMatch[] = [];
  stories.forEach(story =>
    story.reports.forEach(event => {
      const rule =
        isRecent(event.escalatedAt ?? event.publishedAt) && findRule(event);
      if (rule) {
        reportMatches.push({ ...toCandidate(event), rule, story, event });
      }
    }),
  );

  const surgeMatches = surges.flatMap((surge): ReportMatch[] => {
    const story = stories.find(({ id }) => id === surge.storyId);
    const event = story?.reports.find(({ id }) => id === surge.eventId);
    const rule = event && findSurgeRule(rules, event);
    return story && event && rule
      ? [
          {
            id: `surge:${surge.countryCode}`,
            severity: 0,
            deathCount: 0,
            rule,
            story,
            event,
          },
        ]
      : [];
  });

  const advisoryMatches = advisoryChanges.flatMap(change => {
    const rule = isRecent(change.fetchedAt) && findAdvisoryRule(rules, change);
    return rule
      ? [
          {
            id: `advisory:${change.id}`,
            severity: 0,
            deathCount: 0,
            rule,
            change,
          },
        ]
      : [];
  });

  return { reportMatches, surgeMatches, advisoryMatches };
};

export const findCandidates = (input: AlertInput): AlertCandidate[] =>
  Object.values<AlertCandidate[]>(findMatches(input))
    .flat()
    .map(({ id, severity, deathCount }) => ({ id, severity, deathCount }));
