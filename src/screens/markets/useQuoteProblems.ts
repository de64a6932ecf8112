import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { InstrumentDefinition } from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectQuote,
  selectQuoteProblem,
  type QuoteProblem,
} from '../../store/selectors/marketSelectors';

/** Says why quotes of `instruments` are absent or not updating. `explanation` is empty if none is. */
export const useQuoteProblems = (
  instruments: readonly InstrumentDefinition[],
) => {
  const { t } = useTranslation();
  const { formatList, formatSentences } = useFormatters();
  const problems = useAppSelector(
    state =>
      instruments.map(instrument => selectQuoteProblem(state, instrument)),
    shallowEqual,
  );
  const sampleCount = useAppSelector(
    state =>
      instruments.filter(
        ({ symbol }, index) => problems[index] && !selectQuote(state, symbol),
      ).length,
  );

  const formatSourceNames = (problem: QuoteProblem): string => {
    const names = instruments
      .filter((_, index) => problems[index] === problem)
      .map(({ sourceId }) => API_SOURCES[sourceId].name);
    return formatList(Array.from(new Set(names)));
  };
  const sentences = Array.from(new Set(problems)).flatMap(problem =>
    problem
      ? t(`markets.problems.${problem}`, { source: formatSourceNames(problem) })
      : [],
  );
  return { explanation: formatSentences(sentences), sampleCount };
};
