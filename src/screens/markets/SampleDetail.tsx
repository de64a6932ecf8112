import { StatusMessage } from '../../components/common/StatusMessage';
import { SampleChart } from '../../components/markets/SampleChart';
import type { InstrumentDefinition } from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuoteFailures } from './useQuoteFailures';

export const SampleDetail = ({
  instrument,
}: {
  instrument: InstrumentDefinition;
}) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { explanation } = useQuoteFailures([instrument]);
  const sourceId = API_SOURCES.yahoo.id;
  return (
    <>
      <SampleChart instrument={instrument} />
      <StatusMessage
        icon="chart-line-variant"
        hue="amber"
        title={t('markets.notices.noPrices')}
        message={explanation}
        action={{
          label: t('markets.sample.viewSource'),
          onPress: () => navigation.navigate('SourceDetail', { sourceId }),
        }}
      />
    </>
  );
};
