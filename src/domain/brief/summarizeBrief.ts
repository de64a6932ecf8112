import { greatest } from 'd3-array';
import type { Brief } from '../../types/brief.types';
import type { WorldEvent } from '../../types/event.types';
import type { Story, Surge } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import {
  isMajorEvent,
  isSerious,
  MIN_MAJOR_DEATH_COUNT,
} from '../events/eventPredicates';
import type { PostureChange } from './findPostureChanges';
import { getCorroboratedDeathCount } from './getCorroboratedDeathCount';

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

interface SummaryInput extends Pick<
  Brief,
  'seriousStories' | 'watchedSections'
> {
  surges: readonly Surge[];
  postureChanges: readonly PostureChange[];
}

const getAreaKey = ({ lead }: Story) => lead.countryCode ?? lead.locationName;

const describeAreas = (stories: readonly Story[]): Statement[] => {
  const areas = Array.from(
    groupBy(stories.filter(getAreaKey), getAreaKey).values(),
    group => group[0].lead,
  ).slice(0, MAX_AREA_COUNT);
  return areas.length > 0 ? [{ kind: 'serious', areas }] : [];
};

/** Returns the story whose death count opens the heading, if there is one. */
const findDeadliestStory = ({
  seriousStories,
  watchedSections,
}: SummaryInput): Story | undefined => {
  const [topStory] = seriousStories;
  // An invasion or a coup outranks any death count.
  if (!topStory || (isMajorEvent(topStory) && topStory.deathCount === null)) {
    return undefined;
  }
  const watchedStories = watchedSections
    .flatMap(section => section.stories)
    .filter(isSerious);
  const candidates =
    watchedStories.length > 0 ? watchedStories : seriousStories;
  return greatest(
    candidates.filter(
      story =>
        getAreaKey(story) !== null &&
        getCorroboratedDeathCount(story) >= MIN_MAJOR_DEATH_COUNT,
    ),
    getCorroboratedDeathCount,
  );
};

const describeSeriousStories = (input: SummaryInput): Statement[] => {
  const deadliest = findDeadliestStory(input);
  if (!deadliest) {
    return describeAreas(input.seriousStories);
  }
  return [
    {
      kind: 'deaths',
      area: deadliest.lead,
      deathCount: getCorroboratedDeathCount(deadliest),
    },
    ...describeAreas(
      input.seriousStories.filter(
        story => getAreaKey(story) !== getAreaKey(deadliest),
      ),
    ),
  ];
};

const describePosture = (change: PostureChange): Statement => ({
  kind: 'posture',
  change,
});

/** Returns the statements that say what happened, most important first. None for an uneventful period. */
export const summarizeBrief = (input: SummaryInput): Statement[] => {
  const { seriousStories, surges, postureChanges } = input;
  const storyStatements = describeSeriousStories(input);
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
