import type { TFunction } from 'i18next';
import type { PostureChange } from '../../domain/brief/findPostureChanges';
import type { Formatters } from '../../i18n/formatters';
import type { Brief } from '../../store/selectors/briefSelectors';

export const formatPostureChange = (
  { theaterId, to, isRise }: PostureChange,
  t: TFunction,
): string =>
  t(isRise ? 'brief.summary.rise' : 'brief.summary.fall', {
    theater: t(`common.theaters.${theaterId}`),
    posture: t(`common.postures.${to}`),
  });

const formatStoryCounts = (brief: Brief, t: TFunction): string => {
  if (brief.storyCount === 0) {
    return t(
      brief.isCurrent ? 'brief.summary.nothingNew' : 'brief.summary.notUpdated',
    );
  }
  const stories = t('brief.summary.stories', { count: brief.storyCount });
  return brief.seriousStoryCount === 0
    ? t('brief.summary.withoutSerious', { stories })
    : t('brief.summary.withSerious', {
        stories,
        count: brief.seriousStoryCount,
      });
};

/** "23 new stories, 3 serious. Sudan rose to High." */
export const formatBriefSummary = (
  brief: Brief,
  t: TFunction,
  { formatSentences }: Formatters,
): string =>
  formatSentences([
    formatStoryCounts(brief, t),
    ...brief.postureChanges
      .slice(0, 1)
      .map(change => formatPostureChange(change, t)),
  ]);

/** Builds the shared text from public data only: never from notes or saved searches. */
export const formatSharedBrief = (
  brief: Brief,
  indicatorLines: string[],
  t: TFunction,
  { formatUtcTimestamp }: Formatters,
): string => {
  const formatSection = (title: string, lines: string[]) =>
    lines.length > 0 ? [[title, ...lines].join('\n')] : [];
  const storyLines = brief.topStories.map(
    ({ lead }) =>
      `• ${lead.title}\n  ${lead.sourceDomain}, ${formatUtcTimestamp(lead.publishedAt)}\n  ${lead.url}`,
  );

  return [
    t('brief.share.heading', {
      start: formatUtcTimestamp(brief.period.startedAt),
      end: formatUtcTimestamp(brief.updatedAt),
    }),
    formatStoryCounts(brief, t),
    ...formatSection(
      t('brief.postureChanges'),
      brief.postureChanges.map(change => `• ${formatPostureChange(change, t)}`),
    ),
    ...formatSection(t('brief.mostSerious'), storyLines),
    ...formatSection(
      t('common.tabs.Markets'),
      indicatorLines.map(line => `• ${line}`),
    ),
    t('brief.share.caveat'),
  ].join('\n\n');
};
