import { useTranslation } from 'react-i18next';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useManualRefresh } from '../../hooks/useManualRefresh';

/** The state of a screen for which nothing is cached and nothing is loading. */
export const NoDataMessage = () => {
  const { t } = useTranslation();
  const { canRefresh, refresh } = useManualRefresh();
  return (
    <StatusMessage
      icon="satellite-variant"
      title={t('common.noDataYet')}
      action={
        canRefresh
          ? { label: t('common.refresh'), onPress: refresh }
          : undefined
      }
    />
  );
};
