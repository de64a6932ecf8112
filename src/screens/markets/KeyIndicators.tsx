import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Surface } from '../../components/common/Surface';
import { DelayMark } from '../../components/markets/DelayMark';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectHasCoinGeckoQuote,
  selectKeyInstruments,
  selectPinnedInstruments,
} from '../../store/selectors/marketSelectors';
import { spacing } from '../../theme/metrics';
import { InstrumentRow } from './InstrumentRow';
import { SignalTiles } from './SignalTiles';
import { useQuoteFailures } from './useQuoteFailures';
import { useSharedDelay } from './useQuoteState';

const EmptyPinnedArea = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Surface>
      <ListRow
        symbol={{ icon: 'star-outline', hue: 'blue' }}
        title={t('markets.emptyPinnedArea')}
        titleColor="secondaryText"
        onPress={() => openTab('Markets')}
      />
    </Surface>
  );
};

/** Explains what the changes are measured against, and why any indicator is a sample. */
const IndicatorCaption = () => {
  const { t } = useTranslation();
  const instruments = useAppSelector(selectKeyInstruments);
  const { explanation, sampleCount } = useQuoteFailures(instruments);
  const hasCrypto = instruments.some(({ group }) => group === 'crypto');
  const hasCoinGeckoQuote = useAppSelector(state =>
    selectHasCoinGeckoQuote(state, instruments),
  );
  const sharedDelay = useSharedDelay(instruments);
  const caption = useFormatters().formatSentences([
    t(`markets.caption.${hasCrypto ? 'withCrypto' : 'withoutCrypto'}`),
    ...(hasCoinGeckoQuote ? [t('markets.caption.coinGeckoCredit')] : []),
  ]);
  return (
    <View>
      {sampleCount < instruments.length && (
        <View style={styles.caption}>
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.captionText}
          >
            {caption}
          </AppText>
          {sharedDelay && <DelayMark delay={sharedDelay} />}
        </View>
      )}
      {sampleCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('markets.sample.listNotice', { explanation })}
        </AppText>
      )}
    </View>
  );
};

interface KeyIndicatorsProps {
  hidesEmptyPinnedArea?: boolean;
}

/** The conflict signal tiles, with the pinned instruments below them. */
export const KeyIndicators = ({ hidesEmptyPinnedArea }: KeyIndicatorsProps) => {
  const pinnedInstruments = useAppSelector(selectPinnedInstruments);
  const keyInstruments = useAppSelector(selectKeyInstruments);
  const hasPins = pinnedInstruments.length > 0;
  return (
    <View style={styles.indicators}>
      <SignalTiles groupInstruments={keyInstruments} />
      {hasPins && (
        <RowGroup>
          {pinnedInstruments.map(instrument => (
            <InstrumentRow
              key={instrument.symbol}
              instrument={instrument}
              groupInstruments={keyInstruments}
            />
          ))}
        </RowGroup>
      )}
      <IndicatorCaption />
      {!hasPins && !hidesEmptyPinnedArea && <EmptyPinnedArea />}
    </View>
  );
};

const styles = StyleSheet.create({
  indicators: { gap: spacing.sm },
  caption: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  captionText: { flex: 1 },
});
