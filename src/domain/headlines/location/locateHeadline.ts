import type { EventCategory } from '../../../types/event.types';
import type { ResolvedLocation } from '../../../types/geo.types';
import { parseSummary, type Headline } from '../parseHeadline';
import { chooseLocation } from './chooseLocation';
import { PHRASE_BOUNDARIES } from './contextTerms';
import type { Mention } from './findMentions';
import { isForeignAttacker } from './scoreMention';

/** "Russian drone" and "Iranian hackers" do not locate the victim. */
const isAttribution = (mention: Mention, category: EventCategory): boolean => {
  const { kind, preceding, following } = mention;
  if (category === 'cyber') {
    return (
      (kind !== 'actor' && following === 'affiliation') ||
      (kind === 'demonym' && following === 'aggression')
    );
  }
  return (
    category === 'conflict' &&
    kind === 'demonym' &&
    preceding !== 'target' &&
    isForeignAttacker(mention)
  );
};

/** Protests take place on land: "Protests as UK approves drilling in North Sea". */
const isTopicOfUnrest = (
  { location }: Mention,
  category: EventCategory,
): boolean => category === 'unrest' && location.precision === 'sea';

const isSite = ({ kind, preceding }: Mention): boolean =>
  preceding === 'site' && kind !== 'ambiguous' && kind !== 'actor';

/** A brand modifies the next word: "a flaw in Aruba switches", but "a hospital in Aruba was hacked". */
const isPossibleBrandName = (
  { kind, end, following }: Mention,
  words: readonly string[],
): boolean =>
  kind !== 'demonym' &&
  following === undefined &&
  end < words.length &&
  !PHRASE_BOUNDARIES.has(words[end]);

/**
 * A summary is trusted only if it names one country besides the title's
 * `attributions`, and a `site` word such as "in" or "near" precedes it.
 */
const locateSummary = (
  summary: string,
  attributions: readonly Mention[],
  category: EventCategory,
): ResolvedLocation | null => {
  const lead = parseSummary(summary);
  const attackerCodes = attributions.map(
    ({ location }) => location.countryCode,
  );
  const mentions = lead.mentions.filter(
    ({ location }) => !attackerCodes.includes(location.countryCode),
  );
  const isUnambiguous =
    mentions.some(
      mention =>
        isSite(mention) &&
        !(category === 'cyber' && isPossibleBrandName(mention, lead.words)),
    ) &&
    mentions.every(
      ({ location }) =>
        location.countryCode === mentions[0].location.countryCode,
    );
  return isUnambiguous ? chooseLocation(mentions, lead.words) : null;
};

/** Locates a headline by its `mentions`, and by `summary` if they give no location. */
export const locateHeadline = (
  { words, mentions }: Headline,
  category: EventCategory,
  summary: string,
): ResolvedLocation | null =>
  chooseLocation(
    mentions.filter(
      mention =>
        !isAttribution(mention, category) &&
        !isTopicOfUnrest(mention, category),
    ),
    words,
  ) ?? locateSummary(summary, mentions, category);
