import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuoteTile } from '../../components/markets/QuoteTile';
import { SIGNAL_INSTRUMENTS } from '../../domain/markets/instrumentLists';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import type { GroupMemberProps } from './InstrumentRow';
import { useQuoteState, useSharedDelay } from './useQuoteState';

const SignalTile = memo(
  ({ instrument, groupInstruments }: GroupMemberProps) => {
    const navigation = useAppNavigation();
    const state = useQuoteState(instrument);
    const sharedDelay = useSharedDelay(groupInstruments);
    const { symbol } = instrument;
    return (
      <QuoteTile
        instrument={instrument}
        state={state}
        showsDelay={sharedDelay === null}
        onPress={() => navigation.navigate('InstrumentDetail', { symbol })}
      />
    );
  },
);

/** Oil, gold and volatility. */
export const SignalTiles = ({
  groupInstruments,
}: Pick<GroupMemberProps, 'groupInstruments'>) => (
  <View testID="signal-tiles" style={styles.tiles}>
    {SIGNAL_INSTRUMENTS.map(instrument => (
      <SignalTile
        key={instrument.symbol}
        instrument={instrument}
        groupInstruments={groupInstruments}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
