import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import type { QuoteState } from '../../domain/markets/quoteState';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { QuoteFigures } from './QuoteFigures';
import { useMarketFormatters } from './useMarketFormatters';

/** Fits the longest word of a name, "Kommunikation". With less room, the figures wrap to a line of their own. */
const MIN_NAME_WIDTH = 112;

interface QuoteSummaryProps {
  instrument: InstrumentDefinition;
  state: QuoteState;
  showsDelay: boolean;
  onPress(): void;
}

export const QuoteSummary = ({
  instrument,
  state,
  showsDelay,
  onPress,
}: QuoteSummaryProps) => {
  const { fontScale } = useWindowDimensions();
  const { name, formatAccessibilityLabel, formatSubtitle } =
    useMarketFormatters(instrument);
  return (
    <Touchable
      aria-label={formatAccessibilityLabel(state)}
      testID="instrument-row"
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.names, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <AppText variant="headline">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatSubtitle()}
        </AppText>
      </View>
      <QuoteFigures
        instrument={instrument}
        state={state}
        showsDelay={showsDelay}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  names: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
