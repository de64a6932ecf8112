import type { TFunction } from 'i18next';
import {
  formatPosture,
  formatRiskScore,
} from '../../components/theaters/formatPosture';
import { isHazard } from '../../domain/events/eventPredicates';
import { countPublishers, getPublisher } from '../../domain/stories/publishers';
import type { Formatters } from '../../i18n/formatters';
import type { Story } from '../../types/story.types';
import type { Theater } from '../../types/theater.types';

/** A story's headline, then its location, publishers and time, then its link. */
export const formatSharedStory = (
  story: Story,
  t: TFunction,
  { formatEventTitle, formatLocation, formatUtcTimestamp }: Formatters,
): string => {
  const { lead } = story;
  const publisher = getPublisher(lead);
  const count = countPublishers(story) - 1;
  const facts = [
    // A hazard's title names its location.
    !isHazard(lead) && formatLocation(lead),
    count > 0 ? t('brief.share.publishers', { publisher, count }) : publisher,
    formatUtcTimestamp(lead.publishedAt),
  ];
  return [
    formatEventTitle(lead),
    facts.filter(Boolean).join(' · '),
    lead.url,
  ].join('\n  ');
};

export const formatSharedTheater = (theater: Theater, t: TFunction): string =>
  t('theaters.share.headline', {
    name: t(`common.theaters.${theater.id}`),
    posture: formatPosture(theater, t),
    score: formatRiskScore(theater),
  });

/** A heading above a bulleted list, whose items are spaced if they span lines. Null without items. */
export const formatSharedList = (
  title: string,
  items: readonly string[],
): string | null => {
  const separator = items.some(item => item.includes('\n')) ? '\n\n' : '\n';
  const list = items.map(item => `• ${item}`).join(separator);
  return items.length > 0 ? `${title.toUpperCase()}\n${list}` : null;
};

export const joinParagraphs = (
  paragraphs: readonly (string | null)[],
): string => paragraphs.filter(Boolean).join('\n\n');
