import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledGroup } from '../../components/common/GroupLabel';
import { Footnote } from '../../components/markets/Footnote';
import { INSTRUMENTS } from '../../config/instruments';
import { INSTRUMENT_GROUPS } from '../../domain/markets/instrumentLists';
import { getChangeBasis } from '../../domain/markets/priceChange';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { InstrumentList } from './InstrumentList';
import { ProviderCredit } from './ProviderCredit';
import { QuoteProblemNotice } from './QuoteProblemNotice';
import { SignalTiles } from './SignalTiles';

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
        <LabelledGroup
          title={t('markets.conflictSignals')}
          detail={t('markets.basis.previousClose')}
        >
          <SignalTiles />
        </LabelledGroup>
        {groups.map(({ group, instruments }) => (
          <LabelledGroup
            key={group}
            title={t(`markets.groups.${group}`)}
            detail={t(`markets.basis.${getChangeBasis(instruments[0])}`)}
          >
            <InstrumentList instruments={instruments} />
            {group === 'crypto' && <ProviderCredit sourceId="coingecko" />}
          </LabelledGroup>
        ))}
        <Footnote icon="information-outline" text={t('markets.legend')} />
        <ProviderCredit sourceId="yahoo" />
      </ScrollContent>
    </ScreenLayout>
  );
};
