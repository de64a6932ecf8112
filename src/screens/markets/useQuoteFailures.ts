import { shallowEqual } from 'react-redux';
import type { InstrumentDefinition } from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectQuote,
  selectQuoteFailureReason,
  selectQuoteSourceId,
} from '../../store/selectors/marketSelectors';

/** Explains why quotes of `instruments` are absent or not updating. `explanation` is empty if none is. */
export const useQuoteFailures = (
  instruments: readonly InstrumentDefinition[],
) => {
  const { t } = useTranslation();
  const { formatList, formatSentences } = useFormatters();
  const reasons = useAppSelector(
    state =>
      instruments.map(instrument =>
        selectQuoteFailureReason(state, instrument),
      ),
    shallowEqual,
  );
  const sourceIds = useAppSelector(
    state =>
      instruments.map(({ symbol }) => selectQuoteSourceId(state, symbol)),
    shallowEqual,
  );
  const sampleCount = useAppSelector(
    state =>
      instruments.filter(
        ({ symbol }, index) => reasons[index] && !selectQuote(state, symbol),
      ).length,
  );

  const failureReasons = reasons.filter(reason => reason !== null);
  const sentences = Array.from(new Set(failureReasons), reason => {
    const sourceNames = sourceIds
      .filter((_, index) => reasons[index] === reason)
      .map(sourceId => API_SOURCES[sourceId].name);
    return t(`markets.failureReasons.${reason}`, {
      source: formatList([...new Set(sourceNames)]),
    });
  });
  return {
    explanation: formatSentences(sentences),
    failureCount: failureReasons.length,
    sampleCount,
  };
};
