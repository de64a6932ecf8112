import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/common/Footnote';
import { LabeledGroup } from '../../components/common/GroupLabel';
import {
  INSTRUMENTS,
  type InstrumentDefinition,
} from '../../config/instruments';
import {
  INSTRUMENT_GROUPS,
  SIGNAL_INSTRUMENTS,
} from '../../domain/markets/instrumentLists';
import { getChangeBasis } from '../../domain/markets/priceChange';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectQuote } from '../../store/selectors/marketSelectors';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { InstrumentList } from './InstrumentList';
import { ProviderCredit } from './ProviderCredit';
import { QuoteProblemNotice } from './QuoteProblemNotice';
import { SignalTiles } from './SignalTiles';

interface QuoteGroupProps {
  title: string;
  /** All from one provider. */
  instruments: readonly InstrumentDefinition[];
  children: ReactNode;
}

/** Says what the changes are measured against, if the group shows any. */
const QuoteGroup = ({ title, instruments, children }: QuoteGroupProps) => {
  const { t } = useTranslation();
  const hasQuote = useAppSelector(state =>
    instruments.some(({ symbol }) => selectQuote(state, symbol)),
  );
  const basisLabel = t(`markets.basis.${getChangeBasis(instruments[0])}`);
  return (
    <LabeledGroup title={title} detail={hasQuote ? basisLabel : undefined}>
      {children}
    </LabeledGroup>
  );
};

export const MarketsScreen = () => {
  const { t } = useTranslation();
  // The first group fills the screen, so the others mount after the first frame.
  const groups = useDeferredValue(
    INSTRUMENT_GROUPS,
    INSTRUMENT_GROUPS.slice(0, 1),
  );

  return (
    <ScreenLayout title={t('common.tabs.Markets')}>
      <ScrollContent isRefreshable>
        <QuoteProblemNotice instruments={INSTRUMENTS} />
        <QuoteGroup
          title={t('markets.conflictSignals')}
          instruments={SIGNAL_INSTRUMENTS}
        >
          <SignalTiles />
        </QuoteGroup>
        {groups.map(({ group, instruments }) => (
          <QuoteGroup
            key={group}
            title={t(`markets.groups.${group}`)}
            instruments={instruments}
          >
            <InstrumentList instruments={instruments} />
            {group === 'crypto' && <ProviderCredit sourceId="coingecko" />}
          </QuoteGroup>
        ))}
        <Footnote icon="information-outline" text={t('markets.legend')} />
        <ProviderCredit sourceId="yahoo" />
      </ScrollContent>
    </ScreenLayout>
  );
};
