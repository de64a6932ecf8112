import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { Surface } from '../../components/common/Surface';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectKeyInstruments,
  selectPinnedInstruments,
} from '../../store/selectors/marketSelectors';
import { spacing } from '../../theme/metrics';
import { InstrumentList } from './InstrumentList';
import { SignalTiles } from './SignalTiles';
import { useQuoteProblems } from './useQuoteProblems';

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

/** Says what the changes are measured against, and why any indicator is a sample. */
const IndicatorCaption = () => {
  const { t } = useTranslation();
  const instruments = useAppSelector(selectKeyInstruments);
  const { explanation, sampleCount } = useQuoteProblems(instruments);
  const hasCrypto = instruments.some(({ group }) => group === 'crypto');
  return (
    <View>
      {sampleCount < instruments.length && (
        <AppText variant="caption" color="secondaryText">
          {t(`markets.caption.${hasCrypto ? 'withCrypto' : 'withoutCrypto'}`)}
        </AppText>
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
  const hasPins = pinnedInstruments.length > 0;
  return (
    <View style={styles.indicators}>
      <SignalTiles />
      {hasPins && <InstrumentList instruments={pinnedInstruments} />}
      <IndicatorCaption />
      {!hasPins && !hidesEmptyPinnedArea && <EmptyPinnedArea />}
    </View>
  );
};

const styles = StyleSheet.create({ indicators: { gap: spacing.sm } });
