import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { FigureRowSkeleton } from '../../components/theaters/FigureRowSkeleton';
import { APP_NAME } from '../../config/appInfo';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCollectionMessage } from '../../hooks/useCollectionMessage';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import { BriefTeaser } from '../brief/BriefTeaser';
import { NoDataMessage } from '../common/NoDataMessage';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { KeyIndicators } from '../markets/KeyIndicators';
import { OverviewFigures } from './OverviewFigures';
import { OverviewHero } from './OverviewHero';
import { TheaterChips } from './TheaterChips';
import { TopDevelopments } from './TopDevelopments';

export const OverviewScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const status = useAppSelector(selectEvaluationStatus);
  const collectionMessage = useCollectionMessage();
  const isLoading = status === 'loading';
  return (
    <ScreenLayout
      title={APP_NAME}
      isHero
      actions={
        <IconButton
          icon="access-point"
          label={t('overview.sources')}
          color="onHero"
          onPress={() => navigation.navigate('Sources')}
        />
      }
    >
      <ScrollContent
        hero={<OverviewHero isLoading={isLoading} />}
        heroOverlap={36}
        isRefreshable
      >
        <RowGroup>
          {isLoading && <FigureRowSkeleton />}
          {status === 'noData' && <NoDataMessage />}
          {status === 'ready' && <OverviewFigures />}
          {status === 'ready' && <BriefTeaser />}
        </RowGroup>
        <Section
          title={t('overview.theaterPosture')}
          link={{
            label: t('common.seeAll'),
            onPress: () => openTab('Theaters'),
          }}
        >
          <TheaterChips isLoading={isLoading} />
          {collectionMessage !== null && (
            <AppText variant="caption" color="secondaryText">
              {collectionMessage}
            </AppText>
          )}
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
        <TopDevelopments />
      </ScrollContent>
    </ScreenLayout>
  );
};
