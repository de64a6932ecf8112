import type { EventCategory } from '../../../types/event.types';
import type { ResolvedLocation } from '../../../types/geo.types';
import type { Headline } from '../parseHeadline';
import { tokenize } from '../text/tokenize';
import { chooseLocation } from './chooseLocation';
import { findMentions, type Mention } from './findMentions';
import { isForeignAttacker } from './scoreMention';

/** The lead sentence gives the scene. Later ones give background. */
const MAX_SUMMARY_LENGTH = 200;

/** "Russian drone" and "Iranian hackers" say nothing about where the victim is. */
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

/** A summary is trusted only if it names one country, and says that something is in or near it. */
const locateSummary = (
  summary: string,
  category: EventCategory,
): ResolvedLocation | null => {
  const tokens = tokenize(summary.slice(0, MAX_SUMMARY_LENGTH));
  const mentions = findMentions(tokens).filter(
    mention => !isAttribution(mention, category),
  );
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

/** Locates a headline by its `mentions`, and by `summary` if they give no location. */
export const locateHeadline = (
  { words, mentions }: Headline,
  category: EventCategory,
  summary: string,
): ResolvedLocation | null =>
  chooseLocation(
    mentions.filter(mention => !isAttribution(mention, category)),
    words,
  ) ?? locateSummary(summary, category);
