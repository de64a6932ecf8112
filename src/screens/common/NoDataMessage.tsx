import { StatusMessage } from '../../components/common/StatusMessage';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { selectHasNewsFailed } from '../../store/selectors/newsStatusSelectors';

/** The state of a screen for which nothing is cached and nothing is loading. */
export const NoDataMessage = () => {
  const { t } = useTranslation();
  const { canRefresh, refresh } = useManualRefresh();
  const hasNewsFailed = useAppSelector(selectHasNewsFailed);
  return (
    <StatusMessage
      icon="satellite-variant"
      title={t(canRefresh ? 'common.noDataYet' : 'common.noDataOffline')}
      message={canRefresh && hasNewsFailed ? t('common.newsFailed') : undefined}
      action={
        canRefresh
          ? { label: t('common.refresh'), onPress: refresh }
          : undefined
      }
    />
  );
};
