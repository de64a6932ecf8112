import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuoteTile } from '../../components/markets/QuoteTile';
import type { InstrumentDefinition } from '../../config/instruments';
import { SIGNAL_INSTRUMENTS } from '../../domain/markets/instrumentLists';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { useQuoteState } from './useQuoteState';

const SignalTile = memo(
  ({ instrument }: { instrument: InstrumentDefinition }) => {
    const navigation = useAppNavigation();
    const state = useQuoteState(instrument);
    const { symbol } = instrument;
    return (
      <QuoteTile
        instrument={instrument}
        state={state}
        onPress={() => navigation.navigate('InstrumentDetail', { symbol })}
      />
    );
  },
);

/** Oil, gold and volatility. */
export const SignalTiles = () => (
  <View testID="signal-tiles" style={styles.tiles}>
    {SIGNAL_INSTRUMENTS.map(instrument => (
      <SignalTile key={instrument.symbol} instrument={instrument} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
