import { useTranslation } from 'react-i18next';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SampleChart } from '../../components/markets/SampleChart';
import type { InstrumentDefinition } from '../../config/instruments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuoteProblems } from './useQuoteProblems';

export const SampleDetail = ({
  instrument,
}: {
  instrument: InstrumentDefinition;
}) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { explanation } = useQuoteProblems([instrument]);
  const { sourceId } = instrument;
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
