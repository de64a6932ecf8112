import type { Story } from '../../types/story.types';
import { isSerious } from '../events/eventPredicates';
import {
  rankByProminence,
  type ProminenceContext,
} from '../stories/prominence';
import { SCORE_HALF_LIFE_MS } from './riskScore';

const MIN_INCIDENT_SEVERITY = 3;

/** Returns the incidents among `stories`, worst first. Of equal ones, the earlier in `stories` comes first. */
export const rankIncidents = (stories: readonly Story[]): Story[] =>
  stories
    .filter(({ severity }) => severity >= MIN_INCIDENT_SEVERITY)
    .sort(
      (a, b) =>
        b.severity - a.severity ||
        (b.deathCount ?? 0) - (a.deathCount ?? 0) ||
        b.reports.length - a.reports.length,
    );

/** Returns the story that a theater's row shows: the most prominent one that explains its score. */
export const findTheaterLead = (
  stories: readonly Story[],
  isDisasterDriven: boolean,
  context: ProminenceContext,
): Story | undefined => {
  const candidates = stories.filter(({ lead }) =>
    isDisasterDriven
      ? lead.category === 'disaster' || isSerious(lead)
      : lead.category !== 'breaking',
  );
  return rankByProminence(
    candidates,
    { ...context, halfLifeMs: SCORE_HALF_LIFE_MS },
    1,
  )[0];
};
