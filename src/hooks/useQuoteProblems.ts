import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { InstrumentDefinition } from '../config/instruments';
import { API_SOURCES } from '../config/sources';
import {
  selectQuote,
  selectQuoteProblem,
} from '../store/selectors/marketSelectors';
import { useAppSelector } from './useAppStore';

/** Says why quotes of `instruments` are absent or not updating. `explanation` is empty if none is. */
export const useQuoteProblems = (
  instruments: readonly InstrumentDefinition[],
) => {
  const { t } = useTranslation();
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
  const sentences = problems.flatMap((problem, index) =>
    problem
      ? t(`markets.problems.${problem}`, {
          source: API_SOURCES[instruments[index].sourceId].name,
        })
      : [],
  );
  return { explanation: Array.from(new Set(sentences)).join(' '), sampleCount };
};
