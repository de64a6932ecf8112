import type { Story } from '../../types/story.types';
import { HOUR_MS } from '../../utils/time';
import { isSerious } from '../events/eventPredicates';
import {
  rankByProminence,
  type ProminenceContext,
} from '../stories/prominence';

const MIN_INCIDENT_SEVERITY = 3;
const LEAD_HALF_LIFE_MS = 48 * HOUR_MS;

const isIncident = ({ severity }: Story): boolean =>
  severity >= MIN_INCIDENT_SEVERITY;

/** Returns the incidents among `stories`, worst first. Of equal ones, the earlier in `stories` comes first. */
export const rankIncidents = (stories: readonly Story[]): Story[] =>
  stories
    .filter(isIncident)
    .sort(
      (a, b) =>
        b.severity - a.severity ||
        (b.deathCount ?? 0) - (a.deathCount ?? 0) ||
        b.reports.length - a.reports.length,
    );

/** Returns the story that a theater's row shows: the most prominent incident, or else report, that explains its score. */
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
  const incidents = candidates.filter(isIncident);
  return rankByProminence(
    incidents.length > 0 ? incidents : candidates,
    { ...context, halfLifeMs: LEAD_HALF_LIFE_MS },
    1,
  )[0];
};
