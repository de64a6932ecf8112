import { QuoteDetailSkeleton } from '../../components/markets/QuoteDetailSkeleton';
import { useTranslation } from '../../contexts/TranslationContext';
import { getInstrument } from '../../domain/markets/instrumentLists';
import type { RootScreenProps } from '../../types/navigation.types';
import { PinButton } from '../common/PinButton';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { QuoteDetail } from './QuoteDetail';
import { SampleDetail } from './SampleDetail';
import { useQuoteState } from './useQuoteState';

export const InstrumentDetailScreen = ({
  route,
}: RootScreenProps<'InstrumentDetail'>) => {
  const { t } = useTranslation();
  const instrument = getInstrument(route.params.symbol);
  const state = useQuoteState(instrument);
  const name = t(`markets.instruments.${instrument.id}`);

  return (
    <ScreenLayout
      title={name}
      actions={
        <PinButton kind="instrument" refId={instrument.symbol} name={name} />
      }
    >
      <ScrollContent isRefreshable>
        {state.status === 'loading' && <QuoteDetailSkeleton />}
        {state.status === 'sample' && <SampleDetail instrument={instrument} />}
        {state.status === 'quoted' && (
          <QuoteDetail instrument={instrument} state={state} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};
