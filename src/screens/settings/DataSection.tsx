import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { showToast } from '../../components/common/ToastHost';
import { ConfirmRow } from '../../components/settings/ConfirmRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectCachedItemCount } from '../../store/selectors/settingsSelectors';
import { selectUserRecordCounts } from '../../store/selectors/backupSelectors';
import { clearCache, deleteAllData } from '../../store/thunks/deleteData';
import { useSourceCount } from './useSourceSummary';

const DELETION_THUNKS = { clearCache, deleteAll: deleteAllData };

/** Returns a function that runs a deletion and shows its outcome. */
const useDeletion = (kind: keyof typeof DELETION_THUNKS) => {
  // `i18n.t` follows the language that a deletion resets, unlike the hook's `t`.
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();

  const runDeletion = async () => {
    if (await dispatch(DELETION_THUNKS[kind]())) {
      showToast({ message: i18n.t(`settings.${kind}.success`) });
    } else {
      showToast({
        message: i18n.t(`settings.${kind}.failure`),
        action: { label: i18n.t('common.retry'), onPress: runDeletion },
      });
    }
  };
  return runDeletion;
};

const SourcesRow = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workingCount = useSourceCount('ok');
  const attentionCount = useSourceCount('attention');
  const counts = [
    ['working', workingCount],
    ['needAttention', attentionCount],
    ['switchedOff', useSourceCount('off')],
  ] as const;
  const summary = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`settings.sources.${key}`, { count }))
    .join(t('common.listSeparator'));

  return (
    <ListRow
      title={t('settings.sources.title')}
      subtitle={summary || t('settings.sources.unchecked')}
      symbol={{
        icon: 'access-point',
        hue: attentionCount > workingCount ? 'amber' : 'green',
      }}
      onPress={() => navigation.navigate('Sources')}
    />
  );
};

const ClearCacheRow = () => {
  const { t } = useTranslation();
  const count = useAppSelector(selectCachedItemCount);
  const handleConfirm = useDeletion('clearCache');
  return (
    <ConfirmRow
      title={t('settings.clearCache.title')}
      subtitle={
        count > 0
          ? t('settings.clearCache.summary', { count })
          : t('settings.clearCache.empty')
      }
      symbol={{ icon: 'broom', hue: 'slate' }}
      confirmation={{
        title: t('settings.clearCache.confirmTitle'),
        message: t('settings.clearCache.confirmMessage'),
        confirmLabel: t('settings.clearCache.confirm'),
      }}
      onConfirm={handleConfirm}
    />
  );
};

const DeleteAllRow = () => {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const recordCounts = useAppSelector(selectUserRecordCounts);
  const handleConfirm = useDeletion('deleteAll');
  const items = formatList([
    ...recordCounts.map(({ kind, count }) =>
      t(`settings.deleteAll.items.${kind}`, { count }),
    ),
    t('settings.deleteAll.items.settings'),
    t('settings.deleteAll.items.cache'),
  ]);

  return (
    <ConfirmRow
      title={t('settings.deleteAll.title')}
      titleColor="red"
      subtitle={t('settings.deleteAll.summary')}
      symbol={{ icon: 'trash-can-outline', hue: 'red' }}
      confirmation={{
        title: t('settings.deleteAll.confirmTitle'),
        message: t('settings.deleteAll.confirmMessage', { items }),
        confirmLabel: t('settings.deleteAll.confirm'),
      }}
      onConfirm={handleConfirm}
    />
  );
};

export const DataSection = () => {
  const { t } = useTranslation();
  return (
    <LabeledGroup title={t('settings.data.title')}>
      <RowGroup>
        <SourcesRow />
        <ClearCacheRow />
        <DeleteAllRow />
      </RowGroup>
    </LabeledGroup>
  );
};
