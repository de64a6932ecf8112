import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { Surface } from '../../components/common/Surface';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import { NoDataMessage } from '../common/NoDataMessage';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { CollectionNotice, StaleScoresNotice } from './ScoreNotices';
import { TheaterList } from './TheaterList';

export const TheatersScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectEvaluationStatus);
  return (
    <ScreenLayout
      title={t('common.tabs.Theaters')}
      actions={
        <IconButton
          icon="information-outline"
          label={t('theaters.method.title')}
          onPress={() => navigation.navigate('ScoringMethod')}
        />
      }
    >
      <ScrollContent isRefreshable>
        {status === 'noData' && (
          <Surface>
            <NoDataMessage />
          </Surface>
        )}
        {status === 'ready' && <StaleScoresNotice />}
        <CollectionNotice />
        {status === 'loading' ? (
          <EventListSkeleton rowCount={7} />
        ) : (
          <TheaterList hasScores={status === 'ready'} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};
