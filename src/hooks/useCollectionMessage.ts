import { useTranslation } from 'react-i18next';
import { SCORE_WINDOW_DAYS } from '../domain/theaters/riskScore';
import { selectCollectedDayCount } from '../store/selectors/theaterSelectors';
import { useAppSelector } from './useAppStore';

/** Says how much of the score window has been collected. Null without data, and once it is complete. */
export const useCollectionMessage = (): string | null => {
  const { t } = useTranslation();
  const days = useAppSelector(selectCollectedDayCount);
  if (days === null || days === SCORE_WINDOW_DAYS) {
    return null;
  }
  return days === 0
    ? t('theaters.collection.firstDay')
    : t('theaters.collection.partial', { days });
};
