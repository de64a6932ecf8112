import { useState } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDefaultPeriodName } from '../../store/selectors/briefPeriodSelectors';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import type { BriefPeriodName } from '../../types/brief.types';
import { NoDataMessage } from '../common/NoDataMessage';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { BriefList } from './BriefList';

export const BriefScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectEvaluationStatus);
  const defaultName = useAppSelector(selectDefaultPeriodName);
  const [selectedName, setSelectedName] = useState<BriefPeriodName>();
  const periodName = selectedName ?? defaultName;

  if (status !== 'ready') {
    return (
      <ScreenLayout title={t('brief.title')} isHero>
        <ScrollContent isRefreshable>
          {status === 'loading' ? (
            <EventListSkeleton rowCount={5} />
          ) : (
            <NoDataMessage />
          )}
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('brief.title')}
      isHero
      actions={
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          color="onHero"
          onPress={() =>
            navigation.navigate('BriefShare', { period: periodName })
          }
        />
      }
    >
      <BriefList periodName={periodName} onSelectPeriod={setSelectedName} />
    </ScreenLayout>
  );
};
