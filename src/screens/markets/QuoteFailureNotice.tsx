import { ListRow } from '../../components/common/ListRow';
import { Surface } from '../../components/common/Surface';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuoteFailures } from './useQuoteFailures';

interface QuoteFailureNoticeProps {
  instruments: readonly InstrumentDefinition[];
}

/** Explains why prices are absent or not updating, and leads to Sources. */
export const QuoteFailureNotice = ({
  instruments,
}: QuoteFailureNoticeProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { explanation, failureCount, sampleCount } =
    useQuoteFailures(instruments);
  if (explanation === '') {
    return null;
  }
  const handlePress = () => navigation.navigate('Sources');
  const extent = sampleCount === instruments.length ? 'noPrices' : 'somePrices';
  return (
    <Surface edgeHue="amber">
      {sampleCount === 0 ? (
        <ListRow
          symbol={{ icon: 'clock-outline', hue: 'amber' }}
          title={t(
            failureCount === instruments.length
              ? 'markets.notices.notUpdating'
              : 'markets.notices.someNotUpdating',
          )}
          subtitle={explanation}
          onPress={handlePress}
        />
      ) : (
        <ListRow
          symbol={{ icon: 'chart-line-variant', hue: 'amber' }}
          title={t(`markets.notices.${extent}`)}
          subtitle={t('markets.sample.listNotice', { explanation })}
          onPress={handlePress}
        />
      )}
    </Surface>
  );
};
