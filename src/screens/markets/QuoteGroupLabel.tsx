import { StyleSheet, View } from 'react-native';
import { GroupLabel } from '../../components/common/GroupLabel';
import { DelayMark } from '../../components/markets/DelayMark';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import { getChangeBasis } from '../../domain/markets/priceChange';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectQuote } from '../../store/selectors/marketSelectors';
import { spacing } from '../../theme/metrics';
import { useSharedDelay } from './useQuoteState';

interface QuoteGroupLabelProps {
  title: string;
  instruments: readonly InstrumentDefinition[];
}

/** States once what holds for every quote of a group: the basis of its change, and its delay. */
export const QuoteGroupLabel = ({
  title,
  instruments,
}: QuoteGroupLabelProps) => {
  const { t } = useTranslation();
  const hasQuote = useAppSelector(state =>
    instruments.some(({ symbol }) => selectQuote(state, symbol)),
  );
  const sharedDelay = useSharedDelay(instruments);
  const basisLabel = t(`markets.basis.${getChangeBasis(instruments[0])}`);
  return (
    <View testID="quote-group-label" style={styles.row}>
      <View style={styles.label}>
        <GroupLabel title={title} detail={hasQuote ? basisLabel : undefined} />
      </View>
      {sharedDelay && <DelayMark delay={sharedDelay} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
