import type { EventCategory } from '../../../types/event.types';
import type { ResolvedLocation } from '../../../types/geo.types';
import { tokenize } from '../text/tokenize';
import { chooseLocation } from './chooseLocation';
import { findMentions, type Mention } from './findMentions';

/** The lead sentence gives the scene. Later ones give background. */
const MAX_SUMMARY_LENGTH = 200;

/** "Chinese hackers" and "Iran-linked group" say nothing about where the victim is. */
const isAttribution = ({ kind, following }: Mention): boolean =>
  following === 'affiliation' ||
  (kind === 'demonym' && following === 'aggression');

/** A summary is trusted only if it names one country, and says that something is in or near it. */
const locateSummary = (summary: string): ResolvedLocation | null => {
  const tokens = tokenize(summary.slice(0, MAX_SUMMARY_LENGTH));
  const mentions = findMentions(tokens);
  const isUnambiguous =
    mentions.some(
      ({ kind, preceding }) =>
        preceding === 'site' && kind !== 'ambiguous' && kind !== 'actor',
    ) &&
    mentions.every(
      ({ location }) =>
        location.countryCode === mentions[0].location.countryCode,
    );
  return isUnambiguous ? chooseLocation(mentions, tokens.words) : null;
};

export const locateHeadline = (
  words: readonly string[],
  mentions: readonly Mention[],
  category: EventCategory,
  summary: string,
): ResolvedLocation | null => {
  const candidates =
    category === 'cyber'
      ? mentions.filter(mention => !isAttribution(mention))
      : mentions;
  return chooseLocation(candidates, words) ?? locateSummary(summary);
};
