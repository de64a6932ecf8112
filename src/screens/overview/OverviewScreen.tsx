import { Divider } from '../../components/common/Divider';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { FigureRowSkeleton } from '../../components/theaters/FigureRowSkeleton';
import { APP_NAME } from '../../config/appInfo';
import { useTranslation } from '../../contexts/TranslationContext';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import { AlertsButton } from '../alerts/AlertsButton';
import { BackgroundRefreshOffer } from '../alerts/BackgroundRefreshOffer';
import { BriefTeaser } from '../brief/BriefTeaser';
import { DeferredContent } from '../common/DeferredContent';
import { NoDataMessage } from '../common/NoDataMessage';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { ScoreCoverageNotice } from '../coverage/ScoreCoverageNotice';
import { WatchlistSection } from '../locations/WatchlistSection';
import { KeyIndicators } from '../markets/KeyIndicators';
import { OverviewFigures } from './OverviewFigures';
import { OverviewHero } from './OverviewHero';
import { TheaterChips } from './TheaterChips';
import { TopDevelopments } from './TopDevelopments';

export const OverviewScreen = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const status = useAppSelector(selectEvaluationStatus);
  const isLoading = status === 'loading';
  return (
    <ScreenLayout title={APP_NAME} isHero actions={<AlertsButton />}>
      <ScrollContent
        hero={<OverviewHero isLoading={isLoading} />}
        heroOverlap={36}
        isRefreshable
      >
        <RowGroup>
          {isLoading && <FigureRowSkeleton />}
          {status === 'noData' && <NoDataMessage />}
          {status === 'ready' && (
            <DeferredContent fallback={<FigureRowSkeleton />}>
              <OverviewFigures />
              <Divider />
              <BriefTeaser />
            </DeferredContent>
          )}
        </RowGroup>
        {status === 'ready' && <ScoreCoverageNotice />}
        <DeferredContent>
          <WatchlistSection />
          <TopDevelopments />
          {status === 'ready' && <BackgroundRefreshOffer />}
          <Section
            title={t('overview.theaterPosture')}
            link={{
              label: t('common.seeAll'),
              onPress: () => openTab('Theaters'),
            }}
          >
            <TheaterChips isLoading={isLoading} />
          </Section>
          <Section
            title={t('overview.keyIndicators')}
            link={{
              label: t('common.tabs.Markets'),
              onPress: () => openTab('Markets'),
            }}
          >
            <KeyIndicators />
          </Section>
        </DeferredContent>
      </ScrollContent>
    </ScreenLayout>
  );
};
