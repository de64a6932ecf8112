import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/common/RowGroup';
import { QuoteSummary } from '../../components/markets/QuoteSummary';
import type { InstrumentDefinition } from '../../config/instruments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PinButton } from '../common/PinButton';
import { useQuoteState } from './useQuoteState';

const InstrumentRow = memo(
  ({ instrument }: { instrument: InstrumentDefinition }) => {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const state = useQuoteState(instrument);
    const { id, symbol } = instrument;
    return (
      <View style={styles.row}>
        <QuoteSummary
          instrument={instrument}
          state={state}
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

interface InstrumentListProps {
  instruments: readonly InstrumentDefinition[];
}

/** A card of rows, each of which opens Instrument detail and has a pin star. */
export const InstrumentList = ({ instruments }: InstrumentListProps) => (
  <RowGroup>
    {instruments.map(instrument => (
      <InstrumentRow key={instrument.symbol} instrument={instrument} />
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
});
