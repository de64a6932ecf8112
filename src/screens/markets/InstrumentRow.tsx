import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuoteSummary } from '../../components/markets/QuoteSummary';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PinButton } from '../common/PinButton';
import { useQuoteState, useSharedDelay } from './useQuoteState';

export interface GroupMemberProps {
  instrument: InstrumentDefinition;
  /** The instruments under the same label, which shows a delay that they all have. */
  groupInstruments: readonly InstrumentDefinition[];
}

/** Opens Instrument detail, and has a pin star. */
export const InstrumentRow = memo(
  ({ instrument, groupInstruments }: GroupMemberProps) => {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const state = useQuoteState(instrument);
    const sharedDelay = useSharedDelay(groupInstruments);
    const { id, symbol } = instrument;
    return (
      <View style={styles.row}>
        <QuoteSummary
          instrument={instrument}
          state={state}
          showsDelay={sharedDelay === null}
          onPress={() => navigation.navigate('InstrumentDetail', { symbol })}
        />
        <PinButton
          kind="instrument"
          refId={symbol}
          name={t(`markets.instruments.${id}`)}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
});
