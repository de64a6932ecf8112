import type { TFunction } from 'i18next';
import type { PostureChange } from '../../domain/brief/findPostureChanges';
import type { CountryGroup } from '../../domain/brief/groupByCountry';
import type { Area, Statement } from '../../domain/brief/summarizeBrief';
import type { Formatters } from '../../i18n/formatters';
import type { Brief } from '../../types/brief.types';

/** The English names of waters, which take an article in a sentence. */
const WATER_NAME_PATTERN = /\b(Sea|Ocean|Gulf|Strait|Bay|Channel)\b/;

export const formatPostureChange = (
  { theater, isRise }: PostureChange,
  t: TFunction,
): string => {
  const { id, posture, coverage } = theater;
  const isLowerBound = coverage.isProvisional && posture !== 'Severe';
  return t(`brief.summary.${isRise ? 'rise' : 'fall'}`, {
    theater: t(`common.theaters.${id}`),
    posture: isLowerBound
      ? t('brief.summary.lowerBound', {
          posture: t(`common.postures.${posture}`),
        })
      : t(`common.postures.${posture}`),
  });
};

const formatStatement = (
  statement: Statement,
  t: TFunction,
  { formatCountryInSentence, formatList, formatNumber }: Formatters,
): string => {
  const formatArea = ({ countryCode, locationName }: Area): string => {
    if (countryCode !== null) {
      return formatCountryInSentence(countryCode);
    }
    const name = locationName ?? '';
    return WATER_NAME_PATTERN.test(name)
      ? t('brief.summary.definiteName', { name })
      : name;
  };
  switch (statement.kind) {
    case 'deaths':
      return t('brief.summary.deaths', {
        area: formatArea(statement.area),
        deathCount: formatNumber(statement.deathCount),
      });
    case 'serious':
      return t('brief.summary.serious', {
        areas: formatList(statement.areas.map(formatArea)),
      });
    case 'surge':
      return t('brief.summary.surge', { area: formatArea(statement.area) });
    case 'posture':
      return formatPostureChange(statement.change, t);
  }
};

/** "34 reported dead in Sudan. Reporting on Oman is surging." */
export const formatStatements = (
  statements: readonly Statement[],
  t: TFunction,
  formatters: Formatters,
): string =>
  formatters.formatSentences(
    statements.map(statement => formatStatement(statement, t, formatters)),
  );

/** "23 stories, 3 of them serious." It claims that there are none only if `isComplete`. */
export const formatStoryCounts = (
  { storyCount, seriousStories }: Brief,
  isComplete: boolean,
  t: TFunction,
): string => {
  const stories = t('brief.storyCount', { count: storyCount });
  if (seriousStories.length > 0) {
    return t('brief.summary.withSerious', {
      stories,
      count: seriousStories.length,
    });
  }
  if (storyCount === 0) {
    return t(`brief.summary.${isComplete ? 'nothingNew' : 'nothingReceived'}`);
  }
  return t(`brief.summary.${isComplete ? 'withoutSerious' : 'incomplete'}`, {
    stories,
  });
};

/** "12 stories · 3 serious" */
export const formatGroupCounts = (
  { stories, seriousCount }: CountryGroup,
  t: TFunction,
): string => {
  const total = t('brief.storyCount', { count: stories.length });
  return seriousCount > 0
    ? `${total} · ${t('locations.seriousCount', { count: seriousCount })}`
    : total;
};
