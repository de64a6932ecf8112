import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { summarizeBrief } from '../../domain/brief/summarizeBrief';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsBriefComplete } from '../../store/selectors/briefPeriodSelectors';
import { selectPostureChanges } from '../../store/selectors/briefSelectors';
import { selectSurges } from '../../store/selectors/storySelectors';
import type { Brief, BriefPeriodName } from '../../types/brief.types';
import { formatStatements, formatStoryCounts } from './formatSummary';

/** `headline` says what happened, and is empty for an uneventful period. */
export const useBriefSummary = (brief: Brief, periodName: BriefPeriodName) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const surges = useAppSelector(selectSurges);
  const postureChanges = useAppSelector(state =>
    selectPostureChanges(state, periodName),
  );
  const isComplete = useAppSelector(state =>
    selectIsBriefComplete(state, periodName),
  );
  const statements = summarizeBrief({ ...brief, surges, postureChanges });
  return {
    headline: formatStatements(statements, t, formatters),
    counts: formatStoryCounts(brief, isComplete, t),
  };
};
