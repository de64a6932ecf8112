import type { Story } from '../../types/story.types';
import { HOUR_MS } from '../../utils/time';
import { isHazard, isIncident, isSerious } from '../events/eventPredicates';
import {
  rankByProminence,
  type ProminenceContext,
} from '../stories/prominence';

const MIN_CATASTROPHE_DEATH_COUNT = 100;
const LEAD_HALF_LIFE_MS = 48 * HOUR_MS;

const isCatastrophe = ({ lead, deathCount }: Story): boolean =>
  (deathCount ?? 0) >= MIN_CATASTROPHE_DEATH_COUNT ||
  (isHazard(lead) && isSerious(lead));

/** False for a bus crash in a theater at war, and for a protest in one whose score is an epidemic's. */
const isScoreDriver = (story: Story, isDisasterDriven: boolean): boolean => {
  const { category } = story.lead;
  if (category === 'disaster') {
    return isDisasterDriven || isCatastrophe(story);
  }
  return isDisasterDriven ? isSerious(story) : category !== 'breaking';
};

/** Returns the incidents among `stories`, worst first, with those that explain the score before the others. */
export const rankIncidents = (
  stories: readonly Story[],
  isDisasterDriven: boolean,
): Story[] => {
  const incidents = stories
    .filter(isIncident)
    .sort(
      (a, b) =>
        b.severity - a.severity ||
        (b.deathCount ?? 0) - (a.deathCount ?? 0) ||
        b.reports.length - a.reports.length,
    );
  return [
    ...incidents.filter(story => isScoreDriver(story, isDisasterDriven)),
    ...incidents.filter(story => !isScoreDriver(story, isDisasterDriven)),
  ];
};

/** Returns the story that a theater's row shows: the most prominent incident, or else report, that explains its score. */
export const findTheaterLead = (
  stories: readonly Story[],
  isDisasterDriven: boolean,
  context: ProminenceContext,
): Story | undefined => {
  const candidates = stories.filter(story =>
    isScoreDriver(story, isDisasterDriven),
  );
  const incidents = candidates.filter(isIncident);
  return rankByProminence(
    incidents.length > 0 ? incidents : candidates,
    { ...context, halfLifeMs: LEAD_HALF_LIFE_MS },
    1,
  )[0];
};
