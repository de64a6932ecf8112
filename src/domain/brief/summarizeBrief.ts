import type { WorldEvent } from '../../types/event.types';
import type { Story, Surge } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { MIN_MAJOR_DEATH_COUNT } from '../events/eventPredicates';
import type { PostureChange } from './findPostureChanges';

const MAX_STATEMENT_COUNT = 2;
const MAX_AREA_COUNT = 3;

/** A country or, without one, a sea or a region. */
export type Area = Pick<WorldEvent, 'countryCode' | 'locationName'>;

/** One sentence of the brief's heading, before translation. */
export type Statement =
  | { kind: 'deaths'; area: Area; deathCount: number }
  | { kind: 'serious'; areas: Area[] }
  | { kind: 'surge'; area: Area }
  | { kind: 'posture'; change: PostureChange };

interface SummaryInput {
  /** Most important first. */
  seriousStories: readonly Story[];
  surges: readonly Surge[];
  postureChanges: readonly PostureChange[];
}

const getAreaKey = ({ lead }: Story) => lead.countryCode ?? lead.locationName;

/** Returns the first story of each area. */
const listAreaLeads = (stories: readonly Story[]): Story[] =>
  Array.from(groupBy(stories, getAreaKey))
    .filter(([key]) => key !== null)
    .map(([, group]) => group[0]);

const describeAreas = (stories: Story[]): Statement[] =>
  stories.length > 0
    ? [{ kind: 'serious', areas: stories.map(story => story.lead) }]
    : [];

const describeSeriousStories = (stories: readonly Story[]): Statement[] => {
  const areaLeads = listAreaLeads(stories).slice(0, MAX_AREA_COUNT);
  const deathCount = areaLeads[0]?.deathCount ?? 0;
  return deathCount >= MIN_MAJOR_DEATH_COUNT
    ? [
        { kind: 'deaths', area: areaLeads[0].lead, deathCount },
        ...describeAreas(areaLeads.slice(1)),
      ]
    : describeAreas(areaLeads);
};

const describePosture = (change: PostureChange): Statement => ({
  kind: 'posture',
  change,
});

/** Returns the statements that say what happened, most important first. None for an uneventful period. */
export const summarizeBrief = ({
  seriousStories,
  surges,
  postureChanges,
}: SummaryInput): Statement[] => {
  const storyStatements = describeSeriousStories(seriousStories);
  const otherSurges = surges.filter(
    ({ countryCode }) => countryCode !== seriousStories[0]?.lead.countryCode,
  );
  return [
    ...storyStatements.slice(0, 1),
    ...otherSurges.map(({ countryCode }): Statement => ({
      kind: 'surge',
      area: { countryCode, locationName: null },
    })),
    ...postureChanges.filter(change => change.isRise).map(describePosture),
    ...storyStatements.slice(1),
  ].slice(0, MAX_STATEMENT_COUNT);
};
