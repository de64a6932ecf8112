import { shallowEqual } from 'react-redux';
import { formatSharedCoverage } from '../../components/coverage/formatCoverage';
import { formatPosture } from '../../components/theaters/formatPosture';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { useAllTheaterFigures } from '../../hooks/useTheaterFigures';
import {
  selectBriefCoverage,
  selectBriefPeriod,
} from '../../store/selectors/briefPeriodSelectors';
import {
  selectBrief,
  selectPostureChanges,
  selectPublicBrief,
} from '../../store/selectors/briefSelectors';
import { selectEvaluatedAt } from '../../store/selectors/sourceSelectors';
import { selectGlobalThreat } from '../../store/selectors/theaterSelectors';
import { selectPinnedTheaterIds } from '../../store/selectors/userSelectors';
import type { BriefPeriodName } from '../../types/brief.types';
import type { Theater } from '../../types/theater.types';
import {
  formatSharedList,
  formatSharedTheater,
  joinParagraphs,
} from '../common/shareText';
import { formatSharedStories } from './formatSharedStories';
import { useBriefSummary } from './useBriefSummary';
import { useIndicatorShareLines } from './useIndicatorShareLines';

interface ShareOptions {
  periodName: BriefPeriodName;
  includesWatchlist: boolean;
  includesPins: boolean;
}

/** The global level, the theaters that drive it, those that changed, and the pinned ones. */
const useTheaterLines = ({
  periodName,
  includesPins,
}: ShareOptions): string[] => {
  const { t } = useTranslation();
  const theaters = useAllTheaterFigures();
  const threat = useAppSelector(selectGlobalThreat);
  const pinnedIds = useAppSelector(selectPinnedTheaterIds);
  const changes = useAppSelector(state =>
    selectPostureChanges(state, periodName),
  );
  const listedIds = [
    ...(threat?.driverIds ?? []),
    ...changes.map(({ theater }) => theater.id),
    ...(includesPins ? pinnedIds : []),
  ];
  const formatTheater = (theater: Theater) => {
    const line = formatSharedTheater(theater, t);
    const change = changes.find(other => other.theater.id === theater.id);
    return change
      ? t(`brief.share.${change.isRise ? 'upFrom' : 'downFrom'}`, {
          line,
          posture: t(`common.postures.${change.previousPosture}`),
        })
      : line;
  };
  return [
    t('brief.share.threatLevel', { posture: formatPosture(threat, t) }),
    ...theaters.filter(({ id }) => listedIds.includes(id)).map(formatTheater),
  ];
};

/** Returns the brief as plain text. It never holds a note or a saved search. */
export const useSharedBrief = (options: ShareOptions): string => {
  const { periodName, includesWatchlist, includesPins } = options;
  const { t } = useTranslation();
  const formatters = { ...useFormatters(), ...useLocationFormatters() };
  const { formatSentences, formatUtcTimestamp } = formatters;
  const brief = useAppSelector(state =>
    (includesWatchlist ? selectBrief : selectPublicBrief)(state, periodName),
  );
  const period = useAppSelector(
    state => selectBriefPeriod(state, periodName),
    shallowEqual,
  );
  const coverage = useAppSelector(
    state => selectBriefCoverage(state, periodName),
    shallowEqual,
  );
  const evaluatedAt = useAppSelector(selectEvaluatedAt);
  const { headline, counts } = useBriefSummary(brief, periodName);
  const theaterLines = useTheaterLines(options);
  const indicatorLines = useIndicatorShareLines(includesPins);

  return joinParagraphs([
    t('brief.share.heading', {
      start: formatUtcTimestamp(period.startedAt),
      end: formatUtcTimestamp(period.endedAt),
    }),
    formatSentences([headline, counts].filter(Boolean)),
    formatSharedCoverage(coverage, t),
    ...formatSharedStories(brief, t, formatters),
    formatSharedList(t('common.tabs.Theaters'), theaterLines),
    formatSharedList(t('common.tabs.Markets'), indicatorLines),
    t('brief.share.caveat', {
      time: formatUtcTimestamp(evaluatedAt ?? period.startedAt),
    }),
  ]);
};
